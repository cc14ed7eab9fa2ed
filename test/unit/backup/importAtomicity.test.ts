import { replaceUserData } from '../../../src/redux/thunks/backup';
import { FORMAT_1_TEXT, toBackupText } from '../../support/backups';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import {
  importContents,
  pickContents,
  readSortedExport,
} from './support/appBackups';

/** Shares an id with the old data, and is large enough to need several write batches. */
const NEW_TEXT = toBackupText({
  settings: { theme: 'light' },
  tasks: [
    { id: 'meeting', title: 'New', mode: 'once', at: '2027-01-09T09:00+08:00' },
  ],
  specialPlans: Array.from({ length: 1000 }, (_, index) => ({
    id: `plan-${index}`,
    name: 'Plan',
    workMin: 25,
    restMin: 5,
    cycles: 4,
  })),
});

const readSnapshot = async (app: TestApp) =>
  JSON.stringify([
    await readSortedExport(app),
    (await app.listPending()).sort(),
  ]);

const prepareImport = async () => {
  const app = await launchTestApp();
  await importContents(app, FORMAT_1_TEXT);
  const { value: backup } = await pickContents(app, NEW_TEXT);
  return { app, backup };
};

/** Runs `injectFault` before the write with the zero-based `writeIndex`. */
const interceptWrite = (app: TestApp, writeIndex: number, injectFault) => {
  let currentIndex = 0;
  app.storage.beforeWrite = () => {
    if (currentIndex++ === writeIndex) {
      injectFault();
    }
  };
};

const throwWriteError = () => {
  throw new Error('Injected write failure');
};

const namesBySnapshot = new Map<string, 'old' | 'new'>();
let writeIndexes: number[];

const identifyData = async (app: TestApp) =>
  namesBySnapshot.get(await readSnapshot(app)) ?? 'mixed';

/** The process dies just after the write with `writeIndex` has reached storage. */
const killDuringImport = async (writeIndex: number) => {
  const { app, backup } = await prepareImport();
  await new Promise(resolve => {
    interceptWrite(app, writeIndex, () => resolve(app.killProcess()));
    app.store.dispatch(replaceUserData(backup));
  });
  await app.openApp();
  return app;
};

beforeAll(async () => {
  const { app, backup } = await prepareImport();
  namesBySnapshot.set(await readSnapshot(app), 'old');
  writeIndexes = [];
  app.storage.beforeWrite = () => writeIndexes.push(writeIndexes.length);
  await app.dispatch(replaceUserData(backup));
  namesBySnapshot.set(await readSnapshot(app), 'new');
});

test('a failure at any write leaves the data that the result reports', async () => {
  const outcomes = [];
  for (const writeIndex of writeIndexes) {
    const { app, backup } = await prepareImport();
    interceptWrite(app, writeIndex, throwWriteError);

    const { ok } = await app.dispatch(replaceUserData(backup));
    const beforeRestart = await identifyData(app);
    await app.restartApp();
    outcomes.push(`${ok} ${beforeRestart} ${await identifyData(app)}`);
  }

  expect(new Set(outcomes)).toEqual(new Set(['false old old', 'true new new']));
});

test('process death at any write leaves all the old data or all the new', async () => {
  const outcomes = [];
  for (const writeIndex of writeIndexes) {
    outcomes.push(await identifyData(await killDuringImport(writeIndex)));
  }

  expect(outcomes.join(' ')).toMatch(/^old( old)+( new)+$/);
});

test('records of an interrupted import do not enter the next one', async () => {
  const app = await killDuringImport(0);

  await importContents(app, FORMAT_1_TEXT);
  await app.restartApp();

  expect(await identifyData(app)).toBe('old');
});

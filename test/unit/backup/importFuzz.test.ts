import fc from 'fast-check';
import { parseBackup } from '../../../src/domain/backup/parseBackup';
import { serializeBackup } from '../../../src/domain/backup/serializeBackup';
import { listCountdownStatuses } from '../../../src/domain/countdown/countdownOrder';
import { getLocalDay } from '../../../src/domain/time/wallTime';
import { describeBackupError } from '../../../src/i18n/describeBackupError';
import { getTranslator } from '../../../src/i18n/translator';
import { FORMAT_1_TEXT } from '../../support/backups';
import { launchTestApp } from '../../support/TestApp';
import { createTime } from '../../support/time';
import { exportText } from './support/appBackups';

const TIME = createTime();

const REPLACEMENTS = [
  ...[undefined, null, true, false, [], [null], {}, { length: 1 }],
  ...[-1, 0, 1, 0.5, 8, 12, 1080, 99999, 2 ** 53 - 1, 1e308],
  ...['', ' ', '1', '__proto__', 'constructor', 'committed', 'x'.repeat(600)],
  ...['once', 'calendar', 'min', 'day', 'lunar', 'work', 'rest', 'finished'],
  ...['1900-01-01', '2100-12-31', '0000-00-00', '9999-12-31T23:59:59Z'],
  ...['1899-01-01T00:00:00Z', '2200-01-01T00:00:00Z'],
];

const listPaths = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        [key],
        ...listPaths(child).map(path => [key, ...path]),
      ])
    : [];

const replaceValue = (path: string[], replacement: unknown): string => {
  const backup = JSON.parse(FORMAT_1_TEXT);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], backup);
  parent[path.at(-1)] = replacement;
  return JSON.stringify(backup);
};

const changedValueArbitrary = fc
  .tuple(
    fc.constantFrom(...listPaths(JSON.parse(FORMAT_1_TEXT))),
    fc.constantFrom(...REPLACEMENTS),
  )
  .map(([path, replacement]) => replaceValue(path, replacement));

const changedTextArbitrary = fc
  .tuple(fc.nat(FORMAT_1_TEXT.length), fc.nat(40), fc.string({ maxLength: 4 }))
  .map(
    ([start, deletedCount, inserted]) =>
      FORMAT_1_TEXT.slice(0, start) +
      inserted +
      FORMAT_1_TEXT.slice(start + deletedCount),
  );

test('a damaged file gives a complete message or data that exports again', () => {
  fc.assert(
    fc.property(fc.oneof(changedValueArbitrary, changedTextArbitrary), text => {
      const result = parseBackup(text, TIME);
      if (result.ok) {
        const exported = serializeBackup(result.value, TIME);
        expect(parseBackup(exported, TIME).error).toBeUndefined();
      } else {
        expect(
          describeBackupError(result.error, getTranslator('en')),
        ).not.toMatch(/\{\{|undefined|backup\.errors/);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test('whatever an import accepts is scheduled and opens again after a restart', async () => {
  const acceptedArbitrary = changedValueArbitrary.filter(
    text => parseBackup(text, TIME).ok,
  );
  await fc.assert(
    fc.asyncProperty(acceptedArbitrary, async text => {
      const app = await launchTestApp(parseBackup(text, TIME).value);

      await app.restartApp();

      expect(parseBackup(await exportText(app), TIME).error).toBeUndefined();
      expect(app.getState()).toMatchObject({
        app: { loadStatus: 'ready', damagedCount: 0 },
        reminders: { hasRefillFailed: false },
      });
      expect(() =>
        listCountdownStatuses(
          app.getState().countdowns,
          getLocalDay(TIME.now, TIME.zone),
        ),
      ).not.toThrow();
    }),
    { seed: 4, numRuns: 40, endOnFailure: true },
  );
});

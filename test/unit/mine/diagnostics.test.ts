import { selectDiagnostics } from '../../../src/redux/slices/deviceSlice';
import { exportBackup, pickBackup } from '../../../src/redux/thunks/backup';
import {
  logDiagnostic,
  saveDeviceValue,
} from '../../../src/redux/thunks/deviceData';
import { shareDiagnostics } from '../../../src/redux/thunks/diagnostics';
import { purchaseVip } from '../../../src/redux/thunks/entitlement';
import { deleteRecord } from '../../../src/redux/thunks/records';
import { refillReminders } from '../../../src/redux/thunks/refill';
import { updateSettings } from '../../../src/redux/thunks/settings';
import { startSession } from '../../../src/domain/special/session';
import {
  createCountdown,
  createMemoryItem,
  createOneOffTask,
  createSpecialPlan,
} from '../../support/builders';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { createTime } from '../../support/time';

const MARKER = 'MARKER';

const listCodes = (app: TestApp) =>
  selectDiagnostics(app.getState()).map(({ code }) => code);

const rejectWithMarker = () => Promise.reject(new Error(MARKER));

test('the shared log holds the versions, then one line for each error', async () => {
  const app = await launchTestApp();
  await app.dispatch(logDiagnostic('storeFailed'));

  await app.dispatch(shareDiagnostics());

  expect(app.files.sharedTexts).toEqual([
    'Cungui 1.0.0 (1), iOS simulated\n2027-01-07T00:00:00.000Z storeFailed -',
  ]);
});

test('no record text, error message or coordinate reaches the log', async () => {
  const fields = { id: MARKER, title: MARKER };
  const plan = createSpecialPlan({ id: MARKER, name: MARKER });
  const sunTimes = { date: '2027-01-07', lat: 78.22, lng: 15.63 };
  const app = await launchTestApp();
  await app.dispatch(
    saveDeviceValue('sunTimes', { ...sunTimes, state: 'polarNight' }),
  );
  app.phone.scheduler.schedule = rejectWithMarker;
  app.phone.store.purchase = rejectWithMarker;
  app.files.shareJsonFile = rejectWithMarker;
  app.files.pickFile = rejectWithMarker;

  await app.loadData({
    countdowns: [createCountdown(fields)],
    memoryItems: [
      createMemoryItem({
        ...fields,
        note: MARKER,
        articleId: MARKER,
        countdownId: MARKER,
      }),
    ],
    tasks: [createOneOffTask({ ...fields, note: MARKER })],
    specialPlans: [plan],
    activeSession: startSession(plan, MARKER, createTime().now),
  });
  app.storage.removeMany = rejectWithMarker;
  app.phone.scheduler.pending = rejectWithMarker;
  await app.dispatch(deleteRecord('tasks', MARKER));
  await app.dispatch(refillReminders());
  await app.dispatch(purchaseVip());
  await app.dispatch(exportBackup());
  await app.dispatch(pickBackup());
  await app.dispatch(shareDiagnostics());

  expect(listCodes(app)).toEqual(
    expect.arrayContaining([
      'scheduleFailed',
      'storageWriteFailed',
      'refillFailed',
      'storeFailed',
      'exportFailed',
      'importFailed',
    ]),
  );
  const storedLog = app.storage.values.get('v1:device:diagnostics');
  expect(storedLog.concat(app.files.sharedTexts[0])).not.toMatch(
    /MARKER|78\.22|15\.63/,
  );
});

test('the log keeps its newest 200 entries across a restart', async () => {
  const app = await launchTestApp();
  app.store.dispatch(logDiagnostic('importFailed'));
  for (let count = 0; count < 200; count++) {
    app.store.dispatch(logDiagnostic('exportFailed'));
  }
  await app.waitUntilIdle();

  await app.restartApp();

  expect(listCodes(app)).toEqual(Array(200).fill('exportFailed'));
});

test('turning diagnostics off clears the stored log', async () => {
  const app = await launchTestApp();
  await app.dispatch(logDiagnostic('storeFailed'));

  await app.dispatch(updateSettings({ diagnosticsOn: false }));
  await app.restartApp();

  expect(listCodes(app)).toEqual([]);
});

test('nothing is logged while diagnostics is off', async () => {
  const app = await launchTestApp();
  await app.dispatch(updateSettings({ diagnosticsOn: false }));

  await app.dispatch(logDiagnostic('storeFailed'));

  expect(listCodes(app)).toEqual([]);
});

test('a phone with no store logs no error at launch', async () => {
  const app = await launchTestApp();
  app.phone.store.outcome = 'unavailable';

  await app.restartApp();

  expect(listCodes(app)).toEqual([]);
});

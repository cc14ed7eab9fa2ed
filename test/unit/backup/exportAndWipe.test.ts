import {
  exceedsBackupSize,
  MAX_BACKUP_BYTES,
} from '../../../src/domain/backup/backupFormat';
import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { DAY_MS } from '../../../src/domain/time/units';
import { selectIsVip } from '../../../src/redux/slices/deviceSlice';
import { exportBackup, wipeAllData } from '../../../src/redux/thunks/backup';
import {
  logDiagnostic,
  saveDeviceValue,
} from '../../../src/redux/thunks/deviceData';
import { purchaseVip } from '../../../src/redux/thunks/entitlement';
import { updateSettings } from '../../../src/redux/thunks/settings';
import { sendTestReminder } from '../../../src/redux/thunks/testReminder';
import { FORMAT_1_TEXT } from '../../support/backups';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { exportText, importContents } from './support/appBackups';

const SUN_TIMES = {
  date: '2027-01-07',
  lat: 31.23,
  lng: 121.47,
  state: 'normal',
  sunrise: 1,
  sunset: 2,
} as const;

/** Matches the fixture's Chinese record text, the coordinates and the logged code. */
const PERSONAL_DATA_PATTERN = /\p{Script=Han}|31\.23|121\.47|locationFailed/u;

let app: TestApp;

const readStoredText = () => [...app.storage.values].join();

beforeEach(async () => {
  app = await launchTestApp(undefined, { os: 'android' });
  await importContents(app, FORMAT_1_TEXT);
  await app.dispatch(purchaseVip());
  await app.dispatch(updateSettings({ diagnosticsOn: true }));
  await app.dispatch(logDiagnostic('locationFailed'));
  await app.dispatch(saveDeviceValue('sunTimes', SUN_TIMES));
});

describe('export', () => {
  test('shares one JSON file named after the day', async () => {
    expect(await app.dispatch(exportBackup())).toBe('shared');

    expect([...app.files.temporaryFiles]).toEqual([
      ['cungui-backup-2027-01-07.json', await exportText(app)],
    ]);
  });

  test('holds no coordinates, entitlement, diagnostics or notification ids', async () => {
    const [{ id: notificationId }] = await app.phone.scheduler.pending();

    const text = await exportText(app);

    expect(text).not.toMatch(
      /31\.23|121\.47|vip|locationFailed|notificationIds/i,
    );
    expect(text).not.toContain(notificationId);
  });

  test('includes runs that this process has not loaded', async () => {
    await app.restartApp();

    expect(JSON.parse(await exportText(app)).specialSessions).toHaveLength(2);
  });

  test('shares nothing when the run history cannot be read', async () => {
    await app.restartApp();
    app.storage.failReads();

    expect(await app.dispatch(exportBackup())).toBe('failed');
    expect(app.files.temporaryFiles.size).toBe(0);
  });

  test('reports a file that cannot be written', async () => {
    app.files.shareJsonFile = () => Promise.reject(new Error('Disk full'));

    expect(await app.dispatch(exportBackup())).toBe('failed');
  });

  test('measures the size limit in UTF-8 bytes', () => {
    const text = '寸'.repeat((MAX_BACKUP_BYTES - 8) / 3) + '😀éab';

    expect(Buffer.byteLength(text)).toBe(MAX_BACKUP_BYTES);
    expect([text, `${text}c`].map(exceedsBackupSize)).toEqual([false, true]);
  });
});

describe('wipe', () => {
  test('leaves no record text, coordinates or log in storage', async () => {
    expect(readStoredText()).toMatch(PERSONAL_DATA_PATTERN);

    await app.dispatch(wipeAllData());
    await app.sendToBackground();

    expect(readStoredText()).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  test('removes damaged records that were set aside', async () => {
    const key = [...app.storage.values.keys()].find(name =>
      name.endsWith(':rent'),
    );
    app.storage.values.set(key, '{"title":"交房租"');
    await app.restartApp();
    expect(app.getState().app.damagedCount).toBe(1);

    await app.dispatch(wipeAllData());

    expect(readStoredText()).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  test('removes the titles of missed reminders', async () => {
    await app.sendToBackground();
    app.phone.scheduler.dropAlarms();
    await app.advanceBy(DAY_MS);
    await app.restartApp();
    expect(app.getState().device.deliveryLog.missed).not.toEqual([]);

    await app.dispatch(wipeAllData());
    await app.sendToBackground();

    expect(readStoredText()).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  test('resets the settings', async () => {
    await app.dispatch(wipeAllData());

    expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  test('cancels every reminder, including a test reminder', async () => {
    await app.dispatch(sendTestReminder());

    await app.dispatch(wipeAllData());
    await app.sendToBackground();

    expect(await app.listPending()).toEqual([]);
  });

  test('deletes temporary exports', async () => {
    await app.dispatch(exportBackup());

    await app.dispatch(wipeAllData());

    expect(app.files.temporaryFiles.size).toBe(0);
  });

  test('keeps VIP, also after an offline restart', async () => {
    app.phone.isOnline = false;

    await app.dispatch(wipeAllData());
    await app.restartApp();

    expect(selectIsVip(app.getState())).toBe(true);
  });

  test('reports a failed write and keeps the records', async () => {
    const expectedText = await exportText(app);
    app.storage.failWrites();

    expect((await app.dispatch(wipeAllData())).ok).toBe(false);
    expect(await exportText(app)).toBe(expectedText);
  });

  test('reports a scheduler failure and still deletes the stored data', async () => {
    app.phone.scheduler.cancelAll = () => Promise.reject(new Error('Injected'));

    expect((await app.dispatch(wipeAllData())).ok).toBe(false);
    expect(readStoredText()).not.toMatch(PERSONAL_DATA_PATTERN);
  });
});

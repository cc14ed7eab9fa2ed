import { createDatabase } from '../../../src/db/database';
// Written by the first release. Never edit it: every later version must open it whole.
import FORMAT_1_VALUES from '../../fixtures/storage-format-1.json';
import { TestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

const createUpgradedApp = () => {
  const app = new TestApp({ stoppedAt: parseLocalTime('2027-01-07 12:00') });
  for (const [key, value] of Object.entries(FORMAT_1_VALUES)) {
    app.storage.values.set(key, JSON.stringify(value));
  }
  return app;
};

const listStored = (name: string) =>
  Object.entries(FORMAT_1_VALUES)
    .filter(([key]) => key.startsWith(`v1:1:${name}:`))
    .map(([, value]) => value);

describe('storage of format 1', () => {
  test('opens with every record and setting', async () => {
    const { launchData } = await createDatabase(
      createUpgradedApp().storage,
    ).readLaunchData();
    expect(launchData.tasks).toHaveLength(6);
    expect(launchData).toMatchObject({
      countdowns: listStored('countdowns'),
      memoryItems: listStored('memoryItems'),
      specialPlans: listStored('specialPlans'),
      tasks: listStored('tasks'),
      settings: FORMAT_1_VALUES['v1:1:settings'],
      activeSession: FORMAT_1_VALUES['v1:1:activeSession'],
    });
  });

  test('opens with its past runs', async () => {
    const database = createDatabase(createUpgradedApp().storage);
    await database.readLaunchData();
    expect(await database.readFinishedSessions()).toMatchObject([
      listStored('sessions')[0],
    ]);
  });

  test.each(['deliveryLog', 'diagnostics', 'entitlement', 'flags', 'sunTimes'])(
    'opens with the device value %s',
    async name => {
      const { deviceData } = await createDatabase(
        createUpgradedApp().storage,
      ).readLaunchData();
      expect(deviceData[name]).toMatchObject(
        FORMAT_1_VALUES[`v1:device:${name}`],
      );
    },
  );

  test('has no value that counts as damaged', async () => {
    const app = createUpgradedApp();
    await app.openApp();
    expect(app.getState().app).toMatchObject({
      loadStatus: 'ready',
      damagedCount: 0,
    });
  });

  test('schedules its reminders', async () => {
    const app = createUpgradedApp();
    await app.openApp();
    expect((await app.listPending()).slice(0, 2)).toEqual([
      '2027-01-07 13:00 Water',
      '2027-01-07 15:00 Rent',
    ]);
  });
});

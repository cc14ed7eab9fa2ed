import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { selectLoadStatus } from '../../../src/redux/slices/appSlice';
import { selectUnreportedDamageCount } from '../../../src/redux/slices/deviceSlice';
import { acknowledgeDamage } from '../../../src/redux/thunks/deviceData';
import { updateSettings } from '../../../src/redux/thunks/settings';
import { createOneOffTask, createRepeatTask } from '../../support/builders';
import { launchTestApp, type TestApp } from '../../support/TestApp';

const RENT = createOneOffTask();
const WATER = createRepeatTask();
const WATER_KEY = 'v1:1:tasks:repeat';

const relaunchAfter = async (injectFault: (app: TestApp) => unknown) => {
  const app = await launchTestApp({ tasks: [RENT, WATER] });
  app.killProcess();
  injectFault(app);
  app.storage.writtenKeys.length = 0;
  await app.openApp();
  return app;
};

const relaunchWithValue = (key: string, text: string) =>
  relaunchAfter(app => app.storage.values.set(key, text));

const listQuarantined = (app: TestApp) =>
  [...app.storage.values]
    .filter(([key]) => key.startsWith('v1:quarantine:'))
    .map(([, text]) => JSON.parse(text));

describe.each([
  ['a failed read', 'readFailed', app => app.storage.failReads()],
  [
    'a listed key with no value',
    'readFailed',
    app => jest.spyOn(app.storage, 'getMany').mockResolvedValue({}),
  ],
  [
    'storage of a newer version',
    'newerVersion',
    app => app.storage.values.set('v2:0:settings', '{}'),
  ],
])('%s', (_, status, injectFault) => {
  test(`is shown as ${status}`, async () => {
    const app = await relaunchAfter(injectFault);
    expect(selectLoadStatus(app.getState())).toBe(status);
  });

  test('is never written over', async () => {
    const app = await relaunchAfter(injectFault);
    await app.dispatch(updateSettings({ theme: 'dark' }));
    await app.loadData({});
    await app.sendToBackground();
    expect(app.storage.writtenKeys).toEqual([]);
  });

  test('cancels no reminder', async () => {
    const app = await relaunchAfter(injectFault);
    expect(await app.listPending()).toHaveLength(61);
  });
});

test('a failed read is repeated on return to the foreground', async () => {
  const app = await relaunchAfter(({ storage }) => storage.failReads());
  await app.sendToBackground();
  app.storage.clearFailures();
  await app.openApp();
  expect(app.getState().tasks).toEqual([RENT, WATER]);
});

test('a value that only a failed read saw as damaged stays in place', async () => {
  const app = await relaunchAfter(({ storage }) =>
    jest
      .spyOn(storage, 'getMany')
      .mockResolvedValueOnce({ 'v1:1:tasks:one-off': '' }),
  );
  await app.sendToBackground();
  await app.restartApp();
  expect(app.getState().tasks).toEqual([RENT, WATER]);
});

test.each([
  ['truncated JSON', JSON.stringify(WATER).slice(0, 40)],
  ['an empty value', ''],
  ['null', 'null'],
  ['a field of the wrong type', JSON.stringify({ ...WATER, title: 7 })],
  ['an interval of zero', JSON.stringify({ ...WATER, intervalValue: 0 })],
  ['the id of another key', JSON.stringify({ ...WATER, id: 'one-off' })],
])('a record with %s is set aside and the rest open', async (_, text) => {
  const app = await relaunchWithValue(WATER_KEY, text);
  expect(app.getState().tasks).toEqual([RENT]);
  expect(listQuarantined(app)).toEqual([{ key: WATER_KEY, value: text }]);
});

describe('damage', () => {
  test('is reported at every launch until it is acknowledged', async () => {
    const app = await relaunchWithValue(WATER_KEY, '{');
    await app.restartApp();
    expect(selectUnreportedDamageCount(app.getState())).toBe(1);
  });

  test('is not reported once acknowledged', async () => {
    const app = await relaunchWithValue(WATER_KEY, '{');
    await app.dispatch(acknowledgeDamage());
    await app.restartApp();
    expect(selectUnreportedDamageCount(app.getState())).toBe(0);
  });

  test('to the settings restores the defaults and keeps the records', async () => {
    const app = await relaunchWithValue('v1:1:settings', '{');
    expect(app.getState()).toMatchObject({
      settings: DEFAULT_SETTINGS,
      tasks: [RENT, WATER],
    });
  });

  test('to the commit marker hides no record', async () => {
    const app = await relaunchWithValue('v1:1:committed', '{');
    expect(app.getState().tasks).toEqual([RENT, WATER]);
  });

  test('that full storage could not set aside is kept when its key is saved again', async () => {
    const app = await relaunchAfter(({ storage }) => {
      storage.values.set('v1:1:settings', '{');
      storage.failWrites();
    });
    app.storage.clearFailures();
    await app.dispatch(updateSettings({ theme: 'dark' }));
    await app.restartApp();
    expect(listQuarantined(app)).toEqual([
      { key: 'v1:1:settings', value: '{' },
    ]);
    expect(app.getState().settings.theme).toBe('dark');
  });
});

import { DEFAULT_SETTINGS } from '../../../src/domain/settings/defaultSettings';
import { updateSettings } from '../../../src/redux/thunks/settings';
import { createMemoryItem, createOneOffTask } from '../../support/builders';
import { launchTestApp, type TestApp } from '../../support/TestApp';
import { parseLocalTime } from '../../support/time';

const REVIEW_AT = parseLocalTime('2027-01-08 03:00');
const TASK_AT = parseLocalTime('2027-01-08 04:00');

let app: TestApp;

const getAlertStyle = (instant: number) =>
  [...app.phone.scheduler.requests.values()].find(
    ({ fireAt }) => fireAt === instant,
  ).alertStyle;

beforeEach(async () => {
  app = await launchTestApp({
    memoryItems: [createMemoryItem({ stage: 1, nextDueAt: REVIEW_AT })],
    tasks: [createOneOffTask({ at: TASK_AT })],
  });
});

test('turning sound off rewrites a pending reminder', async () => {
  await app.dispatch(updateSettings({ soundOn: false }));

  expect(getAlertStyle(TASK_AT)).toBe('vibrate');
});

test('quiet hours silence a review but not a task', () => {
  expect([REVIEW_AT, TASK_AT].map(getAlertStyle)).toEqual(['quiet', 'sound']);
});

test.each([
  { quietHoursOn: false },
  { quietHours: { startMinute: 22 * 60, endMinute: 3 * 60 } },
])('a 03:00 review rings after the change %j', async changes => {
  await app.dispatch(updateSettings(changes));

  expect(getAlertStyle(REVIEW_AT)).toBe('sound');
});

test('two simultaneous changes both survive a restart', async () => {
  app.store.dispatch(updateSettings({ theme: 'dark' }));
  await app.dispatch(updateSettings({ textSize: 'L' }));

  await app.restartApp();

  expect(app.getState().settings).toMatchObject({
    theme: 'dark',
    textSize: 'L',
  });
});

test('a setting that cannot be saved is not applied', async () => {
  app.storage.failWrites();

  await app.dispatch(updateSettings({ theme: 'dark' }));

  expect(app.getState().settings).toEqual(DEFAULT_SETTINGS);
});

import { createOneOffTask } from '../support/builders';
import { createTime } from '../support/time';
import {
  flushPromises,
  PLATFORM_NAMES,
  type PlatformName,
} from './support/loadReactNative';
import { EVENT_TYPES } from './support/notifeeNativeModule';
import { clearStoredData, startApp } from './support/startApp';

const { now } = createTime();
const TASK = createOneOffTask({ note: 'Transfer to the landlord' });

/** Saves `TASK` in a process of its own and returns what Notifee received. */
const scheduleTask = async (os: PlatformName) => {
  const { store, nativeModule } = await startApp(os, { now });
  const { saveDraft } = require('../../src/redux/thunks/records');
  await store.dispatch(
    saveDraft('tasks', TASK, () => ({ ok: true, value: TASK })),
  );
  await flushPromises();
  const entries = await nativeModule.getTriggerNotifications();
  return entries.find(entry => entry.notification.title === TASK.title);
};

beforeEach(clearStoredData);

describe.each(PLATFORM_NAMES)('index.js on %s', os => {
  it('registers the component that the native projects start', async () => {
    const { appName } = await startApp(os, { now });
    expect(appName).toBe('Cungui');
  });

  it('opens on Today', async () => {
    const app = await startApp(os, { now });
    const screen = await app.renderApp();
    expect(
      screen.getByRole('tab', { name: 'Today', selected: true }),
    ).toBeTruthy();
  });

  it('renders every other tab', async () => {
    const app = await startApp(os, { now });
    const screen = await app.renderApp();
    const { fireEventAsync } = require('@testing-library/react-native/pure');
    for (const name of ['Review', 'Tasks', 'Tools', 'Mine']) {
      await fireEventAsync.press(screen.getByRole('tab', { name }));
      expect(screen.getByRole('tab', { name, selected: true })).toBeTruthy();
    }
  });

  it('schedules a saved task through Notifee', async () => {
    const { trigger } = await scheduleTask(os);
    expect(trigger.timestamp).toBe(Date.parse('2027-01-07T15:00+08:00'));
  });

  it('stores Done from a notification with no component mounted', async () => {
    const { notification, trigger } = await scheduleTask(os);
    const backgroundApp = await startApp(os, {
      now: trigger.timestamp,
      appState: 'background',
    });
    await backgroundApp.emitBackgroundEvent({
      type: EVENT_TYPES.actionPress,
      detail: { notification, pressAction: { id: 'done' } },
    });
    await flushPromises();

    const { store } = await startApp(os, { now: trigger.timestamp });
    expect(store.getState().tasks).toMatchObject([{ state: 'done' }]);
  });
});

it('opens the task whose notification launched the app on Android', async () => {
  const { notification, trigger } = await scheduleTask('android');
  const app = await startApp('android', {
    now: trigger.timestamp,
    initialNotification: { notification, pressAction: { id: 'default' } },
  });
  const screen = await app.renderApp();
  expect(screen.getByText(TASK.note)).toBeTruthy();
});

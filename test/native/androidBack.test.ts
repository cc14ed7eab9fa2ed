import { createOneOffTask } from '../support/builders';
import { createTime } from '../support/time';
import { startApp } from './support/startApp';

it("returns to Today when Android's Back closes a task opened there", async () => {
  const task = createOneOffTask();
  const app = await startApp('android', { now: createTime().now });
  const { saveDraft } = require('../../src/redux/thunks/records');
  await app.store.dispatch(
    saveDraft('tasks', task, () => ({ ok: true, value: task })),
  );
  const screen = await app.renderApp();
  const { act, fireEventAsync } = require('@testing-library/react-native/pure');
  const { DeviceEventEmitter } = require('react-native');
  await fireEventAsync.press(screen.getByText(task.title));
  expect(
    screen.getByRole('tab', { name: 'Tasks', selected: true }),
  ).toBeTruthy();

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(
    screen.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeTruthy();
});

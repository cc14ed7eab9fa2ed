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
  const { BackHandler, Dimensions } = require('react-native');
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 390 } });
  const screen = await app.renderApp();
  const { act, fireEventAsync } = require('@testing-library/react-native/pure');
  // Jest resolves the iOS BackHandler, which never calls its listeners.
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await fireEventAsync.press(screen.getByText(task.title));
  expect(
    screen.getByRole('tab', { name: 'Tasks', selected: true }),
  ).toBeTruthy();

  const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;
  await act(async () => handleBackPress());

  expect(
    screen.getByRole('tab', { name: 'Today', selected: true }),
  ).toBeTruthy();
});

import { createTime } from '../support/time';
import { clearStoredData, startApp } from './support/startApp';

const { now } = createTime();

const startIosApp = async () => {
  const app = await startApp('ios', { now });
  const screen = await app.renderApp();
  const { act, fireEventAsync } = require('@testing-library/react-native/pure');
  const { FullWindowOverlay } = require('react-native-screens');
  const { appStateChanged } = require('../../src/redux/slices/appSlice');

  return {
    countOverlays: () => screen.UNSAFE_queryAllByType(FullWindowOverlay).length,
    openLink: async (pendingLink: string) => {
      await act(async () =>
        app.store.dispatch(appStateChanged({ pendingLink })),
      );
      await act(() => jest.advanceTimersByTimeAsync(1000));
    },
    pressButton: (name: RegExp) =>
      fireEventAsync.press(screen.getByRole('button', { name })),
  };
};

beforeEach(clearStoredData);

// A blurred tab is frozen, so no button could close an overlay that it leaves behind.
it('removes an iOS dialog when a link opens another tab', async () => {
  const app = await startIosApp();
  await app.openLink('mine');
  await app.pressButton(/^Wipe/);
  expect(app.countOverlays()).toBe(1);

  await app.openLink('tasks');

  expect(app.countOverlays()).toBe(0);
});

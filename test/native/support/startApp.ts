import {
  flushPromises,
  loadReactNative,
  type PlatformName,
} from './loadReactNative';
import { installNotifeeNativeModule } from './notifeeNativeModule';

/** Loaded once, so that stored data outlives a module registry reset. */
const mockStorage = require('@react-native-async-storage/async-storage/jest');

jest.mock('@react-native-async-storage/async-storage', () => mockStorage);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These libraries export no mock.
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, exists: async () => false },
}));

// Jest resolves a precompiled build whose gestures are not worklets; Metro compiles the source.
jest.mock(
  'react-native-gesture-handler/ReanimatedSwipeable',
  () =>
    ({ children }: any) =>
      children,
);

type StartOptions = {
  now: number;
  appState?: 'active' | 'background';
  initialNotification?: object;
};

export const clearStoredData = () => mockStorage.clearAllMockStorages();

/** Evaluates the real index.js in a fresh module registry, as a new process does. */
export const startApp = async (
  os: PlatformName,
  { now, appState = 'active', initialNotification }: StartOptions,
) => {
  jest.useFakeTimers({ now });
  const reactNative = loadReactNative(os);
  reactNative.AppState.currentState = appState;
  const notifee = installNotifeeNativeModule(reactNative);
  notifee.nativeModule.getInitialNotification.mockResolvedValue(
    initialNotification ?? null,
  );
  const registerComponent = jest.spyOn(
    reactNative.AppRegistry,
    'registerComponent',
  );

  require('../../../index');
  await flushPromises();

  const [appName, getComponent] = registerComponent.mock.lastCall as any;
  const rootElement = getComponent()();
  const { getAppStore } = require('../../../src/redux/store');

  const renderApp = async () => {
    const testingLibrary = require('@testing-library/react-native/pure');
    const screen = await testingLibrary.renderAsync(rootElement);
    await testingLibrary.act(() => jest.advanceTimersByTimeAsync(1000));
    return screen;
  };

  return {
    ...notifee,
    appName,
    renderApp,
    store: getAppStore(rootElement.props.services),
  };
};

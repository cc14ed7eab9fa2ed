export type PlatformName = 'android' | 'ios';

export const PLATFORM_NAMES: PlatformName[] = ['android', 'ios'];

/**
 * Resets the module registry and reports `os` to every module required afterwards.
 * Libraries read `Platform.OS` once, when they are loaded.
 */
export const loadReactNative = (os: PlatformName, androidApiLevel = 34) => {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = os;
  if (os === 'android') {
    Object.defineProperties(reactNative.Platform, {
      Version: { value: androidApiLevel },
      constants: {
        value: { ...reactNative.Platform.constants, Manufacturer: 'Xiaomi' },
      },
    });
  }
  return reactNative;
};

export const flushPromises = () =>
  new Promise(resolve => jest.requireActual('timers').setImmediate(resolve));

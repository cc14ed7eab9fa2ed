import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { getLocales, getTimeZone } from 'react-native-localize';
import { systemClock } from '../../../src/services/clock/systemClock';
import { systemDevice } from '../../../src/services/device/systemDevice';
import { systemLifecycle } from '../../../src/services/lifecycle/systemLifecycle';
import { createNetInfoService } from '../../../src/services/network/createNetInfoService';
import { createDeviceStorage } from '../../../src/services/storage/createDeviceStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-localize', () => ({
  getLocales: jest.fn(),
  getTimeZone: jest.fn(),
}));

describe('systemClock', () => {
  beforeEach(() => jest.useFakeTimers({ now: 1000 }));

  it('reads the system time', () => {
    expect(systemClock.getNow()).toBe(1000);
  });

  it('reads the zone natively on every call', () => {
    jest.mocked(getTimeZone).mockReturnValue('Asia/Shanghai');
    expect(systemClock.getTimeZoneId()).toBe('Asia/Shanghai');
    jest.mocked(getTimeZone).mockReturnValue('Europe/London');
    expect(systemClock.getTimeZoneId()).toBe('Europe/London');
  });

  it('runs only the timers that were not cancelled', () => {
    const firedNames: string[] = [];
    systemClock.startTimer(() => firedNames.push('kept'), 500);
    const cancelTimer = systemClock.startTimer(
      () => firedNames.push('cancelled'),
      500,
    );
    cancelTimer();
    jest.advanceTimersByTime(500);
    expect(firedNames).toEqual(['kept']);
  });
});

describe('systemDevice', () => {
  it('reports the system and app versions and no identifier', () => {
    jest.mocked(DeviceInfo.getSystemVersion).mockReturnValue('26.1');
    jest.mocked(DeviceInfo.getVersion).mockReturnValue('1.0.0');
    jest.mocked(DeviceInfo.getBuildNumber).mockReturnValue('7');
    expect(systemDevice.getInfo()).toEqual({
      os: 'ios',
      osVersion: '26.1',
      appVersion: '1.0.0',
      buildNumber: '7',
    });
  });

  it('lists the language tags in order of preference', () => {
    const locales = [{ languageTag: 'zh-Hans-CN' }, { languageTag: 'en-GB' }];
    jest.mocked(getLocales).mockReturnValue(locales as any);
    expect(systemDevice.getLanguageTags()).toEqual(['zh-Hans-CN', 'en-GB']);
  });

  it("opens the app's settings page", async () => {
    await systemDevice.openAppSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('systemLifecycle', () => {
  const recordChanges = (states: string[]) => {
    AppState.currentState = 'active';
    const changes: boolean[] = [];
    systemLifecycle.subscribe(isActive => changes.push(isActive));
    const [, handleChange] = (AppState.addEventListener as jest.Mock).mock
      .lastCall;
    states.forEach(state => handleChange(state));
    return changes;
  };

  it('is not active in a headless start', () => {
    AppState.currentState = 'background';
    expect(systemLifecycle.isActive()).toBe(false);
  });

  it('reports each move between foreground and background once', () => {
    const states = ['inactive', 'background', 'inactive', 'active'];
    expect(recordChanges(states)).toEqual([false, true]);
  });

  it('stays active under a system prompt', () => {
    expect(recordChanges(['inactive', 'active'])).toEqual([]);
  });
});

describe('createNetInfoService', () => {
  it('turns the reachability probe off', () => {
    createNetInfoService();
    const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall!;
    expect(configuration.reachabilityShouldRun!()).toBe(false);
  });

  it.each([
    [true, true],
    [false, false],
    [null, true],
  ])('maps isConnected=%s to %s', async (isConnected, expected) => {
    const state = { isConnected, isInternetReachable: false };
    jest.mocked(NetInfo.fetch).mockResolvedValue(state as any);
    expect(await createNetInfoService().isConnected()).toBe(expected);
  });
});

describe('createDeviceStorage', () => {
  it('opens the database named cungui', async () => {
    await createAsyncStorage('cungui').setMany({ key: 'value' });
    expect(await createDeviceStorage().getMany(['key'])).toEqual({
      key: 'value',
    });
  });
});

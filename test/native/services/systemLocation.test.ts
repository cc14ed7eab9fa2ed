import { loadReactNative, type PlatformName } from '../support/loadReactNative';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
}));

const loadLocation = (os: PlatformName = 'android') => {
  loadReactNative(os);
  return {
    ...require('../../../src/services/location/systemLocation'),
    ...require('react-native-geolocation-service'),
    permissions: require('react-native-permissions'),
  };
};

describe('systemLocation', () => {
  it.each([
    ['android', 'android.permission.ACCESS_COARSE_LOCATION'],
    ['ios', 'ios.permission.LOCATION_WHEN_IN_USE'],
  ] as const)('on %s requests %s', async (os, permission) => {
    const { systemLocation, permissions } = loadLocation(os);
    await systemLocation.requestPermission();
    expect(permissions.request.mock.calls).toEqual([[permission]]);
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('maps the status %s to %s', async (status, expected) => {
    const { systemLocation, permissions } = loadLocation();
    permissions.request.mockResolvedValue(status);
    expect(await systemLocation.requestPermission()).toBe(expected);
  });

  it.each([
    ['granted', true],
    ['denied', false],
  ])('checks the status %s without prompting', async (status, expected) => {
    const { systemLocation, permissions } = loadLocation('ios');
    permissions.check.mockResolvedValue(status);
    expect(await systemLocation.hasPermission()).toBe(expected);
    expect(permissions.request).not.toHaveBeenCalled();
  });

  it('returns the coordinates', async () => {
    const { systemLocation, getCurrentPosition } = loadLocation();
    getCurrentPosition.mockImplementation(onSuccess =>
      onSuccess({ coords: { latitude: 31.23, longitude: 121.47 } }),
    );
    expect(await systemLocation.getCoordinates()).toEqual({
      lat: 31.23,
      lng: 121.47,
    });
  });

  it('uses the system provider with a timeout and a cache age', () => {
    const { systemLocation, getCurrentPosition } = loadLocation();
    systemLocation.getCoordinates();
    expect(getCurrentPosition.mock.lastCall[2]).toMatchObject({
      forceLocationManager: true,
      maximumAge: 3_600_000,
      timeout: 8000,
    });
  });

  it('rejects when there is no position', async () => {
    const { systemLocation, getCurrentPosition } = loadLocation();
    getCurrentPosition.mockImplementation((_, onError) => onError({ code: 3 }));
    await expect(systemLocation.getCoordinates()).rejects.toThrow('code 3');
  });
});

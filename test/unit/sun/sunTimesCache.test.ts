import { DAY_MS } from '../../../src/domain/time/units';
import { selectSunTimes } from '../../../src/redux/slices/deviceSlice';
import {
  refreshSunTimes,
  requestLocation,
} from '../../../src/redux/thunks/sunTimes';
import { LOOKUP_TIMEOUT_MS } from '../../../src/services/clock/withTimeout';
import type { Coordinates } from '../../../src/types/sunTimes';
import { launchTestApp } from '../../support/TestApp';

const URUMQI = { lat: 43.82659, lng: 87.61684 };

const launchWithPermission = async () => {
  const app = await launchTestApp();
  app.phone.location.permissionStatus = 'granted';
  return app;
};

const launchWithCache = async () => {
  const app = await launchWithPermission();
  await app.dispatch(refreshSunTimes());
  return app;
};

describe('refreshSunTimes', () => {
  it('neither prompts nor reads the location without permission', async () => {
    const app = await launchTestApp();
    const requestPermission = jest.spyOn(
      app.phone.location,
      'requestPermission',
    );
    const getCoordinates = jest.spyOn(app.phone.location, 'getCoordinates');
    expect(await app.dispatch(refreshSunTimes())).toBe(false);
    expect(requestPermission).not.toHaveBeenCalled();
    expect(getCoordinates).not.toHaveBeenCalled();
  });

  it('stores the position to two decimals', async () => {
    const app = await launchWithCache();
    await app.restartApp();
    expect(selectSunTimes(app.getState())).toMatchObject({
      date: '2027-01-07',
      lat: 39.9,
      lng: 116.41,
    });
  });

  it('acceptance check 9: has no sun times offline without a cache', async () => {
    const app = await launchWithPermission();
    app.phone.isOnline = false;
    expect(await app.dispatch(refreshSunTimes())).toBe(true);
    expect(selectSunTimes(app.getState())).toBeNull();
  });

  it("computes today's times offline from an earlier day's position", async () => {
    const app = await launchWithCache();
    app.phone.isOnline = false;
    await app.advanceBy(DAY_MS);
    await app.dispatch(refreshSunTimes());
    expect(selectSunTimes(app.getState())).toMatchObject({
      date: '2027-01-08',
      lat: 39.9,
    });
  });

  it('replaces the cache after travel', async () => {
    const app = await launchWithCache();
    app.phone.location.coordinates = URUMQI;
    await app.dispatch(refreshSunTimes());
    expect(selectSunTimes(app.getState())).toMatchObject({
      lat: 43.83,
      lng: 87.62,
    });
  });

  it('deletes the stored cache when permission is revoked', async () => {
    const app = await launchWithCache();
    app.phone.location.permissionStatus = 'blocked';
    await app.dispatch(refreshSunTimes());
    await app.restartApp();
    expect(selectSunTimes(app.getState())).toBeNull();
  });

  it('ignores a location fix that arrives after the timeout', async () => {
    const app = await launchWithPermission();
    let resolveFix: (position: Coordinates) => void;
    jest.spyOn(app.phone.location, 'getCoordinates').mockReturnValue(
      new Promise(resolve => {
        resolveFix = resolve;
      }),
    );
    await app.dispatch(refreshSunTimes());
    await app.advanceBy(LOOKUP_TIMEOUT_MS);
    resolveFix(URUMQI);
    await app.waitUntilIdle();
    expect(selectSunTimes(app.getState())).toBeNull();
  });
});

describe('requestLocation', () => {
  it('opens Settings only after an earlier permanent refusal', async () => {
    const app = await launchTestApp();
    const onSettingsOpened = jest.fn();
    app.phone.openedAppSettings.subscribe(onSettingsOpened);
    app.phone.location.permissionStatus = 'blocked';

    await app.dispatch(requestLocation());
    expect(onSettingsOpened).not.toHaveBeenCalled();

    await app.restartApp();
    await app.dispatch(requestLocation());
    expect(onSettingsOpened).toHaveBeenCalledTimes(1);
  });
});

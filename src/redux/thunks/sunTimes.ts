import isEqual from 'fast-deep-equal';
import { calculateSunTimes } from '../../domain/sun/sunTimes';
import { withTimeout } from '../../services/clock/withTimeout';
import type { LocationPermission } from '../../services/location/LocationService';
import type { Coordinates } from '../../types/sunTimes';
import { selectToday, selectZone } from '../slices/clockSlice';
import { selectSunTimes } from '../slices/deviceSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { AppThunk } from '../types';
import { logDiagnostic, saveDeviceValue } from './deviceData';
import { updateSettings } from './settings';

const cacheSunTimes =
  (position: Coordinates): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const sunTimes = calculateSunTimes(
      position,
      selectToday(state),
      selectZone(state),
    );
    if (!isEqual(sunTimes, selectSunTimes(state))) {
      dispatch(saveDeviceValue('sunTimes', sunTimes));
    }
  };

/** A failure or a timeout leaves the cache as it is. */
const cacheCurrentPosition =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { services: { clock, location, network } }) => {
    try {
      if (await network.isConnected()) {
        dispatch(
          cacheSunTimes(await withTimeout(location.getCoordinates(), clock)),
        );
      }
    } catch {
      dispatch(logDiagnostic('locationFailed'));
    }
  };

/**
 * Brings the cache up to today, or drops it without permission. Resolves to
 * whether permission is granted; it neither prompts nor waits for a location fix.
 */
export const refreshSunTimes =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    const hasPermission = await services.location
      .hasPermission()
      .catch(() => false);
    const cached = selectSunTimes(getState());
    if (cached) {
      dispatch(
        hasPermission
          ? cacheSunTimes(cached)
          : saveDeviceValue('sunTimes', null),
      );
    }
    if (hasPermission) {
      dispatch(cacheCurrentPosition());
    }
    return hasPermission;
  };

/** Prompts for permission, or opens Settings when an earlier refusal is permanent. */
export const requestLocation =
  (): AppThunk<Promise<LocationPermission | 'settingsOpened'>> =>
  async (dispatch, getState, { services }) => {
    const { locationAsked } = selectSettings(getState());
    try {
      const permission = await services.location.requestPermission();
      if (!locationAsked) {
        await dispatch(updateSettings({ locationAsked: true }));
      } else if (permission === 'blocked') {
        await services.device.openAppSettings();
        return 'settingsOpened';
      }
      return permission;
    } catch {
      dispatch(logDiagnostic('systemCallFailed'));
      return 'denied';
    }
  };

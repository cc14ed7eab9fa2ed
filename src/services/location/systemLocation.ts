import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import { HOUR_MS, SECOND_MS } from '../../domain/time/units';
import type { Coordinates } from '../../types/sunTimes';
import type { LocationPermission, LocationService } from './LocationService';

const LOCATION_PERMISSION =
  Platform.OS === 'android'
    ? PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION
    : PERMISSIONS.IOS.LOCATION_WHEN_IN_USE;

const POSITION_OPTIONS: Geolocation.GeoOptions = {
  accuracy: { android: 'low', ios: 'reduced' },
  timeout: 8 * SECOND_MS,
  maximumAge: HOUR_MS,
  // Most mainland phones have no working Google Play services.
  forceLocationManager: true,
  showLocationDialog: false,
};

const hasPermission = async (): Promise<boolean> =>
  (await check(LOCATION_PERMISSION)) === RESULTS.GRANTED;

const requestPermission = async (): Promise<LocationPermission> => {
  switch (await request(LOCATION_PERMISSION)) {
    case RESULTS.GRANTED:
      return 'granted';
    case RESULTS.DENIED:
      return 'denied';
    default:
      return 'blocked';
  }
};

const getCoordinates = (): Promise<Coordinates> =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        reject(new Error(`Location request failed with code ${code}`)),
      POSITION_OPTIONS,
    );
  });

export const systemLocation: LocationService = {
  hasPermission,
  requestPermission,
  getCoordinates,
};

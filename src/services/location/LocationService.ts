import type { Coordinates } from '../../types/sunTimes';

/** `blocked` means that the system no longer shows the permission prompt. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

/** Coarse, foreground-only location. */
export interface LocationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<LocationPermission>;
  getCoordinates(): Promise<Coordinates>;
}

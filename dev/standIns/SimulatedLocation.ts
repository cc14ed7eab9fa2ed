import type {
  LocationPermission,
  LocationService,
} from '../../src/services/location/LocationService';
import type { Coordinates } from '../../src/types/sunTimes';

const BEIJING: Coordinates = { lat: 39.90421, lng: 116.40739 };

export class SimulatedLocation implements LocationService {
  /** A request turns `denied` into `granted`, and leaves `blocked` as it is. */
  permissionStatus: LocationPermission = 'denied';
  coordinates = BEIJING;
  private readonly isOnline: () => boolean;

  constructor(isOnline: () => boolean) {
    this.isOnline = isOnline;
  }

  async hasPermission() {
    return this.permissionStatus === 'granted';
  }

  async requestPermission() {
    if (this.permissionStatus === 'denied') {
      this.permissionStatus = 'granted';
    }
    return this.permissionStatus;
  }

  async getCoordinates() {
    if (this.permissionStatus !== 'granted' || !this.isOnline()) {
      throw new Error('A coarse location fix needs permission and a network');
    }
    return this.coordinates;
  }
}

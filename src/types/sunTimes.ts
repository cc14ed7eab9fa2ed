import type { Instant, IsoDate } from './time';

export type Coordinates = { lat: number; lng: number };

export type SunEvents =
  | { state: 'normal'; sunrise: Instant; sunset: Instant }
  | { state: 'polarDay' }
  | { state: 'polarNight' };

/** The cached sun times. Coordinates are rounded to two decimals. */
export type SunTimes = Coordinates & SunEvents & { date: IsoDate };

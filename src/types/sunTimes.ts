import type { Instant, IsoDate } from './time';

export type Coordinates = { lat: number; lng: number };

/** On the first and last day of a polar day, one of the two events is null. */
export type SunEvents =
  | { state: 'normal'; sunrise: Instant | null; sunset: Instant | null }
  | { state: 'polarDay' }
  | { state: 'polarNight' };

/** The cached sun times. Coordinates are rounded to two decimals. */
export type SunTimes = Coordinates & SunEvents & { date: IsoDate };

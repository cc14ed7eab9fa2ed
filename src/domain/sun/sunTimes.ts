import { getTimes } from 'suncalc';
import type { Coordinates, SunEvents, SunTimes } from '../../types/sunTimes';
import type { DayNumber, Instant, TimeZone } from '../../types/time';
import { toIsoDate } from '../time/dayNumber';
import { getInstantAt } from '../time/wallTime';

const NOON_MINUTE = 12 * 60;

const roundCoordinate = (degrees: number): number => Number(degrees.toFixed(2));

const getSunEvents = ({ lat, lng }: Coordinates, noon: Instant): SunEvents => {
  const times = getTimes(new Date(noon), lat, lng);
  if (times.alwaysUp) {
    return { state: 'polarDay' };
  }
  if (times.alwaysDown) {
    return { state: 'polarNight' };
  }
  return {
    state: 'normal',
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
  };
};

/**
 * The events on either side of the solar noon of `day`, so a sunset can follow
 * local midnight. The result holds `position` only to two decimals.
 */
export const calculateSunTimes = (
  position: Coordinates,
  day: DayNumber,
  zone: TimeZone,
): SunTimes => {
  const coordinates = {
    lat: roundCoordinate(position.lat),
    lng: roundCoordinate(position.lng),
  };
  return {
    ...coordinates,
    ...getSunEvents(coordinates, getInstantAt(day, NOON_MINUTE, zone)),
    date: toIsoDate(day),
  };
};

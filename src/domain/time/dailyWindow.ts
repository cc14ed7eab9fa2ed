import type {
  DailyWindow,
  Instant,
  MinuteOfDay,
  TimeZone,
} from '../../types/time';
import { getInstantAt, getLocalDay } from './wallTime';

/** Both ends of the window are inclusive. */
export const isWithinWindow = (
  minute: MinuteOfDay,
  { startMinute, endMinute }: DailyWindow,
): boolean =>
  startMinute <= endMinute
    ? minute >= startMinute && minute <= endMinute
    : minute >= startMinute || minute <= endMinute;

/** The first instant strictly after `after` at which the local clock shows `minute`. */
export const findNextTimeOfDay = (
  minute: MinuteOfDay,
  after: Instant,
  zone: TimeZone,
): Instant => {
  const day = getLocalDay(after, zone);
  const sameDayInstant = getInstantAt(day, minute, zone);
  return sameDayInstant > after
    ? sameDayInstant
    : getInstantAt(day + 1, minute, zone);
};

import type {
  DayNumber,
  Instant,
  MinuteOfDay,
  TimeContext,
  TimeZone,
  WallTime,
} from '../../types/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

export const toWallTime = (instant: Instant, zone: TimeZone): WallTime =>
  instant + zone.getOffsetMs(instant);

/**
 * A wall time that occurs twice resolves to the first occurrence. One that a
 * clock change skips moves forward by the length of the gap.
 */
export const toInstant = (wallTime: WallTime, zone: TimeZone): Instant => {
  const offsetBefore = zone.getOffsetMs(wallTime - DAY_MS);
  const instantBefore = wallTime - offsetBefore;
  if (zone.getOffsetMs(instantBefore) === offsetBefore) {
    return instantBefore;
  }
  const offsetAfter = zone.getOffsetMs(wallTime + DAY_MS);
  const instantAfter = wallTime - offsetAfter;
  return zone.getOffsetMs(instantAfter) === offsetAfter
    ? instantAfter
    : instantBefore;
};

export const getWallDay = (wallTime: WallTime): DayNumber =>
  Math.floor(wallTime / DAY_MS);

export const getWallMinute = (wallTime: WallTime): MinuteOfDay =>
  Math.floor((wallTime - getWallDay(wallTime) * DAY_MS) / MINUTE_MS);

export const getLocalDay = (instant: Instant, zone: TimeZone): DayNumber =>
  getWallDay(toWallTime(instant, zone));

export const getLocalMinute = (instant: Instant, zone: TimeZone): MinuteOfDay =>
  getWallMinute(toWallTime(instant, zone));

export const getInstantAt = (
  day: DayNumber,
  minute: MinuteOfDay,
  zone: TimeZone,
): Instant => toInstant(day * DAY_MS + minute * MINUTE_MS, zone);

export const getNextFullHour = ({ now, zone }: TimeContext): WallTime =>
  (Math.floor(toWallTime(now, zone) / HOUR_MS) + 1) * HOUR_MS;

import type { DayNumber, Instant, TimeContext } from '../../types/time';
import { floorToMinute, MINUTE_MS } from '../time/units';
import { getInstantAt, getLocalDay, getLocalMinute } from '../time/wallTime';
import { MINUTES_PER_DAY } from './durations';
import { DAY_KINDS, filterFacts, hasFact } from './phrase';
import type { Fact } from './phrase';
import { resolveDay } from './resolveDay';
import { hasPeriodEnded, toMinuteOfDay } from './resolveMinutes';

/** The first future instant at one of `minutes` today, or else tomorrow. */
const findNextTimeOfDay = (
  minutes: number[],
  { now, zone }: TimeContext,
): Instant => {
  const today = getLocalDay(now, zone);
  const minutesOfDay = minutes.map(toMinuteOfDay);
  return (
    minutesOfDay
      .map(minute => getInstantAt(today, minute, zone))
      .find(instant => instant > now) ??
    getInstantAt(today + 1, minutesOfDay[0], zone)
  );
};

/**
 * A stated time that has passed is returned as stated. A default time that has
 * passed, as for 今天 said at 10:20, becomes the next full hour.
 */
const resolveToday = (
  facts: Fact[],
  minutes: number[],
  today: DayNumber,
  { now, zone }: TimeContext,
): Instant => {
  const currentMinute = getLocalMinute(now, zone);
  // At 00:30, 今晚1点 is in the night that has already begun.
  const upcomingMinute = [
    ...minutes.filter(minute => minute >= MINUTES_PER_DAY).map(toMinuteOfDay),
    ...minutes,
  ].find(minute => minute > currentMinute);
  const nextFullHour = Math.min(
    (Math.floor(currentMinute / 60) + 1) * 60,
    MINUTES_PER_DAY - 1,
  );
  const fallbackMinute =
    hasFact(facts, 'clock') || hasPeriodEnded(facts, currentMinute)
      ? minutes[0]
      : nextFullHour;
  return getInstantAt(today, upcomingMinute ?? fallbackMinute, zone);
};

/**
 * The instant that `facts` name, or null when they name none. `minutes` is the
 * non-empty result of `listStartMinutes`.
 */
export const resolveStart = (
  facts: Fact[],
  minutes: number[],
  time: TimeContext,
): Instant | null => {
  const { now, zone } = time;
  const today = getLocalDay(now, zone);
  const hasDay = hasFact(facts, ...DAY_KINDS, 'dateRange');
  const day = hasDay ? resolveDay(facts, today) : today;
  const delays = filterFacts(facts, 'delay');
  if (delays.length > 0) {
    const isConsistent =
      delays.length === 1 && day === today && !hasFact(facts, 'clock');
    return isConsistent
      ? floorToMinute(now) + delays[0].minutes * MINUTE_MS
      : null;
  }
  if (day === null) {
    return null;
  }
  const isCurrentPeriod =
    hasFact(facts, 'period') &&
    !hasFact(facts, 'clock', 'interval') &&
    !hasPeriodEnded(facts, getLocalMinute(now, zone));
  if (!hasDay && !isCurrentPeriod) {
    return findNextTimeOfDay(minutes, time);
  }
  const instant = getInstantAt(day, minutes[0], zone);
  const isOnlyWeekday =
    hasDay && !hasFact(facts, 'day', 'dayOfMonth', 'dateRange');
  if (isOnlyWeekday && instant <= now) {
    return getInstantAt(day + 7, minutes[0], zone);
  }
  return day === today && !hasFact(facts, 'interval')
    ? resolveToday(facts, minutes, today, time)
    : instant;
};

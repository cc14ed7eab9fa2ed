import type { Instant, TimeContext } from '../../types/time';
import { floorToMinute, MINUTE_MS } from '../time/units';
import { getInstantAt, getLocalDay } from '../time/wallTime';
import { addDuration, MINUTES_PER_DAY, toMinutes } from './durations';
import { DAY_KINDS, findFact, hasFact } from './phrase';
import type { Duration, Fact } from './phrase';
import { resolveDay } from './resolveDay';
import { listMinutes } from './resolveMinutes';
import { resolveStart } from './resolveStart';

const LAST_MINUTE = MINUTES_PER_DAY - 1;

/** The inclusive end that "until" `facts` name for a series from `startAt`. */
export const resolveUntil = (
  facts: Fact[],
  startAt: Instant,
  { zone }: TimeContext,
): Instant | null => {
  if (hasFact(facts, 'clock', 'period')) {
    const minutes = listMinutes(facts);
    return minutes.length > 0
      ? resolveStart(facts, minutes, { now: startAt - MINUTE_MS, zone })
      : null;
  }
  const lastDay = hasFact(facts, ...DAY_KINDS)
    ? resolveDay(facts, getLocalDay(startAt, zone))
    : (findFact(facts, 'dateRange')?.lastDay ?? null);
  return lastDay === null ? null : getInstantAt(lastDay, LAST_MINUTE, zone);
};

/** The end of a series that lasts whole days, counting the day of `startAt`. */
export const resolveCalendarSpan = (
  span: Duration,
  startAt: Instant,
  { zone }: TimeContext,
): Instant =>
  getInstantAt(
    addDuration(getLocalDay(startAt, zone), span) - 1,
    LAST_MINUTE,
    zone,
  );

/** "Every 8 hours for 7 days" is 21 occurrences, so the span excludes its last instant. */
export const resolveElapsedSpan = (
  span: Duration,
  interval: Duration,
  startAt: Instant,
): Instant =>
  floorToMinute(
    startAt +
      (Math.ceil(toMinutes(span) / toMinutes(interval)) - 1) *
        toMinutes(interval) *
        MINUTE_MS,
  );

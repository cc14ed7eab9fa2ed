import type { CalendarRule } from '../../types/task';
import type { DailyWindow, Instant, TimeContext } from '../../types/time';
import { findNextRuleDay } from '../tasks/calendarRule';
import { floorToMinute, MINUTE_MS } from '../time/units';
import { getInstantAt, getLocalDay, getLocalMinute } from '../time/wallTime';
import { createFixedDay } from './dayFacts';
import { isShorterUnitThanDay, toMinutes } from './durations';
import { DAY_KINDS, findFact, hasFact } from './phrase';
import type { Duration, Fact } from './phrase';
import { resolveDay } from './resolveDay';
import { toMinuteOfDay } from './resolveMinutes';
import { resolveStart } from './resolveStart';

/** A series in a week or month (下周每天) starts on its first remaining day. */
export const addImpliedStartDay = (
  facts: Fact[],
  { now, zone }: TimeContext,
): Fact[] => {
  const range = findFact(facts, 'dateRange');
  return range && !hasFact(facts, ...DAY_KINDS)
    ? [
        ...facts,
        createFixedDay(Math.max(range.firstDay, getLocalDay(now, zone))),
      ]
    : facts;
};

export const resolveCalendarStart = (
  rule: CalendarRule,
  facts: Fact[],
  minute: number,
  { now, zone }: TimeContext,
): Instant | null => {
  const today = getLocalDay(now, zone);
  const fromDay = hasFact(facts, ...DAY_KINDS)
    ? resolveDay(facts, today)
    : today;
  if (fromDay === null) {
    return null;
  }
  const hasPassedToday =
    fromDay === today && getInstantAt(today, minute, zone) <= now;
  return getInstantAt(
    findNextRuleDay(rule, hasPassedToday ? today + 1 : fromDay),
    minute,
    zone,
  );
};

/** The next step of a window that is open now, counted from its opening. */
const findNextStepInWindow = (
  { startMinute, endMinute }: DailyWindow,
  stepMinutes: number,
  { now, zone }: TimeContext,
): Instant | null => {
  const elapsedMinutes = toMinuteOfDay(getLocalMinute(now, zone) - startMinute);
  const remainingMinutes = stepMinutes - (elapsedMinutes % stepMinutes);
  return elapsedMinutes + remainingMinutes <=
    toMinuteOfDay(endMinute - startMinute)
    ? floorToMinute(now) + remainingMinutes * MINUTE_MS
    : null;
};

export const resolveIntervalStart = (
  interval: Duration,
  dailyWindow: DailyWindow | null,
  facts: Fact[],
  minutes: number[],
  time: TimeContext,
): Instant | null => {
  const today = getLocalDay(time.now, time.zone);
  const hasDay = hasFact(facts, ...DAY_KINDS);
  const hasTime = hasFact(facts, 'clock', 'period', 'delay');
  if (!isShorterUnitThanDay(interval)) {
    // 每周9点 omits the weekday.
    if (interval.value % 7 === 0 && hasTime && !hasDay) {
      return null;
    }
    return hasDay || hasTime || interval.value === 1
      ? resolveStart(facts, minutes.slice(0, 1), time)
      : getInstantAt(today + interval.value, minutes[0], time.zone);
  }
  const stepMinutes = Math.ceil(toMinutes(interval));
  const startsToday = !hasDay || resolveDay(facts, today) === today;
  if (startsToday && !hasTime) {
    return floorToMinute(time.now) + stepMinutes * MINUTE_MS;
  }
  const nextStep =
    startsToday && dailyWindow
      ? findNextStepInWindow(dailyWindow, stepMinutes, time)
      : null;
  return (
    nextStep ??
    resolveStart(facts, dailyWindow ? minutes.slice(0, 1) : minutes, time)
  );
};

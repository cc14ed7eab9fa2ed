import type {
  CalendarRule,
  RepeatRange,
  RepeatSchedule,
} from '../../types/task';
import type { DailyWindow, Instant, TimeContext } from '../../types/time';
import { MINUTE_MS } from '../time/units';
import { isShorterUnitThanDay, MINUTES_PER_DAY, toMinutes } from './durations';
import { collectFactsByRole, DAY_KINDS, findFact, hasFact } from './phrase';
import type { Duration, Fact, PhraseWithRole } from './phrase';
import { sortWeekdays } from './repeatFacts';
import { listMinutes, toMinuteOfDay } from './resolveMinutes';
import { resolveRecurrence } from './resolveRecurrence';
import {
  resolveCalendarSpan,
  resolveElapsedSpan,
  resolveUntil,
} from './resolveRepeatEnd';
import {
  addImpliedStartDay,
  resolveCalendarStart,
  resolveIntervalStart,
} from './resolveRepeatStart';

const ONE_DAY: Duration = { value: 1, unit: 'day' };

/** Without "until", 下周每天 ends with that week and 明天每小时 with that day. */
const listEndFacts = (
  phrases: PhraseWithRole[],
  interval: Duration,
): Fact[] => {
  const untilFacts = collectFactsByRole(phrases, 'until');
  const facts = collectFactsByRole(phrases, 'at');
  if (untilFacts.length > 0) {
    return untilFacts;
  }
  const isConfinedToDay =
    isShorterUnitThanDay(interval) &&
    !phrases.some(({ role }) => role === 'from');
  if (hasFact(facts, ...DAY_KINDS) && !isConfinedToDay) {
    return [];
  }
  return facts.filter(fact => hasFact([fact], ...DAY_KINDS, 'dateRange'));
};

const buildRange = (
  phrases: PhraseWithRole[],
  interval: Duration,
  startAt: Instant | null,
  time: TimeContext,
): RepeatRange | null => {
  if (startAt === null) {
    return null;
  }
  const getOffsetMin = (instant: Instant) =>
    time.zone.getOffsetMs(instant) / MINUTE_MS;
  const toRange = (endAt: Instant | null): RepeatRange => ({
    startAt,
    startOffsetMin: getOffsetMin(startAt),
    endAt,
    endOffsetMin: endAt === null ? 0 : getOffsetMin(endAt),
  });
  const span = findFact(collectFactsByRole(phrases, 'at'), 'span')?.duration;
  if (span) {
    const isElapsed =
      isShorterUnitThanDay(span) ||
      (isShorterUnitThanDay(interval) && span.unit === 'day');
    return toRange(
      isElapsed
        ? resolveElapsedSpan(span, interval, startAt)
        : resolveCalendarSpan(span, startAt, time),
    );
  }
  const endFacts = listEndFacts(phrases, interval);
  if (endFacts.length === 0) {
    return toRange(null);
  }
  const endAt = resolveUntil(endFacts, startAt, time);
  return endAt === null ? null : toRange(endAt);
};

/** 每周五晚上12点 rings on Saturdays. Other rules have no such equivalent. */
const shiftRuleToNextDay = (rule: CalendarRule): CalendarRule | null =>
  rule.kind === 'weekdays'
    ? {
        kind: 'weekdays',
        weekdays: sortWeekdays(rule.weekdays.map(weekday => (weekday % 7) + 1)),
      }
    : null;

const buildCalendarRepeat = (
  statedRule: CalendarRule,
  phrases: PhraseWithRole[],
  minute: number,
  time: TimeContext,
): RepeatSchedule | null => {
  const calendarRule =
    minute >= MINUTES_PER_DAY ? shiftRuleToNextDay(statedRule) : statedRule;
  if (!calendarRule || minute < 0) {
    return null;
  }
  // A weekday or day of the month is part of the rule unless it follows "from".
  const startFacts = [
    ...collectFactsByRole(phrases, 'from'),
    ...collectFactsByRole(phrases, 'at').filter(
      ({ kind }) => kind === 'day' || kind === 'dateRange',
    ),
  ];
  const startAt = resolveCalendarStart(
    statedRule,
    addImpliedStartDay(startFacts, time),
    minute,
    time,
  );
  const range = buildRange(phrases, ONE_DAY, startAt, time);
  return range && { mode: 'calendar', calendarRule, ...range };
};

const resolveWindow = (
  endFacts: Fact[],
  startMinute: number,
): DailyWindow | null => {
  const endMinutes = listMinutes(endFacts);
  if (endMinutes.length === 0) {
    return null;
  }
  const endMinute =
    endMinutes.find(minute => minute > startMinute) ?? endMinutes[0];
  return {
    startMinute: toMinuteOfDay(startMinute),
    endMinute: toMinuteOfDay(endMinute),
  };
};

export const buildRepeat = (
  phrases: PhraseWithRole[],
  statedMinutes: number[],
  time: TimeContext,
): RepeatSchedule | null => {
  const facts = collectFactsByRole(phrases, 'at');
  const recurrence = resolveRecurrence(facts);
  const advance = findFact(facts, 'advance')?.duration;
  if (!recurrence || (advance && !isShorterUnitThanDay(advance))) {
    return null;
  }
  const minutes = statedMinutes.map(
    minute => minute - (advance ? Math.ceil(toMinutes(advance)) : 0),
  );
  if (recurrence.mode === 'calendar') {
    return buildCalendarRepeat(
      recurrence.calendarRule,
      phrases,
      minutes[0],
      time,
    );
  }
  const interval = {
    value: recurrence.intervalValue,
    unit: recurrence.intervalUnit,
  };
  const windowEndFacts = collectFactsByRole(phrases, 'rangeEnd');
  const hasWindow =
    isShorterUnitThanDay(interval) &&
    hasFact(windowEndFacts, 'clock', 'period');
  const dailyWindow = hasWindow
    ? resolveWindow(windowEndFacts, minutes[0])
    : null;
  if (hasWindow && !dailyWindow) {
    return null;
  }
  const startFacts = addImpliedStartDay(
    collectFactsByRole(phrases, 'at', 'from'),
    time,
  );
  const startAt = resolveIntervalStart(
    interval,
    dailyWindow,
    startFacts,
    minutes,
    time,
  );
  const range = buildRange(phrases, interval, startAt, time);
  return range && { ...recurrence, dailyWindow, ...range };
};

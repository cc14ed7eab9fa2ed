import type { CalendarRule, IntervalUnit } from '../../types/task';
import { filterFacts, findFact } from './phrase';
import type { Duration, Fact } from './phrase';
import { sortWeekdays } from './repeatFacts';

/** The stored day that falls on the last day of every month. */
const LAST_MONTHLY_DAY = 31;

type Recurrence =
  | { mode: 'interval'; intervalValue: number; intervalUnit: IntervalUnit }
  | { mode: 'calendar'; calendarRule: CalendarRule };

const isDayCount = ({ value, unit }: Duration, dayCount: number): boolean =>
  unit === 'day' && value === dayCount;

/** 每周一和每周三 is one rule; other combinations of rules cannot be stored. */
const mergeCalendarRules = (facts: Fact[]): CalendarRule | null => {
  const rules = [
    ...filterFacts(facts, 'calendar').map(({ rule }) => rule),
    ...filterFacts(facts, 'weekday').map(({ weekday }): CalendarRule => ({
      kind: 'weekdays',
      weekdays: [weekday],
    })),
  ];
  if (rules.every(rule => rule.kind === 'weekdays')) {
    const weekdays = sortWeekdays(rules.flatMap(rule => rule.weekdays));
    return weekdays.length > 0 ? { kind: 'weekdays', weekdays } : null;
  }
  return rules.every(rule => rule.kind === rules[0].kind) ? rules[0] : null;
};

const findMonthlyRule = (facts: Fact[]): CalendarRule | null => {
  const days = filterFacts(facts, 'dayOfMonth');
  if (days.length !== 1) {
    return null;
  }
  const [{ dayOfMonth }] = days;
  return {
    kind: 'monthly',
    dayOfMonth: dayOfMonth === 'last' ? LAST_MONTHLY_DAY : dayOfMonth,
  };
};

const toCalendarRecurrence = (
  calendarRule: CalendarRule | null,
): Recurrence | null => calendarRule && { mode: 'calendar', calendarRule };

/**
 * Null for a repeat that a task cannot store, such as yearly, or hourly on
 * workdays only. Storing part of it would add or lose reminders unannounced.
 */
export const resolveRecurrence = (facts: Fact[]): Recurrence | null => {
  // "Daily" adds nothing to another repeat: 工作日每天, 每天每隔2小时.
  const intervals = filterFacts(facts, 'interval')
    .map(({ duration }) => duration)
    .filter(duration => !isDayCount(duration, 1));
  const [interval = { value: 1, unit: 'day' }] = intervals;
  if (
    intervals.some(
      ({ value, unit }) => value !== interval.value || unit !== interval.unit,
    )
  ) {
    return null;
  }
  const isWeekly = isDayCount(interval, 7);
  if (findFact(facts, 'calendar') || (isWeekly && findFact(facts, 'weekday'))) {
    return intervals.length === 0 || isWeekly
      ? toCalendarRecurrence(mergeCalendarRules(facts))
      : null;
  }
  if (interval.unit === 'month') {
    return interval.value === 1
      ? toCalendarRecurrence(findMonthlyRule(facts))
      : null;
  }
  return interval.value > 0
    ? {
        mode: 'interval',
        intervalValue: interval.value,
        intervalUnit: interval.unit,
      }
    : null;
};

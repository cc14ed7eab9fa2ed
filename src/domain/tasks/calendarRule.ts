import type { CalendarRule } from '../../types/task';
import type { DayNumber } from '../../types/time';
import { isWorkingDay } from '../calendar/holidays';
import { getWeekday, toClampedDayNumber, toDateParts } from '../time/dayNumber';

const findNextMatchingDay = (
  fromDay: DayNumber,
  matches: (day: DayNumber) => boolean,
): DayNumber => {
  let day = fromDay;
  while (!matches(day)) {
    day += 1;
  }
  return day;
};

const findNextMonthlyDay = (
  dayOfMonth: number,
  fromDay: DayNumber,
): DayNumber => {
  const { year, month, day } = toDateParts(fromDay);
  const targetMonth = day <= dayOfMonth ? month : month + 1;
  return toClampedDayNumber(year, targetMonth, dayOfMonth);
};

/** The first day on or after `fromDay` that `rule` selects. A weekday list must not be empty. */
export const findNextRuleDay = (
  rule: CalendarRule,
  fromDay: DayNumber,
): DayNumber => {
  switch (rule.kind) {
    case 'workdays':
      return findNextMatchingDay(fromDay, isWorkingDay);
    case 'restDays':
      return findNextMatchingDay(fromDay, day => !isWorkingDay(day));
    case 'weekdays':
      return findNextMatchingDay(fromDay, day =>
        rule.weekdays.includes(getWeekday(day)),
      );
    case 'monthly':
      return findNextMonthlyDay(rule.dayOfMonth, fromDay);
  }
};

import type { DayNumber, Weekday } from '../../types/time';
import {
  getDaysInMonth,
  getWeekday,
  getWeekStart,
  SATURDAY,
  SUNDAY,
  toDateParts,
  toDayNumber,
} from '../time/dayNumber';
import { UNRESOLVABLE } from './phrase';
import type { Fact } from './phrase';

/** The longest gap between two occurrences of February 29. */
const MAX_LEAP_YEAR_GAP = 8;

export const findNextWeekday = (
  weekday: Weekday,
  fromDay: DayNumber,
): DayNumber => fromDay + ((weekday - getWeekday(fromDay) + 7) % 7);

/** Returns null when the month that is meant has no such day. */
export const findNextDayOfMonth = (
  dayOfMonth: number | 'last',
  fromDay: DayNumber,
): DayNumber | null => {
  const { year, month, day } = toDateParts(fromDay);
  if (dayOfMonth === 'last') {
    return toDayNumber(year, month + 1, 0);
  }
  const targetMonth = dayOfMonth < day ? month + 1 : month;
  return dayOfMonth <= getDaysInMonth(year, targetMonth)
    ? toDayNumber(year, targetMonth, dayOfMonth)
    : null;
};

/** Weeks start on Monday; `weekOffset` 0 is the week of `today`. */
export const getDayInWeek = (
  today: DayNumber,
  weekOffset: number,
  weekday: Weekday,
): DayNumber => getWeekStart(today) + weekOffset * 7 + weekday - 1;

export const createFixedDay = (day: DayNumber): Fact => ({
  kind: 'day',
  findDay: () => day,
});

/** `getDayInYear` returns null for a year that lacks the day. */
const createYearlyDay = (
  getDayInYear: (year: number) => DayNumber | null,
): Fact => ({
  kind: 'day',
  findDay: fromDay => {
    const firstYear = toDateParts(fromDay).year;
    for (let year = firstYear; year <= firstYear + MAX_LEAP_YEAR_GAP; year++) {
      const day = getDayInYear(year);
      if (day !== null && day >= fromDay) {
        return day;
      }
    }
    return null;
  },
});

export const createAnnualDay = (month: number, day: number): Fact =>
  createYearlyDay(year =>
    day <= getDaysInMonth(year, month) ? toDayNumber(year, month, day) : null,
  );

export const createDayOfMonth = (dayOfMonth: number): Fact =>
  dayOfMonth >= 1 && dayOfMonth <= 31
    ? { kind: 'dayOfMonth', dayOfMonth }
    : UNRESOLVABLE;

export const LAST_DAY_OF_MONTH: Fact = {
  kind: 'dayOfMonth',
  dayOfMonth: 'last',
};

/** The Saturday of a week, or `today` once the current weekend has begun. */
export const createWeekendDay = (
  today: DayNumber,
  weekOffset: number,
): Fact => {
  const saturday = getDayInWeek(today, weekOffset, SATURDAY);
  return createFixedDay(
    weekOffset === 0 ? Math.max(saturday, today) : saturday,
  );
};

export const createWeekRange = (
  today: DayNumber,
  weekOffset: number,
): Fact => ({
  kind: 'dateRange',
  firstDay: getDayInWeek(today, weekOffset, 1),
  lastDay: getDayInWeek(today, weekOffset, SUNDAY),
});

export const createMonthRange = (
  today: DayNumber,
  monthOffset: number,
): Fact => {
  const { year, month } = toDateParts(today);
  return {
    kind: 'dateRange',
    firstDay: toDayNumber(year, month + monthOffset, 1),
    lastDay: toDayNumber(year, month + monthOffset + 1, 0),
  };
};

/** The current or next month numbered `month`. */
export const createNamedMonthRange = (today: DayNumber, month: number): Fact =>
  month >= 1 && month <= 12
    ? createMonthRange(today, (month - toDateParts(today).month + 12) % 12)
    : UNRESOLVABLE;

export const createYearRange = (year: number): Fact => ({
  kind: 'dateRange',
  firstDay: toDayNumber(year, 1, 1),
  lastDay: toDayNumber(year, 12, 31),
});

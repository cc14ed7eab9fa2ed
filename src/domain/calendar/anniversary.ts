import type { DateParts, DayNumber, LunarDate } from '../../types/time';
import { toClampedDayNumber, toDateParts } from '../time/dayNumber';
import { findLunarMonth, LUNAR_RANGE, toLunarDate } from './lunar';

type MonthAndDay = Omit<DateParts, 'year'>;
type LunarMonthAndDay = Omit<LunarDate, 'year'>;

/** February 29 falls on February 28 in a common `year`. */
const getAnniversary = ({ month, day }: MonthAndDay, year: number): DayNumber =>
  toClampedDayNumber(year, month, day);

/** The first Gregorian anniversary of `date` on or after `fromDay`. */
export const findNextAnniversary = (
  date: MonthAndDay,
  fromDay: DayNumber,
): DayNumber => {
  const { year } = toDateParts(fromDay);
  const anniversary = getAnniversary(date, year);
  return anniversary >= fromDay ? anniversary : getAnniversary(date, year + 1);
};

const findLunarAnniversary = (
  date: LunarMonthAndDay,
  year: number,
): DayNumber | null => {
  const month =
    findLunarMonth(year, date.month, date.isLeapMonth) ??
    findLunarMonth(year, date.month, false);
  return month && month.firstDay + Math.min(date.day, month.length) - 1;
};

/**
 * The first lunar anniversary of `date` on or after `fromDay`, or null outside
 * `LUNAR_RANGE`. A leap-month date falls in the ordinary month unless the year
 * has the same leap month, and a 30th falls on the 29th of a short month.
 */
export const findNextLunarAnniversary = (
  date: LunarMonthAndDay,
  fromDay: DayNumber,
): DayNumber | null => {
  const fromDate = toLunarDate(fromDay);
  if (!fromDate) {
    return null;
  }
  for (const year of [fromDate.year, fromDate.year + 1]) {
    const anniversary = findLunarAnniversary(date, year);
    if (anniversary !== null && anniversary >= fromDay) {
      return anniversary <= LUNAR_RANGE.end ? anniversary : null;
    }
  }
  return null;
};

/** False for a date whose anniversary `findNextLunarAnniversary` can move. */
export const occursEveryLunarYear = (date: LunarMonthAndDay): boolean =>
  !date.isLeapMonth && date.day < 30;

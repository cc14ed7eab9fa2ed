import type { DayRange } from '../../types/holiday';
import type { DateParts, DayNumber } from '../../types/time';
import { getWeekStart, toDayNumber } from '../time/dayNumber';
import { getCalendarDay, type CalendarDay } from './calendarDay';
import { containsDay, listDays } from './dayRange';
import { FIRST_TABLE_YEAR, LAST_TABLE_YEAR } from './lunar';

export type YearMonth = Omit<DateParts, 'day'>;

const GRID_DAY_COUNT = 42;

/** The days whose month the grid can show. */
export const GRID_RANGE: DayRange = {
  start: toDayNumber(FIRST_TABLE_YEAR, 1, 1),
  end: toDayNumber(LAST_TABLE_YEAR, 12, 31),
};

/** Six weeks from the Monday on or before the first day of the month. */
export const getMonthGridRange = ({ year, month }: YearMonth): DayRange => {
  const firstDay = toDayNumber(year, month, 1);
  const start = getWeekStart(firstDay);
  return { start, end: start + GRID_DAY_COUNT - 1 };
};

export const buildMonthGrid = (yearMonth: YearMonth): CalendarDay[] =>
  listDays(getMonthGridRange(yearMonth)).map(getCalendarDay);

/** The day that a month opens on: `today` if it contains it, else its first. */
export const getDefaultDayOfMonth = (
  { year, month }: YearMonth,
  today: DayNumber,
): DayNumber => {
  const start = toDayNumber(year, month, 1);
  const end = toDayNumber(year, month + 1, 0);
  return containsDay({ start, end }, today) ? today : start;
};

import type { DayRange } from '../../types/holiday';
import type { Result } from '../../types/result';
import type { DateParts } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { getWeekday, toDayNumber } from '../time/dayNumber';
import { getCalendarDay, type CalendarDay } from './calendarDay';
import { listDays } from './dayRange';
import { FIRST_TABLE_YEAR, LAST_TABLE_YEAR } from './lunar';

export type YearMonth = Omit<DateParts, 'day'>;

const GRID_DAY_COUNT = 42;
const YEAR_MONTH_PATTERN = /^(\d{4})-(0?[1-9]|1[0-2])$/;

/** The days whose month the grid can show. */
export const GRID_RANGE: DayRange = {
  start: toDayNumber(FIRST_TABLE_YEAR, 1, 1),
  end: toDayNumber(LAST_TABLE_YEAR, 12, 31),
};

/** Six weeks from the Monday on or before the first day of the month. */
export const getMonthGridRange = ({ year, month }: YearMonth): DayRange => {
  const firstDay = toDayNumber(year, month, 1);
  const start = firstDay - getWeekday(firstDay) + 1;
  return { start, end: start + GRID_DAY_COUNT - 1 };
};

export const buildMonthGrid = (yearMonth: YearMonth): CalendarDay[] =>
  listDays(getMonthGridRange(yearMonth)).map(getCalendarDay);

/** Parses `YYYY-MM`. */
export const parseYearMonth = (
  text: string,
): Result<YearMonth, 'invalidDate' | 'outOfRange'> => {
  const match = YEAR_MONTH_PATTERN.exec(text.trim());
  if (!match) {
    return createFailure('invalidDate');
  }
  const [year, month] = match.slice(1).map(Number);
  return year < FIRST_TABLE_YEAR || year > LAST_TABLE_YEAR
    ? createFailure('outOfRange')
    : createSuccess({ year, month });
};

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import type { DayNumber } from '../../types/time';
import { toDateParts } from './dayNumber';
import { DAY_MS } from './units';

dayjs.extend(utc);

export type CalendarDuration = { years: number; months: number; days: number };

/** A day that the target month lacks becomes that month's last day. */
export const addMonths = (day: DayNumber, monthCount: number): DayNumber =>
  dayjs
    .utc(day * DAY_MS)
    .add(monthCount, 'month')
    .valueOf() / DAY_MS;

/** Whole years, months and days from `start` to `end`, which is not earlier. */
export const getCalendarDuration = (
  start: DayNumber,
  end: DayNumber,
): CalendarDuration => {
  const startDate = toDateParts(start);
  const endDate = toDateParts(end);
  const monthDifference =
    (endDate.year - startDate.year) * 12 + endDate.month - startDate.month;
  const monthCount =
    addMonths(start, monthDifference) > end
      ? monthDifference - 1
      : monthDifference;
  return {
    years: Math.floor(monthCount / 12),
    months: monthCount % 12,
    days: end - addMonths(start, monthCount),
  };
};

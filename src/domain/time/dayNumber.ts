import type { DateParts, DayNumber, IsoDate, Weekday } from '../../types/time';
import { DAY_MS } from './units';

const ISO_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

export const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5, 6, 7];
export const SATURDAY: Weekday = 6;
export const SUNDAY: Weekday = 7;

// Date.UTC reads years 0 to 99 as 1900 to 1999. The Gregorian calendar repeats
// exactly every 400 years, so dates are computed one cycle later.
const CYCLE_YEAR_COUNT = 400;
const CYCLE_DAY_COUNT = 146097;

/** A `month` or `day` outside its range rolls over into the next unit. */
export const toDayNumber = (
  year: number,
  month: number,
  day: number,
): DayNumber =>
  Date.UTC(year + CYCLE_YEAR_COUNT, month - 1, day) / DAY_MS - CYCLE_DAY_COUNT;

export const toDateParts = (dayNumber: DayNumber): DateParts => {
  const date = new Date(dayNumber * DAY_MS);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
};

export const getDaysInMonth = (year: number, month: number): number =>
  toDayNumber(year, month + 1, 1) - toDayNumber(year, month, 1);

/** A `day` that the month lacks becomes the month's last day. */
export const toClampedDayNumber = (
  year: number,
  month: number,
  day: number,
): DayNumber =>
  Math.min(toDayNumber(year, month, day), toDayNumber(year, month + 1, 0));

/** Day 0 (1970-01-01) is a Thursday. */
export const getWeekday = (dayNumber: DayNumber): Weekday =>
  ((((dayNumber + 3) % 7) + 7) % 7) + 1;

/** The Monday on or before `dayNumber`. */
export const getWeekStart = (dayNumber: DayNumber): DayNumber =>
  dayNumber - getWeekday(dayNumber) + 1;

export const isWeekend = (dayNumber: DayNumber): boolean =>
  getWeekday(dayNumber) >= SATURDAY;

export const toIsoDate = (dayNumber: DayNumber): IsoDate =>
  new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);

/** `isoDate` must satisfy `isIsoDate`. */
export const fromIsoDate = (isoDate: IsoDate): DayNumber =>
  Date.parse(isoDate) / DAY_MS;

/** True when `text` is `YYYY-MM-DD` and names a day that exists, from the year 100. */
export const isIsoDate = (text: string): boolean => {
  const match = ISO_DATE_PATTERN.exec(text);
  if (!match) {
    return false;
  }
  const [year, month, day] = match.slice(1).map(Number);
  return (
    year >= 100 &&
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    day <= getDaysInMonth(year, month)
  );
};

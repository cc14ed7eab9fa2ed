import type { DayRange } from '../../types/holiday';
import type { Result } from '../../types/result';
import type { DateParts, DayNumber, LunarDate } from '../../types/time';
import { compactText } from '../../utils/compactText';
import { createFailure, createSuccess } from '../../utils/result';
import { containsDay } from '../calendar/dayRange';
import {
  findLunarMonth,
  fromLunarDate,
  listLunarMonths,
} from '../calendar/lunar';
import { getDaysInMonth, toDayNumber } from '../time/dayNumber';

export type DateError = 'invalidDate' | 'outOfRange';

export type LunarDateError = DateError | 'noSuchLeapMonth' | 'noSuchLunarDay';

/** From the first full year of the Gregorian calendar to the last 4-digit year. */
export const GREGORIAN_RANGE: DayRange = {
  start: toDayNumber(1583, 1, 1),
  end: toDayNumber(9999, 12, 31),
};

const MAX_LUNAR_MONTH_LENGTH = 30;
const SEPARATED_DATE_PATTERN =
  /^(\d{4})[-/.年](\d{1,2})[-/.月](\d{1,2})[日号]?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;

/**
 * Reads a year-first date such as `2027-01-07`, `2027/1/7`, `20270107` or
 * `2027年1月7日`. The day is not checked against the month's length.
 */
export const parseDateParts = (text: string): DateParts | null => {
  const dateText = compactText(text);
  const match =
    SEPARATED_DATE_PATTERN.exec(dateText) ??
    COMPACT_DATE_PATTERN.exec(dateText);
  if (!match) {
    return null;
  }
  const [year, month, day] = match.slice(1).map(Number);
  return month >= 1 && month <= 12 && day >= 1 ? { year, month, day } : null;
};

export const parseDate = (
  text: string,
  range: DayRange,
): Result<DayNumber, DateError> => {
  const date = parseDateParts(text);
  if (!date || date.day > getDaysInMonth(date.year, date.month)) {
    return createFailure('invalidDate');
  }
  const day = toDayNumber(date.year, date.month, date.day);
  return containsDay(range, day)
    ? createSuccess(day)
    : createFailure('outOfRange');
};

/** Like `fromLunarDate`, but a failure states why `date` has no day. */
export const resolveLunarDate = (
  date: LunarDate,
): Result<DayNumber, LunarDateError> => {
  if (date.day > MAX_LUNAR_MONTH_LENGTH) {
    return createFailure('invalidDate');
  }
  if (listLunarMonths(date.year).length === 0) {
    return createFailure('outOfRange');
  }
  const month = findLunarMonth(date.year, date.month, date.isLeapMonth);
  if (!month) {
    return createFailure('noSuchLeapMonth');
  }
  if (date.day > month.length) {
    return createFailure('noSuchLunarDay');
  }
  const day = fromLunarDate(date);
  return day === null ? createFailure('outOfRange') : createSuccess(day);
};

import { casual as englishChrono } from 'chrono-node/en';
import { casual as chineseChrono } from 'chrono-node/zh/hans';
import type { DayNumber } from '../../types/time';
import { toDateParts, toDayNumber } from '../time/dayNumber';
import { createAnnualDay, createDayOfMonth, createFixedDay } from './dayFacts';
import { UNRESOLVABLE } from './phrase';
import type { ClockTime, Fact } from './phrase';
import { HAN_CHARACTER } from './patterns';

const HAN_PATTERN = new RegExp(HAN_CHARACTER);

/** chrono rejects February 29 unless the year nearest its reference has one. */
const LEAP_YEAR_REFERENCE_DAY = toDayNumber(2028, 3, 1);

/**
 * Returns chrono's components for exactly `phrase`, or null. The rules delimit
 * each phrase first, because on a whole sentence chrono reads 三点建议 as 03:00
 * and omits an impossible date without reporting it.
 *
 * chrono computes on the local fields of its reference. Building the reference
 * from local fields at noon makes the result the same in every process zone.
 */
const parseComponents = (phrase: string, referenceDay: DayNumber) => {
  const { year, month, day } = toDateParts(referenceDay);
  const chrono = HAN_PATTERN.test(phrase) ? chineseChrono : englishChrono;
  const [result] = chrono.parse(phrase, new Date(year, month - 1, day, 12));
  return result?.text === phrase ? result.start : null;
};

const parseDate = (phrase: string, referenceDay: DayNumber) => {
  const components = parseComponents(phrase, referenceDay);
  const year = components?.get('year');
  const month = components?.get('month');
  const day = components?.get('day');
  return components && year && month && day
    ? { year, month, day, hasYear: components.isCertain('year') }
    : null;
};

/** Reads a day stated relative to `today`, such as 后天 or "tomorrow". */
export const readRelativeDay = (phrase: string, today: DayNumber): Fact => {
  const date = parseDate(phrase, today);
  return date
    ? createFixedDay(toDayNumber(date.year, date.month, date.day))
    : UNRESOLVABLE;
};

/** Reads a month and day with an optional year. */
export const readCalendarDate = (phrase: string): Fact => {
  const date = parseDate(phrase, LEAP_YEAR_REFERENCE_DAY);
  if (!date) {
    return UNRESOLVABLE;
  }
  return date.hasYear
    ? createFixedDay(toDayNumber(date.year, date.month, date.day))
    : createAnnualDay(date.month, date.day);
};

/** The end of a day, which chrono has no hour for. */
export const MIDNIGHT: Fact = {
  kind: 'clock',
  clock: { hour: 24, minute: 0, notation: 'exact' },
};

/** Reads a time of day and shifts it by `minuteOffset`. */
export const readClockTime = (
  phrase: string,
  notation: ClockTime['notation'],
  minuteOffset = 0,
): Fact => {
  const components = parseComponents(phrase, LEAP_YEAR_REFERENCE_DAY);
  if (!components || Math.abs(minuteOffset) >= 60) {
    return UNRESOLVABLE;
  }
  const hour = components.get('hour') ?? 0;
  const minute = (components.get('minute') ?? 0) + minuteOffset;
  return { kind: 'clock', clock: { hour, minute, notation } };
};

/** Reads "21st" or "twenty-first" as a day of any month. */
export const readOrdinalDay = (ordinal: string): Fact => {
  const date = parseDate(`january ${ordinal}`, LEAP_YEAR_REFERENCE_DAY);
  return date ? createDayOfMonth(date.day) : UNRESOLVABLE;
};

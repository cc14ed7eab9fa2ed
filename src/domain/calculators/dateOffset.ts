import {
  MISSING_SCHEDULES,
  type DayRange,
  type MissingSchedule,
} from '../../types/holiday';
import type { Result } from '../../types/result';
import type { DayNumber } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import { containsDay, countDays } from '../calendar/dayRange';
import { countWorkingDays, splitByCoverage } from '../calendar/workingDays';
import { GREGORIAN_RANGE } from './dateInput';

export const OFFSET_UNITS = ['days', 'workingDays'] as const;

export type OffsetUnit = (typeof OFFSET_UNITS)[number];

export type DateOffset = {
  day: DayNumber;
  /** Where a working-day offset had to assume Monday to Friday. */
  missingSchedules: MissingSchedule[];
};

/** The days passed when moving `distance` days from `start`, without `start`. */
const getTraversedRange = (start: DayNumber, distance: number): DayRange =>
  distance < 0
    ? { start: start + distance, end: start - 1 }
    : { start: start + 1, end: start + distance };

/** Bisects for the shortest distance that passes `amount` working days. */
const findWorkingDayDistance = (start: DayNumber, amount: number): number => {
  const direction = Math.sign(amount);
  let low = 0;
  let high = countDays(GREGORIAN_RANGE);
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const range = getTraversedRange(start, direction * middle);
    if (countWorkingDays(range) >= Math.abs(amount)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return direction * low;
};

/** `amount` is a signed integer. `start` itself is never counted. */
export const calculateDateOffset = (
  start: DayNumber,
  amount: number,
  unit: OffsetUnit,
): Result<DateOffset, 'outOfRange'> => {
  const distance =
    unit === 'days' ? amount : findWorkingDayDistance(start, amount);
  const day = start + distance;
  if (!containsDay(GREGORIAN_RANGE, day)) {
    return createFailure('outOfRange');
  }
  const parts = splitByCoverage(getTraversedRange(start, distance));
  const missingSchedules = MISSING_SCHEDULES.filter(
    coverage => unit === 'workingDays' && countDays(parts[coverage]) > 0,
  );
  return createSuccess({ day, missingSchedules });
};

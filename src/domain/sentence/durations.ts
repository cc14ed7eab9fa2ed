import type { DayNumber } from '../../types/time';
import { toClampedDayNumber, toDateParts } from '../time/dayNumber';
import { createFixedDay } from './dayFacts';
import { UNRESOLVABLE } from './phrase';
import type { Duration, Fact } from './phrase';

export const MINUTES_PER_DAY = 24 * 60;

/** A month counts as 30 days only in comparisons and fractions such as 半个月. */
const UNIT_MINUTES = {
  min: 1,
  hour: 60,
  day: MINUTES_PER_DAY,
  month: 30 * MINUTES_PER_DAY,
};

const SMALLER_UNITS = { hour: 'min', day: 'hour', month: 'day' } as const;

export const toMinutes = ({ value, unit }: Duration): number =>
  value * UNIT_MINUTES[unit];

export const isShorterUnitThanDay = ({ unit }: Duration): boolean =>
  unit === 'min' || unit === 'hour';

/** A fractional product moves to a smaller unit: 1.5 hours is 90 minutes. */
export const multiplyDuration = (
  { value, unit }: Duration,
  factor: number,
): Duration => {
  const product = Number((value * factor).toFixed(4));
  if (Number.isInteger(product) || unit === 'min') {
    return { value: product, unit };
  }
  const smallerUnit = SMALLER_UNITS[unit];
  return multiplyDuration(
    {
      value: UNIT_MINUTES[unit] / UNIT_MINUTES[smallerUnit],
      unit: smallerUnit,
    },
    product,
  );
};

/** `duration` must be in days or months. January 31 plus a month is the last day of February. */
export const addDuration = (
  fromDay: DayNumber,
  duration: Duration,
): DayNumber => {
  if (duration.unit !== 'month') {
    return fromDay + duration.value;
  }
  const { year, month, day } = toDateParts(fromDay);
  return toClampedDayNumber(year, month + duration.value, day);
};

/** Minutes and hours are elapsed time; days and months name a day. */
export const createDelay = (duration: Duration, today: DayNumber): Fact => {
  if (!isShorterUnitThanDay(duration)) {
    return createFixedDay(addDuration(today, duration));
  }
  const minutes = Math.ceil(toMinutes(duration));
  return minutes > 0 ? { kind: 'delay', minutes } : UNRESOLVABLE;
};

/** Adds the parts of a compound duration such as "1 hour 20 minutes". */
export const sumDurations = (parts: Duration[]): Duration => {
  const { unit } = parts[parts.length - 1];
  const minutes = parts.reduce((sum, part) => sum + toMinutes(part), 0);
  return multiplyDuration({ value: 1, unit }, minutes / UNIT_MINUTES[unit]);
};

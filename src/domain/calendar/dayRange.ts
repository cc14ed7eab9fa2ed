import type { DayRange } from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import { listIntegers } from '../../utils/numbers';

export const containsDay = (range: DayRange, day: DayNumber): boolean =>
  range.start <= day && day <= range.end;

/** A range whose end precedes its start is empty. */
export const countDays = ({ start, end }: DayRange): number =>
  Math.max(0, end - start + 1);

export const listDays = ({ start, end }: DayRange): DayNumber[] =>
  listIntegers(start, end);

export const intersectRanges = (
  first: DayRange,
  second: DayRange,
): DayRange => ({
  start: Math.max(first.start, second.start),
  end: Math.min(first.end, second.end),
});

/** Merges ascending `days` into runs of consecutive days. */
export const mergeIntoRanges = (days: DayNumber[]): DayRange[] => {
  const ranges: DayRange[] = [];
  for (const day of days) {
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.end === day - 1) {
      lastRange.end = day;
    } else {
      ranges.push({ start: day, end: day });
    }
  }
  return ranges;
};

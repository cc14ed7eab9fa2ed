import type { DayRange } from '../../types/holiday';
import type { DayNumber } from '../../types/time';

export const containsDay = (range: DayRange, day: DayNumber): boolean =>
  range.start <= day && day <= range.end;

/** A range whose end precedes its start is empty. */
export const countDays = ({ start, end }: DayRange): number =>
  Math.max(0, end - start + 1);

export const listDays = (range: DayRange): DayNumber[] => {
  const days: DayNumber[] = [];
  for (let day = range.start; day <= range.end; day += 1) {
    days.push(day);
  }
  return days;
};

export const intersectRanges = (
  first: DayRange,
  second: DayRange,
): DayRange => ({
  start: Math.max(first.start, second.start),
  end: Math.min(first.end, second.end),
});

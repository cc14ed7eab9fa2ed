import type { DayNumber } from '../../types/time';
import { findNextDayOfMonth, findNextWeekday } from './dayFacts';
import { filterFacts } from './phrase';
import type { DayFinder, Fact } from './phrase';

const toDayFinders = (fact: Fact): DayFinder[] => {
  switch (fact.kind) {
    case 'day':
      return [fact.findDay];
    case 'weekday':
      return [fromDay => findNextWeekday(fact.weekday, fromDay)];
    case 'dayOfMonth':
      return [fromDay => findNextDayOfMonth(fact.dayOfMonth, fromDay)];
    default:
      return [];
  }
};

/**
 * The day that `facts` name, searching from `fromDay` or from the start of
 * their date range. Null when they name none or disagree, as a date does with
 * the wrong weekday.
 */
export const resolveDay = (
  facts: Fact[],
  fromDay: DayNumber,
): DayNumber | null => {
  const ranges = filterFacts(facts, 'dateRange');
  const searchStart =
    ranges.length > 0
      ? Math.max(...ranges.map(range => range.firstDay))
      : fromDay;
  const finders = facts.flatMap(toDayFinders);
  const days = finders
    .map(findDay => findDay(searchStart))
    .filter(day => day !== null);
  if (days.length === 0) {
    return null;
  }
  const day = Math.max(...days);
  const isConsistent =
    finders.every(findDay => findDay(day) === day) &&
    ranges.every(range => day >= range.firstDay && day <= range.lastDay);
  return isConsistent ? day : null;
};

import type { Countdown } from '../../types/countdown';
import type { DayRange } from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import {
  findNextAnniversary,
  findNextLunarAnniversary,
} from '../calendar/anniversary';
import { toLunarDate } from '../calendar/lunar';
import { fromIsoDate, toDateParts } from '../time/dayNumber';

type CountdownSchedule = Pick<
  Countdown,
  'targetDate' | 'repeatYearly' | 'calendar'
>;

/**
 * The first occurrence on or after `fromDay`. Null for a passed one-off, and
 * for a lunar repeat with no occurrence left in the lunar table.
 */
export const findNextCountdownDay = (
  countdown: CountdownSchedule,
  fromDay: DayNumber,
): DayNumber | null => {
  const targetDay = fromIsoDate(countdown.targetDate);
  if (targetDay >= fromDay) {
    return targetDay;
  }
  if (!countdown.repeatYearly) {
    return null;
  }
  if (countdown.calendar === 'gregorian') {
    return findNextAnniversary(toDateParts(targetDay), fromDay);
  }
  const lunarDate = toLunarDate(targetDay);
  return lunarDate && findNextLunarAnniversary(lunarDate, fromDay);
};

/** The next occurrence, or the target date when none is left. */
export const getCountedDay = (
  countdown: CountdownSchedule,
  today: DayNumber,
): DayNumber =>
  findNextCountdownDay(countdown, today) ?? fromIsoDate(countdown.targetDate);

export const listCountdownDays = (
  countdown: CountdownSchedule,
  range: DayRange,
): DayNumber[] => {
  const days: DayNumber[] = [];
  let day = findNextCountdownDay(countdown, range.start);
  while (day !== null && day <= range.end) {
    days.push(day);
    day = findNextCountdownDay(countdown, day + 1);
  }
  return days;
};

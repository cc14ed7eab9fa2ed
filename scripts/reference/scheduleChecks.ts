import { calculateDateSpan } from '../../src/domain/calculators/dateSpan';
import { getCalendarDay } from '../../src/domain/calendar/calendarDay';
import { listDays } from '../../src/domain/calendar/dayRange';
import { findNextOccurrence } from '../../src/domain/tasks/occurrences';
import { fromIsoDate, toIsoDate } from '../../src/domain/time/dayNumber';
import { getInstantAt } from '../../src/domain/time/wallTime';
import type { HolidayId } from '../../src/types/holiday';
import type { CalendarSchedule } from '../../src/types/task';
import type { ReferenceCheck } from './comparison';
import { readHolidaySchedule, readTollFreePeriods } from './referenceFiles';

const REFERENCE_NAMES: Record<HolidayId, string> = {
  newYear: '元旦',
  springFestival: '春节',
  qingming: '清明节',
  labourDay: '劳动节',
  dragonBoat: '端午节',
  midAutumn: '中秋节',
  nationalDay: '国庆节',
  victoryDay: '抗战胜利70周年纪念日',
};

const STATUS_BY_KIND = { off: 'off', workday: 'makeUp' };

export const compareHolidays: ReferenceCheck = directory => {
  const { entriesByDay, range } = readHolidaySchedule(directory);
  return listDays(range).map(day => {
    const entry = entriesByDay.get(day);
    const { status, holidayPeriod } = getCalendarDay(day);
    const name = holidayPeriod?.holidays
      .map(id => REFERENCE_NAMES[id])
      .join('、');
    return {
      subject: toIsoDate(day),
      actual: [status, name],
      expected: [entry ? STATUS_BY_KIND[entry.kind] : 'normal', entry?.name],
    };
  });
};

export const compareWorkingDayCounts: ReferenceCheck = directory =>
  readHolidaySchedule(directory).years.map(
    ({ year, workingDaysInCalendarYear }) => ({
      subject: String(year),
      actual: calculateDateSpan(
        fromIsoDate(`${year}-01-01`),
        fromIsoDate(`${year}-12-31`),
        true,
      ).workingDayCounts.published,
      expected: workingDaysInCalendarYear,
    }),
  );

export const compareTollFreeDays: ReferenceCheck = directory => {
  const periods = readTollFreePeriods(directory);
  return listDays(readHolidaySchedule(directory).range).map(day => {
    const date = toIsoDate(day);
    const period = periods.find(
      ({ start, end }) => start <= date && date <= end,
    );
    const { tollFreePeriod } = getCalendarDay(day);
    return {
      subject: date,
      actual: {
        isTollFree: tollFreePeriod !== null,
        isDerived: tollFreePeriod?.basis === 'rule',
      },
      expected: {
        isTollFree: period !== undefined,
        isDerived: period?.basis === 'derived',
      },
    };
  });
};

const buildSchedule = (kind: 'workdays' | 'restDays'): CalendarSchedule => ({
  mode: 'calendar',
  calendarRule: { kind },
  startAt: Date.parse('2007-01-01T07:30+08:00'),
  startOffsetMin: 480,
  endAt: null,
  endOffsetMin: 480,
});

/** `zone` must be the process's zone, in which `Date` parses the expected times. */
export const compareWorkdayRepeats: ReferenceCheck = (directory, zone) => {
  const { range, isWorkingDay } = readHolidaySchedule(directory);
  return listDays(range).map(day => {
    const midnight = getInstantAt(day, 0, zone);
    const occurrenceAt = Date.parse(`${toIsoDate(day)}T07:30`);
    const hasOccurrence = (kind: 'workdays' | 'restDays') =>
      findNextOccurrence(buildSchedule(kind), midnight, zone) === occurrenceAt;
    return {
      subject: toIsoDate(day),
      actual: [hasOccurrence('workdays'), hasOccurrence('restDays')],
      expected: [isWorkingDay(day), !isWorkingDay(day)],
    };
  });
};

import { getCalendarDay } from '../../src/domain/calendar/calendarDay';
import { intersectRanges, listDays } from '../../src/domain/calendar/dayRange';
import {
  fromLunarDate,
  LUNAR_RANGE,
  toLunarDate,
} from '../../src/domain/calendar/lunar';
import { SOLAR_TERM_IDS } from '../../src/domain/calendar/solarTerms';
import { calculateSunTimes } from '../../src/domain/sun/sunTimes';
import { fromIsoDate, toIsoDate } from '../../src/domain/time/dayNumber';
import { createTimeZone } from '../../src/domain/time/timeZone';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { Instant } from '../../src/types/time';
import type { ReferenceCheck } from './comparison';
import { readTable } from './referenceFiles';

const SUN_TOLERANCE_MS = MINUTE_MS;

const SUN_STATES: Record<string, string> = {
  normal: 'normal',
  polar_day: 'polarDay',
  polar_night: 'polarNight',
};

const readLunarDays = (directory: string) =>
  readTable(directory, 'lunar-months.tsv').flatMap(row => {
    const start = fromIsoDate(row.first_day);
    const monthRange = { start, end: start + Number(row.length) - 1 };
    return listDays(intersectRanges(monthRange, LUNAR_RANGE)).map(day => ({
      day,
      lunarDate: {
        year: Number(row.lunar_year),
        month: Number(row.month),
        day: day - start + 1,
        isLeapMonth: row.leap === '1',
      },
    }));
  });

export const compareGregorianToLunar: ReferenceCheck = directory =>
  readLunarDays(directory).map(({ day, lunarDate }) => ({
    subject: toIsoDate(day),
    actual: toLunarDate(day),
    expected: lunarDate,
  }));

export const compareLunarToGregorian: ReferenceCheck = directory =>
  readLunarDays(directory).map(({ day, lunarDate }) => ({
    subject: JSON.stringify(lunarDate),
    actual: fromLunarDate(lunarDate),
    expected: day,
  }));

/** Scans every day, so that a term reported on an extra day also differs. */
export const compareSolarTerms: ReferenceCheck = directory =>
  readTable(directory, 'solar-terms.tsv').flatMap(({ year, ...termDates }) => {
    const calendarDays = listDays({
      start: fromIsoDate(`${year}-01-01`),
      end: fromIsoDate(`${year}-12-31`),
    }).map(getCalendarDay);
    return Object.entries(termDates).map(([name, monthAndDay], index) => ({
      subject: `${year} ${name}`,
      actual: calendarDays
        .filter(({ solarTerm }) => solarTerm === SOLAR_TERM_IDS[index])
        .map(({ day }) => toIsoDate(day)),
      expected: [`${year}-${monthAndDay}`],
    }));
  });

/** Returns `expectedTime` when `instant` is within the tolerance of it. */
const formatSunEvent = (instant: Instant | null, expectedTime: string) => {
  if (instant === null) {
    return '-';
  }
  return Math.abs(instant - Date.parse(expectedTime)) <= SUN_TOLERANCE_MS
    ? expectedTime
    : new Date(instant).toISOString();
};

export const compareSunTimes: ReferenceCheck = directory =>
  readTable(directory, 'sun.tsv').map(row => {
    const times = calculateSunTimes(
      { lat: Number(row.lat), lng: Number(row.lng) },
      fromIsoDate(row.date),
      createTimeZone(row.zone),
    );
    const { sunrise, sunset } =
      times.state === 'normal' ? times : { sunrise: null, sunset: null };
    return {
      subject: `${row.place} ${row.date}`,
      actual: [
        times.state,
        formatSunEvent(sunrise, row.sunrise),
        formatSunEvent(sunset, row.sunset),
      ],
      expected: [SUN_STATES[row.state], row.sunrise, row.sunset],
    };
  });

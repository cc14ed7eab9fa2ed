import type {
  DayRange,
  DayStatus,
  HolidayId,
  HolidayPeriod,
  ScheduleCoverage,
  TollFreePeriod,
} from '../../types/holiday';
import type { DayNumber } from '../../types/time';
import { isWeekend, toDayNumber } from '../time/dayNumber';
import { containsDay, listDays } from './dayRange';
import { HOLIDAY_PERIODS } from './generated/holidayPeriods';
import { TOLL_FREE_PERIODS } from './generated/tollFreePeriods';

type MakeUpDay = { day: DayNumber; holidays: HolidayId[] };

const NEAR_MAKE_UP_DAY_COUNT = 7;

export const FIRST_PUBLISHED_YEAR = HOLIDAY_PERIODS[0].noticeYear;
export const LAST_PUBLISHED_YEAR =
  HOLIDAY_PERIODS[HOLIDAY_PERIODS.length - 1].noticeYear;

/** The first notice also fixes the last days of the preceding December. */
export const PUBLISHED_RANGE: DayRange = {
  start: Math.min(HOLIDAY_PERIODS[0].start, ...HOLIDAY_PERIODS[0].makeUpDays),
  end: toDayNumber(LAST_PUBLISHED_YEAR, 12, 31),
};

const indexByDay = <Period>(
  periods: Period[],
  listPeriodDays: (period: Period) => DayNumber[],
): Map<DayNumber, Period> =>
  new Map(
    periods.flatMap(period => listPeriodDays(period).map(day => [day, period])),
  );

const HOLIDAY_PERIODS_BY_DAY = indexByDay(HOLIDAY_PERIODS, period => [
  ...listDays(period),
  ...period.makeUpDays,
]);

const TOLL_FREE_PERIODS_BY_DAY = indexByDay(TOLL_FREE_PERIODS, listDays);

const MAKE_UP_DAYS: MakeUpDay[] = HOLIDAY_PERIODS.flatMap(
  ({ makeUpDays, holidays }) => makeUpDays.map(day => ({ day, holidays })),
).sort((first, second) => first.day - second.day);

/** In date order. */
export const listHolidayPeriods = (): HolidayPeriod[] => HOLIDAY_PERIODS;

/** In date order. */
export const listMakeUpDays = (): MakeUpDay[] => MAKE_UP_DAYS;

/** In date order. */
export const listTollFreePeriods = (): TollFreePeriod[] => TOLL_FREE_PERIODS;

/** The period of which `day` is a day off or a make-up day. */
export const findHolidayPeriod = (day: DayNumber): HolidayPeriod | null =>
  HOLIDAY_PERIODS_BY_DAY.get(day) ?? null;

export const findTollFreePeriod = (day: DayNumber): TollFreePeriod | null =>
  TOLL_FREE_PERIODS_BY_DAY.get(day) ?? null;

export const getScheduleCoverage = (day: DayNumber): ScheduleCoverage => {
  if (day < PUBLISHED_RANGE.start) {
    return 'beforeData';
  }
  return day > PUBLISHED_RANGE.end ? 'unpublished' : 'published';
};

export const getDayStatus = (day: DayNumber): DayStatus => {
  const period = findHolidayPeriod(day);
  if (period) {
    return containsDay(period, day) ? 'off' : 'makeUp';
  }
  const coverage = getScheduleCoverage(day);
  return coverage === 'published' ? 'normal' : coverage;
};

/** Outside `PUBLISHED_RANGE` the working days are Monday to Friday. */
export const isWorkingDay = (day: DayNumber): boolean => {
  const period = findHolidayPeriod(day);
  return period ? !containsDay(period, day) : !isWeekend(day);
};

/** The published periods that are in progress on `today` or start after it. */
export const listComingHolidayPeriods = (today: DayNumber): HolidayPeriod[] =>
  HOLIDAY_PERIODS.filter(period => period.end >= today);

/** The make-up days from `today` through the same weekday of next week. */
export const listNearMakeUpDays = (today: DayNumber): MakeUpDay[] =>
  MAKE_UP_DAYS.filter(
    ({ day }) => day >= today && day <= today + NEAR_MAKE_UP_DAY_COUNT,
  );

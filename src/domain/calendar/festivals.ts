import type { DateParts, DayNumber, LunarDate } from '../../types/time';
import { getWeekday } from '../time/dayNumber';
import { findLunarMonth } from './lunar';

const SUNDAY = 7;

/** Stands for the last day of the month, the 29th or the 30th. */
const LAST_DAY = -1;

const LUNAR_FESTIVALS = [
  { id: 'springFestival', month: 1, day: 1 },
  { id: 'lantern', month: 1, day: 15 },
  { id: 'dragonHead', month: 2, day: 2 },
  { id: 'dragonBoat', month: 5, day: 5 },
  { id: 'qixi', month: 7, day: 7 },
  { id: 'ghost', month: 7, day: 15 },
  { id: 'midAutumn', month: 8, day: 15 },
  { id: 'doubleNinth', month: 9, day: 9 },
  { id: 'laba', month: 12, day: 8 },
  { id: 'littleNewYearNorth', month: 12, day: 23 },
  { id: 'littleNewYearSouth', month: 12, day: 24 },
  { id: 'lunarNewYearsEve', month: 12, day: LAST_DAY },
] as const;

const FIXED_DATE_FESTIVALS = [
  { id: 'newYear', month: 1, day: 1, firstYear: 1950 },
  { id: 'womensDay', month: 3, day: 8, firstYear: 1950 },
  { id: 'arborDay', month: 3, day: 12, firstYear: 1979 },
  { id: 'labourDay', month: 5, day: 1, firstYear: 1950 },
  { id: 'youthDay', month: 5, day: 4, firstYear: 1950 },
  { id: 'childrensDay', month: 6, day: 1, firstYear: 1950 },
  { id: 'partyDay', month: 7, day: 1, firstYear: 1941 },
  { id: 'armyDay', month: 8, day: 1, firstYear: 1933 },
  { id: 'teachersDay', month: 9, day: 10, firstYear: 1985 },
  { id: 'nationalDay', month: 10, day: 1, firstYear: 1950 },
] as const;

const SUNDAY_FESTIVALS = [
  { id: 'mothersDay', month: 5, ordinal: 2, firstYear: 1914 },
  { id: 'fathersDay', month: 6, ordinal: 3, firstYear: 1972 },
] as const;

export type FestivalId = (
  typeof LUNAR_FESTIVALS | typeof FIXED_DATE_FESTIVALS | typeof SUNDAY_FESTIVALS
)[number]['id'];

const isLastDayOfMonth = ({ year, month, day, isLeapMonth }: LunarDate) =>
  day === findLunarMonth(year, month, isLeapMonth)?.length;

const findLunarFestival = (lunarDate: LunarDate) =>
  LUNAR_FESTIVALS.find(
    ({ month, day }) =>
      month === lunarDate.month &&
      !lunarDate.isLeapMonth &&
      (day === LAST_DAY ? isLastDayOfMonth(lunarDate) : day === lunarDate.day),
  );

const findFixedDateFestival = (date: DateParts) =>
  FIXED_DATE_FESTIVALS.find(
    ({ month, day, firstYear }) =>
      month === date.month && day === date.day && date.year >= firstYear,
  );

const findSundayFestival = (date: DateParts) =>
  SUNDAY_FESTIVALS.find(
    ({ month, ordinal, firstYear }) =>
      month === date.month &&
      ordinal === Math.ceil(date.day / 7) &&
      date.year >= firstYear,
  );

/** `date` and `lunarDate` are the two calendars' dates for `day`. */
export const listFestivals = (
  day: DayNumber,
  date: DateParts,
  lunarDate: LunarDate | null,
): FestivalId[] =>
  [
    lunarDate ? findLunarFestival(lunarDate) : undefined,
    findFixedDateFestival(date),
    getWeekday(day) === SUNDAY ? findSundayFestival(date) : undefined,
  ]
    .filter(festival => festival !== undefined)
    .map(festival => festival.id);

import type { DateParts, DayNumber, LunarDate } from '../../types/time';
import { getWeekday, SUNDAY } from '../time/dayNumber';
import { findLunarMonth } from './lunar';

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

export type FestivalId =
  | 'lunarNewYearsEve'
  | (typeof LUNAR_FESTIVALS)[number]['id']
  | (typeof FIXED_DATE_FESTIVALS)[number]['id']
  | (typeof SUNDAY_FESTIVALS)[number]['id'];

type MonthAndDay = Omit<DateParts, 'year'>;

const getDateKey = ({ month, day }: MonthAndDay): number => month * 100 + day;

const indexByDate = <Festival extends MonthAndDay>(
  festivals: readonly Festival[],
) => new Map(festivals.map(festival => [getDateKey(festival), festival]));

const LUNAR_FESTIVALS_BY_DATE = indexByDate(LUNAR_FESTIVALS);
const FIXED_FESTIVALS_BY_DATE = indexByDate(FIXED_DATE_FESTIVALS);

export const findLunarFestival = (date: LunarDate): FestivalId | null => {
  if (date.isLeapMonth) {
    return null;
  }
  if (
    date.month === 12 &&
    date.day === findLunarMonth(date.year, 12, false)?.length
  ) {
    return 'lunarNewYearsEve';
  }
  return LUNAR_FESTIVALS_BY_DATE.get(getDateKey(date))?.id ?? null;
};

const findSundayFestival = (sunday: DateParts) =>
  SUNDAY_FESTIVALS.find(
    ({ month, ordinal }) =>
      month === sunday.month && ordinal === Math.ceil(sunday.day / 7),
  );

const findGregorianFestival = (
  day: DayNumber,
  date: DateParts,
): FestivalId | null => {
  const festival =
    FIXED_FESTIVALS_BY_DATE.get(getDateKey(date)) ??
    (getWeekday(day) === SUNDAY ? findSundayFestival(date) : undefined);
  return festival && date.year >= festival.firstYear ? festival.id : null;
};

/** `date` and `lunarDate` are the two calendars' dates for `day`. */
export const listFestivals = (
  day: DayNumber,
  date: DateParts,
  lunarDate: LunarDate | null,
): FestivalId[] =>
  [
    lunarDate && findLunarFestival(lunarDate),
    findGregorianFestival(day, date),
  ].filter(id => id !== null);

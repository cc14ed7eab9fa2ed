import type {
  DayStatus,
  HolidayPeriod,
  TollFreePeriod,
} from '../../types/holiday';
import type { DateParts, DayNumber, LunarDate } from '../../types/time';
import { toDateParts } from '../time/dayNumber';
import { listFestivals, type FestivalId } from './festivals';
import {
  findHolidayPeriod,
  findTollFreePeriod,
  getDayStatus,
} from './holidays';
import { toLunarDate } from './lunar';
import { findSolarTerm, type SolarTermId } from './solarTerms';

export type CalendarDay = {
  day: DayNumber;
  date: DateParts;
  lunarDate: LunarDate | null;
  solarTerm: SolarTermId | null;
  festivals: FestivalId[];
  status: DayStatus;
  holidayPeriod: HolidayPeriod | null;
  tollFreePeriod: TollFreePeriod | null;
};

export const getCalendarDay = (day: DayNumber): CalendarDay => {
  const date = toDateParts(day);
  const lunarDate = toLunarDate(day);
  return {
    day,
    date,
    lunarDate,
    solarTerm: findSolarTerm(date),
    festivals: listFestivals(day, date, lunarDate),
    status: getDayStatus(day),
    holidayPeriod: findHolidayPeriod(day),
    tollFreePeriod: findTollFreePeriod(day),
  };
};

import { listLunarMonths, type LunarMonth } from '../../domain/calendar/lunar';
import { getDaysInMonth, toDayNumber } from '../../domain/time/dayNumber';
import { formatLunarDay, formatLunarMonth } from '../../i18n/describeCalendar';
import type { Localizer } from '../../i18n/localizer';
import type { CalendarSystem } from '../../types/countdown';
import { listIntegers } from '../../utils/numbers';

/** A month of either calendar. A Gregorian one is never a leap month. */
type MonthOption = Omit<LunarMonth, 'firstDay'>;

type DatePartOptions = {
  listMonths: (year: number) => MonthOption[];
  formatMonth: (month: MonthOption, localizer: Localizer) => string;
  formatDayOfMonth: (day: number, localizer: Localizer) => string;
};

export const DATE_PART_OPTIONS: Record<CalendarSystem, DatePartOptions> = {
  gregorian: {
    listMonths: year =>
      listIntegers(1, 12).map(month => ({
        year,
        month,
        isLeapMonth: false,
        length: getDaysInMonth(year, month),
      })),
    formatMonth: ({ year, month }, { formatDay }) =>
      formatDay(toDayNumber(year, month, 1), 'monthShort'),
    formatDayOfMonth: day => String(day),
  },
  lunar: {
    listMonths: listLunarMonths,
    formatMonth: formatLunarMonth,
    formatDayOfMonth: formatLunarDay,
  },
};

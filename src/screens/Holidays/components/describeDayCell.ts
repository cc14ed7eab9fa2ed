import type { CalendarDay } from '../../../domain/calendar/calendarDay';
import type { DayEntry } from '../../../domain/calendar/dayEntries';
import {
  formatDayStatus,
  formatHolidayNames,
  formatLabelledLunarDate,
  formatLunarDay,
  formatLunarMonth,
  listOccasionNames,
} from '../../../i18n/describeCalendar';
import type { Localizer } from '../../../i18n/localizer';
import type { LunarDate } from '../../../types/time';

/** Chinese calendars name the month on its first day; English shows month/day. */
export const formatLunarCaption = (
  date: LunarDate,
  localizer: Localizer,
): string => {
  if (localizer.language !== 'zh') {
    return `${date.isLeapMonth ? 'L' : ''}${date.month}/${date.day}`;
  }
  return date.day === 1
    ? formatLunarMonth(date, localizer)
    : formatLunarDay(date.day, localizer);
};

/** Everything that a cell shows, as its accessible name. */
export const describeDayCell = (
  calendarDay: CalendarDay,
  entryKinds: DayEntry['kind'][],
  localizer: Localizer,
): string => {
  const { t, today, formatDay } = localizer;
  const { day, lunarDate, holidayPeriod, tollFreePeriod } = calendarDay;
  const phrases = new Set([
    day === today && t('common.today'),
    formatDay(day, 'dateWithWeekday'),
    formatDayStatus(calendarDay, localizer),
    holidayPeriod && formatHolidayNames(holidayPeriod.holidays, localizer),
    tollFreePeriod && t('calendar.tollFree.dayLabel'),
    ...listOccasionNames(calendarDay, localizer),
    lunarDate && formatLabelledLunarDate(lunarDate, localizer),
    ...entryKinds.map(kind => t(`calendar.legend.${kind}`)),
  ]);
  return [...phrases].filter(Boolean).join(', ');
};

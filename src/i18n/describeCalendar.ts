import type { DateError } from '../domain/calculators/dateInput';
import type { CalendarDay } from '../domain/calendar/calendarDay';
import { getStemBranch, type StemBranch } from '../domain/calendar/zodiac';
import { isWeekend } from '../domain/time/dayNumber';
import type { CalendarDuration } from '../domain/time/months';
import type { DayRange, HolidayId } from '../types/holiday';
import type { DayNumber, LunarDate } from '../types/time';
import type { Localizer } from './localizer';

const CHINESE_MONTHS = '正二三四五六七八九十冬腊';
const CHINESE_DIGITS = '十一二三四五六七八九';
const CHINESE_DAY_PREFIXES = '初十廿';
const CHINESE_TENTH_DAYS = ['初十', '二十', '三十'];

export const formatLunarMonth = (
  { month, isLeapMonth }: Pick<LunarDate, 'month' | 'isLeapMonth'>,
  { t, language }: Localizer,
): string =>
  t(isLeapMonth ? 'calendar.lunar.leapMonth' : 'calendar.lunar.month', {
    month: language === 'zh' ? CHINESE_MONTHS[month - 1] : month,
  });

export const formatLunarDay = (
  day: number,
  { language }: Localizer,
): string => {
  if (language !== 'zh') {
    return String(day);
  }
  return day % 10 === 0
    ? CHINESE_TENTH_DAYS[day / 10 - 1]
    : CHINESE_DAY_PREFIXES[Math.floor(day / 10)] + CHINESE_DIGITS[day % 10];
};

export const formatLunarDate = (
  date: LunarDate,
  localizer: Localizer,
): string =>
  localizer.t('calendar.lunar.date', {
    month: formatLunarMonth(date, localizer),
    day: formatLunarDay(date.day, localizer),
  });

export const formatLunarDateWithYear = (
  date: LunarDate,
  localizer: Localizer,
): string =>
  localizer.t('calendar.lunar.dateWithYear', {
    year: date.year,
    date: formatLunarDate(date, localizer),
  });

/** For a lunar date that stands beside a Gregorian one without a label of its own. */
export const formatLabelledLunarDate = (
  date: LunarDate,
  localizer: Localizer,
): string =>
  localizer.t('calendar.lunar.labelled', {
    date: formatLunarDate(date, localizer),
  });

export const formatStemBranch = (
  { stem, animal }: StemBranch,
  { t }: Localizer,
): string =>
  t('calendar.lunar.stemBranch', {
    stem: t(`calendar.stems.${stem}`),
    branch: t(`calendar.animals.${animal}.branch`),
  });

export const formatLunarYearName = (
  lunarYear: number,
  localizer: Localizer,
): string => {
  const stemBranch = getStemBranch(lunarYear);
  return localizer.t('calendar.lunar.yearName', {
    stemBranch: formatStemBranch(stemBranch, localizer),
    animal: localizer.t(`calendar.animals.${stemBranch.animal}.name`),
  });
};

export const formatHolidayNames = (
  holidays: HolidayId[],
  { t }: Pick<Localizer, 't'>,
): string =>
  holidays
    .map(id => t(`calendar.holidays.${id}`))
    .join(t('common.listSeparator'));

/** The names of the day's festivals, then of its solar term. */
export const listOccasionNames = (
  { festivals, solarTerm }: CalendarDay,
  { t }: Localizer,
  form: 'full' | 'short' = 'full',
): string[] => [
  ...festivals.map(id => t(`calendar.festivals.${id}.${form}`)),
  ...(solarTerm ? [t(`calendar.solarTerms.${solarTerm}`)] : []),
];

export const formatDayStatus = (
  { day, status }: CalendarDay,
  { t }: Localizer,
): string => {
  const normalStatus = isWeekend(day) ? 'weekend' : 'workday';
  return t(`calendar.status.${status === 'normal' ? normalStatus : status}`);
};

export const formatDayRange = (
  { start, end }: DayRange,
  { formatDay }: Localizer,
): string =>
  start === end
    ? formatDay(start, 'monthDay')
    : `${formatDay(start, 'monthDay')} – ${formatDay(end, 'monthDay')}`;

/** One date per line. */
export const formatDayLines = (
  days: DayNumber[],
  { formatDay }: Localizer,
): string => days.map(day => formatDay(day, 'monthDayWithWeekday')).join('\n');

/** "Today", "in 3 days" or "3 days ago". */
export const formatDayDistance = (
  day: DayNumber,
  { t, today }: Localizer,
): string => {
  if (day === today) {
    return t('common.today');
  }
  return day > today
    ? t('calendar.daysAhead', { count: day - today })
    : t('calendar.daysAgo', { count: today - day });
};

export const formatCalendarDuration = (
  { years, months, days }: CalendarDuration,
  { t }: Localizer,
): string =>
  [
    years > 0 && t('calculators.units.years', { count: years }),
    months > 0 && t('calculators.units.months', { count: months }),
    (days > 0 || years + months === 0) && t('calendar.days', { count: days }),
  ]
    .filter(Boolean)
    .join(' ');

export const formatDateError = (
  error: DateError,
  supportedRange: DayRange,
  { t, formatDay }: Localizer,
): string =>
  t(`calendar.errors.${error}`, {
    start: formatDay(supportedRange.start),
    end: formatDay(supportedRange.end),
  });

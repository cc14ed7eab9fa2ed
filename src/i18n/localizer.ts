import dayjs from 'dayjs';
import 'dayjs/locale/zh-cn';
import utc from 'dayjs/plugin/utc';
import { formatMinute } from '../domain/time/clockText';
import { toDateParts } from '../domain/time/dayNumber';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../domain/time/units';
import { getLocalDay, getLocalMinute } from '../domain/time/wallTime';
import type { FieldError } from '../types/fieldError';
import type { Language } from '../types/settings';
import type { DayNumber, Instant, TimeZone, Weekday } from '../types/time';
import { getTranslator } from './translator';

dayjs.extend(utc);

const DAYJS_LOCALES = { en: 'en', zh: 'zh-cn' };

const DATE_PATTERNS = {
  date: { en: 'MMM D, YYYY', zh: 'YYYY年M月D日' },
  dateWithWeekday: { en: 'ddd, MMM D, YYYY', zh: 'YYYY年M月D日 ddd' },
  monthDay: { en: 'MMM D', zh: 'M月D日' },
  monthDayWithWeekday: { en: 'ddd, MMM D', zh: 'M月D日 ddd' },
  monthShort: { en: 'MMM', zh: 'M月' },
  weekday: { en: 'dddd', zh: 'dddd' },
  weekdayNarrow: { en: 'dd', zh: 'dd' },
  weekdayShort: { en: 'ddd', zh: 'ddd' },
};

type DateStyle = keyof typeof DATE_PATTERNS;

const RELATIVE_DAY_KEYS = ['yesterday', 'today', 'tomorrow'] as const;

/** 1970-01-04, a Sunday; adding an ISO weekday gives a day with that weekday. */
const REFERENCE_SUNDAY: DayNumber = 3;

export type Localizer = ReturnType<typeof createLocalizer>;

/** Translation and formatting for one language, day and zone. */
export const createLocalizer = (
  language: Language,
  today: DayNumber,
  zone: TimeZone,
) => {
  const t = getTranslator(language);

  const formatDay = (day: DayNumber, style: DateStyle = 'date'): string =>
    dayjs
      .utc(day * DAY_MS)
      .locale(DAYJS_LOCALES[language])
      .format(DATE_PATTERNS[style][language]);

  const formatWeekday = (weekday: Weekday): string =>
    formatDay(REFERENCE_SUNDAY + weekday, 'weekdayShort');

  /** "Today", "Tomorrow" or "Yesterday", else the date, with its year if that differs. */
  const formatRelativeDay = (day: DayNumber): string => {
    const key = RELATIVE_DAY_KEYS[day - today + 1];
    if (key) {
      return t(`common.${key}`);
    }
    const isThisYear = toDateParts(day).year === toDateParts(today).year;
    return formatDay(day, isThisYear ? 'monthDayWithWeekday' : 'date');
  };

  const formatTime = (instant: Instant): string =>
    formatMinute(getLocalMinute(instant, zone));

  const formatDateTime = (instant: Instant): string =>
    `${formatRelativeDay(getLocalDay(instant, zone))} ${formatTime(instant)}`;

  /** The two largest units, such as "2 d 3 h" or "45 min". */
  const formatDuration = (
    durationMs: number,
    largestUnit: 'days' | 'hours' = 'days',
  ): string => {
    const days = largestUnit === 'days' ? Math.floor(durationMs / DAY_MS) : 0;
    const hours = Math.floor((durationMs - days * DAY_MS) / HOUR_MS);
    const minutes = days > 0 ? 0 : Math.floor(durationMs / MINUTE_MS) % 60;
    const parts = [
      days > 0 && t('common.duration.days', { value: days }),
      hours > 0 && t('common.duration.hours', { value: hours }),
      (minutes > 0 || durationMs < HOUR_MS) &&
        t('common.duration.minutes', { value: minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  };

  const formatFieldError = (error: FieldError | undefined) =>
    error && t(`common.errors.${error.code}`, { min: 0, max: 0, ...error });

  return {
    t,
    language,
    today,
    zone,
    formatDay,
    formatWeekday,
    formatRelativeDay,
    formatMinute,
    formatTime,
    formatDateTime,
    formatDuration,
    formatFieldError,
  };
};

import type { Countdown } from '../../types/countdown';
import type { HolidayReminder, ReminderSource } from '../../types/reminder';
import type { Settings } from '../../types/settings';
import type {
  DayNumber,
  Instant,
  MinuteOfDay,
  TimeZone,
} from '../../types/time';
import { listMakeUpDays, listTollFreePeriods } from '../calendar/holidays';
import { findNextCountdownDay } from '../countdown/countdownDate';
import { getInstantAt, getLocalDay } from '../time/wallTime';

export const MORNING_NOTICE_MINUTE: MinuteOfDay = 9 * 60;
const EVENING_NOTICE_MINUTE: MinuteOfDay = 20 * 60;

type NoticeTiming = { daysBefore: number; minute: MinuteOfDay; zone: TimeZone };

/** The first notice after `after` for the dates that `findNextDay` yields. */
export const findNextNotice = (
  findNextDay: (fromDay: DayNumber) => DayNumber | null,
  { daysBefore, minute, zone }: NoticeTiming,
  after: Instant,
): { day: DayNumber; fireAt: Instant } | null => {
  const today = getLocalDay(after, zone);
  const firstNoticeDay =
    getInstantAt(today, minute, zone) > after ? today : today + 1;
  const day = findNextDay(firstNoticeDay + daysBefore);
  return day === null
    ? null
    : { day, fireAt: getInstantAt(day - daysBefore, minute, zone) };
};

export const listCountdownSources = (
  countdown: Countdown,
  zone: TimeZone,
): ReminderSource[] =>
  countdown.noticeDays.map(daysLeft => after => {
    const notice = findNextNotice(
      fromDay => findNextCountdownDay(countdown, fromDay),
      { daysBefore: daysLeft, minute: MORNING_NOTICE_MINUTE, zone },
      after,
    );
    return (
      notice && {
        kind: 'countdown',
        fireAt: notice.fireAt,
        countdown,
        daysLeft,
      }
    );
  });

export const listHolidaySources = (
  settings: Settings,
  zone: TimeZone,
): ReminderSource[] => {
  const createSource =
    (
      kind: HolidayReminder['kind'],
      days: DayNumber[],
      minute: MinuteOfDay,
    ): ReminderSource =>
    after => {
      const notice = findNextNotice(
        fromDay => days.find(day => day >= fromDay) ?? null,
        { daysBefore: 1, minute, zone },
        after,
      );
      return notice && { kind, ...notice };
    };

  const sources: ReminderSource[] = [];
  if (settings.makeUpDayNoticeOn) {
    const days = listMakeUpDays().map(makeUpDay => makeUpDay.day);
    sources.push(createSource('makeUpDay', days, EVENING_NOTICE_MINUTE));
  }
  if (settings.tollFreeNoticeOn) {
    const startDays = listTollFreePeriods().map(period => period.start);
    const endDays = listTollFreePeriods().map(period => period.end);
    sources.push(
      createSource('tollFreeStart', startDays, MORNING_NOTICE_MINUTE),
      createSource('tollFreeEnd', endDays, MORNING_NOTICE_MINUTE),
    );
  }
  return sources;
};

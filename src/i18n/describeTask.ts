import type { TaskStatus } from '../domain/tasks/taskStatus';
import type { CalendarRule, RepeatSchedule, TaskSchedule } from '../types/task';
import { toScheduleDraft } from '../domain/tasks/scheduleDraft';
import { toInstant } from '../domain/time/wallTime';
import type { Localizer } from './localizer';

const describeCalendarRule = (
  rule: CalendarRule,
  { t, formatWeekday }: Localizer,
): string => {
  switch (rule.kind) {
    case 'weekdays': {
      const names = rule.weekdays.map(weekday => formatWeekday(weekday));
      const days = names.join(t('common.listSeparator'));
      return t('tasks.schedule.weekdays', { days });
    }
    case 'monthly':
      return t('tasks.schedule.monthly', { day: rule.dayOfMonth });
    default:
      return t(`tasks.schedule.${rule.kind}`);
  }
};

const listRepeatPhrases = (
  schedule: RepeatSchedule,
  localizer: Localizer,
): string[] => {
  if (schedule.mode === 'calendar') {
    return [describeCalendarRule(schedule.calendarRule, localizer)];
  }
  const { t, formatMinute } = localizer;
  const { intervalValue: count, intervalUnit, dailyWindow } = schedule;
  const interval =
    count === 1 && intervalUnit !== 'min'
      ? t(`tasks.schedule.each.${intervalUnit}`)
      : t(`tasks.schedule.every.${intervalUnit}`, { count });
  if (!dailyWindow) {
    return [interval];
  }
  const { startMinute, endMinute } = dailyWindow;
  return [interval, `${formatMinute(startMinute)}–${formatMinute(endMinute)}`];
};

export const describeSchedule = (
  schedule: TaskSchedule,
  localizer: Localizer,
): string => {
  const { t, zone, formatDateTime } = localizer;
  if (schedule.mode === 'once') {
    return formatDateTime(schedule.at);
  }
  const phrases = listRepeatPhrases(schedule, localizer);
  const { end } = toScheduleDraft(schedule, zone);
  if (end !== null) {
    const time = formatDateTime(toInstant(end, zone));
    phrases.push(t('tasks.schedule.until', { time }));
  }
  return phrases.join(' · ');
};

export const describeTaskStatus = (
  status: TaskStatus,
  { t, formatDateTime }: Localizer,
): string =>
  status.dueAt === null
    ? t(`tasks.status.${status.kind}`)
    : t(`tasks.status.${status.kind}`, { time: formatDateTime(status.dueAt) });

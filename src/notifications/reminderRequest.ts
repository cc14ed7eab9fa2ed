import { encodeActionTarget } from '../domain/reminders/actionTarget';
import { getReminderId } from '../domain/reminders/reminderId';
import { isReviewReminder } from '../domain/reminders/reminderOrder';
import { isQuietMinute } from '../domain/settings/quietHours';
import { advanceSession, isRunning } from '../domain/special/session';
import { getMinimumGapMs } from '../domain/tasks/occurrences';
import { toIsoDate } from '../domain/time/dayNumber';
import { MINUTE_MS } from '../domain/time/units';
import { getLocalMinute } from '../domain/time/wallTime';
import type { Localizer } from '../i18n/localizer';
import type {
  AlertStyle,
  LiveCountdown,
  ReminderRequest,
  SchedulerLabels,
} from '../services/reminders/ReminderScheduler';
import type { PlannedReminder } from '../types/reminder';
import type { Settings } from '../types/settings';
import type { SpecialSession } from '../types/special';
import type { TimeContext, TimeZone } from '../types/time';
import { describeReminder } from './reminderText';

/** Doze can defer ordinary exact alarms that are closer together than this. */
const DOZE_ALARM_GAP_MS = 15 * MINUTE_MS;

const RUN_LINK = 'tools/special/run';

export const getDefaultAlertStyle = (settings: Settings): AlertStyle =>
  settings.soundOn ? 'sound' : 'vibrate';

/** A digest sounds like the reminder whose time it takes. */
const getAlertStyle = (
  reminder: PlannedReminder,
  settings: Settings,
  zone: TimeZone,
): AlertStyle => {
  const first = reminder.kind === 'digest' ? reminder.reminders[0] : reminder;
  return isReviewReminder(first) &&
    isQuietMinute(getLocalMinute(first.fireAt, zone), settings)
    ? 'quiet'
    : getDefaultAlertStyle(settings);
};

const needsAlarmClock = (reminder: PlannedReminder): boolean =>
  reminder.kind === 'phase' ||
  (reminder.kind === 'task' &&
    (reminder.cause !== 'due' ||
      getMinimumGapMs(reminder.task) <= DOZE_ALARM_GAP_MS));

const getLink = (reminder: PlannedReminder): string => {
  switch (reminder.kind) {
    case 'task':
      return `tasks?id=${encodeURIComponent(reminder.task.id)}`;
    case 'review':
    case 'extraReview':
      return reminder.items.length === 1
        ? `review?id=${encodeURIComponent(reminder.items[0].id)}`
        : 'review/due';
    case 'overdueReviews':
      return 'review';
    case 'phase':
      return RUN_LINK;
    case 'makeUpDay':
    case 'tollFreeStart':
    case 'tollFreeEnd':
      return `tools/holidays/${toIsoDate(reminder.day).slice(0, 7)}`;
    default:
      return 'today';
  }
};

const getActions = (
  reminder: PlannedReminder,
): Pick<ReminderRequest, 'actionCategory' | 'actionTarget'> => {
  const encodeTarget = (recordId: string, dueAt: number) =>
    encodeActionTarget({ recordId, dueAt, notifiedAt: reminder.fireAt });
  if (reminder.kind === 'task') {
    const actionTarget = encodeTarget(reminder.task.id, reminder.occurrenceAt);
    return { actionCategory: 'task', actionTarget };
  }
  if (reminder.kind === 'review' && reminder.items.length === 1) {
    const actionTarget = encodeTarget(reminder.items[0].id, reminder.fireAt);
    return { actionCategory: 'review', actionTarget };
  }
  return { actionCategory: null, actionTarget: '' };
};

export const createReminderRequest = (
  reminder: PlannedReminder,
  settings: Settings,
  localizer: Localizer,
): ReminderRequest => {
  // A digest of one reminder behaves as that reminder.
  const subject =
    reminder.kind === 'digest' && reminder.reminders.length === 1
      ? reminder.reminders[0]
      : reminder;
  return {
    id: getReminderId(reminder),
    fireAt: reminder.fireAt,
    ...describeReminder(subject, localizer),
    alertStyle: getAlertStyle(reminder, settings, localizer.zone),
    needsAlarmClock: needsAlarmClock(subject),
    link: getLink(subject),
    ...getActions(subject),
  };
};

/** Takes the time and alert style of the first reminder that is not scheduled. */
export const createCoverageNotice = (
  { fireAt, alertStyle }: ReminderRequest,
  settings: Settings,
  localizer: Localizer,
): ReminderRequest => ({
  ...createReminderRequest(
    { kind: 'coverageEnd', fireAt },
    settings,
    localizer,
  ),
  alertStyle,
});

export const createLiveCountdown = (
  activeSession: SpecialSession | null,
  time: TimeContext,
  { t }: Localizer,
): LiveCountdown | null => {
  const session = activeSession && advanceSession(activeSession, time);
  if (!session || !isRunning(session)) {
    return null;
  }
  return {
    endsAt: session.phaseEndsAt,
    title: session.plan.name,
    body: t(`notifications.live.${session.phase}`, {
      cycle: session.cycleIndex + 1,
      cycles: session.plan.cycles,
    }),
    link: RUN_LINK,
  };
};

export const createSchedulerLabels = ({ t }: Localizer): SchedulerLabels =>
  t('notifications.labels', { returnObjects: true });

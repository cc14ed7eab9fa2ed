import {
  ACTIONS_BY_CATEGORY,
  type ReminderRequest,
  type SchedulerLabels,
} from '../ReminderScheduler';
import type { Notification, NotificationIOS } from './notifeeApi';
import { buildNotificationData } from './notificationData';

export const buildIosCategories = (labels: SchedulerLabels) =>
  Object.entries(ACTIONS_BY_CATEGORY).map(([category, actions]) => ({
    id: category,
    actions: actions.map(action => ({
      id: action,
      title: labels.actions[action],
    })),
  }));

/** Focus and the scheduled summary hold back every level except `timeSensitive`. */
const getInterruptionLevel = (
  request: ReminderRequest,
): NotificationIOS['interruptionLevel'] => {
  if (request.alertStyle === 'quiet') {
    return 'passive';
  }
  return request.actionCategory === 'task' || request.needsAlarmClock
    ? 'timeSensitive'
    : 'active';
};

export const buildIosReminder = (request: ReminderRequest): Notification => {
  // Notifee rejects a key that is present with an undefined value.
  const ios: NotificationIOS = {
    interruptionLevel: getInterruptionLevel(request),
  };
  if (request.alertStyle === 'sound') {
    ios.sound = 'default';
  }
  if (request.actionCategory !== null) {
    ios.categoryId = request.actionCategory;
  }
  return {
    id: request.id,
    title: request.title,
    body: request.body,
    data: buildNotificationData(request),
    ios,
  };
};

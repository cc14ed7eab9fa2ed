import type { ReminderRequest } from '../ReminderScheduler';
import type { Notification } from './notifeeApi';

/** Notifee rejects undefined and boolean values in `data`, so all are strings. */
type NotificationData = Record<'actionTarget' | 'fireAt' | 'link', string>;

export const buildNotificationData = (
  request: ReminderRequest,
): NotificationData => ({
  actionTarget: request.actionTarget,
  fireAt: String(request.fireAt),
  link: request.link,
});

export const readNotificationData = ({
  data,
}: Notification): NotificationData => ({
  actionTarget: String(data?.actionTarget ?? ''),
  fireAt: String(data?.fireAt ?? ''),
  link: String(data?.link ?? ''),
});

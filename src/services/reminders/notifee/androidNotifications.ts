import type { Instant } from '../../../types/time';
import {
  ACTIONS_BY_CATEGORY,
  type AlertStyle,
  type LiveCountdown,
  type ReminderRequest,
  type SchedulerLabels,
} from '../ReminderScheduler';
import { CHANNELS } from './channels';
import { escapeHtml } from './htmlText';
import {
  AndroidCategory,
  AndroidDefaults,
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from './notifeeApi';
import { buildNotificationData } from './notificationData';

export const LIVE_COUNTDOWN_ID = 'live-countdown';

/** Notifee opens the app only for a press action with this id. */
export const OPEN_APP_ACTION_ID = 'default';

const COMMON_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#2563EB',
  pressAction: { id: OPEN_APP_ACTION_ID },
  showTimestamp: true,
};

/** Android 7 has no channels and reads sound and vibration from the notification. */
const DEFAULTS_BY_ALERT_STYLE: Record<AlertStyle, AndroidDefaults[]> = {
  sound: [AndroidDefaults.ALL],
  vibrate: [AndroidDefaults.VIBRATE, AndroidDefaults.LIGHTS],
  quiet: [AndroidDefaults.LIGHTS],
};

export const buildAndroidReminder = (
  request: ReminderRequest,
  labels: SchedulerLabels,
): Notification => {
  const { actionCategory, alertStyle } = request;
  const body = escapeHtml(request.body);
  const android: NotificationAndroid = {
    ...COMMON_OPTIONS,
    category: AndroidCategory.REMINDER,
    channelId: CHANNELS[alertStyle].id,
    importance: CHANNELS[alertStyle].importance,
    defaults: DEFAULTS_BY_ALERT_STYLE[alertStyle],
    timestamp: request.fireAt,
  };
  if (body !== '') {
    android.style = { type: AndroidStyle.BIGTEXT, text: body };
  }
  if (actionCategory !== null) {
    android.actions = ACTIONS_BY_CATEGORY[actionCategory].map(action => ({
      title: escapeHtml(labels.actions[action]),
      pressAction: { id: action },
    }));
  }
  return {
    id: request.id,
    title: escapeHtml(request.title),
    body,
    data: buildNotificationData(request),
    android,
  };
};

/** `countdown.endsAt` must be after `now`. The system ticks and removes the notification. */
export const buildLiveCountdown = (
  countdown: LiveCountdown,
  now: Instant,
): Notification => ({
  id: LIVE_COUNTDOWN_ID,
  title: escapeHtml(countdown.title),
  body: escapeHtml(countdown.body),
  data: { link: countdown.link },
  android: {
    ...COMMON_OPTIONS,
    channelId: CHANNELS.liveCountdown.id,
    importance: CHANNELS.liveCountdown.importance,
    defaults: DEFAULTS_BY_ALERT_STYLE.quiet,
    autoCancel: false,
    ongoing: true,
    onlyAlertOnce: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: countdown.endsAt,
    timeoutAfter: countdown.endsAt - now,
  },
});

import { Platform } from 'react-native';
import type { Clock } from '../clock/Clock';
import {
  buildAndroidReminder,
  buildLiveCountdown,
  LIVE_COUNTDOWN_ID,
} from './notifee/androidNotifications';
import { buildChannels } from './notifee/channels';
import { subscribeToEvents } from './notifee/events';
import { unescapeHtml } from './notifee/htmlText';
import {
  buildIosCategories,
  buildIosReminder,
} from './notifee/iosNotifications';
import { notifee, type Notification } from './notifee/notifeeApi';
import { readNotificationData } from './notifee/notificationData';
import {
  openSettingsPage,
  readDeliverySettings,
  readExactAlarmsAllowed,
  readPermission,
  requestPermission,
} from './notifee/systemSettings';
import { buildTrigger, getAlarmType } from './notifee/triggers';
import type {
  LiveCountdown,
  PendingReminder,
  ReminderRequest,
  ReminderScheduler,
  SchedulerLabels,
} from './ReminderScheduler';

const toPlainText = (text = ''): string =>
  Platform.OS === 'android' ? unescapeHtml(text) : text;

/** `fireAt` comes from `data` because the trigger holds the rounded time. */
const toPendingReminder = (notification: Notification): PendingReminder => ({
  id: notification.id ?? '',
  fireAt: Number(readNotificationData(notification).fireAt),
  title: toPlainText(notification.title),
  body: toPlainText(notification.body),
});

export const createNotifeeScheduler = (clock: Clock): ReminderScheduler => {
  const isAndroid = Platform.OS === 'android';
  let currentLabels: SchedulerLabels | null = null;
  /** Refreshed by `getDeliverySettings`, which runs at the start of every refill. */
  let exactAlarmsAllowed: boolean | null = null;

  const configure = async (labels: SchedulerLabels) => {
    if (isAndroid) {
      await notifee.createChannels(buildChannels(labels));
    } else {
      await notifee.setNotificationCategories(buildIosCategories(labels));
    }
    currentLabels = labels;
  };

  const scheduleOnAndroid = async (request: ReminderRequest) => {
    if (currentLabels === null) {
      throw new Error('configure must finish before schedule is called');
    }
    const notification = buildAndroidReminder(request, currentLabels);
    exactAlarmsAllowed ??= await readExactAlarmsAllowed();
    await notifee.createTriggerNotification(notification, {
      ...buildTrigger(request.fireAt, clock.getNow()),
      alarmManager: { type: getAlarmType(request, exactAlarmsAllowed) },
    });
  };

  const scheduleOnIos = async (request: ReminderRequest) => {
    await notifee.createTriggerNotification(
      buildIosReminder(request),
      buildTrigger(request.fireAt, clock.getNow()),
    );
  };

  const listPending = async () => {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(entry => toPendingReminder(entry.notification));
  };

  const getDeliverySettings = async () => {
    // If the read fails, the next `schedule` reads the permission itself.
    exactAlarmsAllowed = null;
    const settings = await readDeliverySettings();
    exactAlarmsAllowed = settings.exactAlarmsAllowed ?? true;
    return settings;
  };

  const setLiveCountdown = async (countdown: LiveCountdown | null) => {
    if (!isAndroid) {
      return;
    }
    const now = clock.getNow();
    if (countdown && countdown.endsAt > now) {
      await notifee.displayNotification(buildLiveCountdown(countdown, now));
    } else {
      await notifee.cancelDisplayedNotification(LIVE_COUNTDOWN_ID);
    }
  };

  return {
    configure,
    schedule: isAndroid ? scheduleOnAndroid : scheduleOnIos,
    cancel: id => notifee.cancelTriggerNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    pending: listPending,
    permission: readPermission,
    requestPermission,
    getDeliverySettings,
    openSettings: openSettingsPage,
    setLiveCountdown,
    subscribe: listener => subscribeToEvents(listener, clock),
  };
};

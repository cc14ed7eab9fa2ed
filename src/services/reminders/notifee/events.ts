import { Platform } from 'react-native';
import { SECOND_MS } from '../../../domain/time/units';
import type { Unsubscribe } from '../../../types/subscription';
import type { Instant } from '../../../types/time';
import type { Clock } from '../../clock/Clock';
import { ACTIONS_BY_CATEGORY, type ReminderEvent } from '../ReminderScheduler';
import { LIVE_COUNTDOWN_ID, OPEN_APP_ACTION_ID } from './androidNotifications';
import { EventType, notifee, type Event } from './notifeeApi';
import { readNotificationData } from './notificationData';

type ReminderListener = (event: ReminderEvent) => Promise<void>;

type RecentEvent = { key: string; receivedAt: Instant; result: Promise<void> };

const DUPLICATE_WINDOW_MS = 3 * SECOND_MS;

const REMINDER_ACTIONS = Object.values(ACTIONS_BY_CATEGORY).flat();

const toReminderEvent = ({ type, detail }: Event): ReminderEvent | null => {
  const { notification, pressAction } = detail;
  if (notification?.id === undefined) {
    return null;
  }
  const { id } = notification;
  const { actionTarget, link } = readNotificationData(notification);
  switch (type) {
    case EventType.DELIVERED:
      // A refill displays the live countdown, so reporting it would loop.
      return id === LIVE_COUNTDOWN_ID ? null : { type: 'delivered', id };
    case EventType.PRESS:
      return { type: 'press', id, link };
    case EventType.ACTION_PRESS: {
      const action = REMINDER_ACTIONS.find(name => name === pressAction?.id);
      return action ? { type: 'action', id, action, actionTarget } : null;
    }
    default:
      return null;
  }
};

/**
 * Android reports the press that starts the app both as an event and as the
 * initial notification. A duplicate returns the first call's promise, which
 * keeps its headless task alive until the work is done.
 */
const deduplicateEvents = (
  listener: ReminderListener,
  clock: Clock,
): ReminderListener => {
  let recentEvents: RecentEvent[] = [];
  return event => {
    const key = JSON.stringify(event);
    const now = clock.getNow();
    recentEvents = recentEvents.filter(
      ({ receivedAt }) => Math.abs(now - receivedAt) < DUPLICATE_WINDOW_MS,
    );
    const original = recentEvents.find(recent => recent.key === key);
    if (original) {
      return original.result;
    }
    const result = listener(event);
    recentEvents.push({ key, receivedAt: now, result });
    return result;
  };
};

/** A result without `pressAction` is an old launch intent restored from Recents. */
const readAndroidLaunchEvent = async (): Promise<Event | null> => {
  const detail = await notifee.getInitialNotification();
  if (!detail?.pressAction) {
    return null;
  }
  const isBodyPress = detail.pressAction.id === OPEN_APP_ACTION_ID;
  return {
    type: isBodyPress ? EventType.PRESS : EventType.ACTION_PRESS,
    detail,
  };
};

/** Notifee holds one background handler, so there can be one subscriber at a time. */
export const subscribeToEvents = (
  listener: ReminderListener,
  clock: Clock,
): Unsubscribe => {
  let isSubscribed = true;

  const dispatchEvent = deduplicateEvents(async event => {
    await listener(event);
    if (event.type === 'action') {
      await notifee.cancelDisplayedNotification(event.id);
    }
  }, clock);

  const handleEvent = async (notifeeEvent: Event | null) => {
    const event = notifeeEvent && toReminderEvent(notifeeEvent);
    if (event && isSubscribed) {
      await dispatchEvent(event);
    }
  };

  notifee.onBackgroundEvent(handleEvent);
  const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
  // iOS queues the launch press and reports it as an ordinary event.
  if (Platform.OS === 'android') {
    readAndroidLaunchEvent().then(handleEvent);
  }

  return () => {
    isSubscribed = false;
    removeForegroundListener();
  };
};

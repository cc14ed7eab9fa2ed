import type { AlertStyle, SchedulerLabels } from '../ReminderScheduler';
import { AndroidImportance, type AndroidChannel } from './notifeeApi';

type ChannelKey = keyof SchedulerLabels['channels'];

export const ALERT_STYLES: AlertStyle[] = ['sound', 'vibrate', 'quiet'];

const CHANNEL_KEYS: ChannelKey[] = [...ALERT_STYLES, 'liveCountdown'];

/**
 * Android fixes a channel's sound and vibration when it is created, so changing
 * either needs a new `id`. A channel without `sound` is silent.
 */
export const CHANNELS: Record<ChannelKey, Omit<AndroidChannel, 'name'>> = {
  sound: {
    id: 'reminders-sound',
    importance: AndroidImportance.HIGH,
    sound: 'default',
    vibration: true,
  },
  vibrate: {
    id: 'reminders-vibrate',
    importance: AndroidImportance.HIGH,
    vibration: true,
  },
  quiet: {
    id: 'reminders-quiet',
    importance: AndroidImportance.LOW,
    vibration: false,
  },
  liveCountdown: {
    id: 'live-countdown',
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  },
};

export const buildChannels = (labels: SchedulerLabels): AndroidChannel[] =>
  CHANNEL_KEYS.map(key => ({ ...CHANNELS[key], name: labels.channels[key] }));

import type { Unsubscribe } from '../../types/subscription';
import type { Instant } from '../../types/time';

/** `sound` rings, `vibrate` has no sound, and `quiet` has neither. */
export type AlertStyle = 'sound' | 'vibrate' | 'quiet';

export type ReminderAction = 'done' | 'snooze' | 'reviewed' | 'forgot';

export type ActionCategory = 'task' | 'review';

export const ACTIONS_BY_CATEGORY: Record<ActionCategory, ReminderAction[]> = {
  task: ['done', 'snooze'],
  review: ['reviewed', 'forgot'],
};

export type PendingReminder = {
  id: string;
  fireAt: Instant;
  title: string;
  body: string;
};

export type ReminderRequest = PendingReminder & {
  alertStyle: AlertStyle;
  /** True when the reminder needs the alarm type that Android never defers in Doze. */
  needsAlarmClock: boolean;
  /** The route that a tap opens, without the scheme. */
  link: string;
  actionCategory: ActionCategory | null;
  /** An opaque value that comes back with a button press. */
  actionTarget: string;
};

export type ReminderEvent =
  | { type: 'delivered'; id: string }
  | { type: 'press'; id: string; link: string }
  | {
      type: 'action';
      id: string;
      action: ReminderAction;
      actionTarget: string;
    };

/** Android reports `denied` before the first request as well. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** System switches that affect delivery. Null means that the OS has no such switch. */
export type DeliverySettings = {
  blockedAlertStyles: AlertStyle[] | null;
  exactAlarmsAllowed: boolean | null;
  batteryOptimizationOn: boolean | null;
  /** The lower-case manufacturer, for autostart instructions. */
  manufacturer: string | null;
};

export type SystemSettingsPage =
  'notifications' | 'exactAlarms' | 'batteryOptimization' | 'autostart';

/** Localised names that the system shows. */
export type SchedulerLabels = {
  channels: Record<AlertStyle | 'liveCountdown', string>;
  actions: Record<ReminderAction, string>;
};

/** One phase of the ongoing countdown in the Android notification shade. */
export type LiveCountdown = {
  endsAt: Instant;
  title: string;
  body: string;
  link: string;
};

export interface ReminderScheduler {
  /** Registers channels and buttons. Call it before `schedule` and after a language change. */
  configure(labels: SchedulerLabels): Promise<void>;
  /** Replaces a pending reminder with the same id. Rejects when `fireAt` has passed. */
  schedule(request: ReminderRequest): Promise<void>;
  /** Cancels a pending reminder and leaves delivered ones on screen. */
  cancel(id: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  cancelAll(): Promise<void>;
  /** On Android this can list alarms that the system has dropped. */
  pending(): Promise<PendingReminder[]>;
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  getDeliverySettings(): Promise<DeliverySettings>;
  openSettings(page: SystemSettingsPage): Promise<void>;
  /** Shows, replaces or (with null) removes the live countdown. No effect on iOS. */
  setLiveCountdown(countdown: LiveCountdown | null): Promise<void>;
  /**
   * Reports foreground and background events, and the tap that launched the app.
   * A background process stays alive until the listener's promise settles.
   */
  subscribe(listener: (event: ReminderEvent) => Promise<void>): Unsubscribe;
}

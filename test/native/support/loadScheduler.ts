import type {
  ReminderRequest,
  ReminderScheduler,
  SchedulerLabels,
} from '../../../src/services/reminders/ReminderScheduler';
import { loadReactNative, type PlatformName } from './loadReactNative';
import { installNotifeeNativeModule } from './notifeeNativeModule';

export const NOW = Date.parse('2027-01-07T09:00:00+08:00');

export const LABELS: SchedulerLabels = {
  channels: {
    sound: '提醒',
    vibrate: '振动提醒',
    quiet: '静默提醒',
    liveCountdown: '倒计时',
  },
  actions: { done: '完成', snooze: '稍后', reviewed: '已复习', forgot: '忘了' },
};

export const REQUEST: ReminderRequest = {
  id: 'rent',
  fireAt: NOW + 60_000,
  title: 'Rent',
  body: 'Pay the landlord',
  alertStyle: 'sound',
  needsAlarmClock: false,
  link: 'tasks/rent',
  actionCategory: 'task',
  actionTarget: 'rent-target',
};

/** Notifee's validators read `Date.now`, so the system time is fixed at `NOW`. */
export const loadScheduler = async (
  os: PlatformName,
  androidApiLevel?: number,
) => {
  jest.useFakeTimers({ now: NOW });
  const reactNative = loadReactNative(os, androidApiLevel);
  const notifee = installNotifeeNativeModule(reactNative);
  const {
    createNotifeeScheduler,
  } = require('../../../src/services/reminders/createNotifeeScheduler');
  const scheduler: ReminderScheduler = createNotifeeScheduler({
    getNow: () => Date.now(),
  });
  await scheduler.configure(LABELS);

  /** Returns what the native module received. */
  const scheduleReminder = async (overrides: Partial<ReminderRequest> = {}) => {
    const request = { ...REQUEST, ...overrides };
    await scheduler.schedule(request);
    return notifee.getTriggerEntry(request.id);
  };

  return { ...notifee, reactNative, scheduler, scheduleReminder };
};

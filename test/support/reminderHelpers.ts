import { MINUTE_MS } from '../../src/domain/time/units';
import { selectDeliveryLog } from '../../src/redux/slices/deviceSlice';
import type { ReminderAction } from '../../src/services/reminders/ReminderScheduler';
import { createOneOffTask, createRepeatTask } from './builders';
import type { TestApp } from './TestApp';
import { formatLocalTime, parseLocalTime } from './time';

export const COVERAGE_NOTICE = 'Open the app to keep reminders coming';

/** Every 5 minutes from 08:05, so that its 60th reminder is at 13:00. */
export const createFiveMinuteTask = (fields = {}) =>
  createRepeatTask({
    id: 'five-minute',
    title: 'Stretch',
    intervalValue: 5,
    intervalUnit: 'min',
    startAt: parseLocalTime('2027-01-07 08:05'),
    ...fields,
  });

export const createDailyTask = (fields = {}) =>
  createRepeatTask({
    id: 'daily',
    title: 'Vitamin',
    intervalValue: 1,
    intervalUnit: 'day',
    ...fields,
  });

/** A one-off whose id is its title. */
export const createTaskAt = (localTime: string, title: string) =>
  createOneOffTask({ id: title, title, at: parseLocalTime(localTime) });

/** The `startAt` of an item whose first review is due at `localTime`. */
export const getStartForDueTime = (localTime: string) =>
  parseLocalTime(localTime) - 30 * MINUTE_MS;

export const listRequests = (app: TestApp) =>
  Array.from(app.phone.scheduler.requests.values()).sort(
    (first, second) => first.fireAt - second.fireAt,
  );

export const findRequest = (app: TestApp, title: string) =>
  listRequests(app).find(request => request.title === title);

export const listMissed = (app: TestApp) =>
  selectDeliveryLog(app.getState()).missed.map(
    ({ fireAt, title }) => `${formatLocalTime(fireAt)} ${title}`,
  );

/** Leaves the app and lets the system end its process. */
export const closeApp = async (app: TestApp) => {
  await app.sendToBackground();
  app.killProcess();
};

/** Presses a button on the delivered notification at `index`; the latest by default. */
export const pressButton = async (
  app: TestApp,
  action: ReminderAction,
  index = -1,
) => {
  const notification = app.phone.scheduler.fired.at(index);
  await app.phone.pressNotificationButton(notification, action);
  await app.waitUntilIdle();
};

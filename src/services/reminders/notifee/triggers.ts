import { SECOND_MS } from '../../../domain/time/units';
import type { Instant } from '../../../types/time';
import type { ReminderRequest } from '../ReminderScheduler';
import { AlarmType, TriggerType, type TimestampTrigger } from './notifeeApi';

/** Keeps the trigger in the future until the system has registered it. */
const MIN_LEAD_MS = 2 * SECOND_MS;

/** iOS truncates to whole seconds, so rounding up keeps a reminder from firing early. */
export const buildTrigger = (
  fireAt: Instant,
  now: Instant,
): TimestampTrigger => {
  if (fireAt <= now) {
    throw new RangeError(`fireAt (${fireAt}) must be after now (${now})`);
  }
  const earliestAt = Math.max(fireAt, now + MIN_LEAD_MS);
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: Math.ceil(earliestAt / SECOND_MS) * SECOND_MS,
  };
};

/**
 * Without the exact-alarm permission Notifee stores an exact alarm and resolves,
 * but never arms it. Every type returned here wakes a device in Doze.
 */
export const getAlarmType = (
  request: ReminderRequest,
  exactAlarmsAllowed: boolean,
): AlarmType => {
  if (!exactAlarmsAllowed) {
    return AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  }
  return request.needsAlarmClock
    ? AlarmType.SET_ALARM_CLOCK
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
};

import { FOREGROUND_DELAY_MS } from '../../domain/reminders/lateReminders';
import { SECOND_MS } from '../../domain/time/units';
import type { SystemSettingsPage } from '../../services/reminders/ReminderScheduler';
import type { TransientReminder } from '../../types/reminder';
import {
  selectRequestBuilder,
  selectSchedulerLabels,
} from '../selectors/reminders';
import { selectLoadStatus } from '../slices/appSlice';
import { readClock, selectNow } from '../slices/clockSlice';
import { selectDeliveryLog } from '../slices/deviceSlice';
import { reminderStateChanged } from '../slices/remindersSlice';
import type { AppThunk } from '../types';
import {
  logDiagnostic,
  saveDeviceValue,
  updateDeviceFlags,
} from './deviceData';
import { IMMEDIATE_DELAY_MS, refillReminders } from './refill';

export const TRANSIENT_REMINDER_DELAY_SEC = IMMEDIATE_DELAY_MS / SECOND_MS;

export const sendTransientReminder =
  (kind: TransientReminder['kind']): AppThunk<Promise<void>> =>
  (dispatch, getState, { refillQueue, reminderWriter }) => {
    const fireAt = dispatch(readClock()).now + IMMEDIATE_DELAY_MS;
    const transientReminder = { kind, fireAt };
    dispatch(reminderStateChanged({ transientReminder }));
    if (selectLoadStatus(getState()) === 'ready') {
      return dispatch(refillReminders());
    }
    // No refill runs while the records are unreadable.
    return refillQueue.runJob(async () => {
      await reminderWriter.prepareRefill(
        selectSchedulerLabels(getState()),
        null,
      );
      await reminderWriter.scheduleRequest(
        selectRequestBuilder(getState())(transientReminder),
      );
    });
  };

export const requestNotificationPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { services }) => {
    try {
      const permission = await services.scheduler.requestPermission();
      dispatch(reminderStateChanged({ permission }));
    } catch {
      dispatch(logDiagnostic('systemCallFailed'));
    }
    await dispatch(updateDeviceFlags({ notificationAsked: true }));
    await dispatch(refillReminders());
  };

/** Resolves to false when the system has no such page. */
export const openSystemSettings =
  (page: SystemSettingsPage): AppThunk<Promise<boolean>> =>
  async (dispatch, _, { services }) => {
    try {
      await services.scheduler.openSettings(page);
      return true;
    } catch {
      dispatch(logDiagnostic('systemCallFailed'));
      return false;
    }
  };

/** Also covers later occurrences of the listed titles, which the list leaves out. */
export const dismissMissedReminders =
  (): AppThunk<Promise<void>> => (dispatch, getState) => {
    const log = selectDeliveryLog(getState());
    const dismissedUntil = selectNow(getState()) - FOREGROUND_DELAY_MS;
    return dispatch(
      saveDeviceValue('deliveryLog', { ...log, missed: [], dismissedUntil }),
    );
  };

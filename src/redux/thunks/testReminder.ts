import { selectDeliveryLog, selectDeviceFlags } from '../slices/deviceSlice';
import {
  selectAreRemindersOff,
  selectReminderState,
} from '../slices/remindersSlice';
import type { AppThunk } from '../types';
import {
  requestNotificationPermission,
  sendTransientReminder,
} from './reminderControls';

/** `scheduled` means that the system accepted the reminder, not that it will show it. */
export const sendTestReminder =
  (): AppThunk<Promise<'blocked' | 'failed' | 'scheduled'>> =>
  async (dispatch, getState) => {
    if (!selectDeviceFlags(getState()).notificationAsked) {
      await dispatch(requestNotificationPermission());
    }
    await dispatch(sendTransientReminder('test'));
    const state = getState();
    if (selectAreRemindersOff(state)) {
      return 'blocked';
    }
    const { hasRefillFailed, transientReminder } = selectReminderState(state);
    const wasRefused = selectDeliveryLog(state).failed.some(
      ({ fireAt }) => fireAt === transientReminder?.fireAt,
    );
    return hasRefillFailed || wasRefused ? 'failed' : 'scheduled';
  };

import {
  type ActionTarget,
  decodeActionTarget,
} from '../../domain/reminders/actionTarget';
import type {
  ReminderAction,
  ReminderEvent,
} from '../../services/reminders/ReminderScheduler';
import { appStateChanged } from '../slices/appSlice';
import type { AppThunk } from '../types';
import type { SaveThunk } from './commitChange';
import { withdrawMissedReminder } from './deliveryLog';
import { syncWithClock, waitUntilIdle } from './lifecycle';
import { loadData } from './loadData';
import { sendTransientReminder } from './reminderControls';
import { recordReview } from './reviews';
import { settleNotifiedOccurrence } from './tasks';

const applyAction = (
  action: ReminderAction,
  target: ActionTarget,
): SaveThunk<unknown> => {
  switch (action) {
    case 'done':
      return settleNotifiedOccurrence(target, 'done');
    case 'snooze':
      return settleNotifiedOccurrence(target, 'snoozed');
    default:
      return recordReview(target.recordId, target.dueAt, action);
  }
};

/** Handles a delivery, tap or button press, whether the app is open or was started for it. */
export const handleReminderEvent =
  (event: ReminderEvent): AppThunk<Promise<void>> =>
  async dispatch => {
    if (event.type === 'press') {
      dispatch(appStateChanged({ pendingLink: event.link }));
    }
    await dispatch(loadData());
    await dispatch(withdrawMissedReminder(event.id));
    const target =
      event.type === 'action' && decodeActionTarget(event.actionTarget);
    if (target) {
      const result = await dispatch(applyAction(event.action, target));
      if (!result.ok && result.error.code === 'storageFailed') {
        await dispatch(sendTransientReminder('actionFailed'));
      }
    }
    await dispatch(syncWithClock());
    await dispatch(waitUntilIdle());
  };

import {
  createSlice,
  type PayloadAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import type {
  DeliverySettings,
  NotificationPermission,
} from '../../services/reminders/ReminderScheduler';
import type { TransientReminder } from '../../types/reminder';
import type { Instant } from '../../types/time';
import {
  type deviceSlice,
  selectDeliveryLog,
  selectDeviceFlags,
} from './deviceSlice';

type RemindersState = {
  /** Null until the first refill has asked the system. */
  permission: NotificationPermission | null;
  deliverySettings: DeliverySettings | null;
  /** True when the system blocks a channel that a reminder uses. */
  isChannelBlocked: boolean;
  plannedCount: number;
  hasRefillFailed: boolean;
  transientReminder: TransientReminder | null;
};

const initialState: RemindersState = {
  permission: null,
  deliverySettings: null,
  isChannelBlocked: false,
  plannedCount: 0,
  hasRefillFailed: false,
  transientReminder: null,
};

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    reminderStateChanged: (
      state,
      action: PayloadAction<Partial<RemindersState>>,
    ) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: { selectReminderState: state => state },
});

type SelectorState = WithSlice<typeof remindersSlice> &
  WithSlice<typeof deviceSlice>;

export const { reminderStateChanged } = remindersSlice.actions;
export const { selectReminderState } = remindersSlice.selectors;

export const selectLacksPermission = ({ reminders }: SelectorState) =>
  reminders.permission !== null && reminders.permission !== 'granted';

/** True from the first saved reminder until the system prompt has been shown. */
export const selectNeedsPermissionPrompt = (state: SelectorState) =>
  selectLacksPermission(state) &&
  !selectDeviceFlags(state).notificationAsked &&
  state.reminders.plannedCount > 0;

export const selectAreRemindersOff = (state: SelectorState) =>
  state.reminders.isChannelBlocked ||
  (selectLacksPermission(state) && selectDeviceFlags(state).notificationAsked);

export const selectHasSchedulingFailed = (state: SelectorState) =>
  !selectLacksPermission(state) &&
  (state.reminders.hasRefillFailed ||
    selectDeliveryLog(state).failed.length > 0);

export const selectMayBeLate = ({ reminders }: SelectorState) =>
  reminders.plannedCount > 0 &&
  reminders.deliverySettings?.exactAlarmsAllowed === false;

/** The time of the first reminder that is not scheduled, or null when all are. */
export const selectScheduledUntil = (state: SelectorState): Instant | null => {
  const { failed, coveredUntil } = selectDeliveryLog(state);
  return failed[0]?.fireAt ?? coveredUntil;
};

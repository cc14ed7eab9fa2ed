import { createSelector } from '@reduxjs/toolkit';
import {
  selectHasSchedulingFailed,
  selectLacksPermission,
  selectReminderState,
  selectScheduledUntil,
} from '../slices/remindersSlice';
import type { RootState } from '../types';

type CheckupItemName =
  'batteryOptimization' | 'channels' | 'exactAlarms' | 'permission';

export type CheckupItem = { name: CheckupItemName; hasProblem: boolean };

/** The system switches whose state this phone reports. */
export const selectCheckupItems = createSelector(
  [
    (state: RootState) => state.reminders.permission,
    (state: RootState) => state.reminders.deliverySettings,
  ],
  (permission, deliverySettings): CheckupItem[] => {
    if (permission === null || deliverySettings === null) {
      return [];
    }
    const { blockedAlertStyles, exactAlarmsAllowed, batteryOptimizationOn } =
      deliverySettings;
    const items: CheckupItem[] = [
      { name: 'permission', hasProblem: permission !== 'granted' },
    ];
    if (blockedAlertStyles !== null) {
      items.push({
        name: 'channels',
        hasProblem: blockedAlertStyles.length > 0,
      });
    }
    if (exactAlarmsAllowed !== null) {
      items.push({ name: 'exactAlarms', hasProblem: !exactAlarmsAllowed });
    }
    if (batteryOptimizationOn !== null) {
      items.push({
        name: 'batteryOptimization',
        hasProblem: batteryOptimizationOn,
      });
    }
    return items;
  },
);

export const selectCheckupProblemCount = (state: RootState): number =>
  selectCheckupItems(state).filter(item => item.hasProblem).length;

/** `partial` means that later reminders wait for a refill. */
export const selectScheduleStatus = (state: RootState) => {
  const { isChannelBlocked, plannedCount } = selectReminderState(state);
  if (isChannelBlocked || selectLacksPermission(state)) {
    return 'blocked';
  }
  if (selectHasSchedulingFailed(state)) {
    return 'failed';
  }
  if (selectScheduledUntil(state) !== null) {
    return 'partial';
  }
  return plannedCount > 0 ? 'complete' : 'empty';
};

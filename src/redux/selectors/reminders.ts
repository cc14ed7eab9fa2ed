import { createSelector } from '@reduxjs/toolkit';
import {
  createReminderRequest,
  createSchedulerLabels,
} from '../../notifications/reminderRequest';
import type { PlannedReminder } from '../../types/reminder';
import { selectSettings } from '../slices/settingsSlice';
import { selectLocalizer } from './localizer';

export const selectSchedulerLabels = createSelector(
  [selectLocalizer],
  createSchedulerLabels,
);

export const selectRequestBuilder = createSelector(
  [selectSettings, selectLocalizer],
  (settings, localizer) => (reminder: PlannedReminder) =>
    createReminderRequest(reminder, settings, localizer),
);

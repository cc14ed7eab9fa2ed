import { createSelector } from '@reduxjs/toolkit';
import { listCountdownStatuses } from '../../domain/countdown/countdownOrder';
import { selectToday } from '../slices/clockSlice';
import { selectCountdowns } from '../slices/recordSlices';

export const selectCountdownStatuses = createSelector(
  [selectCountdowns, selectToday],
  listCountdownStatuses,
);

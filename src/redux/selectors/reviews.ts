import { createSelector } from '@reduxjs/toolkit';
import { isActiveItem } from '../../domain/review/curve';
import { selectEndOfToday } from '../slices/clockSlice';
import { selectMemoryItems } from '../slices/recordSlices';

/** Active items that fall due before midnight, oldest first. */
export const selectReviewsDueToday = createSelector(
  [selectMemoryItems, selectEndOfToday],
  (items, endOfToday) =>
    items
      .filter(isActiveItem)
      .filter(item => item.nextDueAt < endOfToday)
      .sort((first, second) => first.nextDueAt - second.nextDueAt),
);

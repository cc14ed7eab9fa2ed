import { createSelector } from '@reduxjs/toolkit';
import type { ReviewContext } from '../../domain/review/extraReview';
import { countDailyReviews } from '../../domain/review/reviewLoad';
import { groupReviews } from '../../domain/review/reviewStatus';
import { selectEndOfToday, selectTime } from '../slices/clockSlice';
import { selectCountdowns, selectMemoryItems } from '../slices/recordSlices';

const selectCountdownsById = createSelector(
  [selectCountdowns],
  countdowns => new Map(countdowns.map(countdown => [countdown.id, countdown])),
);

export const selectReviewContext = createSelector(
  [selectTime, selectCountdownsById],
  (time, countdownsById): ReviewContext => ({ ...time, countdownsById }),
);

export const selectReviewGroups = createSelector(
  [selectMemoryItems, selectReviewContext],
  groupReviews,
);

export const selectDailyReviewCounts = createSelector(
  [selectMemoryItems, selectReviewContext],
  countDailyReviews,
);

/** Reviews that fall due before midnight, extra ones included, oldest first. */
export const selectReviewAgenda = createSelector(
  [selectReviewGroups, selectEndOfToday],
  ({ due, upcoming }, endOfToday) =>
    due.concat(upcoming.filter(({ dueAt }) => dueAt < endOfToday)),
);

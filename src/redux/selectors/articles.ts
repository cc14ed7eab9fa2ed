import { createSelector } from '@reduxjs/toolkit';
import { selectMemoryItems } from '../slices/recordSlices';

/** Maps the id of each essay being memorised to its active review item's id. */
export const selectReviewIdsByArticle = createSelector(
  [selectMemoryItems],
  items =>
    new Map(
      items
        .filter(item => item.articleId !== null && item.state === 'active')
        .map(item => [item.articleId, item.id]),
    ),
);

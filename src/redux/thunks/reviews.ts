import { applyReview, startCurve } from '../../domain/review/curve';
import { findExtraDueAt } from '../../domain/review/extraReview';
import { buildMemoryItem, type ItemDraft } from '../../domain/review/itemDraft';
import type { PendingReview } from '../../domain/review/reviewStatus';
import type { ReviewResult } from '../../types/memoryItem';
import type { Instant } from '../../types/time';
import { selectReviewContext } from '../selectors/reviews';
import { type RecordThunk, saveDraft, updateRecord } from './records';

export const saveMemoryItem = (draft: ItemDraft) =>
  saveDraft('memoryItems', draft, buildMemoryItem);

/** Records the review that is due at `dueAt`. A repeated request finds it gone and is stale. */
export const recordReview = (
  id: string,
  dueAt: Instant,
  result: ReviewResult,
) =>
  updateRecord('memoryItems', id, (item, { now }) =>
    item.nextDueAt === dueAt ? applyReview(item, result, now) : null,
  );

const recordExtraReview =
  (id: string, dueAt: Instant): RecordThunk<'memoryItems'> =>
  (dispatch, getState) =>
    dispatch(
      updateRecord('memoryItems', id, (item, { now }) =>
        findExtraDueAt(item, selectReviewContext(getState())) === dueAt
          ? { ...item, extraReviewedAt: now }
          : null,
      ),
    );

/** An extra review leaves the curve unchanged, but Forgot always restarts an active item. */
export const answerReview = (
  { item, dueAt, isExtra }: PendingReview,
  result: ReviewResult,
) =>
  item.nextDueAt === null || (isExtra && result === 'reviewed')
    ? recordExtraReview(item.id, dueAt)
    : recordReview(item.id, item.nextDueAt, result);

export const restartMemoryItem = (id: string) =>
  updateRecord('memoryItems', id, (item, { now }) =>
    item.state === 'finished' ? { ...item, ...startCurve(now) } : null,
  );

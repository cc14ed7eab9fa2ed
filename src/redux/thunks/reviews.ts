import { applyReview } from '../../domain/review/curve';
import type { ReviewResult } from '../../types/memoryItem';
import type { Instant } from '../../types/time';
import { updateRecord } from './records';

/** Records the review that is due at `dueAt`. A repeated request finds it gone and is stale. */
export const recordReview = (
  id: string,
  dueAt: Instant,
  result: ReviewResult,
) =>
  updateRecord('memoryItems', id, (item, { now }) =>
    item.nextDueAt === dueAt ? applyReview(item, result, now) : null,
  );

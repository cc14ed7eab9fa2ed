import type { PendingReview } from './reviewStatus';

export const SESSION_OUTCOMES = ['reviewed', 'forgot', 'skipped'] as const;

export type SessionOutcome = (typeof SESSION_OUTCOMES)[number];

/**
 * Where a pass through `dueReviews` stands, given each item's latest outcome.
 * An answer counts only while its item is not due, so one that failed to save
 * or was undone returns the item to the queue.
 */
export const getSessionProgress = (
  dueReviews: PendingReview[],
  outcomesByItemId: ReadonlyMap<string, SessionOutcome>,
) => {
  const queue = dueReviews.filter(
    ({ item }) => outcomesByItemId.get(item.id) !== 'skipped',
  );
  const queuedIds = new Set(queue.map(({ item }) => item.id));
  const outcomeCounts = { reviewed: 0, forgot: 0, skipped: 0 };
  let doneCount = 0;
  for (const [id, outcome] of outcomesByItemId) {
    if (!queuedIds.has(id)) {
      outcomeCounts[outcome] += 1;
      doneCount += 1;
    }
  }
  return {
    currentReview: queue.at(0),
    outcomeCounts,
    doneCount,
    totalCount: doneCount + queue.length,
  };
};

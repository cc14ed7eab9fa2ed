import type { MemoryItem, ReviewResult } from '../../types/memoryItem';
import type { Instant } from '../../types/time';
import { advanceCurve, findLastReviewAt, startCurve } from './curve';
import { findExtraDueAt, getEveStart, type ReviewContext } from './extraReview';

export const REVIEW_GROUPS = ['due', 'upcoming', 'finished'] as const;

export type ReviewGroup = (typeof REVIEW_GROUPS)[number];

/** The review that Reviewed would record: a stage of the curve, or the extra one. */
export type PendingReview = {
  group: 'due' | 'upcoming';
  item: MemoryItem;
  dueAt: Instant;
  isExtra: boolean;
};

export type ReviewStatus =
  | PendingReview
  | { group: 'finished'; item: MemoryItem; dueAt: null; isExtra: false };

/** A stage that is due takes precedence, since reviewing it replaces the extra review too. */
export const getReviewStatus = (
  item: MemoryItem,
  context: ReviewContext,
): ReviewStatus => {
  const { now } = context;
  const extraDueAt = findExtraDueAt(item, context);
  const isExtra =
    extraDueAt !== null &&
    getEveStart(extraDueAt) <= now &&
    (item.nextDueAt ?? Infinity) > Math.max(now, extraDueAt);
  const dueAt = isExtra ? extraDueAt : item.nextDueAt;
  return dueAt === null
    ? { group: 'finished', item, dueAt, isExtra: false }
    : { group: dueAt <= now ? 'due' : 'upcoming', item, dueAt, isExtra };
};

/** The answers on offer, each with the due time that it would give. */
export const listReviewOutcomes = (
  { item, isExtra }: PendingReview,
  now: Instant,
): { result: ReviewResult; nextDueAt: Instant | null }[] => {
  if (item.state === 'finished') {
    return [{ result: 'reviewed', nextDueAt: null }];
  }
  const reviewedPosition = isExtra ? item : advanceCurve(item, now);
  return [
    { result: 'forgot', nextDueAt: startCurve(now).nextDueAt },
    { result: 'reviewed', nextDueAt: reviewedPosition.nextDueAt },
  ];
};

/** Pending reviews are ordered by due time, and finished items newest first. */
export const groupReviews = (items: MemoryItem[], context: ReviewContext) => {
  const statuses = items.map(item => getReviewStatus(item, context));
  const pending = statuses
    .filter(status => status.group !== 'finished')
    .sort((first, second) => first.dueAt - second.dueAt);
  const getFinishedAt = ({ item }: ReviewStatus) =>
    findLastReviewAt(item) ?? item.startAt;
  return {
    due: pending.filter(({ group }) => group === 'due'),
    upcoming: pending.filter(({ group }) => group === 'upcoming'),
    finished: statuses
      .filter(({ group }) => group === 'finished')
      .sort((first, second) => getFinishedAt(second) - getFinishedAt(first)),
  };
};

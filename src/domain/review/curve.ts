import type { MemoryItem, ReviewResult } from '../../types/memoryItem';
import type { Instant } from '../../types/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { LOG_LIMITS } from '../validation/limits';

/** Offsets of reviews 1 to 8 from the start, when every review is on time. */
export const REVIEW_OFFSETS_MS = [
  30 * MINUTE_MS,
  12 * HOUR_MS,
  DAY_MS,
  2 * DAY_MS,
  4 * DAY_MS,
  7 * DAY_MS,
  15 * DAY_MS,
  30 * DAY_MS,
];

export const STAGE_COUNT = REVIEW_OFFSETS_MS.length;

export type CurvePosition = Pick<
  MemoryItem,
  'startAt' | 'stage' | 'nextDueAt' | 'state'
>;

export type ActiveMemoryItem = MemoryItem & { nextDueAt: Instant };

export const isActiveItem = (item: MemoryItem): item is ActiveMemoryItem =>
  item.nextDueAt !== null;

export const findLastReviewAt = (item: MemoryItem): Instant | null =>
  item.history.at(-1)?.at ?? null;

export const startCurve = (startAt: Instant): CurvePosition => ({
  startAt,
  stage: 0,
  nextDueAt: startAt + REVIEW_OFFSETS_MS[0],
  state: 'active',
});

/** An early review keeps the schedule; a late one shifts the remaining stages. */
export const advanceCurve = (
  { startAt, stage, nextDueAt }: CurvePosition,
  reviewAt: Instant,
): CurvePosition => {
  if (nextDueAt === null || stage + 1 >= STAGE_COUNT) {
    return { startAt, stage: STAGE_COUNT, nextDueAt: null, state: 'finished' };
  }
  const gapMs = REVIEW_OFFSETS_MS[stage + 1] - REVIEW_OFFSETS_MS[stage];
  return {
    startAt,
    stage: stage + 1,
    nextDueAt: Math.max(reviewAt, nextDueAt) + gapMs,
    state: 'active',
  };
};

/** The due time of each remaining stage, if each is reviewed as soon as it is due. */
export const projectDueTimes = (
  position: CurvePosition,
  now: Instant,
): Instant[] => {
  const dueTimes: Instant[] = [];
  let current = position;
  while (current.nextDueAt !== null) {
    dueTimes.push(current.nextDueAt);
    current = advanceCurve(current, now);
  }
  return dueTimes;
};

export const applyReview = (
  item: MemoryItem,
  result: ReviewResult,
  now: Instant,
): MemoryItem => {
  const position =
    result === 'reviewed' ? advanceCurve(item, now) : startCurve(now);
  const event = { at: now, result, stageAfter: position.stage };
  return {
    ...item,
    ...position,
    history: [...item.history, event].slice(-LOG_LIMITS.reviewHistory),
  };
};

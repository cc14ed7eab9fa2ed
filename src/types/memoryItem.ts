import type { Instant } from './time';

export type ReviewResult = 'reviewed' | 'forgot';

export type ReviewEvent = {
  at: Instant;
  result: ReviewResult;
  stageAfter: number;
};

export type MemoryItem = {
  id: string;
  title: string;
  note: string;
  startAt: Instant;
  /** The number of finished reviews, 0 to 8. */
  stage: number;
  nextDueAt: Instant | null;
  state: 'active' | 'finished';
  history: ReviewEvent[];
  /** The bundled essay that this item memorises. */
  articleId: string | null;
  /** The countdown on whose eve this item gets one extra review. */
  countdownId: string | null;
  /** When the extra review was last done. */
  extraReviewedAt: Instant | null;
};

import { STAGE_COUNT } from '../domain/review/curve';
import type { ReviewStatus } from '../domain/review/reviewStatus';
import { MINUTE_MS } from '../domain/time/units';
import type { Instant } from '../types/time';
import type { Localizer } from './localizer';

/** The due time of an upcoming review, or how overdue a due one is. */
export const describeReviewStatus = (
  { dueAt }: ReviewStatus,
  now: Instant,
  { t, formatDateTime, formatDuration }: Localizer,
): string => {
  if (dueAt === null) {
    return t('review.status.finished', { total: STAGE_COUNT });
  }
  if (dueAt > now) {
    return formatDateTime(dueAt);
  }
  return now - dueAt < MINUTE_MS
    ? t('review.status.due')
    : t('review.status.overdue', { duration: formatDuration(now - dueAt) });
};

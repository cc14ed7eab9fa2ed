import type { MinuteOfDay } from '../../types/time';

/** When the extra review falls due on the eve of a countdown's date. */
export const EXTRA_REVIEW_MINUTE: MinuteOfDay = 20 * 60;

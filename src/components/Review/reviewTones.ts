import type { Tone } from '../../constants/palette';
import type { ReviewGroup } from '../../domain/review/reviewStatus';

export const REVIEW_TONES: Record<ReviewGroup, Tone> = {
  due: 'danger',
  upcoming: 'primary',
  finished: 'success',
};

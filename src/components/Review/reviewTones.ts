import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { Tone } from '../../constants/palette';
import type { ReviewGroup } from '../../domain/review/reviewStatus';

export const REVIEW_TONES: Record<ReviewGroup, Tone> = {
  due: 'danger',
  upcoming: 'primary',
  finished: 'success',
};

export const RESULT_STYLES = {
  reviewed: { icon: Check, tone: 'success' },
  forgot: { icon: RotateCcw, tone: 'warning' },
} as const;

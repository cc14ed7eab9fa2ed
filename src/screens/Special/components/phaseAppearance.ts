import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coffee from 'lucide-react-native/icons/coffee';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { Tone } from '../../../constants/palette';
import type { SpecialSession } from '../../../types/special';

export const PHASE_TONES: Record<SpecialSession['phase'], Tone> = {
  work: 'primary',
  rest: 'success',
  paused: 'warning',
  finished: 'success',
};

export const PHASE_ICONS: Record<SpecialSession['phase'], LucideIcon> = {
  work: Timer,
  rest: Coffee,
  paused: Pause,
  finished: CircleCheck,
};

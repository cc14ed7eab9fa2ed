import {
  buildCountdown,
  type CountdownDraft,
} from '../../domain/countdown/countdownDraft';
import { saveDraft } from './records';

export const saveCountdown = (draft: CountdownDraft) =>
  saveDraft('countdowns', draft, buildCountdown);

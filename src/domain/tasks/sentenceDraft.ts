import type { TimeContext } from '../../types/time';
import { parseSentence } from '../sentence/parseSentence';
import { toScheduleDraft } from './scheduleDraft';
import type { TaskDraft } from './taskDraft';

/** Moves the time words of the draft's title into its schedule. */
export const applySentence = (
  draft: TaskDraft,
  time: TimeContext,
): TaskDraft => {
  const { title, schedule } = parseSentence(draft.title, time);
  return schedule
    ? { ...draft, title, schedule: toScheduleDraft(schedule, time.zone) }
    : { ...draft, title };
};

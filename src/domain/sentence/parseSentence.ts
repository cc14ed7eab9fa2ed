import type { TaskSchedule } from '../../types/task';
import type { TimeContext } from '../../types/time';
import { assignRoles } from './assignRoles';
import { buildOnce } from './buildOnce';
import { buildRepeat } from './buildRepeat';
import { extractTitle } from './extractTitle';
import { findPhrases } from './findPhrases';
import { normalizeText } from './normalizeText';
import { collectFacts, hasFact, REPEAT_KINDS } from './phrase';
import { listStartMinutes } from './resolveMinutes';
import { selectPhrases } from './selectPhrases';

/** Longer text, in UTF-16 code units, is returned without a schedule. */
export const MAX_SENTENCE_LENGTH = 200;

export type ParsedSentence = { title: string; schedule: TaskSchedule | null };

/**
 * Splits a Chinese, English or mixed sentence into a title and a schedule.
 *
 * `schedule` is null, and `title` is the whole text, when the sentence states
 * no time, an impossible or ambiguous one, a past day, or a repeat that a task
 * cannot store. The schedule is not validated: a time earlier today or a
 * too-short interval is returned as stated. `title` is empty when the sentence
 * holds only a time.
 */
export const parseSentence = (
  text: string,
  time: TimeContext,
): ParsedSentence => {
  const unscheduled = { title: text.trim(), schedule: null };
  if (text.length > MAX_SENTENCE_LENGTH) {
    return unscheduled;
  }
  const normalizedText = normalizeText(text);
  const allPhrases = findPhrases(normalizedText, time);
  const phrases = selectPhrases(
    normalizedText,
    assignRoles(normalizedText, allPhrases),
  );
  const facts = collectFacts(phrases);
  const minutes = listStartMinutes(phrases, normalizedText);
  if (hasFact(facts, 'unresolvable') || minutes.length === 0) {
    return unscheduled;
  }
  const schedule = hasFact(facts, ...REPEAT_KINDS)
    ? buildRepeat(phrases, minutes, time)
    : buildOnce(phrases, minutes, normalizedText, time);
  return schedule
    ? { title: extractTitle(text, normalizedText, phrases), schedule }
    : unscheduled;
};

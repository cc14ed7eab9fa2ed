import { isShorterUnitThanDay } from './durations';
import { RANGE_CONNECTOR, regex } from './patterns';
import {
  collectFacts,
  DAY_KINDS,
  filterFacts,
  hasFact,
  REPEAT_KINDS,
} from './phrase';
import type { Fact, Phrase, PhraseRole, PhraseWithRole } from './phrase';

const RANGE_GAP = regex`^ *(?:(?:开始|起)?,?(?:一?直)?${RANGE_CONNECTOR}) *(?:次日|第二天)?$`;
const BETWEEN_PREFIX = /\bbetween +\S+(?: [ap]m)? +and +$/;
const UNTIL_PREFIX =
  /(?:(?<![签报迟收提想遇])到|至|截止|\b(?:until|till?|through|thru|ending|ends)(?: on| at)?) *$/;
const UNTIL_SUFFIX = /^(?:为止|截止|结束|[之以]?前(?![往台]))/;
const FROM_PREFIX =
  /(?:从|自|\b(?:from|starting|starts?|beginning)(?: on| at| from)?) *$/;
const FROM_SUFFIX = /^(?:开始|起(?![床来飞草]))/;
const CONTINUATION_GAP = /^ *(?:的|at|on|of)? *$/;

const DATE_KINDS: Fact['kind'][] = [...DAY_KINDS, 'dateRange'];

const inheritsRole = (
  phrase: Phrase,
  previous: PhraseWithRole,
  allFacts: Fact[],
): boolean => {
  // In "3-4pm tomorrow" the day belongs to the whole range.
  if (previous.role === 'rangeEnd' && hasFact(previous.facts, 'clock')) {
    return !hasFact(phrase.facts, ...DATE_KINDS);
  }
  // In "daily until Friday at 8am" the time is that of each occurrence.
  if (previous.role === 'until' && hasFact(phrase.facts, 'clock', 'period')) {
    return filterFacts(allFacts, 'interval').some(({ duration }) =>
      isShorterUnitThanDay(duration),
    );
  }
  return previous.role !== 'at';
};

const findStatedRole = (
  text: string,
  phrase: Phrase,
  previous: PhraseWithRole | undefined,
  allFacts: Fact[],
): PhraseRole => {
  const isRepeat = hasFact(allFacts, ...REPEAT_KINDS);
  const before = text.slice(0, phrase.start);
  const gap = before.slice(previous?.end);
  const after = text.slice(phrase.end);
  if (previous && !hasFact(previous.facts, ...REPEAT_KINDS)) {
    // In 每天8点到月底, a time followed by a date is no range.
    const closesSeries = isRepeat && hasFact(phrase.facts, ...DATE_KINDS);
    if (!closesSeries && (RANGE_GAP.test(gap) || BETWEEN_PREFIX.test(before))) {
      return 'rangeEnd';
    }
    if (RANGE_GAP.test(gap)) {
      return 'until';
    }
    if (
      CONTINUATION_GAP.test(gap) &&
      inheritsRole(phrase, previous, allFacts)
    ) {
      return previous.role;
    }
  }
  if (
    isRepeat &&
    (UNTIL_PREFIX.test(gap) ||
      (UNTIL_SUFFIX.test(after) && hasFact(phrase.facts, ...DATE_KINDS)))
  ) {
    return 'until';
  }
  return isRepeat && (FROM_PREFIX.test(gap) || FROM_SUFFIX.test(after))
    ? 'from'
    : 'at';
};

/** Reads from the words around each phrase whether it opens or closes something. */
export const assignRoles = (
  text: string,
  phrases: Phrase[],
): PhraseWithRole[] => {
  const allFacts = collectFacts(phrases);
  const assigned: PhraseWithRole[] = [];
  for (const phrase of phrases) {
    const role = hasFact(phrase.facts, ...REPEAT_KINDS, 'span', 'advance')
      ? 'at'
      : findStatedRole(text, phrase, assigned[assigned.length - 1], allFacts);
    assigned.push({ ...phrase, role });
  }
  // In 14号到17号每天, the first half of the range opens the series.
  return assigned.map((phrase, index) => {
    const next = assigned[index + 1];
    const opensRange =
      next?.role === 'until' &&
      hasFact(phrase.facts, ...DATE_KINDS) &&
      !hasFact(phrase.facts, ...REPEAT_KINDS) &&
      RANGE_GAP.test(text.slice(phrase.end, next.start));
    return opensRange ? { ...phrase, role: 'from' } : phrase;
  });
};

import { maskLiteral } from './normalizeText';
import { HAN_CHARACTER, RANGE_CONNECTOR, regex, source } from './patterns';
import { hasFact, REPEAT_KINDS } from './phrase';
import type { PhraseRole, PhraseWithRole } from './phrase';
import { CUT, FILLER_PATTERNS, ONCE_PER_REPEAT } from './titleFillers';

const TIME_PREFIX = source`(?:(?:大概|大约|最晚|最迟|(?<![现正实存])在|(?<![关对由终])于|定[在于]|(?<=每年)的|^(?:以|今|往)后|(?:[待等]一?|一)会儿?|等一?下) *|(?:\b(?:at about|at|on|by|around|before|after|later(?: at)?|for|from|between|until|till|no later than)|[@~]) *)`;
const TIME_SUFFIX = source`(?:左右|前后|的时候|之间|期间|[之以][前内]|内(?=[把要交]|完成)|前(?![往台端去任])|准时|那天|当天|的(?![士确])|'s\b| sharp\b| or so\b)`;

/** Function words that belong to a time phrase, before it and after it. */
const AFFIXES: Record<PhraseRole, { prefix: RegExp; suffix: RegExp }> = {
  at: {
    prefix: regex`(?:从|大概|大约|\bat (?=around))?${TIME_PREFIX}?$`,
    suffix: regex`^${TIME_SUFFIX}*`,
  },
  from: {
    prefix:
      /(?:[从自]|\b(?:from|starting|starts?|beginning)(?: on| at| from)?|\bat|\bon)? *$/,
    suffix: /^(?:开始|起(?![床来飞草]))?/,
  },
  rangeEnd: {
    prefix: regex`(?:(?:一?直)?${RANGE_CONNECTOR} *(?:次日|第二天)?|\band *)?$`,
    suffix: regex`^(?:为?止)?${TIME_SUFFIX}*`,
  },
  until: {
    prefix:
      /(?:(?:一?直|持续|坚持|截止?)*[到至]|截止|\b(?:until|till?|through|thru|ending|ends|to)(?: on| at)?|\bat|[-~])? *$/,
    suffix: /^(?:为?止|截止|结束|[之以]?前)?/,
  },
};

const SEPARATOR = source`[\s,，、;；:：.。·|—–~～-]`;
const LEADING_SEPARATORS = regex`^(?:${SEPARATOR}|[!！?？])+`;
const TRAILING_SEPARATORS = regex`${SEPARATOR}+$`;
const HAN_PATTERN = new RegExp(HAN_CHARACTER);

/** Particles of phrasal verbs: "turn the heating on tomorrow", "stop by at 5". */
const VERB_PARTICLE =
  /(?<=\w )on(?= (?:to(?:day|morrow|night)|in|every|each|this (?:morning|afternoon|evening)|daily)\b)|(?<=\b(?:stop|drop|swing|come|pass) )by\b/g;

const cutText = (text: string): string => CUT.repeat(text.length);

const cutPhrase = (
  text: string,
  { start, end, role }: PhraseWithRole,
): string =>
  text.slice(0, start).replace(AFFIXES[role].prefix, cutText) +
  cutText(text.slice(start, end)) +
  text.slice(end).replace(AFFIXES[role].suffix, cutText);

/** Joins the text on both sides of a cut with at most one of their separators. */
const joinSegments = (left: string, right: string): string => {
  const leftText = left.replace(TRAILING_SEPARATORS, '');
  const rightText = right.replace(LEADING_SEPARATORS, '');
  const separators =
    left.slice(leftText.length) +
    right.slice(0, right.length - rightText.length);
  if (!leftText) {
    return rightText;
  }
  const punctuation = /[,;:.] ?|[，、；：。]/.exec(separators)?.[0];
  const needsSpace =
    separators !== '' ||
    !HAN_PATTERN.test(leftText.slice(-1) + rightText.charAt(0));
  return leftText + (punctuation ?? (needsSpace ? ' ' : '')) + rightText;
};

/** Returns `text` without `phrases`, their function words and any lead-in. */
export const extractTitle = (
  text: string,
  normalizedText: string,
  phrases: PhraseWithRole[],
): string => {
  const withoutPhrases = phrases.reduce(
    cutPhrase,
    normalizedText.replace(VERB_PARTICLE, maskLiteral),
  );
  const isRepeat = phrases.some(({ facts }) => hasFact(facts, ...REPEAT_KINDS));
  const markedText = [
    ...(isRepeat ? [ONCE_PER_REPEAT] : []),
    ...FILLER_PATTERNS,
  ].reduce(
    (remaining, pattern) => remaining.replace(pattern, cutText),
    withoutPhrases,
  );
  const segments = Array.from(
    markedText.matchAll(new RegExp(`^(?=${CUT})|[^${CUT}]+`, 'g')),
    match => text.slice(match.index, match.index + match[0].length),
  );
  return segments.reduce(joinSegments).replace(TRAILING_SEPARATORS, '').trim();
};

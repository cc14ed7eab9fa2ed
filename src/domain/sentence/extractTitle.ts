import {
  CHINESE_ALARM,
  CHINESE_LEAD_IN,
  CHINESE_SET_VERB,
  ENGLISH_LEAD_IN,
} from './leadIns';
import {
  HAN_CHARACTER,
  OTHER_MARK,
  RANGE_CONNECTOR,
  regex,
  source,
} from './patterns';
import { hasFact, REPEAT_KINDS } from './phrase';
import type { PhraseRole, PhraseWithRole } from './phrase';

/** Overwrites each character that is omitted from the title. */
const CUT = OTHER_MARK;

const TIME_PREFIX = source`(?:(?:大概|大约|最晚|最迟|(?<![现正实存])在|(?<![关对由终])于|定[在于]) *|(?:\b(?:at about|at|on|by|around|before|from|between|until|till|no later than)|[@~]) *)`;
const TIME_SUFFIX = source`(?:左右|前后|的时候|之间|期间|[之以]前|前(?![往台端去任])|准时|那天|当天|的(?![士确])|多钟?(?![喝吃穿带买看做练少])|'s\b| sharp\b| or so\b)`;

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

/** Applied in order, after the time phrases are cut. */
const FILLER_PATTERNS = [
  regex`\(${CUT}[${CUT} ]*\)|[【\[]${CUT}[${CUT} ]*[】\]]`,
  regex`(?<=${CUT} +)(?:of|and)(?= +${CUT})|(?<=${CUT} *)[和及的](?= *${CUT})`,
  // Hesitations of voice input.
  regex`^(?:(?:[嗯呃哦噢哎喂]|那个|对了|然后|就是|你好|hey|ok(?:ay)?|u[mh]|oh|so|also)[ ,。]*)+(?=${CUT}|${CHINESE_LEAD_IN}|${ENGLISH_LEAD_IN})`,
  regex`${CHINESE_SET_VERB}${CUT}+${CHINESE_ALARM}(?!我)`,
  regex`(?<=^|[${CUT} ,.;:!。、])[要再]?(?:${CHINESE_LEAD_IN})+(?:要(?![求点账回])|该)?|${CHINESE_LEAD_IN}[哦啊呀吧哈]?(?=[${CUT} .!。]*$)`,
  regex`(?<=^[${CUT} ,]*)我们?(?:想|要|打算|计划|准备)?(?=${CUT})`,
  regex`(?<=^[${CUT} ,]*)(?:(?<=${CUT})我?(?:需?要(?![求点账回])|得(?=去)|是)|我想|提醒(?=:|${CUT}|$)|请(?=${CUT}))`,
  regex`${ENGLISH_LEAD_IN}(?:(?: +(?:for|to)(?= ${CUT}))?[${CUT} ,]*\b(?:to|about|that|of|for)\b)?`,
  regex`(?<=^[${CUT} ,]*)(?:please|reminder(?: to|:)|(?:i )?(?:need|have) to)(?= )|\bplease(?=[${CUT} .!]*$)`,
].map(pattern => new RegExp(pattern, 'g'));

/** In a repeat, 喝一次水 is 喝水. */
const ONCE_PER_REPEAT = regex`(?<![第上下这那每十\d])(?:提醒)?[一1]次(?!性)|(?<=${CUT})重复|\brepeat(?:ing|s)?(?= ${CUT})`;

const SEPARATOR = source`[\s,，、;；:：.。·|—–~～-]`;
const LEADING_SEPARATORS = regex`^(?:${SEPARATOR}|[!！?？])+`;
const TRAILING_SEPARATORS = regex`${SEPARATOR}+$`;
const HAN_PATTERN = new RegExp(HAN_CHARACTER);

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
  const punctuation = /[,，、;；:：.。] ?/.exec(separators)?.[0];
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
  const withoutPhrases = phrases.reduce(cutPhrase, normalizedText);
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

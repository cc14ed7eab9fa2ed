import { SMALL_NUMBER } from '../numbers';
import {
  CLOCK_MARK,
  DAY_MARK,
  regex,
  REPEAT_MARK,
  source,
  TIME_MARK,
} from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { PhraseRule } from '../phrase';

const SEVERAL_TIMES = source`\b(?:twice|(?:[2-9]|two|three|four|five) *(?:times|x))`;

/** Qualifiers that would make the rest of the sentence a wrong schedule if ignored. */
export const UNSUPPORTED_RULES: PhraseRule[] = [
  // A time in another zone.
  regex`(?<=${CLOCK_MARK} *)\b(?:[ecmp][sd]t|[ep]t|utc|gmt|bst|cet|jst|eastern|pacific|(?:london|new york|tokyo|uk) time)\b`,
  regex`(?:美[国东西]|纽约|伦敦|东京|英国|日本|德国|太平洋)时间(?= *${TIME_MARK})`,
  // Several occurrences in each period, at unstated times.
  regex`(?<=${REPEAT_MARK}[^,${CLOCK_MARK}]{0,4})(?:[两二三四五2-5]次|早中?晚)`,
  regex`${SEVERAL_TIMES}(?: (?:a|per) (?:day|week|month)\b|(?= ${REPEAT_MARK}))`,
  // Remnants of a time phrase that no rule read in full.
  regex`(?<=${DAY_MARK})(?:点(?=提醒|半|钟)|[之以]后|过后)|(?:[农阴]历|[正腊]月|初[一二三四五六七八九十]|(?:星期|礼拜)[八九89]?|周[八九89]|第二天|次日|前一天|那天|改天|哪天)(?=[ ,的]*${TIME_MARK})(?<!${DAY_MARK}那天|[到至](?:次日|第二天))`,
  regex`\b(?:every|each|next|last|mid|lunar)(?=[ -]${TIME_MARK})|(?<=${REPEAT_MARK}.*)(?:\bexcept\b|除外)`,
  // Working hours in shorthand: 早9晚6.
  regex`早${SMALL_NUMBER}晚${SMALL_NUMBER}`,
  // Alternatives.
  regex`(?<=[${DAY_MARK}${CLOCK_MARK}] *)(?:或者?|还是|or)(?= *(?:on |at )?${TIME_MARK})`,
].map(pattern => ({ pattern, readFacts: () => [UNRESOLVABLE] }));

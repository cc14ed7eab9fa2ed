import { getLocalMinute } from '../../time/wallTime';
import { SMALL_NUMBER } from '../numbers';
import {
  CLOCK_MARK,
  DAY_MARK,
  matchAnyOf,
  PERIOD_MARK,
  regex,
  REPEAT_MARK,
  source,
  TIME_MARK,
} from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { PhraseRule } from '../phrase';

/** Until this time, people still speak as on the evening before. */
const NIGHT_END_MINUTE = 4 * 60;

/** Just after midnight, "tomorrow morning" can mean either of two mornings. */
export const AMBIGUOUS_MORNING_RULE: PhraseRule = {
  pattern: regex`明(?:天|日|儿个?)? *(?:一?大?早|晨|上午|凌晨)|明天(?= *(?:0?[5-9]|1[01]|[五六七八九]|十一?)[点:])|\btomorrow(?: morning\b|(?=.*\d ?am\b)|(?<=\d ?am tomorrow))`,
  readFacts: (_groups, _today, { now, zone }) =>
    getLocalMinute(now, zone) < NIGHT_END_MINUTE ? [UNRESOLVABLE] : null,
};

const SEVERAL_TIMES = source`\b(?:twice|(?:[2-9]|two|three|four|five) *(?:times|x))`;

/** Days that no rule can date. Ignoring one would put its time of day on today. */
const UNKNOWN_CHINESE_DAY = matchAnyOf(source`
  (?<![细调环季章关情\d一二三四五六七八九十])节 [节年假][前后] 过年 元宵 圣诞 [大小]寒 惊蛰 [春秋]分 谷雨 芒种 [大小处]暑 [白寒]露 霜降
  第${SMALL_NUMBER}天 最后一天 [这过][两几]天 下次 周内 ^(?:${SMALL_NUMBER}|520|[01]\d[0-3]\d)
`);
const UNKNOWN_ENGLISH_DAY = source`\b(?:thanksgiving|easter|on (?:[\w']+ )?birthday|on \d+\.\d+|\d+(?:st|nd|rd|th)|(?:mo|tu|we|th|fr|sa|su)[a-z]+day)`;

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
  regex`(?<![${DAY_MARK}${REPEAT_MARK}].*)(?:${UNKNOWN_CHINESE_DAY}|${UNKNOWN_ENGLISH_DAY})(?=[ 的]*(?:at )?[${PERIOD_MARK}${CLOCK_MARK}])(?!.*[${DAY_MARK}${REPEAT_MARK}])`,
  regex`(?<=${DAY_MARK}) after next|\b(?:easter|nxt)(?= ${DAY_MARK})|\bnight before\b`,
  // An hour without its unit: "tomorrow 9 meeting", 明天0830.
  regex`(?<=[${DAY_MARK}${PERIOD_MARK}] *(?:at |half )?)(?<!${CLOCK_MARK}.*)(?:[012]\d[03]0\b(?![元块字米])|\d{1,2}(?= (?![a-z]+s\b|min|hour|km|mile)[a-z]))(?!.*${CLOCK_MARK})`,
  // Working hours in shorthand: 早9晚6.
  regex`早${SMALL_NUMBER}晚${SMALL_NUMBER}`,
  // Alternatives.
  regex`(?<=[${DAY_MARK}${CLOCK_MARK}] *)(?:或者?|还是|or)(?= *(?:on |at )?${TIME_MARK})`,
].map(pattern => ({ pattern, readFacts: () => [UNRESOLVABLE] }));

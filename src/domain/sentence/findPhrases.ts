import type { TimeContext } from '../../types/time';
import { getLocalDay } from '../time/wallTime';
import {
  CLOCK_MARK,
  DAY_MARK,
  OTHER_MARK,
  PERIOD_MARK,
  REPEAT_MARK,
} from './patterns';
import { DAY_KINDS, hasFact, REPEAT_KINDS } from './phrase';
import type { Fact, Phrase } from './phrase';
import { CHINESE_CLOCK_RULES } from './rules/chineseClock';
import {
  CHINESE_DAY_OF_MONTH_RULES,
  CHINESE_DAY_RULES,
} from './rules/chineseDays';
import {
  CHINESE_ADVANCE_RULE,
  CHINESE_DURATION_RULES,
} from './rules/chineseDurations';
import { CHINESE_PERIOD_RULES } from './rules/chinesePeriods';
import { CHINESE_REPEAT_RULES } from './rules/chineseRepeats';
import {
  ENGLISH_CLOCK_RULES,
  ENGLISH_PERIOD_RULES,
} from './rules/englishClock';
import {
  ENGLISH_CONTEXTUAL_DAY_RULES,
  ENGLISH_DAY_RULES,
} from './rules/englishDays';
import { ENGLISH_DURATION_RULES } from './rules/englishDurations';
import {
  ENGLISH_FREQUENCY_RULES,
  ENGLISH_REPEAT_RULES,
} from './rules/englishRepeats';
import { FESTIVAL_RULES } from './rules/festivals';
import { LUNAR_DATE_RULES } from './rules/lunarDates';
import { NUMERIC_DATE_RULES } from './rules/numericDates';
import { AMBIGUOUS_MORNING_RULE, UNSUPPORTED_RULES } from './rules/unsupported';

/** An earlier rule claims its text first: 每周一 is a repeat before 周一 is a day. */
const RULES = [
  ...CHINESE_REPEAT_RULES,
  ...ENGLISH_REPEAT_RULES,
  ...LUNAR_DATE_RULES,
  ...CHINESE_DURATION_RULES,
  ...ENGLISH_DURATION_RULES,
  ...NUMERIC_DATE_RULES,
  ...FESTIVAL_RULES,
  AMBIGUOUS_MORNING_RULE,
  ...CHINESE_DAY_RULES,
  ...ENGLISH_DAY_RULES,
  ...CHINESE_PERIOD_RULES,
  ...ENGLISH_PERIOD_RULES,
  ...CHINESE_CLOCK_RULES,
  ...ENGLISH_CLOCK_RULES,
  ...CHINESE_DAY_OF_MONTH_RULES,
  CHINESE_ADVANCE_RULE,
  ...ENGLISH_CONTEXTUAL_DAY_RULES,
  ...ENGLISH_FREQUENCY_RULES,
  ...UNSUPPORTED_RULES,
].map(rule => ({ ...rule, pattern: new RegExp(rule.pattern, 'g') }));

const getMark = (facts: Fact[]): string => {
  if (hasFact(facts, 'clock')) {
    return CLOCK_MARK;
  }
  if (hasFact(facts, 'period')) {
    return PERIOD_MARK;
  }
  if (hasFact(facts, ...REPEAT_KINDS)) {
    return REPEAT_MARK;
  }
  return hasFact(facts, ...DAY_KINDS, 'dateRange') ? DAY_MARK : OTHER_MARK;
};

/** Returns the disjoint time phrases of `normalizedText` in reading order. */
export const findPhrases = (
  normalizedText: string,
  time: TimeContext,
): Phrase[] => {
  const today = getLocalDay(time.now, time.zone);
  const phrases: Phrase[] = [];
  let text = normalizedText;
  for (const { pattern, readFacts } of RULES) {
    for (const match of text.matchAll(pattern)) {
      const facts = readFacts(
        Array.from(match, group => group ?? ''),
        today,
        time,
      );
      if (facts) {
        const start = match.index;
        const end = start + match[0].length;
        phrases.push({ start, end, facts });
        text =
          text.slice(0, start) +
          getMark(facts).repeat(end - start) +
          text.slice(end);
      }
    }
  }
  return phrases.sort((first, second) => first.start - second.start);
};

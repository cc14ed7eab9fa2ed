import { createDelay, multiplyDuration, sumDurations } from '../durations';
import {
  CHINESE_NUMBER,
  NUMERAL_CHARACTER,
  parseChineseNumber,
} from '../numbers';
import { CLOCK_MARK, DAY_MARK, regex, source } from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Duration, PhraseRule } from '../phrase';
import { DAILY } from '../repeatFacts';
import { findByWord, joinWords } from '../wordTable';
import type { WordTable } from '../wordTable';

const UNITS: WordTable<Duration> = [
  ['秒钟?', { value: 1 / 60, unit: 'min' }],
  ['分钟|分|mins?', { value: 1, unit: 'min' }],
  ['刻钟', { value: 15, unit: 'min' }],
  ['小时|钟头|h(?![a-z])', { value: 1, unit: 'hour' }],
  ['天|日', { value: 1, unit: 'day' }],
  ['周|星期|礼拜', { value: 7, unit: 'day' }],
  ['月', { value: 1, unit: 'month' }],
  ['季度', { value: 3, unit: 'month' }],
  ['年', { value: 12, unit: 'month' }],
];

export const CHINESE_UNIT = joinWords(UNITS);

const DURATION_PART = `(?:${CHINESE_NUMBER} *个?半?|半个?) *${CHINESE_UNIT}半?`;
const DURATION_PART_PATTERN = new RegExp(
  `(${CHINESE_NUMBER})?[ 个半]*(${CHINESE_UNIT})半?零?`,
  'g',
);

/** Only hours and minutes take a second part, so 每2天30分钟 is not one duration. */
export const CHINESE_DURATION = `${DURATION_PART}(?:(?<=小时|钟头|h) *零?${CHINESE_NUMBER} *(?:分钟|分|mins?)|(?<=分钟?)零?${CHINESE_NUMBER}秒)?`;

/** `text` is a `CHINESE_DURATION`, or a bare unit that counts once. */
export const parseChineseDuration = (text: string): Duration =>
  sumDurations(
    Array.from(text.matchAll(DURATION_PART_PATTERN), ([part, count, unit]) => {
      const half = part.includes('半') ? 0.5 : 0;
      const factor = count ? parseChineseNumber(count) + half : half || 1;
      return multiplyDuration(findByWord(UNITS, unit), factor);
    }),
  );

/** Excludes the tail of a date or time (3点10分后, 3月5日后) and a month name (3月后). */
const DURATION_START = source`(?<!${NUMERAL_CHARACTER}|[点月第:])(?!${NUMERAL_CHARACTER}+月|\d{4}年)`;
const LATER = '(?:左右)?(?:以后|之后|过后|后)(?:的今天)?';

export const CHINESE_DURATION_RULES: PhraseRule[] = [
  {
    // 几天后, 两三个小时后, 十多分钟后, 3个工作日后
    pattern: regex`(?:十?几十?|一两|两三|三[四五]|四五|五六|七八|${CHINESE_NUMBER}个?多|\d+[-~到]\d+)个?${CHINESE_UNIT}${LATER}|过几天|${CHINESE_NUMBER}个工作日(?:${LATER}|[之以]?内)?`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`提[前早] *(${CHINESE_DURATION})(?= *(?:提醒|通知|叫|喊|告诉我|$))`,
    readFacts: ([, duration]) => [
      { kind: 'advance', duration: parseChineseDuration(duration) },
    ],
  },
  {
    pattern: regex`(?:再?[过等隔] *)?${DURATION_START}(${CHINESE_DURATION}) *(?:${LATER}|[之以]?内(?![容部科]))`,
    readFacts: ([, duration], today) => [
      createDelay(parseChineseDuration(duration), today),
    ],
  },
  {
    pattern: regex`(?:(?:^|再)等|^还有|隔|再?(?<![点超不经度错去学住做用来见看待])过)个? *(${CHINESE_DURATION})(?!钟?的(?!时候))`,
    readFacts: ([, duration], today) => [
      createDelay(parseChineseDuration(duration), today),
    ],
  },
  {
    // A timer needs no 后: 倒计时25分钟, 5分钟提醒我.
    pattern: regex`(?:倒?计时|定时) *(${CHINESE_DURATION})|^(${CHINESE_DURATION})(?<=秒|分钟|小时)(?:倒计时|(?=提醒|[叫喊]我))`,
    readFacts: ([, afterTimer, beforeRequest], today) => [
      createDelay(parseChineseDuration(afterTimer || beforeRequest), today),
    ],
  },
  {
    // 连续7天 repeats daily even without 每天.
    pattern: regex`(?:连续|连着|一连) *(${CHINESE_NUMBER} *天|一周)`,
    readFacts: ([, duration]) => [
      DAILY,
      { kind: 'span', duration: parseChineseDuration(duration) },
    ],
  },
  {
    pattern: regex`(?:连续|持续|坚持|为期|一?共|总共|连[吃服用]|(?<=[, ])[吃服用]|接下来的?|未来) *(${CHINESE_DURATION})`,
    readFacts: ([, duration]) => [
      { kind: 'span', duration: parseChineseDuration(duration) },
    ],
  },
];

/** 春节前三天, 3点前10分钟. Runs once days and clock times are marked. */
export const CHINESE_ADVANCE_RULE: PhraseRule = {
  pattern: regex`(?<=[${DAY_MARK}${CLOCK_MARK}])[的之]?前(${CHINESE_DURATION})`,
  readFacts: ([, duration]) => [
    { kind: 'advance', duration: parseChineseDuration(duration) },
  ],
};

import { createDelay, multiplyDuration, sumDurations } from '../durations';
import { ENGLISH_NUMBER, parseEnglishNumber } from '../numbers';
import { regex } from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Duration, PhraseRule } from '../phrase';
import { findByWord, joinWords } from '../wordTable';
import type { WordTable } from '../wordTable';

const UNITS: WordTable<Duration> = [
  ['seconds?|secs?', { value: 1 / 60, unit: 'min' }],
  ['minutes?|mins?|m', { value: 1, unit: 'min' }],
  ['hours?|hrs?|h', { value: 1, unit: 'hour' }],
  ['days?', { value: 1, unit: 'day' }],
  ['weeks?|wks?', { value: 7, unit: 'day' }],
  ['fortnights?', { value: 14, unit: 'day' }],
  ['months?', { value: 1, unit: 'month' }],
  ['years?|yrs?', { value: 12, unit: 'month' }],
];

export const ENGLISH_UNIT = `(?<![a-z])${joinWords(UNITS)}(?![a-z])`;

const AND_A_HALF = '(?: and a half)?';
const COUNT = `(?:(?:a )?half(?: an?)?|(?:a )?quarter(?: of an)?|(?:a )?couple(?: of)?|${ENGLISH_NUMBER}|an?)`;
const DURATION_PART = `${COUNT}${AND_A_HALF}[ -]*${ENGLISH_UNIT}${AND_A_HALF}`;
const DURATION_PART_PATTERN = new RegExp(
  `(${COUNT})${AND_A_HALF}[ -]*(${ENGLISH_UNIT})${AND_A_HALF}`,
  'g',
);

export const ENGLISH_DURATION = `${DURATION_PART}(?: *(?:and )?${DURATION_PART})?`;

const parseCount = (count: string): number => {
  if (count.includes('half')) {
    return 0.5;
  }
  if (count.includes('quarter')) {
    return 0.25;
  }
  if (count.includes('couple')) {
    return 2;
  }
  return /^an?$/.test(count) ? 1 : parseEnglishNumber(count);
};

/** `text` must match `ENGLISH_DURATION`. */
export const parseEnglishDuration = (text: string): Duration =>
  sumDurations(
    Array.from(text.matchAll(DURATION_PART_PATTERN), ([part, count, unit]) =>
      multiplyDuration(
        findByWord(UNITS, unit),
        parseCount(count) + (part.includes('and a half') ? 0.5 : 0),
      ),
    ),
  );

const APPROXIMATELY = '(?:(?:about|around|roughly|like|exactly|another) +|~)?';

export const ENGLISH_DURATION_RULES: PhraseRule[] = [
  {
    pattern: regex`\bin (?:a few|several|\d+ *(?:-|to|or) *\d+|${ENGLISH_NUMBER} (?:business|working)) *${ENGLISH_UNIT}`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`\b(?:in +)?(${ENGLISH_DURATION}) +(?:later|from (now|today|tomorrow))\b`,
    readFacts: ([, duration, origin], today) => [
      createDelay(
        parseEnglishDuration(duration),
        origin === 'tomorrow' ? today + 1 : today,
      ),
    ],
  },
  {
    pattern: regex`\b(?:in|after|within|(?<=(?:reminder|alarm|timer) )for(?! .*(?:before|prior))) *${APPROXIMATELY}(${ENGLISH_DURATION})(?:'?s? time\b)?(?! (?:in )?advance)`,
    readFacts: ([, duration], today) => [
      createDelay(parseEnglishDuration(duration), today),
    ],
  },
  {
    pattern:
      /(?<!\b(?:hand|turn|put|fill|\d)) in (5|[1-5][05])(?= *$| to [a-z])/,
    readFacts: ([, minutes]) => [{ kind: 'delay', minutes: Number(minutes) }],
  },
  {
    pattern: regex`\b(${ENGLISH_DURATION}) +(?:before(?:hand)?|earlier|early|ahead|prior|in advance)\b`,
    readFacts: ([, duration]) => [
      { kind: 'advance', duration: parseEnglishDuration(duration) },
    ],
  },
  {
    pattern: /\bthe (day|week) before\b/,
    readFacts: ([, unit]) => [
      { kind: 'advance', duration: parseEnglishDuration(`1 ${unit}`) },
    ],
  },
  {
    // "a week from Friday" is notice of minus one week.
    pattern: regex`\b(${ENGLISH_DURATION}) +(?:from|after|on)(?= (?:mon|tues|wednes|thurs|fri|satur|sun)day\b)(?<!\bfor .*)`,
    readFacts: ([, duration]) => [
      {
        kind: 'advance',
        duration: multiplyDuration(parseEnglishDuration(duration), -1),
      },
    ],
  },
  {
    pattern: regex`\bfor +(?:the next +)?(?:(${ENGLISH_DURATION})|(?<=next )(${ENGLISH_UNIT}))`,
    readFacts: ([, duration, unit]) => [
      { kind: 'span', duration: parseEnglishDuration(duration || `1 ${unit}`) },
    ],
  },
];

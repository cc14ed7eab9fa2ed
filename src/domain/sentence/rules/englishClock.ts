import { MIDNIGHT, readClockTime } from '../chronoReader';
import {
  ENGLISH_DIGIT_WORD,
  ENGLISH_HOUR_WORD,
  ENGLISH_NUMBER,
  ENGLISH_TWO_DIGIT_WORD,
  parseEnglishNumber,
} from '../numbers';
import {
  CLOCK_MARK,
  DAY_MARK,
  matchAnyOf,
  PERIOD_MARK,
  RANGE_CONNECTOR,
  regex,
  REPEAT_MARK,
  source,
  TIME_MARK,
} from '../patterns';
import type { DayPeriod, Fact, PhraseRule } from '../phrase';
import { AMBIGUOUS_WEEKDAY } from './englishWeekdays';

const PERIOD_WORDS: [DayPeriod, string][] = [
  ['morning', '(?:morning|first thing(?: in the morning)?)'],
  ['afternoon', 'afternoon'],
  ['evening', '(?:evening|night)'],
  ['morning', `(?<=${DAY_MARK} )am`],
  ['afternoon', `(?<=${DAY_MARK} )pm(?!.*\\d)`],
  ['evening', `(?<=${DAY_MARK} )eve`],
];

/** A period needs a preposition or a day, since "morning run" states no time. */
export const ENGLISH_PERIOD_RULES: PhraseRule[] = [
  ...PERIOD_WORDS.map(([period, word]): PhraseRule => ({
    pattern: regex`(?:\b(?:in the|at) |(?<=(?:[${DAY_MARK}${REPEAT_MARK}]|\b${AMBIGUOUS_WEEKDAY}) *))(?:early |late )?${word}s?\b|\b${word}(?= ${DAY_MARK})`,
    readFacts: () => [{ kind: 'period', period }],
  })),
  {
    pattern: /\blunch ?time\b|(?<=\bat )lunch\b/,
    readFacts: () => [{ kind: 'period', period: 'noon' }],
  },
];

const HOUR = source`(?<![\w$#]|\d[.:,/])(\d{1,2}(?!\d)|${ENGLISH_HOUR_WORD}\b)`;
const MINUTES = source`(?:[:.](\d\d)(?::\d\d)?(?!\d)|[ -](${ENGLISH_TWO_DIGIT_WORD}|oh ${ENGLISH_DIGIT_WORD}))`;
const MERIDIEM = source`(?: *([ap])(?:\.m\b\.?|m\b|(?<=\d[ap])\b(?<!\b(?:room|seat|gate|apt|flat|unit|class) \w+)))`;

/** Captures the hour, digit minutes, spoken minutes and a or p, in that order. */
const CLOCK = `${HOUR}${MINUTES}?${MERIDIEM}?`;

const FUNCTION_WORD = matchAnyOf(
  'to at on in for with and or about from until till starting sharp remind please i we daily everyday weekly sat sun wed',
);

const STREET_TYPE = matchAnyOf(
  'street st road rd avenue ave lane drive boulevard blvd square',
);

/** Excludes "at 3 stores", "at 5%" and "at 10 Downing Street". */
const NOT_A_QUANTITY_OR_ADDRESS = source`(?= (?![a-z]+[^su ]s\b|percent|each|per\b|of\b|(?:[a-z]+ ){1,2}${STREET_TYPE}\b))`;

/** Excludes a number that counts the next word: "by 2 inches". */
const NOT_BEFORE_NOUN = source`(?:-?ish\b|(?![.,:/]\d)(?= *(?:$|[^ \w%°$/+]|${FUNCTION_WORD}\b)))`;
const NOT_A_RATIO =
  '(?<!(?:比例|比分|比例尺|配比|按|john|psalm|verse|genesis|matthew|romans|ratio|scale|score)[是为]? *)';

const readEnglishClock = (
  [, hour, digitMinutes, spokenMinutes, meridiem]: string[],
  minuteOffset = 0,
): Fact[] => {
  const minutes =
    digitMinutes || String(parseEnglishNumber(spokenMinutes)).padStart(2, '0');
  const time = `${parseEnglishNumber(hour)}:${minutes}`;
  if (time === '24:00') {
    return [MIDNIGHT];
  }
  // The pm of "15:00pm" is redundant, and chrono rejects it.
  const isRedundant = meridiem === 'p' && digitMinutes && Number(hour) > 12;
  if (meridiem && !isRedundant) {
    return [readClockTime(`${time}${meridiem}m`, 'exact', minuteOffset)];
  }
  return [
    readClockTime(
      time,
      hour.startsWith('0') ? 'padded' : 'plain',
      minuteOffset,
    ),
  ];
};

const parseMinuteCount = (count: string): number =>
  ({ half: 30, quarter: 15 })[count] ?? parseEnglishNumber(count);

/** Each pattern captures as `CLOCK` does, in a context that makes it a time. */
const CLOCK_PATTERNS = [
  // "730pm", "7 30 pm"
  regex`\b(1[0-2]|0?[1-9]) ?([0-5]\d)()(?= *[ap]\.?m\b)${MERIDIEM}`,
  regex`${HOUR}${MINUTES}?${MERIDIEM}`,
  regex`${NOT_A_RATIO}(?<![\d$#]|\d[.:])(\d{1,2}) ?: ?(\d\d)(?::\d\d)?()(?![\d:])(?:分(?!享)|-?ish\b)?`,
  regex`${CLOCK}(?:[ ']*o'? ?clock|-?ish(?<=${TIME_MARK} \S+))\b`,
  regex`(?<=(?:\b(?:at|by|around|before|until|till|(?:alarm|reminder) for)|@) *)${CLOCK}${NOT_BEFORE_NOUN}`,
  regex`(?<=\bat +)(?<!\b(?:look|looking|aim|priced) at +)${CLOCK}${NOT_A_QUANTITY_OR_ADDRESS}`,
  regex`(?<=[${DAY_MARK}${PERIOD_MARK}${REPEAT_MARK}] *)(?=\d+\.\d\d(?![元块折万%版]))${CLOCK}`,
  regex`(?<=[${DAY_MARK}${PERIOD_MARK}${REPEAT_MARK}] +)${CLOCK}(?= *$| ${FUNCTION_WORD}\b| *- *\d)`,
  regex`${CLOCK}(?= +${PERIOD_MARK})`,
  // Both halves of "from 9 to 5", "between 9 and 5" and "3-5pm".
  regex`(?<=\b(?:from|between) )${CLOCK}(?= *(?:${RANGE_CONNECTOR}|and) *(?:${CLOCK_MARK}|\d))(?:(?<=${TIME_MARK}.*)|(?=.*${TIME_MARK}))`,
  regex`${CLOCK}(?= *${RANGE_CONNECTOR} *${CLOCK_MARK})`,
  regex`(?<=${CLOCK_MARK} *(?:${RANGE_CONNECTOR}|and|or) *)${CLOCK}${NOT_BEFORE_NOUN}`,
];

export const ENGLISH_CLOCK_RULES: PhraseRule[] = [
  {
    // "half past six", "at ten to five"; "from 10 to 5" is a range.
    pattern: regex`\b(?:a )?(half|quarter|${ENGLISH_NUMBER})(?: min(?:ute)?s?)? (past|(?<=quarter )after|(?<=(?:quarter|minutes|\bat (?:five|ten|twenty|twenty.five|5|10|20|25)) )to) ${CLOCK}`,
    readFacts: ([match, count, direction, ...clock]) =>
      readEnglishClock(
        [match, ...clock],
        parseMinuteCount(count) * (direction === 'to' ? -1 : 1),
      ),
  },
  {
    pattern: regex`(?<=\bat )half ${CLOCK}`,
    readFacts: groups => readEnglishClock(groups, 30),
  },
  {
    pattern: /\b(?:12 *)?midnight\b(?! (?:mass|snack))/,
    readFacts: () => [MIDNIGHT],
  },
  {
    pattern: /\b(?:12 *)?(?:noon|midday)\b/,
    readFacts: () => [readClockTime('12pm', 'exact')],
  },
  {
    pattern: /\b(?:eod|(?:the )?end of (?:the )?day)\b/,
    readFacts: () => [readClockTime('5pm', 'exact')],
  },
  ...CLOCK_PATTERNS.map((pattern): PhraseRule => ({
    pattern,
    readFacts: groups => readEnglishClock(groups),
  })),
];

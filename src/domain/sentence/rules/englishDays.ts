import { toDateParts } from '../../time/dayNumber';
import {
  readCalendarDate,
  readOrdinalDay,
  readRelativeDay,
} from '../chronoReader';
import {
  createAnnualDay,
  createDayOfMonth,
  createFixedDay,
  createMonthRange,
  createNamedMonthRange,
  createWeekendDay,
  createWeekRange,
  createYearRange,
  findNextWeekday,
  getDayInWeek,
  LAST_DAY_OF_MONTH,
} from '../dayFacts';
import {
  CLOCK_MARK,
  DAY_MARK,
  PERIOD_MARK,
  regex,
  REPEAT_MARK,
  source,
  TIME_MARK,
} from '../patterns';
import type { PhraseRule } from '../phrase';
import { findNextRuleDay } from '../../tasks/calendarRule';
import {
  AMBIGUOUS_WEEKDAY,
  parseEnglishWeekday,
  UNAMBIGUOUS_WEEKDAY,
  WEEKDAY,
} from './englishWeekdays';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])';
const ORDINAL = source`(?:\d{1,2}(?:st|nd|rd|th)|(?:(?:twenty|thirty)[ -])?(?:first|second|third|(?:four|fif|six|seven|eigh|nin)th)|(?:ten|eleven|twelf|[a-z]{3,5}teen|twentie|thirtie)th)\b`;
const DAY = source`(?:${ORDINAL}|\d{1,2}\b(?![:.]\d| *[ap]\.?m\b))`;
const OPTIONAL_YEAR = source`(?:,? *((?:19|20)\d\d)\b)?`;
const OFFSETS: Record<string, number> = { last: -1, this: 0, next: 1 };
const FRIDAY = 5;

/** "of the month", or "of" before a month that is already marked. */
const OF_MONTH = source`of (?:(?:the )?month\b|(?=[${DAY_MARK}${REPEAT_MARK}]))`;

export const ENGLISH_DAY_RULES: PhraseRule[] = [
  {
    pattern: regex`(?<![:.]|\bat )\b(?:the )?(${DAY}|\d{1,2})[ -]*(?:of +)?(${MONTH})(?! +${DAY})${OPTIONAL_YEAR}`,
    readFacts: ([, day, month, year]) => [
      readCalendarDate(`${month} ${day} ${year}`.trim()),
    ],
  },
  {
    pattern: regex`\b(${MONTH})\.? *(?:the )?(${DAY})(?: *- *${DAY})?${OPTIONAL_YEAR}`,
    readFacts: ([, month, day, year]) => [
      readCalendarDate(`${month} ${day} ${year}`.trim()),
    ],
  },
  {
    pattern: /\b(?:the )?day after (?:tomorrow|tmrw?)\b/,
    readFacts: (_, today) => [createFixedDay(today + 2)],
  },
  {
    pattern: /\b(?:(today|yesterday)|tomm?orr?ow|tmrw?|tmw|tomo|2moro)\b/,
    readFacts: ([, word], today) => [
      readRelativeDay(word || 'tomorrow', today),
    ],
  },
  {
    pattern: /\b(?:toni(?:ght|te)|(last night))\b/,
    readFacts: ([, lastNight], today) => [
      createFixedDay(lastNight ? today - 1 : today),
      { kind: 'period', period: 'evening' },
    ],
  },
  {
    pattern: /\bthis(?= (?:morning|afternoon|evening)\b)/,
    readFacts: (_, today) => [createFixedDay(today)],
  },
  {
    pattern: regex`\b(?:the )?(next|last) +(${WEEKDAY})\b`,
    readFacts: ([, offset, name], today) => [
      createFixedDay(
        getDayInWeek(today, OFFSETS[offset], parseEnglishWeekday(name)),
      ),
    ],
  },
  {
    pattern: regex`\bthis +(${WEEKDAY})\b`,
    readFacts: ([, name], today) => [
      createFixedDay(findNextWeekday(parseEnglishWeekday(name), today)),
    ],
  },
  {
    pattern: regex`\b(?:(?:this |the )?coming )?(${UNAMBIGUOUS_WEEKDAY})\b`,
    readFacts: ([, name]) => [
      { kind: 'weekday', weekday: parseEnglishWeekday(name) },
    ],
  },
  {
    pattern: /\b(?:the )?next (?:work ?|working |business )day\b/,
    readFacts: (_, today) => [
      createFixedDay(findNextRuleDay({ kind: 'workdays' }, today + 1)),
    ],
  },
  {
    pattern:
      /\b(?:(this|next|last)|(?:at|on|over) the) weekend\b|^weekend(?= (?:at )?\d)/,
    readFacts: ([, offset], today) => [
      createWeekendDay(today, OFFSETS[offset || 'this']),
    ],
  },
  {
    pattern: /\b(?:(this|next|last) (?:week|wk)|(?:the )?week after next)\b/,
    readFacts: ([, offset], today) => [
      createWeekRange(today, offset ? OFFSETS[offset] : 2),
    ],
  },
  {
    pattern: /\b(this|next|last) month\b/,
    readFacts: ([, offset], today) => [
      createMonthRange(today, OFFSETS[offset]),
    ],
  },
  {
    pattern: /\b(this|next|last) year\b/,
    readFacts: ([, offset], today) => [
      createYearRange(toDateParts(today).year + OFFSETS[offset]),
    ],
  },
  {
    pattern: regex`(?:\bin |(?<=\b(?:of|until|till|through|starting) ))(${MONTH})`,
    readFacts: ([, month], today) => [
      createNamedMonthRange(
        today,
        MONTH_PREFIXES.indexOf(month.slice(0, 3)) + 1,
      ),
    ],
  },
  {
    pattern: regex`\b(?:the )?(?:(?:end|last day) ${OF_MONTH}|month[ -]end\b(?! [a-z])|eom\b)`,
    readFacts: () => [LAST_DAY_OF_MONTH],
  },
  {
    pattern: regex`\b(?:the )?(?:start|beginning|(?:first|1st) day) ${OF_MONTH}`,
    readFacts: () => [createDayOfMonth(1)],
  },
  {
    pattern: /\b(?:the )?end of (?:the )?(week|year)\b/,
    readFacts: ([, unit], today) => [
      unit === 'week'
        ? createFixedDay(findNextWeekday(FRIDAY, today))
        : createAnnualDay(12, 31),
    ],
  },
];

/** An ordinal before a noun ranks it: "on the 3rd floor". */
const NOT_BEFORE_NOUN = source`(?= *(?:$|[^ a-z-]|(?:at|to|and|in|for|by|from|until|remind|i)\b|of ${TIME_MARK}))`;
const AFTER_PREPOSITION = source`(?<=\b(?:on|by|before|until|till|from|starting|due|and) |${TIME_MARK},? *)`;

/** Words that are days only in context, so these run once clock times are marked. */
export const ENGLISH_CONTEXTUAL_DAY_RULES: PhraseRule[] = [
  ...[
    regex`\b(?:the )?(${ORDINAL}) ${OF_MONTH}`,
    regex`${AFTER_PREPOSITION}(?:the )?(${ORDINAL})${NOT_BEFORE_NOUN}`,
    regex`(?:\bthe |(?<=\b${AMBIGUOUS_WEEKDAY} ))(?=\d)(${ORDINAL})${NOT_BEFORE_NOUN}`,
    regex`(?<=^ *on )the (?=\d)(${ORDINAL})(?! floor)`,
  ].map((pattern): PhraseRule => ({
    pattern,
    readFacts: ([, ordinal]) => [readOrdinalDay(ordinal)],
  })),
  {
    pattern: regex`${AFTER_PREPOSITION}${AMBIGUOUS_WEEKDAY}\b${NOT_BEFORE_NOUN}|(?<!\bthe )\b${AMBIGUOUS_WEEKDAY}(?=[.,]? *(?:at |@ *)?[${CLOCK_MARK}${PERIOD_MARK}${DAY_MARK}])`,
    readFacts: ([name]) => [
      { kind: 'weekday', weekday: parseEnglishWeekday(name) },
    ],
  },
];

import { SATURDAY, SUNDAY } from '../../time/dayNumber';
import { regex, source, TIME_MARK } from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Fact, PhraseRule } from '../phrase';
import {
  createInterval,
  createRepeatExcluding,
  createWeekdayRepeat,
  DAILY,
  FORTNIGHTLY,
  HOURLY,
  MONTHLY,
  REST_DAYS,
  WEEKENDS,
  WEEKLY,
  WORKDAYS,
} from '../repeatFacts';
import {
  ENGLISH_DURATION,
  ENGLISH_UNIT,
  parseEnglishDuration,
} from './englishDurations';
import {
  FOLLOWING_WEEKDAY,
  FULL_WEEKDAY,
  parseEnglishWeekday,
  parseEnglishWeekdays,
  WEEKDAY,
  WEEKDAY_LIST,
} from './englishWeekdays';

const EVERY = source`\b(?:every|each) *`;
const EVERY_OTHER = source`\b(?:every (?:other|second|2nd)|alternate) `;
const WORKDAY = '(?:week|work ?|working |business )day';

export const ENGLISH_REPEAT_RULES: PhraseRule[] = [
  {
    // Repeats that no schedule can store.
    pattern: regex`\b(?:first|second|third|fourth|last|1st|2nd|3rd|4th) (?:${WEEKDAY}|${WORKDAY}) (?:of|in|every|each)\b(?: (?:the|every|each))?(?: month)?|${EVERY}(?:(?:first|third|fourth|last|1st|3rd|4th) ${WEEKDAY}|quarter(?! (?:of an )?hour)|few ${ENGLISH_UNIT})\b`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`\b(?:except|excluding|but not) (?:on |for )?(?:weekends?\b|(${WEEKDAY_LIST}))`,
    readFacts: ([, list]) => [
      createRepeatExcluding(
        list ? parseEnglishWeekdays(list) : [SATURDAY, SUNDAY],
      ),
    ],
  },
  {
    pattern: regex`${EVERY}(?:rest day|day off|non-?working day)\b|\b(?:rest days|non-?working days|(?<=\bon )(?:my )?days off)\b`,
    readFacts: () => [REST_DAYS],
  },
  {
    pattern: regex`${EVERY}${WORKDAY}s?\b|(?<!\d )\b${WORKDAY}(?:s\b|(?= (?:morning|afternoon|evening|night)s\b))`,
    readFacts: () => [WORKDAYS],
  },
  {
    pattern: regex`${EVERY}weekends?\b|\b(?:the )?weekend(?:s\b|(?= (?:morning|afternoon|evening|night)s\b))`,
    readFacts: () => [WEEKENDS],
  },
  {
    pattern: regex`${EVERY_OTHER}(${WEEKDAY})s?\b`,
    readFacts: ([, name]) => [
      FORTNIGHTLY,
      { kind: 'weekday', weekday: parseEnglishWeekday(name) },
    ],
  },
  {
    // "every Monday", "Mondays", "Mon-Fri"
    pattern: regex`${EVERY}${WEEKDAY_LIST}|\b${FULL_WEEKDAY}s\b${FOLLOWING_WEEKDAY}*|(?<!(?:next|this) )\b${WEEKDAY}\b${FOLLOWING_WEEKDAY}+`,
    readFacts: ([list]) => [createWeekdayRepeat(parseEnglishWeekdays(list))],
  },
  {
    pattern: regex`${EVERY_OTHER}(${ENGLISH_UNIT})`,
    readFacts: ([, unit]) => [
      createInterval(parseEnglishDuration(`2 ${unit}`)),
    ],
  },
  {
    pattern: regex`(?:\bonce )?${EVERY}(${ENGLISH_DURATION})|(?:(?:\bonce )?${EVERY}(?:single )?|\bonce (?:an?|per) )(${ENGLISH_UNIT})`,
    readFacts: ([, duration, unit]) => [
      createInterval(parseEnglishDuration(duration || `1 ${unit}`)),
    ],
  },
  {
    pattern: regex`${EVERY}(?=(?:morning|afternoon|evening|night|noon|midnight)\b)`,
    readFacts: () => [DAILY],
  },
  {
    pattern: regex`${EVERY}(?=\d{1,2}(?:st|nd|rd|th)\b)`,
    readFacts: () => [MONTHLY],
  },
];

const FREQUENCY_WORDS: Record<string, Fact[]> = {
  hourly: [HOURLY],
  daily: [DAILY],
  everyday: [DAILY],
  nightly: [DAILY, { kind: 'period', period: 'evening' }],
  weekly: [WEEKLY],
  biweekly: [FORTNIGHTLY],
  fortnightly: [FORTNIGHTLY],
  monthly: [MONTHLY],
};

const FREQUENCY_WORD = source`\b(${Object.keys(FREQUENCY_WORDS).join('|')})\b`;
const ADVERB_POSITION = source`(?= *(?:$|[^ a-z]|(?:at|on|in|from|between|until|till|starting|for|to|after|before|with)\b))`;

/** These run last, since "weekly" in "send the weekly report" is no repeat. */
export const ENGLISH_FREQUENCY_RULES: PhraseRule[] = [
  ...[
    regex`${FREQUENCY_WORD}${ADVERB_POSITION}`,
    regex`^ *${FREQUENCY_WORD}(?! report)(?=.*${TIME_MARK})`,
  ].map((pattern): PhraseRule => ({
    pattern,
    readFacts: ([, word]) => FREQUENCY_WORDS[word],
  })),
  {
    pattern: regex`\b(?:yearly|annually|quarterly)\b${ADVERB_POSITION}`,
    readFacts: () => [UNRESOLVABLE],
  },
];

import { readCalendarDate } from '../chronoReader';
import { matchAnyOf, regex, source } from '../patterns';
import type { PhraseRule } from '../phrase';

const NUMBER_START = source`(?<![\w./:#$-])`;

const FRACTION_NOUN = matchAnyOf(
  'cups? tsp tbsp teaspoons? tablespoons? inch(?:es)? lbs? pounds? miles? kg oz gallons? tank tablets? pills? dose of done hours? price off',
);
const NOT_AFTER_FRACTION_VERB = source`(?<!(?:完成|进度|了|剩|加|吃|\b(?:chapter|page|part|step|score|scored|rated|size|add|room)) *)`;
const NOT_BEFORE_FRACTION_NOUN = source`(?! *(?:${FRACTION_NOUN}\b|[杯勺片个斤粒瓶袋碗块"]|英寸))`;

export const NUMERIC_DATE_RULES: PhraseRule[] = [
  {
    // The year-first order is fixed, so a 13th month is not swapped with the day.
    pattern: regex`${NUMBER_START}((?:19|20)\d\d)[./-](\d{1,2})[./-](\d{1,2})(?!\d)(?:[日号]|t(?=\d))?`,
    readFacts: ([, year, month, day]) => [
      readCalendarDate(`${year}年${month}月${day}日`),
    ],
  },
  {
    pattern: regex`${NUMBER_START}\d{1,2}(?:[./-]\d{1,2}[./-]20\d\d|/\d{1,2}/\d\d)(?![\w/])`,
    readFacts: ([date]) => [readCalendarDate(date)],
  },
  {
    pattern: regex`${NUMBER_START}${NOT_AFTER_FRACTION_VERB}(\d{1,2}/\d{1,2})(?![\w/])${NOT_BEFORE_FRACTION_NOUN}[日号]?`,
    readFacts: ([, date]) => [readCalendarDate(date)],
  },
];

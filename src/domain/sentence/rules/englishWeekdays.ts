import type { Weekday } from '../../../types/time';
import { RANGE_CONNECTOR, source } from '../patterns';
import { expandWeekdayRanges } from '../repeatFacts';

const WEEKDAY_PREFIXES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

export const FULL_WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)day';

/** Abbreviations that are also ordinary words. */
export const AMBIGUOUS_WEEKDAY = '(?:sat|sun|wed)';
export const UNAMBIGUOUS_WEEKDAY = `(?:${FULL_WEEKDAY}|mon|tues?|weds|thu(?:rs?)?|fri)`;
export const WEEKDAY = `(?:${UNAMBIGUOUS_WEEKDAY}|${AMBIGUOUS_WEEKDAY})`;

export const FOLLOWING_WEEKDAY = source`(?:[ ,/&+]*(?:and |${RANGE_CONNECTOR} *)?${WEEKDAY}s?\b)`;
export const WEEKDAY_LIST = source`${WEEKDAY}s?\b${FOLLOWING_WEEKDAY}*`;

const LIST_TOKEN_PATTERN = new RegExp(`(${RANGE_CONNECTOR})|${WEEKDAY}`, 'g');

export const parseEnglishWeekday = (name: string): Weekday =>
  WEEKDAY_PREFIXES.indexOf(name.slice(0, 3)) + 1;

export const parseEnglishWeekdays = (list: string): Weekday[] =>
  expandWeekdayRanges(
    Array.from(list.matchAll(LIST_TOKEN_PATTERN), ([token, range]) =>
      range ? 'range' : parseEnglishWeekday(token),
    ),
  );

import { findNextLunarAnniversary } from '../../calendar/anniversary';
import { fromLunarDate } from '../../calendar/lunar';
import { parseChineseNumber, SMALL_NUMBER } from '../numbers';
import { regex } from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Fact, PhraseRule } from '../phrase';

const MONTH_NAMES: Record<string, number> = { 正: 1, 大年: 1, 冬: 11, 腊: 12 };

const LUNAR_CALENDAR = '[农阴旧老]历';
const YEAR = '(?:(20[0-9]{2})年)?';
const TRADITIONAL_DAY =
  '(?:初(?:10|[一二三四五六七八九十1-9])|廿[一二三四五六七八九]?)';
const DAY = `(${TRADITIONAL_DAY}|${SMALL_NUMBER})[日号]?`;

/** Each captures the year, the leap marker, the month and the day. */
const LUNAR_DATE_PATTERNS = [
  regex`(?:${LUNAR_CALENDAR}(?=20)|(?=(?:\d{4}年)?${LUNAR_CALENDAR}))${YEAR}(?:${LUNAR_CALENDAR}的? *)?(闰?)([正冬腊]|${SMALL_NUMBER}) *[月.] *${DAY}`,
  regex`${YEAR}(闰?)(${SMALL_NUMBER})月${DAY} *\(${LUNAR_CALENDAR}\)`,
  regex`${YEAR}(闰?)([正冬腊])月${DAY}`,
  regex`${YEAR}(闰?)(${SMALL_NUMBER})月(${TRADITIONAL_DAY})(?![起定点])`,
  regex`${YEAR}(闰)(${SMALL_NUMBER})月${DAY}`,
  // Festivals that are known by their lunar date.
  regex`${YEAR}()(?<![十历])(?=[七八]月十五|二月二|三月三|五月五|七月七|九月九)(.)月(十五|[二三五七九])(?![日号十点])`,
  regex`${YEAR}()(大年)(初[一二三四五六七八九十])`,
];

const readLunarDate = ([
  ,
  year,
  leap,
  monthName,
  dayName,
]: string[]): Fact[] => {
  const date = {
    month: MONTH_NAMES[monthName] ?? parseChineseNumber(monthName),
    day: parseChineseNumber(dayName.replace('初', '')),
    isLeapMonth: leap !== '',
  };
  if (date.month < 1 || date.month > 12 || date.day < 1 || date.day > 30) {
    return [UNRESOLVABLE];
  }
  return [
    {
      kind: 'day',
      findDay: fromDay =>
        year
          ? fromLunarDate({ ...date, year: Number(year) })
          : findNextLunarAnniversary(date, fromDay),
    },
  ];
};

export const LUNAR_DATE_RULES: PhraseRule[] = LUNAR_DATE_PATTERNS.map(
  pattern => ({
    pattern,
    readFacts: readLunarDate,
  }),
);

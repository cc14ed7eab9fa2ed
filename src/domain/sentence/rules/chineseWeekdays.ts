import type { Weekday } from '../../../types/time';
import { SUNDAY } from '../../time/dayNumber';
import { parseChineseNumber } from '../numbers';
import { source } from '../patterns';
import { expandWeekdayRanges } from '../repeatFacts';

export const WEEK = '(?:周|(?:星期|礼拜) ?)';

/** 每周一次 and 周天气 name no weekday. */
export const WEEKDAY_NUMERAL = source`(?:[一二三四五六七](?![次遍趟])|[1-7](?![\d次遍点:个天号])|日(?![报程])|天(?![气天]))`;

const SEPARATOR = ' *[、,/和与及跟到至~-]+ *';

/** Weekdays without a separator ascend, so 周六四级 is Saturday alone. */
const ASCENDING = source`(?:(?<=一 ?)(?=二)|(?<=[一二] ?)(?=三)|(?<=[一二三] ?)(?=四)|(?<=[一二三四] ?)(?=五)|(?<=[一二三四五] ?)(?=六)|(?<=[三四五六] ?)(?=日)|(?<=[1-6])(?=[2-7]))`;

/** In 周一三点 and 周六日语课, the second numeral starts the next word. */
const NOT_A_WORD_START = source`(?! *(?:[点时:个月号楼年级定起块共直亚川金语料本姐哥叔姨舅]|[ap]m|[.-]\d+[点:]))(?<!一(?=大?早))`;

const FOLLOWING_WEEKDAY = `(?:(?:${SEPARATOR}| *)每?${WEEK}${WEEKDAY_NUMERAL}|(?:${SEPARATOR}| ?${ASCENDING})${WEEKDAY_NUMERAL}${NOT_A_WORD_START})`;

/** The text after 周 in 周一三五, 周135, 周一到周五 and 周二、周四. */
export const WEEKDAY_LIST = source`(?:[1-7]{3,6}(?![\d点:])|${WEEKDAY_NUMERAL}${FOLLOWING_WEEKDAY}*)`;

export const parseChineseWeekday = (numeral: string): Weekday =>
  '日天'.includes(numeral) ? SUNDAY : parseChineseNumber(numeral);

export const parseChineseWeekdays = (list: string): Weekday[] =>
  expandWeekdayRanges(
    Array.from(
      list.matchAll(/([到至~-]+)|[一二三四五六七日天1-7]/g),
      ([token, range]) => (range ? 'range' : parseChineseWeekday(token)),
    ),
  );

import type { Weekday } from '../../../types/time';
import { SUNDAY } from '../dayFacts';
import { parseChineseNumber } from '../numbers';
import { source } from '../patterns';
import { expandWeekdayRanges } from '../repeatFacts';

export const WEEK = '(?:周|(?:星期|礼拜) ?)';

/** 每周一次 and 周天气 name no weekday. */
export const WEEKDAY_NUMERAL = source`(?:[一二三四五六七](?![次遍趟])|[1-7](?![\d次遍点:个天号])|日(?![报程])|天(?![气天]))`;

/** In 周一三点 and 周五两个会, the second numeral starts the next word. */
const FOLLOWING_WEEKDAY = source`${WEEKDAY_NUMERAL}(?! *[点时:个月号楼年定起块共早大直])`;
const SEPARATOR = '[ 、,/和与及跟到至~-]';

/** The text after 周 in 周一三五, 周135, 周一到周五 and 周二、周四. */
export const WEEKDAY_LIST = source`(?:[1-7]{3,6}(?![\d点:])|${WEEKDAY_NUMERAL}(?:${SEPARATOR}*每?${WEEK}${WEEKDAY_NUMERAL}|${SEPARATOR}*${FOLLOWING_WEEKDAY})*)`;

export const parseChineseWeekday = (numeral: string): Weekday =>
  '日天'.includes(numeral) ? SUNDAY : parseChineseNumber(numeral);

export const parseChineseWeekdays = (list: string): Weekday[] =>
  expandWeekdayRanges(
    Array.from(
      list.matchAll(/([到至~-]+)|[一二三四五六七日天1-7]/g),
      ([token, range]) => (range ? 'range' : parseChineseWeekday(token)),
    ),
  );

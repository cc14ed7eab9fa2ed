import { SATURDAY, SUNDAY } from '../../time/dayNumber';
import { createDayOfMonth, LAST_DAY_OF_MONTH } from '../dayFacts';
import {
  CHINESE_NUMBER,
  NUMERAL_CHARACTER,
  parseChineseNumber,
  SMALL_NUMBER,
} from '../numbers';
import { regex, REPEAT_MARK } from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { PhraseRule } from '../phrase';
import {
  createInterval,
  createRepeatExcluding,
  createWeekdayRepeat,
  DAILY,
  FORTNIGHTLY,
  MONTHLY,
  REST_DAYS,
  WEEKENDS,
  WORKDAYS,
} from '../repeatFacts';
import {
  CHINESE_DURATION,
  CHINESE_UNIT,
  parseChineseDuration,
} from './chineseDurations';
import { CONTRACTED_PERIOD, readContractedPeriod } from './chinesePeriods';
import {
  parseChineseWeekday,
  parseChineseWeekdays,
  WEEK,
  WEEKDAY_LIST,
  WEEKDAY_NUMERAL,
} from './chineseWeekdays';

const EVERY = '(?:每逢|每一?个?|逢)';
const NOT_AFTER_WEEK_OFFSET = '(?<![这本下上]个?)';

export const CHINESE_REPEAT_RULES: PhraseRule[] = [
  {
    // Repeats that no schedule can store: 每月第一个周一, 每月初一, 单周周三.
    pattern: regex`(?:${EVERY}月的?)?(?:(?:倒数)?第${SMALL_NUMBER}|最后一)个(?:工作日|${WEEK}[末一二三四五六日天])|(?:[农阴]历)?${EVERY}月?(?:[农阴]历)?初[一二三四五六七八九十]|[农阴]历${EVERY}月|${EVERY}月[农阴]历|[单双]周(?=周|[一二三四五六日])`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`除了?${WEEK}(末|${WEEKDAY_LIST})(?:[以之]?外)?|${WEEK}(末|${WEEKDAY_LIST})(?:除外|(?<=每[天日].*)(?:休息|不用))`,
    readFacts: ([match, listAfter, listBefore]) => [
      createRepeatExcluding(
        match.includes('末')
          ? [SATURDAY, SUNDAY]
          : parseChineseWeekdays(listAfter || listBefore),
      ),
    ],
  },
  {
    pattern: regex`除了?(?:法定)?节假日(?:[以之]?外)?|(?:法定)?节假日除外`,
    readFacts: () => [WORKDAYS],
  },
  {
    pattern: regex`${EVERY}?(?:法定)?(?<!下一?个)(?:休息日|非工作日|(?:周末[和及、]?)?节假日(?:[和及、]?周末)?)`,
    readFacts: () => [REST_DAYS],
  },
  {
    pattern: regex`(?:${EVERY}|(?<!个))(?:法定)?(?:工作日|上班日)`,
    readFacts: () => [WORKDAYS],
  },
  {
    pattern: regex`${EVERY}周末|${NOT_AFTER_WEEK_OFFSET}周末(?=每|[和及、]${REPEAT_MARK})|(?<=${REPEAT_MARK}[和及、])周末|${EVERY}?${NOT_AFTER_WEEK_OFFSET}双休日`,
    readFacts: () => [WEEKENDS],
  },
  {
    // 隔周周五, 每两周的周五
    pattern: regex`(?:每?隔一?个?|每隔?[两2]个?)${WEEK}的?${WEEK}?(${WEEKDAY_NUMERAL})`,
    readFacts: ([, numeral]) => [
      FORTNIGHTLY,
      { kind: 'weekday', weekday: parseChineseWeekday(numeral) },
    ],
  },
  {
    pattern: regex`${EVERY}(?:${WEEK}的?)?${WEEK} *(${WEEKDAY_LIST})`,
    readFacts: ([, list]) => [createWeekdayRepeat(parseChineseWeekdays(list))],
  },
  {
    // Several weekdays repeat even without 每: 周一到周五, but not 周三周四出差.
    pattern: regex`([这本下上]个?)?${WEEK}(${WEEKDAY_LIST})(?=((?:要?[去在到].{0,4})?(?:出差|[请放休]假|旅[游行]|考试))|)`,
    readFacts: ([, weekOffset, list, singleEvent]) => {
      const weekdays = parseChineseWeekdays(list);
      return !weekOffset && !singleEvent && weekdays.length > 1
        ? [createWeekdayRepeat(weekdays)]
        : null;
    },
  },
  {
    pattern: regex`${EVERY}月的?(?:月?[底末]|最后一[天日])`,
    readFacts: () => [MONTHLY, LAST_DAY_OF_MONTH],
  },
  {
    pattern: regex`${EVERY}月的?(?:月?初|第一天)`,
    readFacts: () => [MONTHLY, createDayOfMonth(1)],
  },
  {
    pattern: regex`(?:${EVERY}月的?|每?逢) *(${SMALL_NUMBER}) *[号日]`,
    readFacts: ([, day]) => [
      MONTHLY,
      createDayOfMonth(parseChineseNumber(day)),
    ],
  },
  {
    pattern: /每?隔[一1]?天|隔日/,
    readFacts: () => [createInterval({ value: 2, unit: 'day' })],
  },
  { pattern: /每?隔周/, readFacts: () => [FORTNIGHTLY] },
  {
    pattern: regex`(?:每间?隔|每过|每|间?隔(?!${CHINESE_DURATION}[以之]?[后再])) *(${CHINESE_DURATION})|每个?(${CHINESE_UNIT})`,
    readFacts: ([, duration, unit]) => [
      createInterval(parseChineseDuration(duration || unit)),
    ],
  },
  {
    // 两小时一次, 三天浇一次花
    pattern: regex`(?<![点月周期拜]|过${NUMERAL_CHARACTER}*)(${CHINESE_DURATION})(?=[^ ,\d后前内再]{0,3}[一1]次)`,
    readFacts: ([, duration]) => [
      createInterval(parseChineseDuration(duration)),
    ],
  },
  {
    pattern: regex`(?<![今明后昨前春夏秋冬聊航]|${CHINESE_NUMBER})天天`,
    readFacts: () => [DAILY],
  },
  {
    pattern: regex`每个?${CONTRACTED_PERIOD}`,
    readFacts: ([, period]) => [DAILY, readContractedPeriod(period)],
  },
];

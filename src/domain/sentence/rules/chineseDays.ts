import type { DayNumber } from '../../../types/time';
import { toDateParts } from '../../time/dayNumber';
import { readCalendarDate, readRelativeDay } from '../chronoReader';
import {
  createAnnualDay,
  createDayOfMonth,
  createFixedDay,
  createMonthRange,
  createNamedMonthRange,
  createWeekendDay,
  createWeekRange,
  createYearRange,
  getDayInWeek,
  LAST_DAY_OF_MONTH,
} from '../dayFacts';
import { CLAUSE_START } from '../leadIns';
import {
  NUMERAL_CHARACTER,
  parseChineseNumber,
  SMALL_NUMBER,
} from '../numbers';
import {
  CLOCK_MARK,
  DAY_MARK,
  matchAnyOf,
  PERIOD_MARK,
  regex,
  source,
  TIME_MARK,
} from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Fact, PhraseRule } from '../phrase';
import { findNextRuleDay } from '../../tasks/calendarRule';
import { CONTRACTED_PERIOD, readContractedPeriod } from './chinesePeriods';
import { parseChineseWeekday, WEEK, WEEKDAY_NUMERAL } from './chineseWeekdays';

/** The lookbehinds exclude words that end in 下 or 上, such as 一下 and 晚上. */
const OFFSET =
  '(?:这一?|本|(?<![一楼线私]|[我看问查])下+|下+(?=个)|(?<=一下|[我看问查])下+|(?<![早晚马网线加带])上+)个?';
const YEAR = source`(?:\d{4}|\d{2}|[零一二三四五六七八九]{4})`;
const YEAR_OFFSETS: Record<string, number> = { 去: -1, 明: 1, 后: 2 };

/** Excludes 说明天气, 然后天黑, 目前日程, 小明早上 and the like. */
const RELATIVE_DAY =
  '(?:(?<![如至])今|(?<![说证发聪文透声表昆清小])明|明(?=天(?!气))|大*(?<![然以之最随饭课班会])后|昨|大?(?<![以之目提])前)';

/** Nouns that N号 numbers: 3号线, 5号电池. */
const NUMBERED_NOUN = matchAnyOf(`
  线 楼 门(?!诊) 口 床 房(?![租贷]) 院 位 桌 厅 馆 柜 箱 车(?![险贷检]) 机(?!票) 球 键 字 栋 窗 站 台 铺 店 仓 厂 棚 池
  出口 入口 电池 电梯 选手 会议室 教[室学] 诊室 病[房床] 包[间厢] 航站楼 登机口 公[路馆寓] 宿舍 文件 技师
  地铁 场地 餐厅 食堂 快递柜 汽油 油 色 针 螺丝 游
`);

const parseOffset = (word: string): number => {
  const repeatCount = word.replace('个', '').length;
  if (word.startsWith('下')) {
    return repeatCount;
  }
  return word.startsWith('上') ? -repeatCount : 0;
};

const readMonthBoundary = (word: string): Fact =>
  /初|第一天/.test(word) ? createDayOfMonth(1) : LAST_DAY_OF_MONTH;

const readChineseRelativeDay = (word: string, today: DayNumber): Fact =>
  word === '大大后'
    ? createFixedDay(today + 4)
    : readRelativeDay(`${word}天`, today);

const MONTH_BOUNDARY = '(月?[底末初]|最后一天|第一天)';

export const CHINESE_DAY_RULES: PhraseRule[] = [
  {
    pattern: regex`(?:[公阳]历)?(?:(${YEAR}) *年 *)?(${SMALL_NUMBER}|(?<!${NUMERAL_CHARACTER})元) *月份? *(${SMALL_NUMBER})(?: *[日号]|(?! *[点:个次天]))`,
    readFacts: ([, year, month, day]) => {
      const fullYear = year.length === 2 ? `20${year}` : year;
      const monthNumeral = month.replace('元', '一');
      return [
        readCalendarDate(`${year && `${fullYear}年`}${monthNumeral}月${day}日`),
      ];
    },
  },
  {
    // 1.15号, and 1.15 before a time of day
    pattern:
      /(?<![\d.:/-])(\d{1,2})[./-](\d{1,2})(?:[号日]|(?= *(?:[上中下]午|[早晚]上|\(?周|星期)| +\d{1,2}[点:]))/,
    readFacts: ([, month, day]) => [readCalendarDate(`${month}月${day}日`)],
  },
  {
    // Either of two days: 明后天, 下周二三.
    pattern: regex`(?:今明|明后)两?天|${WEEK}(?:一二|二三|三四|四五|五六)(?![点时:号楼年级个])`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`(${OFFSET})(?:${WEEK}的?)?${WEEK} *(${WEEKDAY_NUMERAL})(?!点)`,
    readFacts: ([, offset, numeral], today) => [
      createFixedDay(
        getDayInWeek(today, parseOffset(offset), parseChineseWeekday(numeral)),
      ),
    ],
  },
  {
    pattern: regex`(?:(${OFFSET})${WEEK}?)?周末`,
    readFacts: ([, offset], today) => [
      createWeekendDay(today, parseOffset(offset)),
    ],
  },
  {
    // After 给 or 小, 周 is a surname.
    pattern: regex`(?<![一两半几])(?!(?<=[给找问小老])周)${WEEK}(${WEEKDAY_NUMERAL})`,
    readFacts: ([, numeral]) => [
      { kind: 'weekday', weekday: parseChineseWeekday(numeral) },
    ],
  },
  {
    pattern: regex`(${RELATIVE_DAY})${CONTRACTED_PERIOD}`,
    readFacts: ([, word, period], today) => [
      readChineseRelativeDay(word, today),
      readContractedPeriod(period),
    ],
  },
  {
    pattern: regex`(${RELATIVE_DAY})(?:天|日|儿个?)`,
    readFacts: ([, word], today) => [readChineseRelativeDay(word, today)],
  },
  {
    pattern: /下一?个(工作|休息)日/,
    readFacts: ([, dayType], today) => [
      createFixedDay(
        findNextRuleDay(
          { kind: dayType === '工作' ? 'workdays' : 'restDays' },
          today + 1,
        ),
      ),
    ],
  },
  {
    pattern: regex`(?:${OFFSET}|${SMALL_NUMBER})?月份?(?:[上中下]旬|中(?!午))`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`(${OFFSET})月(?:的?${MONTH_BOUNDARY})?`,
    readFacts: ([, offset, boundary], today) => [
      createMonthRange(today, parseOffset(offset)),
      ...(boundary ? [readMonthBoundary(boundary)] : []),
    ],
  },
  {
    pattern: regex`(${SMALL_NUMBER})月份?(?:的?${MONTH_BOUNDARY})?`,
    readFacts: ([, month, boundary], today) => [
      createNamedMonthRange(today, parseChineseNumber(month)),
      ...(boundary ? [readMonthBoundary(boundary)] : []),
    ],
  },
  { pattern: /月[底末初]/, readFacts: ([word]) => [readMonthBoundary(word)] },
  {
    pattern: regex`(${OFFSET})${WEEK}(?![报会边围年岁])`,
    readFacts: ([, offset], today) => [
      createWeekRange(today, parseOffset(offset)),
    ],
  },
  {
    pattern: regex`(?:([去明后])|(20\d\d))年(年?[底末])?(?![会检审货])`,
    readFacts: ([, word, year, yearEnd], today) => [
      createYearRange(
        year ? Number(year) : toDateParts(today).year + YEAR_OFFSETS[word],
      ),
      ...(yearEnd ? [createAnnualDay(12, 31)] : []),
    ],
  },
  { pattern: /(?:今年?)?年[底末]/, readFacts: () => [createAnnualDay(12, 31)] },
  {
    // 今年除夕 is the coming one, although it falls in the next Gregorian year.
    pattern: regex`今年的?(?=${DAY_MARK})|从?现在(?:开始|起)|即日起`,
    readFacts: () => [],
  },
];

const DAY_NUMBER = `(?<!${NUMERAL_CHARACTER})(${SMALL_NUMBER}) *[号日](?!${NUMBERED_NOUN})`;

/** Words that follow a date far more often than an ordinal. */
const DATE_PREDICATE = matchAnyOf(`
  [之以]?前 那天 当天 左右 [到过]期 截止 提醒 记得 生日 上[线班课] 出[发差账院] 面试 体检 复[查诊]
  [要去交缴还扣发开考回办报放结搬到]
`);
const DAY_CONTEXT_AFTER = `(?= *(?:[${PERIOD_MARK}${CLOCK_MARK}]|${DATE_PREDICATE}))`;

/** N号 is also a house or ticket number, so these run once its context is marked. */
export const CHINESE_DAY_OF_MONTH_RULES: PhraseRule[] = [
  regex`(?:${CLAUSE_START}|(?<=${TIME_MARK}[的和与及或~-]?))${DAY_NUMBER}`,
  regex`(?<=${DAY_MARK}[和与及或、~-])${DAY_NUMBER}`,
  regex`(?<![路街巷弄道第院村排叫挂]|胡同)${DAY_NUMBER}${DAY_CONTEXT_AFTER}`,
].map(pattern => ({
  pattern,
  readFacts: ([match, day]) =>
    // 一日三餐 and 一日游 count days.
    match === '一日' ? null : [createDayOfMonth(parseChineseNumber(day))],
}));

import { HOUR_MS } from '../../time/units';
import { getLocalMinute } from '../../time/wallTime';
import { MIDNIGHT, readClockTime } from '../chronoReader';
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
  RANGE_CONNECTOR,
  regex,
  REPEAT_MARK,
  source,
  TIME_MARK,
} from '../patterns';
import { UNRESOLVABLE } from '../phrase';
import type { Fact, PhraseRule } from '../phrase';
import { HOURLY } from '../repeatFacts';

const BEIJING_OFFSET_MS = 8 * HOUR_MS;

/** A number before one of these is a quantity, not the minutes of a time. */
const MEASURE_WORD = matchAnyOf(`
  个 位 人 名 号 楼 层 路(?![演考]) 次 斤 克 元(?![旦宵]) 块 万(?!达) 亿 折 倍 度 米 升(?![旗级学]) 岁 寸 页 份 片 粒 公[里斤] 千[米克] 毫[升米克] 厘米 小时 版 %
`);

/** Nouns that 点 counts as "points": 三点建议. */
const COUNTED_NOUN = matchAnyOf(`
  建议 意见 要求 想法 看法 原因 理由 体会 感想 感受 心得 启示 收获 不足 说明 思考 共识 内容 注意 问题
  经验 希望 区别 优势 好处 疑问 改进 结论 事项 水(?![电果]) 式 积分 体力 伤害 之间的?距离 确定 透视
`);

const QUARTERS = '[一1三3]刻钟?';
const TWO_DIGIT_MINUTES = source`(?:\d{2}(?!\d)|零[一二三四五六七八九\d]|[二三四五六七八九]?十[一二三四五六七八九]?)`;
const MINUTES = `(?:半(?!岛|导体|决赛|价(?!格)|程马|年[度报总]|天的?假|个?小时)钟?|${QUARTERS}|过?零?${SMALL_NUMBER} *分(?:钟(?=$|提醒|叫|的时候)|(?![钟享析配]))|${TWO_DIGIT_MINUTES}(?!${NUMERAL_CHARACTER}| *(?:${MEASURE_WORD}|分钟|点(?!外卖|[餐菜名]))))`;
const HOUR = `(?<!${NUMERAL_CHARACTER}|[第.])(${SMALL_NUMBER}) *`;
const MINUTES_TO_HOUR = `差 *(${QUARTERS}|${SMALL_NUMBER} *分?钟?)`;

/** 一点 is mostly "a little", so it needs a position where only a time fits. */
const NOT_A_LITTLE = '(?![也都儿点不没]|小|心意|东西)';
const NOT_AFTER_DETERMINER =
  '(?<![这那哪几有]|以[下上]|如下|总结|补充|列出|提出|强调|记住)';

const parseMinutes = (text: string): number => {
  if (text.startsWith('半')) {
    return 30;
  }
  const count = parseChineseNumber(text.replace(/[过零 分刻钟]/g, ''));
  return text.includes('刻') ? count * 15 : count;
};

const readChineseClock = (hour: string, minutes = 0): Fact[] => [
  parseChineseNumber(hour) === 24 && minutes === 0
    ? MIDNIGHT
    : readClockTime(
        `${hour}点`,
        hour.startsWith('0') ? 'padded' : 'plain',
        minutes,
      ),
];

const WHOLE_HOUR_PATTERNS = [
  regex`${HOUR}[点时](?:钟整?|整(?![理改合修顿治]))`,
  regex`(?<=${PERIOD_MARK}(?:饭[前后])?[ ,的]*)${HOUR}[点时](?![也都儿])`,
  regex`(?<=${TIME_MARK}[ ,]*${RANGE_CONNECTOR}? *)${HOUR}[点时]${NOT_A_LITTLE}`,
  regex`${CLAUSE_START}${HOUR}点${NOT_A_LITTLE}(?!${COUNTED_NOUN})`,
  regex`${NOT_AFTER_DETERMINER}(?!一)${HOUR}点(?![儿点]|\d(?!\d*号)|.{0,2}(?:建议|意见)|${COUNTED_NOUN})`,
  // 早八
  regex`(?<=${DAY_MARK}${PERIOD_MARK})([六七八九十])(?!${NUMERAL_CHARACTER}|${MEASURE_WORD}|分)`,
  regex`(?<![\w.])(\d{1,2})时(?![间候代期速])`,
  regex`${HOUR}(?:点 *)?(?=${RANGE_CONNECTOR} *${PERIOD_MARK}*${CLOCK_MARK})`,
];

export const CHINESE_CLOCK_RULES: PhraseRule[] = [
  {
    // 三四点 is an estimate.
    pattern: regex`(?<!十)(?:一两|两三|三四|四五|五六|六七|七八|八九)点钟?|(?<=${TIME_MARK})几点`,
    readFacts: () => [UNRESOLVABLE],
  },
  {
    pattern: regex`${HOUR}点${MINUTES_TO_HOUR}`,
    readFacts: ([, hour, minutes]) =>
      readChineseClock(hour, -parseMinutes(minutes)),
  },
  {
    pattern: regex`${MINUTES_TO_HOUR}到?${HOUR}点钟?`,
    readFacts: ([, minutes, hour]) =>
      readChineseClock(hour, -parseMinutes(minutes)),
  },
  {
    pattern: regex`${HOUR}[点时] *(${MINUTES})(?:${SMALL_NUMBER}秒)?`,
    readFacts: ([, hour, minutes]) =>
      readChineseClock(hour, parseMinutes(minutes)),
  },
  ...WHOLE_HOUR_PATTERNS.map((pattern): PhraseRule => ({
    pattern,
    readFacts: ([, hour]) => readChineseClock(hour),
  })),
  {
    pattern: regex`(?:每[个逢到]?|(?<=${REPEAT_MARK}的?))整点(?<!${CLOCK_MARK}.*)`,
    readFacts: (_groups, _today, { now, zone }) => [
      HOURLY,
      { kind: 'delay', minutes: 60 - (getLocalMinute(now, zone) % 60) },
    ],
  },
  // 三点多 is read as 三点.
  {
    pattern: regex`(?<=${CLOCK_MARK})(?:来钟|多钟?(?![喝吃穿带买看做练少肉媒功]))`,
    readFacts: () => [],
  },
  {
    pattern: /北京时间/,
    readFacts: (_groups, _today, { now, zone }) =>
      zone.getOffsetMs(now) === BEIJING_OFFSET_MS ? [] : [UNRESOLVABLE],
  },
];

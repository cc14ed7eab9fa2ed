import type { DayNumber } from '../../../types/time';
import { listFestivals } from '../../calendar/festivals';
import type { FestivalId } from '../../calendar/festivals';
import { toLunarDate } from '../../calendar/lunar';
import { findSolarTerm } from '../../calendar/solarTerms';
import type { SolarTermId } from '../../calendar/solarTerms';
import { toDateParts } from '../../time/dayNumber';
import { createAnnualDay } from '../dayFacts';
import { CLAUSE_START } from '../leadIns';
import { SMALL_NUMBER } from '../numbers';
import { matchAnyOf, regex, REPEAT_MARK, source } from '../patterns';
import type { Fact, PhraseRule } from '../phrase';
import { CHINESE_DURATION } from './chineseDurations';
import { findByWord, joinWords } from '../wordTable';
import type { WordTable } from '../wordTable';

/** The length of the longest lunar year. */
const MAX_SEARCH_DAYS = 385;

const listObservances = (day: DayNumber) => {
  const date = toDateParts(day);
  return [...listFestivals(day, date, toLunarDate(day)), findSolarTerm(date)];
};

const createObservance = (id: FestivalId | SolarTermId): Fact => ({
  kind: 'day',
  findDay: fromDay => {
    for (let day = fromDay; day <= fromDay + MAX_SEARCH_DAYS; day++) {
      if (listObservances(day).includes(id)) {
        return day;
      }
    }
    return null;
  },
});

const CHINESE_FESTIVALS: WordTable<Fact> = [
  ['春节|农历新年', createObservance('springFestival')],
  ['元宵节', createObservance('lantern')],
  ['(?:二月二)?龙抬头', createObservance('dragonHead')],
  ['清明节?(?!上河)', createObservance('pureBrightness')],
  ['端午节?', createObservance('dragonBoat')],
  ['七夕(?:情人)?节?', createObservance('qixi')],
  ['中元节|七月半', createObservance('ghost')],
  ['中秋节?', createObservance('midAutumn')],
  ['重阳节?', createObservance('doubleNinth')],
  ['腊八节?', createObservance('laba')],
  ['南方小年', createObservance('littleNewYearSouth')],
  ['(?:北方)?小年', createObservance('littleNewYearNorth')],
  ['除夕|大?年三十', createObservance('lunarNewYearsEve')],
  ['立春', createObservance('startOfSpring')],
  ['立夏', createObservance('startOfSummer')],
  ['夏至', createObservance('summerSolstice')],
  ['立秋', createObservance('startOfAutumn')],
  ['立冬', createObservance('startOfWinter')],
  ['冬至', createObservance('winterSolstice')],
  ['元旦节?', createObservance('newYear')],
  ['(?:三八)?妇女节|三八节', createObservance('womensDay')],
  ['植树节', createObservance('arborDay')],
  ['(?:五一)?劳动节|五一节?', createObservance('labourDay')],
  ['(?:六一)?儿童节|六一节?', createObservance('childrensDay')],
  ['教师节', createObservance('teachersDay')],
  ['(?:十一)?国庆节?', createObservance('nationalDay')],
  ['母亲节', createObservance('mothersDay')],
  ['父亲节', createObservance('fathersDay')],
  ['情人节', createAnnualDay(2, 14)],
  ['双十一|双11', createAnnualDay(11, 11)],
  ['双十二|双12', createAnnualDay(12, 12)],
  ['平安夜', createAnnualDay(12, 24)],
  ['圣诞节', createAnnualDay(12, 25)],
  ['跨年(?![度级])', createAnnualDay(12, 31)],
];

const ENGLISH_FESTIVALS: WordTable<Fact> = [
  [
    "(?:chinese|lunar) new year(?:'?s)? eve",
    createObservance('lunarNewYearsEve'),
  ],
  [
    '(?:chinese|lunar) new year|spring festival',
    createObservance('springFestival'),
  ],
  ['lantern festival', createObservance('lantern')],
  ['qingming(?: festival)?', createObservance('pureBrightness')],
  ['dragon boat festival', createObservance('dragonBoat')],
  ['mid[ -]autumn(?: festival)?', createObservance('midAutumn')],
  ['national day', createObservance('nationalDay')],
  ["new year'?s eve", createAnnualDay(12, 31)],
  ["new year'?s day", createObservance('newYear')],
  ["mother'?s day", createObservance('mothersDay')],
  ["father'?s day", createObservance('fathersDay')],
  ["valentine'?s day", createAnnualDay(2, 14)],
  ['halloween', createAnnualDay(10, 31)],
  ['christmas eve', createAnnualDay(12, 24)],
  ['christmas(?: day)?', createAnnualDay(12, 25)],
];

const CHINESE_FESTIVAL = `(${joinWords(CHINESE_FESTIVALS)})`;
const ENGLISH_FESTIVAL = source`(?:the )?\b(${joinWords(ENGLISH_FESTIVALS)})\b`;

/** After one of these the festival is a topic or a season, not a day. */
const TOPIC_SUFFIX = matchAnyOf(`
  节 [之以]?[前后] 期间 [长放]?假 快乐 礼[物品盒] 活动 晚会 联欢 档 旅[游行]攻略 攻略 计划 安排 值班表 海报
  贺卡 方案 祝福 红包 .{0,2}清单 菜单 预算 总结 手抄报 作文 粥 蒜 轻 广场 路 大道 [车机]票 火车票 促销 福利
  (?:出[游行]|旅[游行]|回家)?的(?!时候)
`);

export const FESTIVAL_RULES: PhraseRule[] = [
  ...[
    regex`(?<![周期拜十])${CHINESE_FESTIVAL}(?:[那当这]一?天|(?= *(?:的?前${CHINESE_DURATION}|[早晚]上|[上中下]午|凌晨|夜|[早晚]?${SMALL_NUMBER}[点:])))`,
    regex`(?:${CLAUSE_START}|(?<=[今明\d]年|${REPEAT_MARK}))${CHINESE_FESTIVAL}(?!${TOPIC_SUFFIX})`,
  ].map((pattern): PhraseRule => ({
    pattern,
    readFacts: ([, name]) => [findByWord(CHINESE_FESTIVALS, name)],
  })),
  ...[
    regex`(?<=\b(?:on|until|till) )(?<!\bwork on )${ENGLISH_FESTIVAL}(?! (?:gifts?|presents?|cards?|shopping|list))`,
    regex`${ENGLISH_FESTIVAL}(?= (?:at \d|\d+(?::\d\d| ?[ap]m)|morning|night))`,
  ].map((pattern): PhraseRule => ({
    pattern,
    readFacts: ([, name]) => [findByWord(ENGLISH_FESTIVALS, name)],
  })),
];

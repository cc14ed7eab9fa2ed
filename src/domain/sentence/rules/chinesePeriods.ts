import { SMALL_NUMBER } from '../numbers';
import { DAY_MARK, REPEAT_MARK, source } from '../patterns';
import type { DayPeriod, Fact, PhraseRule } from '../phrase';

/** The second half of 明早, 今晚上 and 每晚. In 明早上班, 上 starts the verb. */
export const CONTRACTED_PERIOD =
  '(早[上晨]?|晨|晚上?|夜)(?<!上(?=[班课学传交线网门床映架]))';

export const readContractedPeriod = (word: string): Fact => ({
  kind: 'period',
  period: /[早晨]/.test(word) ? 'earlyMorning' : 'evening',
});

const BEFORE_CLOCK = source`(?= *${SMALL_NUMBER} *[点时:.])`;
const AFTER_DAY = `(?<=[${DAY_MARK}${REPEAT_MARK}])`;

/** 早 and 晚 alone are periods only beside a day or a clock time. */
const PERIOD_WORDS: [DayPeriod, string][] = [
  ['smallHours', '凌晨'],
  [
    'earlyMorning',
    `早上|早晨|清晨|一?大?清早|一大早|早间(?!新闻)|${AFTER_DAY}(?:一早|早(?![餐饭点会读操起睡些班市课茶教退]|自习|中?晚)|(?<=${DAY_MARK})晨(?![跑练会读]))|早${BEFORE_CLOCK}`,
  ],
  ['morning', '上午'],
  ['noon', '中午|正午|晌午|午间(?!新闻)'],
  ['afternoon', '下午|午后|后晌'],
  ['dusk', '傍晚|黄昏'],
  ['lateNight', '[前后]?半夜|午夜(?!场)|深夜(?!食堂)'],
  [
    'evening',
    `夜?晚上|晚间(?!新闻)|夜里|夜晚|夜间(?!模式)|${AFTER_DAY}[晚夜](?![餐饭点会宴些班课宵市]|自习)|[晚夜]${BEFORE_CLOCK}`,
  ],
];

export const CHINESE_PERIOD_RULES: PhraseRule[] = PERIOD_WORDS.map(
  ([period, words]) => ({
    pattern: new RegExp(words),
    readFacts: () => [{ kind: 'period', period }],
  }),
);

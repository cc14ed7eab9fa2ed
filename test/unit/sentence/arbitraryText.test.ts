import fc from 'fast-check';
import { normalizeText } from '../../../src/domain/sentence/normalizeText';
import {
  MAX_SENTENCE_LENGTH,
  parseSentence,
} from '../../../src/domain/sentence/parseSentence';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { THURSDAY_MORNING } from './sentenceTable';

const FUZZ_OPTIONS = { seed: 20270107, numRuns: 1500 };

const CHINESE_FRAGMENTS =
  '每 隔 天 周 星期 月 年 号 日 点 分 秒 半 刻 个 小时 分钟 后 前 到 从 开始 直到 连续 提前 除了 工作日 周末 月底 农历 闰 初 春节 明天 今晚 下 下午 凌晨 差 的 提醒我 一 两 三 五 十 零 0 1 7 12 30 2027 9999 ： . / - ， （ ） ３ 週'.split(
    ' ',
  );
const ENGLISH_FRAGMENTS =
  'every other day week month hour min at on in for from to until except next last half past a the of 5 11 21st pm may feb monday sat tomorrow tonight noon daily'
    .split(' ')
    .map(word => ` ${word} `);

/** These share no character with any time word or lead-in. */
const TITLE_WORDS = ['猫粮', '🎂', 'Üñïİß', '𠮷野', 'Борщ', '\ue005'];

const timeFragment = fc.constantFrom(
  ...CHINESE_FRAGMENTS,
  ...ENGLISH_FRAGMENTS,
);
const fragmentList = fc.array(
  fc.oneof(
    { arbitrary: timeFragment, weight: 6 },
    fc.constantFrom(...TITLE_WORDS),
  ),
  { minLength: 1, maxLength: 12 },
);
const sentence = fc.oneof(
  { arbitrary: fragmentList.map(fragments => fragments.join('')), weight: 5 },
  fc.string({ unit: 'binary', maxLength: 40 }),
);

const parseText = (text: string) => parseSentence(text, THURSDAY_MORNING);

test('normalizing keeps the length of the text', () => {
  fc.assert(
    fc.property(sentence, text => {
      expect(normalizeText(text)).toHaveLength(text.length);
    }),
    FUZZ_OPTIONS,
  );
});

test('the title keeps every word that is not about time, in order', () => {
  const titleWordPattern = new RegExp(TITLE_WORDS.join('|'), 'g');
  fc.assert(
    fc.property(fragmentList, fragments => {
      const { title } = parseText(fragments.join(''));
      expect(title.match(titleWordPattern) ?? []).toEqual(
        fragments.filter(fragment => TITLE_WORDS.includes(fragment)),
      );
    }),
    FUZZ_OPTIONS,
  );
});

test('text without a schedule is the title in full', () => {
  fc.assert(
    fc.property(sentence, text => {
      const { title, schedule } = parseText(text);
      fc.pre(schedule === null);
      expect(title).toBe(text.trim());
    }),
    FUZZ_OPTIONS,
  );
});

test('every instant of a schedule is a whole minute', () => {
  fc.assert(
    fc.property(sentence, text => {
      const { schedule } = parseText(text);
      fc.pre(schedule !== null);
      const instants =
        schedule.mode === 'once'
          ? [schedule.at]
          : [schedule.startAt, schedule.endAt ?? 0];
      expect(
        instants.filter(instant => !Number.isInteger(instant / MINUTE_MS)),
      ).toEqual([]);
    }),
    FUZZ_OPTIONS,
  );
});

test('a sentence at the length limit is parsed', () => {
  expect(
    parseText('明天'.padEnd(MAX_SENTENCE_LENGTH, '猫')).schedule,
  ).not.toBeNull();
});

test('a sentence past the length limit is returned whole without a schedule', () => {
  const text = '明天'.padEnd(MAX_SENTENCE_LENGTH + 1, '猫');
  expect(parseText(text)).toEqual({ title: text, schedule: null });
});

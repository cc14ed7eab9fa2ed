import { source } from './patterns';

const CHINESE_DIGITS = '零一二三四五六七八九';
const CHINESE_MULTIPLIERS: Record<string, number> = { 十: 10, 百: 100 };

export const NUMERAL_CHARACTER = source`[\d零一二两三四五六七八九十百千万]`;

const CHINESE_BELOW_100 =
  '(?:[二三四五六七八九]?十[一二三四五六七八九]?|[零一二两三四五六七八九])';

/** 0 to 99 in Arabic or Chinese numerals. */
export const SMALL_NUMBER = source`(?:(?<!\d)\d{1,2}(?!\d)|${CHINESE_BELOW_100})`;

const DECIMAL_NUMBER = source`(?<![\d.])\d{1,4}(?:\.\d{1,2})?`;

export const CHINESE_NUMBER = `(?:${DECIMAL_NUMBER}|[一二两三四五六七八九]百(?:[零一]?${CHINESE_BELOW_100})?|${CHINESE_BELOW_100}|[俩仨])`;

/** Parses Arabic digits or a Chinese numeral below 1000. */
export const parseChineseNumber = (text: string): number => {
  if (/^\d/.test(text)) {
    return Number(text);
  }
  const numeral = text
    .replace(/[两俩]/g, '二')
    .replace('仨', '三')
    .replace('廿', '二十');
  let total = 0;
  let digit = 0;
  for (const character of numeral) {
    if (character in CHINESE_MULTIPLIERS) {
      total += (digit || 1) * CHINESE_MULTIPLIERS[character];
      digit = 0;
    } else {
      digit = CHINESE_DIGITS.indexOf(character);
    }
  }
  return total + digit;
};

const ENGLISH_BELOW_20 =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const ENGLISH_TENS =
  'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

export const ENGLISH_DIGIT_WORD = `(?:${ENGLISH_BELOW_20.slice(0, 9).join('|')})`;
export const ENGLISH_HOUR_WORD = `(?:${ENGLISH_BELOW_20.slice(0, 12).join('|')})`;
export const ENGLISH_TWO_DIGIT_WORD = source`(?:(?:${ENGLISH_TENS.join('|')})(?:[ -]${ENGLISH_DIGIT_WORD})?|${ENGLISH_BELOW_20.slice(9).join('|')})\b`;

export const ENGLISH_NUMBER = source`(?:${DECIMAL_NUMBER}|${ENGLISH_TWO_DIGIT_WORD}|${ENGLISH_DIGIT_WORD}\b)`;

const parseEnglishWord = (word: string): number =>
  ENGLISH_TENS.includes(word)
    ? (ENGLISH_TENS.indexOf(word) + 2) * 10
    : ENGLISH_BELOW_20.indexOf(word) + 1;

/** Parses Arabic digits or English number words below 100. Other words add 0. */
export const parseEnglishNumber = (text: string): number =>
  /^\d/.test(text)
    ? Number(text)
    : text.split(/[ -]/).reduce((sum, word) => sum + parseEnglishWord(word), 0);

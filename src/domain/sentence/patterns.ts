/** Tags a template of regular expression source, keeping its backslashes. */
export const source = String.raw;

/** Tags a template that composes a regular expression from source fragments. */
export const regex = (
  template: TemplateStringsArray,
  ...fragments: string[]
): RegExp => new RegExp(String.raw(template, ...fragments));

/** Builds a non-capturing alternation from whitespace-separated `words`. */
export const matchAnyOf = (words: string): string =>
  `(?:${words.trim().split(/\s+/).join('|')})`;

/**
 * Private-use characters overwrite text that is already classified. Later
 * patterns cannot match that text again, but can require it as context.
 */
export const LITERAL_MARK = '\ue000';
export const DAY_MARK = '\ue001';
export const PERIOD_MARK = '\ue002';
export const CLOCK_MARK = '\ue003';
export const REPEAT_MARK = '\ue004';
export const OTHER_MARK = '\ue005';

export const TIME_MARK = `[${DAY_MARK}${PERIOD_MARK}${CLOCK_MARK}${REPEAT_MARK}]`;

export const HAN_CHARACTER = '[\u3400-\u9fff]';

export const RANGE_CONNECTOR = source`(?:到|至|-+|~|\b(?:to|till?|until|through|thru)\b)`;

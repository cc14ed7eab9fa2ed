/** Pairs the pattern source of some words with the value that they name. */
export type WordTable<Value> = [words: string, value: Value][];

/** Pattern source that matches any word of `table`. */
export const joinWords = (table: WordTable<unknown>): string =>
  `(?:${table.map(([words]) => words).join('|')})`;

/** `word` must match `joinWords(table)`. */
export const findByWord = <Value>(
  table: WordTable<Value>,
  word: string,
): Value => {
  const [[, value]] = table.filter(([words]) =>
    new RegExp(`^(?:${words})$`).test(word),
  );
  return value;
};

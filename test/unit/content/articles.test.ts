import { extractHanCharacters } from '../../../scripts/content/parseArticle';
import { readEssays, readTips } from '../../../scripts/content/readArticles';

/** Shorter runs, such as 何也 or 呜呼, are idioms that the classics share. */
const MIN_SENTENCE_LENGTH = 6;

const essays = readEssays();
const tips = readTips();

const stripPunctuation = (text: string) => extractHanCharacters(text).join('');

const countCharacters = (text: string) => [...text.replace(/\s/g, '')].length;

const splitSentences = (text: string) =>
  text
    .split(/[。！？\n]/)
    .map(stripPunctuation)
    .filter(sentence => sentence.length >= MIN_SENTENCE_LENGTH);

describe.each([
  ['essays', essays],
  ['tips', tips],
])('the %s', (_name, articles) => {
  test('are numbered from 1 without a gap', () => {
    const orders = articles.map(article => article.summary.order);
    expect(orders).toEqual(articles.map((_article, index) => index + 1));
  });
});

test('there are at least 60 essays', () => {
  expect(essays.length).toBeGreaterThanOrEqual(60);
});

test('there are at least 40 tips', () => {
  expect(tips.length).toBeGreaterThanOrEqual(40);
});

describe.each(essays)('the appreciation of $summary.title', ({ text }) => {
  const appreciation = text.appreciation ?? '';
  const quotations = appreciation.match(/“[^”]*”/g) ?? [];

  test('has 300 to 500 characters', () => {
    expect(countCharacters(appreciation)).toBeGreaterThanOrEqual(300);
    expect(countCharacters(appreciation)).toBeLessThanOrEqual(500);
  });

  test('quotes the original at least twice', () => {
    expect(quotations.length).toBeGreaterThanOrEqual(2);
  });

  test('quotes only lines that are in the original', () => {
    const original = stripPunctuation(text.body);
    const misquotations = quotations.filter(
      quotation => !original.includes(stripPunctuation(quotation)),
    );
    expect(misquotations).toEqual([]);
  });
});

test('every tip outside the study category names its authority', () => {
  const unsourcedTips = tips.filter(
    ({ summary, text }) => summary.category !== 'study' && !text.authority,
  );
  expect(unsourcedTips.map(tip => tip.summary.id)).toEqual([]);
});

test('no sentence occurs in two articles', () => {
  const articleIdsBySentence = new Map<string, Set<string>>();
  for (const { summary, text } of [...essays, ...tips]) {
    const fullText = `${text.body}\n${text.appreciation ?? ''}`;
    for (const sentence of splitSentences(fullText)) {
      const articleIds = articleIdsBySentence.get(sentence) ?? new Set();
      articleIdsBySentence.set(sentence, articleIds.add(summary.id));
    }
  }

  const repeats = [...articleIdsBySentence].filter(([, ids]) => ids.size > 1);

  expect(repeats).toEqual([]);
});

import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readArticles } from '../../../scripts/content/readArticles';
import {
  GENERATED_DIRECTORY,
  renderModules,
} from '../../../scripts/content/renderModules';
import { ARTICLE_INDEX } from '../../../src/content/generated/articleIndex';
import { ARTICLE_TEXTS } from '../../../src/content/generated/articleTexts';

const articles = readArticles();

describe('the output of `npm run generate:content` is up to date', () => {
  test('the index equals the front matter of the Markdown files', () => {
    expect(ARTICLE_INDEX).toEqual(articles.map(article => article.summary));
  });

  test('the texts equal the bodies of the Markdown files', () => {
    const entries = articles.map(({ summary, text }) => [summary.id, text]);
    expect(ARTICLE_TEXTS).toEqual(Object.fromEntries(entries));
  });
});

test('the index module contains no article text', () => {
  const indexPath = join(GENERATED_DIRECTORY, 'articleIndex.ts');
  expect(readFileSync(indexPath, 'utf8')).not.toContain('晋太元中');
});

test('renderModules rejects two articles with the same slug', () => {
  expect(() => renderModules([articles[0], articles[0]])).toThrow(
    'More than one article has the slug "taohuayuan-ji"',
  );
});

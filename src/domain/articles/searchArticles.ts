import type { ArticleSummary, TipCategory } from '../../types/article';

/** Whitespace and the punctuation of titles, in the form that NFKC gives. */
const SEPARATOR_PATTERN = /[\s,.:;?!'"()\-、。·“”‘’《》「」]+/;

const splitTerms = (text: string): string[] =>
  text.normalize('NFKC').toLowerCase().split(SEPARATOR_PATTERN);

/**
 * Returns the articles that contain every term of `query`, in their given
 * order. An essay's id is its title in pinyin, so it matches too.
 */
export const searchArticles = (
  articles: readonly ArticleSummary[],
  query: string,
  getCategoryLabel: (category: TipCategory) => string,
): ArticleSummary[] => {
  const terms = splitTerms(query);
  return articles.filter(article => {
    const fields =
      article.kind === 'essay'
        ? [article.title, article.author, article.era, article.id]
        : [article.title, getCategoryLabel(article.category)];
    const searchText = fields
      .map(field => splitTerms(field).join(''))
      .join(' ');
    return terms.every(term => searchText.includes(term));
  });
};

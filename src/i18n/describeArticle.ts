import type { ArticleSummary } from '../types/article';
import type { Localizer } from './localizer';

/** An essay's era, author and excerpt mark, or a tip's category. */
export const describeArticle = (
  article: ArticleSummary,
  { t }: Localizer,
): string => {
  if (article.kind === 'tip') {
    return t(`library.categories.${article.category}`);
  }
  const byline = `${article.era} · ${article.author}`;
  return article.isExcerpt ? `${byline} · ${t('library.excerpt')}` : byline;
};

import type {
  ArticleKind,
  ArticleSummary,
  ArticleText,
} from '../types/article';
import { ARTICLE_INDEX } from './generated/articleIndex';

export const listArticles = (kind: ArticleKind): ArticleSummary[] =>
  ARTICLE_INDEX.filter(article => article.kind === kind);

export const findArticle = (articleId: string): ArticleSummary | undefined =>
  ARTICLE_INDEX.find(article => article.id === articleId);

/** The dynamic import keeps the texts unevaluated until an article opens. */
export const loadArticleText = async (
  article: ArticleSummary,
): Promise<ArticleText> => {
  const { ARTICLE_TEXTS } = await import('./generated/articleTexts');
  return ARTICLE_TEXTS[article.id];
};

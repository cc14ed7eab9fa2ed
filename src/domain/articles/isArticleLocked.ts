import type { ArticleSummary } from '../../types/article';
import { isEssayLocked } from '../vip/freeLimits';

export const isArticleLocked = (
  article: ArticleSummary,
  isVip: boolean,
): boolean =>
  article.kind === 'essay' && isEssayLocked(article.order - 1, isVip);

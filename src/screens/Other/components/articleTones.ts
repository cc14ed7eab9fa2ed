import type { Tone } from '../../../constants/palette';
import type { ArticleSummary, TipCategory } from '../../../types/article';

const CATEGORY_TONES: Record<TipCategory, Tone> = {
  home: 'pink',
  kitchen: 'warning',
  travel: 'primary',
  study: 'violet',
  fraud: 'danger',
  seasons: 'success',
};

export const getArticleTone = (article: ArticleSummary): Tone =>
  article.kind === 'tip' ? CATEGORY_TONES[article.category] : 'primary';

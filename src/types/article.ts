export const TIP_CATEGORIES = [
  'home',
  'kitchen',
  'travel',
  'study',
  'fraud',
  'seasons',
] as const;

export type TipCategory = (typeof TIP_CATEGORIES)[number];

type ArticleIdentity = {
  /** The file name's slug. Review items and links store it. */
  id: string;
  /** The 1-based position among the articles of the same kind. */
  order: number;
  title: string;
};

export type EssaySummary = ArticleIdentity & {
  kind: 'essay';
  author: string;
  era: string;
  isExcerpt: boolean;
  /** The number of Han characters in the original. */
  characterCount: number;
};

export type TipSummary = ArticleIdentity & {
  kind: 'tip';
  category: TipCategory;
};

export type ArticleSummary = EssaySummary | TipSummary;

export type ArticleKind = ArticleSummary['kind'];

export type ArticleText = {
  /** Markdown: an essay's original, or the whole of a tip. */
  body: string;
  /** Markdown; null for a tip. */
  appreciation: string | null;
  /** The sources that a tip's facts were checked against. */
  authority: string | null;
};

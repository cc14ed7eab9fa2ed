/** The detail pages of Mine, by the `id` in the link `mine/<id>`. */
export const MINE_PAGE_IDS = [
  'checkup',
  'diagnostics',
  'licences',
  'privacy',
  'terms',
] as const;

export type MinePageId = (typeof MINE_PAGE_IDS)[number];

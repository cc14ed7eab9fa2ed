export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  /** The page gutter. */
  xl: 20,
  xxl: 24,
  xxxl: 40,
} as const;

export const RADIUS = {
  badge: 6,
  chip: 12,
  field: 14,
  button: 16,
  row: 18,
  card: 20,
  sheet: 24,
  hero: 28,
  pill: 999,
} as const;

export const SHADOW = {
  row: '0 2px 8px rgba(15, 23, 42, 0.06)',
  card: '0 4px 12px rgba(15, 23, 42, 0.06)',
  raised: '0 8px 24px rgba(15, 23, 42, 0.1)',
  button: '0 6px 12px rgba(37, 99, 235, 0.3)',
  fab: '0 8px 16px rgba(37, 99, 235, 0.35)',
} as const;

export const ICON_SIZE = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_BORDER_WIDTH = 1.5;
export const FAB_SIZE = 60;

/** From this width, list screens show master and detail side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 720;
export const MAX_CONTENT_WIDTH = 760;

export type Tone =
  'primary' | 'success' | 'warning' | 'danger' | 'violet' | 'pink' | 'neutral';

/** `text` reaches a contrast of 4.5 on its `tint`, on a card and on the page. */
type ToneColors = { edge: string; tint: string; text: string };

export type Palette = typeof LIGHT_PALETTE;

const LIGHT_TONES: Record<Tone, ToneColors> = {
  primary: { edge: '#2563EB', tint: '#DBEAFE', text: '#1D4ED8' },
  success: { edge: '#22C55E', tint: '#D1FAE5', text: '#166534' },
  warning: { edge: '#F59E0B', tint: '#FEF3C7', text: '#92400E' },
  danger: { edge: '#EF4444', tint: '#FEE2E2', text: '#B91C1C' },
  violet: { edge: '#8B5CF6', tint: '#F3E8FF', text: '#6D28D9' },
  pink: { edge: '#EC4899', tint: '#FCE7F3', text: '#BE185D' },
  neutral: { edge: '#9CA3AF', tint: '#F3F4F6', text: '#4B5563' },
};

const DARK_TONES: Record<Tone, ToneColors> = {
  primary: { edge: '#3B82F6', tint: '#1E3A6E', text: '#93C5FD' },
  success: { edge: '#22C55E', tint: '#12402F', text: '#86EFAC' },
  warning: { edge: '#F59E0B', tint: '#47330F', text: '#FCD34D' },
  danger: { edge: '#F97373', tint: '#4C1D24', text: '#FCA5A5' },
  violet: { edge: '#8B5CF6', tint: '#37296B', text: '#D8B4FE' },
  pink: { edge: '#EC4899', tint: '#4D1F3D', text: '#F9A8D4' },
  neutral: { edge: '#64748B', tint: '#334155', text: '#CBD5E1' },
};

export const LIGHT_PALETTE = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  text: '#111827',
  /** Secondary text and the outline of controls. */
  muted: '#6B7280',
  border: '#D1D5DB',
  divider: '#E5E7EB',
  /** Fills that carry `onFill` text. For coloured text, use a tone. */
  primary: '#2563EB',
  danger: '#DC2626',
  success: '#15803D',
  onFill: '#FFFFFF',
  heroStrip: 'rgba(15, 23, 42, 0.22)',
  heroControl: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  toast: '#1E293B',
  toastAction: '#BFDBFE',
  tones: LIGHT_TONES,
};

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  page: '#0F172A',
  card: '#1E293B',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  border: '#4B5563',
  divider: '#334155',
  primary: '#1D4ED8',
  toast: '#475569',
  tones: DARK_TONES,
};

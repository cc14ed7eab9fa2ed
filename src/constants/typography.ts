import type { TextStyle } from 'react-native';
import type { TextSize } from '../types/settings';

export const TEXT_SCALES: Record<TextSize, number> = { S: 0.9, M: 1, L: 1.2 };

export const TEXT_VARIANTS = {
  display: { fontSize: 44, lineHeight: 54, fontWeight: '700' },
  hero: {
    fontSize: 26,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 27, fontWeight: '700' },
  section: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  row: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  detail: { fontSize: 12, lineHeight: 17, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 17, fontWeight: '700' },
  micro: { fontSize: 10, lineHeight: 13, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

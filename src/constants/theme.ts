import type { TextStyle } from 'react-native';
import type { TextSize } from '../types/settings';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { TEXT_SCALES, TEXT_VARIANTS, type TextVariant } from './typography';

type ScaledTextStyle = TextStyle & { fontSize: number; lineHeight: number };

export type Theme = {
  isDark: boolean;
  colors: Palette;
  textScale: number;
  /** The type scale at the user's text size. */
  text: Record<TextVariant, ScaledTextStyle>;
};

export const createTheme = (isDark: boolean, textSize: TextSize): Theme => {
  const textScale = TEXT_SCALES[textSize];
  const scaledVariants = Object.entries(TEXT_VARIANTS).map(([name, style]) => [
    name,
    {
      ...style,
      fontSize: Math.round(style.fontSize * textScale),
      lineHeight: Math.round(style.lineHeight * textScale),
    },
  ]);
  return {
    isDark,
    colors: isDark ? DARK_PALETTE : LIGHT_PALETTE,
    textScale,
    text: Object.fromEntries(scaledVariants),
  };
};

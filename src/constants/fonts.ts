import { Platform } from 'react-native';

/**
 * The bundled reading font, which has only a regular weight. Android resolves
 * it by file name and iOS by PostScript name.
 */
export const SERIF_FONT_FAMILY = Platform.select({
  ios: 'NotoSerifSC-Regular',
  default: 'CunguiSerif',
});

/** The type scale of long-form text, at text size M. */
export const PROSE_VARIANTS = {
  document: { isSerif: false, fontSize: 15, lineHeight: 24 },
  reading: { isSerif: true, fontSize: 17, lineHeight: 31 },
  classical: { isSerif: true, fontSize: 19, lineHeight: 37 },
} as const;

export type ProseVariant = keyof typeof PROSE_VARIANTS;

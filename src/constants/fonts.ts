import { Platform } from 'react-native';

/**
 * The bundled reading font, which has only a regular weight. Android resolves
 * it by file name and iOS by PostScript name.
 */
export const SERIF_FONT_FAMILY = Platform.select({
  ios: 'NotoSerifSC-Regular',
  default: 'CunguiSerif',
});

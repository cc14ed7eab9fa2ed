import { Platform, StyleSheet, type TextStyle } from 'react-native';
import {
  PROSE_VARIANTS,
  type ProseVariant,
  SERIF_FONT_FAMILY,
} from '../../constants/fonts';
import { RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

/** Android justifies only by widening spaces, which Chinese text lacks. */
const SERIF_ALIGNMENT = Platform.OS === 'android' ? 'auto' : 'justify';

/** The keys are the node types of react-native-markdown-display. */
export const createStyles = (
  { colors, text, textScale }: Theme,
  variant: ProseVariant,
) => {
  const { isSerif, fontSize, lineHeight } = PROSE_VARIANTS[variant];
  const { primary, neutral } = colors.tones;
  const prose: TextStyle = {
    color: colors.text,
    fontSize: Math.round(fontSize * textScale),
    lineHeight: Math.round(lineHeight * textScale),
    ...(isSerif && {
      fontFamily: SERIF_FONT_FAMILY,
      textAlign: SERIF_ALIGNMENT,
    }),
  };
  // The serif font has no bold face, so colour carries its emphasis.
  const emphasis: TextStyle = isSerif
    ? { color: primary.text }
    : { fontWeight: '700' };
  const heading: TextStyle = { ...emphasis, marginTop: SPACING.sm };
  const code: TextStyle = {
    borderColor: colors.divider,
    backgroundColor: neutral.tint,
  };
  const listMarker: TextStyle = {
    marginLeft: 0,
    marginRight: SPACING.sm,
    color: primary.text,
  };

  return StyleSheet.create({
    body: { ...prose, gap: SPACING.md },
    // Not a node type, so it does not cascade over the styles of headings.
    prose,
    heading1: {
      ...heading,
      fontSize: text.title.fontSize,
      lineHeight: text.hero.lineHeight,
    },
    heading2: {
      ...heading,
      fontSize: (isSerif ? text.title : text.section).fontSize,
    },
    heading3: { ...heading, fontSize: prose.fontSize },
    strong: emphasis,
    blockquote: {
      marginLeft: 0,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.badge,
      borderColor: primary.edge,
      backgroundColor: neutral.tint,
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    hr: { backgroundColor: colors.divider },
    table: { borderColor: colors.border },
    tr: { borderColor: colors.border },
  });
};

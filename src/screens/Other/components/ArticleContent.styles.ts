import { StyleSheet } from 'react-native';
import { PROSE_VARIANTS } from '../../../constants/fonts';
import { SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

/** A Han character is one em wide, so this limit scales with the text size. */
const MAX_CHARACTERS_PER_LINE = 30;
const CARD_PADDING = SPACING.xl;

export const createStyles = ({ textScale }: Theme) => {
  const characterWidth = PROSE_VARIANTS.classical.fontSize * textScale;
  return StyleSheet.create({
    column: {
      width: '100%',
      maxWidth: MAX_CHARACTERS_PER_LINE * characterWidth + 2 * CARD_PADDING,
      alignSelf: 'center',
    },
    card: { padding: CARD_PADDING },
  });
};

import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';
import { TEXT_VARIANTS } from '../../constants/typography';

export const BADGE_SIZE = 15;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.badge,
    },
    off: { backgroundColor: colors.success },
    makeUp: { backgroundColor: colors.danger },
    // The badge has a fixed size, so its glyph ignores the text size setting.
    glyph: TEXT_VARIANTS.micro,
  });

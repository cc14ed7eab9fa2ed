import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';
import { CONTENT_COLUMN } from './Page.styles';

const OVERLAP_HEIGHT = SPACING.xxl;
const MAX_OVERSCROLL = 1000;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    overscrollFill: {
      position: 'absolute',
      top: -MAX_OVERSCROLL,
      width: '100%',
      height: MAX_OVERSCROLL,
      backgroundColor: colors.primary,
    },
    hero: {
      paddingBottom: SPACING.xl,
      backgroundColor: colors.primary,
      borderBottomLeftRadius: RADIUS.hero,
      borderBottomRightRadius: RADIUS.hero,
    },
    overlappedHero: { paddingBottom: SPACING.lg + OVERLAP_HEIGHT },
    column: { ...CONTENT_COLUMN, gap: SPACING.md },
    strip: {
      flexDirection: 'row',
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.heroStrip,
    },
    figure: {
      flex: 1,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
    },
    dividedFigure: { borderLeftWidth: 1, borderColor: colors.heroControl },
    overlapCard: {
      gap: SPACING.md,
      marginTop: -OVERLAP_HEIGHT,
      padding: SPACING.md,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: SHADOW.raised,
    },
  });

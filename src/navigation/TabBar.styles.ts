import { StyleSheet } from 'react-native';
import {
  MAX_CONTENT_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SHADOW,
  SPACING,
} from '../constants/metrics';
import type { Theme } from '../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.card,
      boxShadow: SHADOW.raised,
    },
    tabs: { flexDirection: 'row', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
    tab: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      minHeight: 70,
    },
    compactTab: {
      flexDirection: 'row',
      gap: SPACING.xs,
      minHeight: MIN_TOUCH_SIZE,
    },
    icon: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.chip,
    },
    selectedIcon: { backgroundColor: colors.tones.primary.tint },
  });

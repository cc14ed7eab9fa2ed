import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    monthButton: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
    },
    todayButton: {
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.field,
      backgroundColor: colors.heroStrip,
    },
  });

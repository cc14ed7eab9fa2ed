import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    result: {
      alignItems: 'center',
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xxl,
      borderRadius: RADIUS.chip,
      backgroundColor: colors.tones.success.tint,
    },
  });

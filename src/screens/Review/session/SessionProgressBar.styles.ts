import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    track: { borderRadius: RADIUS.pill, backgroundColor: colors.heroStrip },
    fill: {
      height: SPACING.sm,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onFill,
    },
  });

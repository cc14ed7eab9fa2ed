import { StyleSheet } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: {
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.card,
      boxShadow: SHADOW.card,
    },
    label: { letterSpacing: 0.8, textTransform: 'uppercase' },
  });

import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    header: {
      gap: SPACING.sm,
      paddingBottom: SPACING.lg,
      borderBottomWidth: 1,
      borderColor: colors.divider,
    },
    centered: { alignItems: 'center' },
  });

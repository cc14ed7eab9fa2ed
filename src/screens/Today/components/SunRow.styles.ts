import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      justifyContent: 'space-evenly',
      paddingTop: SPACING.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
    event: { flexShrink: 1 },
  });

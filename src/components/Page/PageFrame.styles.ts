import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';
import { CONTENT_COLUMN } from './Page.styles';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    // The overlap hides a hairline gap at fractional pixel densities.
    header: { zIndex: 1, marginBottom: -1, backgroundColor: colors.primary },
    titleBar: {
      ...CONTENT_COLUMN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      minHeight: 68,
      paddingVertical: SPACING.md,
    },
    footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.md },
  });

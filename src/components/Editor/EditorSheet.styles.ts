import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, alignItems: 'center' },
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    sheetArea: {
      flex: 1,
      width: '100%',
      maxWidth: 560,
      pointerEvents: 'box-none',
    },
    sheet: {
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.card,
    },
    handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
    handle: {
      width: 40,
      height: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.border,
    },
    title: { flex: 1 },
    header: {
      paddingLeft: SPACING.xl,
      paddingRight: SPACING.sm,
      paddingBottom: SPACING.sm,
    },
    footer: {
      paddingHorizontal: SPACING.xl,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderColor: colors.divider,
    },
  });

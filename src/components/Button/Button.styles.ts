import { StyleSheet } from 'react-native';
import {
  CONTROL_BORDER_WIDTH,
  RADIUS,
  SHADOW,
  SPACING,
} from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      maxWidth: '100%',
      paddingVertical: SPACING.sm,
    },
    regular: {
      minHeight: 52,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADIUS.button,
    },
    compact: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.chip },
    raised: { boxShadow: SHADOW.button },
    growing: { flexGrow: 1, flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    tinted: { backgroundColor: colors.tones.primary.tint },
    outlined: {
      borderWidth: CONTROL_BORDER_WIDTH,
      borderColor: colors.tones.primary.edge,
    },
    plain: {},
    dangerFilled: { backgroundColor: colors.danger },
    dangerOutlined: {
      borderWidth: CONTROL_BORDER_WIDTH,
      borderColor: colors.tones.danger.edge,
    },
    dangerPlain: {},
  });

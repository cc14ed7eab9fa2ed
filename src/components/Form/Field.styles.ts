import { StyleSheet } from 'react-native';
import {
  CONTROL_BORDER_WIDTH,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors, text }: Theme) =>
  StyleSheet.create({
    group: { gap: SPACING.sm },
    labelRow: { justifyContent: 'space-between' },
    box: {
      minHeight: 48,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      borderWidth: CONTROL_BORDER_WIDTH,
      borderRadius: RADIUS.field,
      borderColor: colors.muted,
      backgroundColor: colors.page,
    },
    invalid: { borderColor: colors.tones.danger.edge },
    input: { fontSize: text.input.fontSize, color: colors.text },
    multiline: { minHeight: 76, textAlignVertical: 'top' },
    inlineRow: { paddingLeft: SPACING.xs },
    inlineInput: { minHeight: MIN_TOUCH_SIZE },
    fillingInput: { flex: 1, minWidth: 0 },
    narrowInput: { width: 72, textAlign: 'center' },
    pickerButton: {
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
    },
  });

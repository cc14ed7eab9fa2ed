import { StyleSheet } from 'react-native';
import {
  CONTROL_BORDER_WIDTH,
  RADIUS,
  SPACING,
} from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';
import { TEXT_VARIANTS } from '../../../constants/typography';
import { MARK_HEIGHT } from './EntryMark.styles';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    cell: {
      flex: 1,
      alignItems: 'center',
      paddingTop: SPACING.md,
      paddingBottom: SPACING.xs,
    },
    background: { position: 'absolute', inset: 1, borderRadius: RADIUS.chip },
    off: { backgroundColor: colors.tones.success.tint },
    makeUp: { backgroundColor: colors.tones.danger.tint },
    today: {
      borderWidth: CONTROL_BORDER_WIDTH,
      borderColor: colors.tones.primary.edge,
    },
    selected: { backgroundColor: colors.primary },
    statusBadge: { position: 'absolute', top: 1, right: 1 },
    tollFreeBadge: { position: 'absolute', top: 2, left: SPACING.xs },
    // An English word has to fit in a phone's cell at every text size.
    narrowCaption: { ...TEXT_VARIANTS.micro, fontWeight: '400' },
    marks: { flexDirection: 'row', gap: 2, height: MARK_HEIGHT, marginTop: 1 },
  });

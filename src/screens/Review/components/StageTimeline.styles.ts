import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

const MARKER_SIZE = 32;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    stage: { flexDirection: 'row', gap: SPACING.md },
    rail: { alignItems: 'center' },
    line: { flex: 1, width: 3, backgroundColor: colors.divider },
    doneLine: { backgroundColor: colors.success },
    hiddenLine: { opacity: 0 },
    marker: {
      minWidth: MARKER_SIZE,
      minHeight: MARKER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    doneMarker: { backgroundColor: colors.success },
    nextMarker: { backgroundColor: colors.primary },
    projectedMarker: { borderWidth: 2, borderColor: colors.border },
    texts: { flex: 1, paddingVertical: SPACING.sm },
    titleRow: { justifyContent: 'space-between' },
  });

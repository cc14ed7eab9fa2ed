import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const ACTION_WIDTH = 84;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: { overflow: 'visible' },
    action: {
      width: ACTION_WIDTH,
      // Inset, so that no colour shows around the corners of the row above.
      margin: 2,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.row,
    },
    confirm: { backgroundColor: colors.success },
    delete: { backgroundColor: colors.danger },
  });

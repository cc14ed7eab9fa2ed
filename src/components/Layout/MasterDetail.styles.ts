import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    panes: { flex: 1, flexDirection: 'row' },
    pane: { flex: 1 },
    master: {
      width: '42%',
      maxWidth: 420,
      borderRightWidth: 1,
      borderColor: colors.divider,
    },
  });

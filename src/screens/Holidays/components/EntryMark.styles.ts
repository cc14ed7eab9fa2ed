import { StyleSheet } from 'react-native';
import { RADIUS } from '../../../constants/metrics';
import type { Theme } from '../../../constants/theme';

export const MARK_HEIGHT = 5;

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    mark: { height: MARK_HEIGHT, borderRadius: RADIUS.pill },
    countdown: { width: 12, backgroundColor: colors.tones.pink.edge },
    task: { width: MARK_HEIGHT, backgroundColor: colors.tones.primary.edge },
    onFill: { backgroundColor: colors.onFill },
  });

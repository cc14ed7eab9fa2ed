import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  legend: {
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});

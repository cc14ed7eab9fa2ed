import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const styles = StyleSheet.create({
  heading: { justifyContent: 'space-between', paddingHorizontal: SPACING.xs },
});

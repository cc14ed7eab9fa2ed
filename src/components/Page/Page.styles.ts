import { StyleSheet, type ViewStyle } from 'react-native';
import { FAB_SIZE, MAX_CONTENT_WIDTH, SPACING } from '../../constants/metrics';

export const CONTENT_COLUMN: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.xl,
};

export const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, gap: SPACING.lg, paddingTop: SPACING.lg },
  row: { ...CONTENT_COLUMN, paddingTop: SPACING.md },
  // The last control can scroll clear of the add button and of a toast.
  scrollContent: { paddingBottom: FAB_SIZE + SPACING.xxxl },
});

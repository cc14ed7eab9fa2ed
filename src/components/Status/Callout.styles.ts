import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: { alignItems: 'center', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});

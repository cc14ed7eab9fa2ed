import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { alignItems: 'baseline', justifyContent: 'space-between' },
  value: { flexShrink: 0, maxWidth: '62%', textAlign: 'right' },
});

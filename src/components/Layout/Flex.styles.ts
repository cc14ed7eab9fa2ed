import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  filling: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});

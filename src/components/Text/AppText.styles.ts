import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  base: { flexShrink: 1, minWidth: 0, fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

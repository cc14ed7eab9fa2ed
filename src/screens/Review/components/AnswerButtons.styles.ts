import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  answers: { alignItems: 'flex-start' },
});

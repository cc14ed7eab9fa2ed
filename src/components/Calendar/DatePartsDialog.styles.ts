import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The tallest step's height, so that the dialog keeps its position.
  step: { minHeight: 336 },
});

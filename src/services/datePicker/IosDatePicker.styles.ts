import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The picker sets its own width, which exceeds the dialog's on small phones.
  picker: { alignSelf: 'center', maxWidth: '100%' },
});

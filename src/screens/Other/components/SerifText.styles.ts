import { StyleSheet } from 'react-native';
import { SERIF_FONT_FAMILY } from '../../../constants/fonts';

export const styles = StyleSheet.create({
  serif: { fontFamily: SERIF_FONT_FAMILY, fontWeight: '400', letterSpacing: 0 },
});

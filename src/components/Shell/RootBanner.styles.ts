import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/metrics';
import { CONTENT_COLUMN } from '../Page/Page.styles';

export const styles = StyleSheet.create({
  banner: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
});

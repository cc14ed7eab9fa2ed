import { StyleSheet } from 'react-native';
import { CONTENT_COLUMN } from '../../components/Page/Page.styles';
import { RADIUS, SPACING } from '../../constants/metrics';

export const styles = StyleSheet.create({
  area: { ...CONTENT_COLUMN, paddingVertical: SPACING.sm },
  strip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  digits: { fontVariant: ['tabular-nums'] },
});

import { StyleSheet } from 'react-native';
import { FAB_SIZE, RADIUS, SHADOW, SPACING } from '../../constants/metrics';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.field,
    },
    plain: {},
    tinted: { backgroundColor: colors.tones.primary.tint },
    filled: { backgroundColor: colors.primary },
    hero: { backgroundColor: colors.heroControl },
    floating: {
      position: 'absolute',
      right: SPACING.xl,
      bottom: SPACING.xl,
      width: FAB_SIZE,
      height: FAB_SIZE,
      borderRadius: RADIUS.card,
      backgroundColor: colors.primary,
      boxShadow: SHADOW.fab,
    },
  });

import Car from 'lucide-react-native/icons/car';
import { View } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, getTextColor, type TextColor } from '../Text/AppText';
import { BADGE_SIZE, createStyles } from './DayBadge.styles';

/** 休 or 班. */
export const DayBadge = ({ status }: { status: 'off' | 'makeUp' }) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  return (
    <View style={[styles.badge, styles[status]]}>
      <AppText color="onFill" allowFontScaling={false} style={styles.glyph}>
        {t(`calendar.badges.${status}`)}
      </AppText>
    </View>
  );
};

export const TollFreeBadge = ({ color = 'primary' }: { color?: TextColor }) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden testID="toll-free-icon">
      <Car color={getTextColor(color, colors)} size={BADGE_SIZE} />
    </View>
  );
};

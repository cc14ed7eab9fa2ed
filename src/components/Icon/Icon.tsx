import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ICON_SIZE } from '../../constants/metrics';
import { useTheme } from '../../hooks/useTheme';
import { getTextColor, type TextColor } from '../Text/AppText';

type Props = {
  icon: LucideIcon;
  color?: TextColor;
  size?: keyof typeof ICON_SIZE;
};

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = ({ icon: Glyph, color = 'muted', size = 'md' }: Props) => {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={getTextColor(color, colors)} size={ICON_SIZE[size]} />
    </View>
  );
};

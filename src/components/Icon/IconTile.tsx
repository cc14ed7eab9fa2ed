import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { Tone } from '../../constants/palette';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { styles } from './IconTile.styles';

type Props = { icon: LucideIcon; tone?: Tone; size?: 'md' | 'lg' | 'xl' };

export const IconTile = ({ icon, tone = 'primary', size = 'md' }: Props) => {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon icon={icon} color={tone} size={size} />
    </View>
  );
};

import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../constants/palette';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { styles } from './Pill.styles';

type Props = { label: string; tone: Tone; icon?: LucideIcon };

export const Pill = ({ label, tone, icon }: Props) => {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={tone} size="sm" />}
      <AppText variant="tag" color={tone}>
        {label}
      </AppText>
    </Row>
  );
};

import type { LucideIcon } from 'lucide-react-native';
import type { Tone } from '../../constants/palette';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { styles } from './Callout.styles';

export type CalloutProps = {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** A tinted line of information or warning, with an optional action. */
export const Callout = ({
  icon,
  message,
  tone = 'warning',
  action,
}: CalloutProps) => {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <Row style={[styles.callout, { backgroundColor }]}>
      <Icon icon={icon} color={tone} />
      <AppText variant="label" color={tone} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
};

import type { LucideIcon } from 'lucide-react-native';
import { useStyles } from '../../hooks/useStyles';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { AppText } from '../Text/AppText';
import { createStyles } from './Chip.styles';

type Props = TouchableProps & {
  label: string;
  role?: 'button' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Takes a share of the free width in its row. */
  grows?: boolean;
};

export const Chip = ({
  label,
  role = 'button',
  icon,
  isSelected = false,
  grows,
  ...touchableProps
}: Props) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      {...touchableProps}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[
        styles.chip,
        grows && styles.growing,
        isSelected && styles.selected,
      ]}
    >
      {icon && (
        <Icon icon={icon} size="sm" color={isSelected ? 'onFill' : 'primary'} />
      )}
      <AppText
        variant="label"
        color={isSelected ? 'onFill' : 'text'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
};

import type { LucideIcon } from 'lucide-react-native';
import { useStyles } from '../../hooks/useStyles';
import { Icon } from '../Icon/Icon';
import type { TextColor } from '../Text/AppText';
import { createStyles } from './IconButton.styles';
import { Touchable, type TouchableProps } from './Touchable';

const ICON_COLORS = {
  plain: 'muted',
  tinted: 'primary',
  filled: 'onFill',
  hero: 'onFill',
  floating: 'onFill',
} satisfies Record<string, TextColor>;

export type IconButtonProps = TouchableProps & {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof ICON_COLORS;
  color?: TextColor;
};

export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  style,
  ...touchableProps
}: IconButtonProps) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        icon={icon}
        color={color}
        size={variant === 'floating' ? 'xl' : 'lg'}
      />
    </Touchable>
  );
};

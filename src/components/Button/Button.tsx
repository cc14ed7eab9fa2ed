import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon/Icon';
import { AppText, getTextColor, type TextColor } from '../Text/AppText';
import { createStyles } from './Button.styles';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onFill',
  tinted: 'primary',
  outlined: 'primary',
  plain: 'primary',
  dangerFilled: 'onFill',
  dangerOutlined: 'danger',
  dangerPlain: 'danger',
} satisfies Record<string, TextColor>;

export type ButtonProps = TouchableProps & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  /** Takes a share of the free width in a `Row`. */
  grows?: boolean;
};

export const Button = ({
  label,
  variant = 'filled',
  icon,
  isCompact,
  isBusy,
  grows,
  disabled,
  style,
  ...touchableProps
}: ButtonProps) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      {...touchableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        styles[variant],
        isCompact ? styles.compact : styles.regular,
        !isCompact && variant === 'filled' && styles.raised,
        grows && styles.growing,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={getTextColor(color, colors)} />
      ) : (
        icon && (
          <Icon icon={icon} color={color} size={isCompact ? 'sm' : 'md'} />
        )
      )}
      <AppText variant={isCompact ? 'row' : 'button'} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

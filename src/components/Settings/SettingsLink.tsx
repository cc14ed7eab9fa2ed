import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { ActivityIndicator } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Touchable, type TouchableProps } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Flex';
import { AppText, type TextColor } from '../Text/AppText';
import { createStyles } from './Settings.styles';

type Props = Pick<TouchableProps, 'disabled' | 'onPress'> & {
  icon: LucideIcon;
  label: string;
  hint?: string;
  hintColor?: TextColor;
  isBusy?: boolean;
  /** True while the row's page fills the detail pane. */
  isSelected?: boolean;
};

export const SettingsLink = ({
  icon,
  label,
  hint,
  isBusy,
  isSelected,
  hintColor = isSelected ? 'primary' : 'muted',
  ...touchableProps
}: Props) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      accessibilityHint={hint}
      accessibilityState={{ busy: isBusy, selected: isSelected }}
      style={[styles.cell, styles.link, isSelected && styles.selected]}
    >
      <Icon icon={icon} color="primary" />
      <Column gap="none" fills>
        <AppText variant="row">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" color={hintColor}>
            {hint}
          </AppText>
        )}
      </Column>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.muted} />
      ) : (
        <Icon icon={ChevronRight} />
      )}
    </Touchable>
  );
};

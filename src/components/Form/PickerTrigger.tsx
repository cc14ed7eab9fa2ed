import type { LucideIcon } from 'lucide-react-native';
import { Keyboard } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { AppText } from '../Text/AppText';
import { createStyles } from './Field.styles';

type Props = {
  label: string;
  icon: LucideIcon;
  /** Null shows `placeholder`. */
  valueText: string | null;
  placeholder: string;
  isInvalid?: boolean;
  onPress: () => void;
};

/** A button that looks like a field and shows the value of the picker that it opens. */
export const PickerTrigger = ({
  label,
  icon,
  valueText,
  placeholder,
  isInvalid,
  onPress,
}: Props) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={valueText === null ? label : `${label}: ${valueText}`}
      style={[styles.box, styles.pickerButton, isInvalid && styles.invalid]}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <Icon icon={icon} size="sm" />
      <AppText variant="input" color={valueText === null ? 'muted' : 'text'}>
        {valueText ?? placeholder}
      </AppText>
    </Touchable>
  );
};

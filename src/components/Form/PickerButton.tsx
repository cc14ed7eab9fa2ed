import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import { useStyles } from '../../hooks/useStyles';
import type { DatePickerProps } from '../../services/datePicker/DatePicker';
import { Touchable } from '../Button/Touchable';
import { Icon } from '../Icon/Icon';
import { AppText } from '../Text/AppText';
import { createStyles } from './Field.styles';

type Props = Pick<DatePickerProps, 'label' | 'mode' | 'value'> & {
  /** Shows a prompt instead of `value`, which then only seeds the picker. */
  isUnset?: boolean;
  isInvalid?: boolean;
  onChange: (value: number) => void;
};

/** Shows a date (`DayNumber`) or a time (`MinuteOfDay`) and opens the system picker. */
export const PickerButton = ({
  label,
  mode,
  value,
  isUnset,
  isInvalid,
  onChange,
}: Props) => {
  const styles = useStyles(createStyles);
  const { DatePicker } = useServices();
  const { t, language, formatDay, formatMinute } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDay(value) : formatMinute(value);

  const openPicker = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  const handleConfirm = (pickedValue: number) => {
    setIsOpen(false);
    onChange(pickedValue);
  };

  return (
    <>
      <Touchable
        aria-label={isUnset ? label : `${label}: ${valueText}`}
        onPress={openPicker}
        style={[styles.box, styles.pickerButton, isInvalid && styles.invalid]}
      >
        <Icon icon={mode === 'date' ? CalendarIcon : ClockIcon} size="sm" />
        <AppText variant="input" color={isUnset ? 'muted' : 'text'}>
          {isUnset ? t(`common.${mode}`) : valueText}
        </AppText>
      </Touchable>
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value}
          label={label}
          language={language}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

import CalendarIcon from 'lucide-react-native/icons/calendar';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useServices } from '../../hooks/useServices';
import type { DatePickerProps } from '../../services/datePicker/DatePicker';
import { PickerTrigger } from './PickerTrigger';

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
  const { DatePicker } = useServices();
  const { t, language, formatDay, formatMinute } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = mode === 'date' ? formatDay(value) : formatMinute(value);

  const handleConfirm = (pickedValue: number) => {
    setIsOpen(false);
    onChange(pickedValue);
  };

  return (
    <>
      <PickerTrigger
        label={label}
        icon={mode === 'date' ? CalendarIcon : ClockIcon}
        valueText={isUnset ? null : valueText}
        placeholder={t(`common.${mode}`)}
        isInvalid={isInvalid}
        onPress={() => setIsOpen(true)}
      />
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

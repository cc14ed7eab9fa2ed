import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from './DatePicker';
import { fromPickerDate, getPickerOptions } from './pickerDate';

/** Opens the system dialog, which follows the device's language. */
export const AndroidDatePicker = ({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DatePickerProps) => {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  // Not a dependency: a new `value` must not reset the open dialog.
  const getInitialValue = useEffectEvent(() => value);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getPickerOptions(mode, getInitialValue()),
      is24Hour: true,
      onValueChange: (_, date) => handleConfirm(fromPickerDate(mode, date)),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
};

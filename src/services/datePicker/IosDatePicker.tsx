import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog/Dialog';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useTheme } from '../../hooks/useTheme';
import type { Language } from '../../types/settings';
import type { DatePickerProps } from './DatePicker';
import { styles } from './IosDatePicker.styles';
import { fromPickerDate, getPickerOptions } from './pickerDate';

/** Both locales use the 24-hour clock, as the rest of the app does. */
const PICKER_LOCALES: Record<Language, string> = {
  en: 'en-GB',
  zh: 'zh-Hans-CN',
};

/** The iOS picker is an inline view, so a dialog supplies Cancel and Done. */
export const IosDatePicker = ({
  mode,
  value,
  label,
  language,
  onConfirm,
  onDismiss,
}: DatePickerProps) => {
  const { t } = useLocalizer();
  const { isDark } = useTheme();
  const options = getPickerOptions(mode, value);
  const [selectedDate, setSelectedDate] = useState(options.value);
  const confirmSelection = () => onConfirm(fromPickerDate(mode, selectedDate));

  return (
    <Dialog
      title={label}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), variant: 'plain', onPress: onDismiss },
        { label: t('common.done'), onPress: confirmSelection },
      ]}
    >
      <DateTimePicker
        {...options}
        testID="date-picker"
        value={selectedDate}
        display="spinner"
        locale={PICKER_LOCALES[language]}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_, date) => setSelectedDate(date)}
      />
    </Dialog>
  );
};

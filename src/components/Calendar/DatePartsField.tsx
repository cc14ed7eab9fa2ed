import CalendarIcon from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { LunarDate } from '../../types/time';
import { FieldGroup, type FieldGroupProps } from '../Form/FieldGroup';
import { PickerTrigger } from '../Form/PickerTrigger';
import { DatePartsDialog, type DatePartsDialogProps } from './DatePartsDialog';

type Props = FieldGroupProps &
  Pick<DatePartsDialogProps, 'calendar' | 'value' | 'defaultYear'> & {
    /** Null shows a prompt. */
    valueText: string | null;
    onChange: (value: LunarDate) => void;
  };

/** A date field for what the system picker does badly: lunar dates and distant years. */
export const DatePartsField = ({
  label,
  error,
  valueText,
  onChange,
  ...dialogProps
}: Props) => {
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldGroup label={label} error={error}>
      <PickerTrigger
        label={label}
        icon={dialogProps.calendar === 'lunar' ? Moon : CalendarIcon}
        valueText={valueText}
        placeholder={t('common.date')}
        isInvalid={error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePartsDialog
          {...dialogProps}
          label={label}
          onConfirm={value => {
            setIsOpen(false);
            onChange(value);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldGroup>
  );
};

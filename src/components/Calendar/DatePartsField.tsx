import CalendarIcon from 'lucide-react-native/icons/calendar';
import Moon from 'lucide-react-native/icons/moon';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useStyles } from '../../hooks/useStyles';
import type { LunarDate } from '../../types/time';
import { Touchable } from '../Button/Touchable';
import { createStyles } from '../Form/Field.styles';
import { FieldGroup, type FieldGroupProps } from '../Form/FieldGroup';
import { Icon } from '../Icon/Icon';
import { AppText } from '../Text/AppText';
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
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldGroup label={label} error={error}>
      <Touchable
        aria-label={valueText === null ? label : `${label}: ${valueText}`}
        style={[
          styles.box,
          styles.pickerButton,
          error !== undefined && styles.invalid,
        ]}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <Icon
          icon={dialogProps.calendar === 'lunar' ? Moon : CalendarIcon}
          size="sm"
        />
        <AppText variant="input" color={valueText === null ? 'muted' : 'text'}>
          {valueText ?? t('common.date')}
        </AppText>
      </Touchable>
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

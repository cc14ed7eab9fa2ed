import { useState } from 'react';
import { Dialog } from '../../src/components/Dialog/Dialog';
import { toIsoDate } from '../../src/domain/time/dayNumber';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { useLocalizer } from '../../src/hooks/useLocalizer';
import { useTheme } from '../../src/hooks/useTheme';
import type { DatePickerProps } from '../../src/services/datePicker/DatePicker';

export const BrowserDatePicker = ({
  mode,
  value,
  label,
  onConfirm,
  onDismiss,
}: DatePickerProps) => {
  const { t, formatMinute } = useLocalizer();
  const { isDark } = useTheme();
  const [pickedValue, setPickedValue] = useState(value);
  const unitMs = mode === 'date' ? DAY_MS : MINUTE_MS;
  return (
    <Dialog
      title={label}
      onDismiss={onDismiss}
      actions={[
        { label: t('common.cancel'), variant: 'plain', onPress: onDismiss },
        {
          label: t('common.ok'),
          disabled: Number.isNaN(pickedValue),
          onPress: () => onConfirm(pickedValue),
        },
      ]}
    >
      <input
        className={isDark ? 'picker dark' : 'picker'}
        type={mode}
        aria-label={label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        defaultValue={mode === 'date' ? toIsoDate(value) : formatMinute(value)}
        onChange={event => setPickedValue(event.target.valueAsNumber / unitMs)}
      />
    </Dialog>
  );
};

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { DATE_PART_OPTIONS } from '../../../components/Calendar/datePartOptions';
import { OptionGrid } from '../../../components/Calendar/OptionGrid';
import { YearGrid } from '../../../components/Calendar/YearGrid';
import { Dialog } from '../../../components/Dialog/Dialog';
import { Stepper } from '../../../components/Form/Stepper';
import {
  FIRST_TABLE_YEAR,
  LAST_TABLE_YEAR,
} from '../../../domain/calendar/lunar';
import type { YearMonth } from '../../../domain/calendar/monthGrid';
import { useLocalizer } from '../../../hooks/useLocalizer';

type Props = {
  value: YearMonth;
  onConfirm: (value: YearMonth) => void;
  onDismiss: () => void;
};

export const MonthPickerDialog = ({ value, onConfirm, onDismiss }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { listMonths, formatMonth } = DATE_PART_OPTIONS.gregorian;
  const [year, setYear] = useState(value.year);
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  return (
    <Dialog
      title={t('calendar.grid.chooseMonth')}
      actions={[
        { label: t('common.cancel'), variant: 'plain', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      {isChoosingYear ? (
        <YearGrid
          initialYear={year}
          selectedYear={year}
          onSelect={selectedYear => {
            setYear(selectedYear);
            setIsChoosingYear(false);
          }}
        />
      ) : (
        <>
          <Stepper
            previous={{
              label: t('calendar.picker.previousYear'),
              disabled: year <= FIRST_TABLE_YEAR,
              onPress: () => setYear(year - 1),
            }}
            next={{
              label: t('calendar.picker.nextYear'),
              disabled: year >= LAST_TABLE_YEAR,
              onPress: () => setYear(year + 1),
            }}
          >
            <Button
              label={t('calendar.year', { year })}
              aria-label={`${t('calendar.picker.year')}: ${year}`}
              icon={ChevronDown}
              variant="plain"
              onPress={() => setIsChoosingYear(true)}
            />
          </Stepper>
          <OptionGrid
            label={t('calendar.picker.month')}
            options={listMonths(year)}
            columnCount={3}
            getLabel={month => formatMonth(month, localizer)}
            isSelected={({ month }) =>
              year === value.year && month === value.month
            }
            onSelect={onConfirm}
          />
        </>
      )}
    </Dialog>
  );
};

import { useState } from 'react';
import { useLocalizer } from '../../hooks/useLocalizer';
import type { CalendarSystem } from '../../types/countdown';
import type { LunarDate } from '../../types/time';
import { listIntegers } from '../../utils/numbers';
import { Dialog } from '../Dialog/Dialog';
import { Chip } from '../Form/Chip';
import { Column, Row } from '../Layout/Flex';
import { DATE_PART_OPTIONS } from './datePartOptions';
import { styles } from './DatePartsDialog.styles';
import { OptionGrid } from './OptionGrid';
import { YearGrid } from './YearGrid';

type Step = 'year' | 'month' | 'day';

export type DatePartsDialogProps = {
  label: string;
  calendar: CalendarSystem;
  /** The fields of a date in `calendar`. */
  value: LunarDate | null;
  /** Where the list of years opens while there is no value. */
  defaultYear: number;
  onConfirm: (value: LunarDate) => void;
  onDismiss: () => void;
};

/** Picks a year, a month and a day in turn, offering only dates that exist. */
export const DatePartsDialog = ({
  label,
  calendar,
  value,
  defaultYear,
  onConfirm,
  onDismiss,
}: DatePartsDialogProps) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { listMonths, formatMonth, formatDayOfMonth } =
    DATE_PART_OPTIONS[calendar];
  const [step, setStep] = useState<Step>('year');
  const [parts, setParts] = useState<Partial<LunarDate>>(value ?? {});
  const { year } = parts;
  const months = year === undefined ? [] : listMonths(year);
  const selectedMonth = months.find(
    ({ month, isLeapMonth }) =>
      month === parts.month && isLeapMonth === parts.isLeapMonth,
  );

  const completeStep = (changes: Partial<LunarDate>, nextStep: Step) => {
    setParts({ ...parts, ...changes });
    setStep(nextStep);
  };

  const renderStepChip = (
    chipStep: Step,
    isEnabled: boolean,
    text?: string,
  ) => (
    <Chip
      grows
      role="radio"
      label={text ?? t(`calendar.picker.${chipStep}`)}
      aria-label={text && `${t(`calendar.picker.${chipStep}`)}: ${text}`}
      isSelected={step === chipStep}
      disabled={!isEnabled}
      onPress={() => setStep(chipStep)}
    />
  );

  return (
    <Dialog
      title={label}
      actions={[
        { label: t('common.cancel'), variant: 'plain', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      <Row wraps role="radiogroup" aria-label={t('calendar.picker.step')}>
        {renderStepChip('year', true, year?.toString())}
        {renderStepChip(
          'month',
          months.length > 0,
          selectedMonth && formatMonth(selectedMonth, localizer),
        )}
        {renderStepChip('day', selectedMonth !== undefined)}
      </Row>
      <Column style={styles.step}>
        {step === 'year' && (
          <YearGrid
            initialYear={year ?? defaultYear}
            selectedYear={year}
            onSelect={newYear => completeStep({ year: newYear }, 'month')}
          />
        )}
        {step === 'month' && (
          <OptionGrid
            label={t('calendar.picker.month')}
            options={months}
            columnCount={3}
            getLabel={month => formatMonth(month, localizer)}
            isSelected={month => month === selectedMonth}
            onSelect={({ month, isLeapMonth }) =>
              completeStep({ month, isLeapMonth }, 'day')
            }
          />
        )}
        {step === 'day' && selectedMonth && (
          <OptionGrid
            label={t('calendar.picker.day')}
            options={listIntegers(1, selectedMonth.length)}
            columnCount={5}
            getLabel={day => formatDayOfMonth(day, localizer)}
            isSelected={day => day === parts.day}
            onSelect={day =>
              onConfirm({
                year: selectedMonth.year,
                month: selectedMonth.month,
                isLeapMonth: selectedMonth.isLeapMonth,
                day,
              })
            }
          />
        )}
      </Column>
    </Dialog>
  );
};

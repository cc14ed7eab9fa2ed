import { useState } from 'react';
import { FIRST_TABLE_YEAR, LAST_TABLE_YEAR } from '../../domain/calendar/lunar';
import { useLocalizer } from '../../hooks/useLocalizer';
import { clampNumber, listIntegers } from '../../utils/numbers';
import { Stepper } from '../Form/Stepper';
import { AppText } from '../Text/AppText';
import { OptionGrid } from './OptionGrid';

const YEARS_PER_PAGE = 20;

type Props = {
  /** Chooses the first page. */
  initialYear: number;
  selectedYear: number | undefined;
  onSelect: (year: number) => void;
};

const getPageStart = (year: number) =>
  Math.floor(
    clampNumber(year, FIRST_TABLE_YEAR, LAST_TABLE_YEAR) / YEARS_PER_PAGE,
  ) * YEARS_PER_PAGE;

export const YearGrid = ({ initialYear, selectedYear, onSelect }: Props) => {
  const { t } = useLocalizer();
  const [firstYear, setFirstYear] = useState(getPageStart(initialYear));
  const lastYear = Math.min(firstYear + YEARS_PER_PAGE - 1, LAST_TABLE_YEAR);
  return (
    <>
      <Stepper
        previous={{
          label: t('calendar.picker.earlierYears'),
          disabled: firstYear <= FIRST_TABLE_YEAR,
          onPress: () => setFirstYear(firstYear - YEARS_PER_PAGE),
        }}
        next={{
          label: t('calendar.picker.laterYears'),
          disabled: lastYear >= LAST_TABLE_YEAR,
          onPress: () => setFirstYear(firstYear + YEARS_PER_PAGE),
        }}
      >
        <AppText variant="section">{`${firstYear} – ${lastYear}`}</AppText>
      </Stepper>
      <OptionGrid
        label={t('calendar.picker.year')}
        options={listIntegers(firstYear, lastYear)}
        columnCount={4}
        getLabel={String}
        isSelected={year => year === selectedYear}
        onSelect={onSelect}
      />
    </>
  );
};

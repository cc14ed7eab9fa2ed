import { useCallback } from 'react';
import { parseDate, type DateError } from '../../domain/calculators/dateInput';
import { containsDay } from '../../domain/calendar/dayRange';
import {
  getDefaultDayOfMonth,
  GRID_RANGE,
  type YearMonth,
} from '../../domain/calendar/monthGrid';
import { toDateParts } from '../../domain/time/dayNumber';
import { addMonths } from '../../domain/time/months';
import { useLinkedState } from '../../hooks/useLinkedState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { readTextParam } from '../../navigation/readTextParam';
import type { DayNumber } from '../../types/time';

type Selection = { selectedDay: DayNumber; linkError: DateError | null };

const readSelection = (
  params: object | undefined,
  today: DayNumber,
): Selection => {
  const monthText = readTextParam(params, 'month');
  const dayText = readTextParam(params, 'day');
  if (monthText === undefined) {
    return { selectedDay: today, linkError: null };
  }
  const day = parseDate(`${monthText}-${dayText ?? 1}`, GRID_RANGE);
  if (!day.ok) {
    return { selectedDay: today, linkError: day.error };
  }
  const selectedDay =
    dayText === undefined
      ? getDefaultDayOfMonth(toDateParts(day.value), today)
      : day.value;
  return { selectedDay, linkError: null };
};

/** The selected day, which also determines the visible month. */
export const useDaySelection = () => {
  const { today } = useLocalizer();
  const [selection, updateSelection] = useLinkedState(params =>
    readSelection(params, today),
  );

  const selectDay = useCallback(
    (selectedDay: DayNumber) => {
      if (containsDay(GRID_RANGE, selectedDay)) {
        updateSelection({ selectedDay, linkError: null });
      }
    },
    [updateSelection],
  );
  const selectMonth = (month: YearMonth) =>
    selectDay(getDefaultDayOfMonth(month, today));
  const stepMonth = (monthCount: number) =>
    selectMonth(toDateParts(addMonths(selection.selectedDay, monthCount)));

  return { ...selection, selectDay, selectMonth, stepMonth };
};

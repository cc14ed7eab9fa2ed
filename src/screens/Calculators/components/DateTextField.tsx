import { DateField } from '../../../components/Form/DateField';
import {
  GREGORIAN_RANGE,
  type DateError,
} from '../../../domain/calculators/dateInput';
import { toIsoDate } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatDateError } from '../../../i18n/describeCalendar';
import type { Result } from '../../../types/result';
import type { DayNumber, IsoDate } from '../../../types/time';

type Props = {
  label: string;
  /** The outcome of parsing the field's text; null while it has none. */
  day: Result<DayNumber, DateError> | null;
  onChange: (text: IsoDate) => void;
};

/** A date field whose value can come from a link, and so can be invalid. */
export const DateTextField = ({ label, day, onChange }: Props) => {
  const localizer = useLocalizer();
  return (
    <DateField
      label={label}
      value={day?.ok ? day.value : null}
      error={
        day?.ok === false
          ? formatDateError(day.error, GREGORIAN_RANGE, localizer)
          : undefined
      }
      onChange={pickedDay => onChange(toIsoDate(pickedDay))}
    />
  );
};

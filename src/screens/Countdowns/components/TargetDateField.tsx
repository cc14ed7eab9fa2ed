import { DatePartsField } from '../../../components/Calendar/DatePartsField';
import { DateField } from '../../../components/Form/DateField';
import { showErrorToast } from '../../../components/Toast/showToast';
import { fromLunarDate, toLunarDate } from '../../../domain/calendar/lunar';
import type { CountdownDraft } from '../../../domain/countdown/countdownDraft';
import {
  fromIsoDate,
  toDateParts,
  toIsoDate,
} from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatLunarDateWithYear } from '../../../i18n/describeCalendar';
import type { FieldError } from '../../../types/fieldError';
import type { IsoDate, LunarDate } from '../../../types/time';

type Props = {
  draft: CountdownDraft;
  error: FieldError | undefined;
  onChange: (targetDate: IsoDate) => void;
};

/** Edits the one stored Gregorian date through the draft's calendar. */
export const TargetDateField = ({ draft, error, onChange }: Props) => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const label = t('countdowns.editor.targetDate');
  const targetDay =
    draft.targetDate === null ? null : fromIsoDate(draft.targetDate);

  if (draft.calendar === 'gregorian') {
    return (
      <DateField
        label={label}
        error={error}
        value={targetDay}
        onChange={day => onChange(toIsoDate(day))}
      />
    );
  }

  const handleLunarChange = (date: LunarDate) => {
    const day = fromLunarDate(date);
    if (day === null) {
      showErrorToast(t('common.errors.unsupportedDate'));
    } else {
      onChange(toIsoDate(day));
    }
  };

  const lunarDate = targetDay === null ? null : toLunarDate(targetDay);
  return (
    <DatePartsField
      label={label}
      error={error}
      calendar="lunar"
      value={lunarDate}
      valueText={lunarDate && formatLunarDateWithYear(lunarDate, localizer)}
      defaultYear={toDateParts(today).year}
      onChange={handleLunarChange}
    />
  );
};

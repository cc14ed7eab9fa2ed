import { DatePartsField } from '../../../components/Calendar/DatePartsField';
import { SwitchRow } from '../../../components/Form/SwitchRow';
import {
  readBirthDate,
  type BirthError,
  type BirthInput,
} from '../../../domain/calculators/birthInput';
import { LUNAR_RANGE } from '../../../domain/calendar/lunar';
import { toDateParts, toDayNumber } from '../../../domain/time/dayNumber';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDateError,
  formatLunarDateWithYear,
} from '../../../i18n/describeCalendar';
import type { Localizer } from '../../../i18n/localizer';
import type { LunarDate } from '../../../types/time';

/** The list of years opens at this age, within two pages of most birth years. */
const DEFAULT_AGE = 35;

type Props = {
  input: BirthInput;
  error: BirthError | undefined;
  onChange: (changes: Partial<BirthInput>) => void;
};

const formatBirthDate = (
  date: LunarDate,
  isLunar: boolean,
  localizer: Localizer,
) =>
  isLunar
    ? formatLunarDateWithYear(date, localizer)
    : localizer.formatDay(toDayNumber(date.year, date.month, date.day));

const formatBirthError = (
  error: BirthError,
  dateText: string | null,
  localizer: Localizer,
) =>
  error === 'invalidDate' || error === 'outOfRange'
    ? formatDateError(error, LUNAR_RANGE, localizer)
    : localizer.t(`calculators.age.errors.${error}`, { date: dateText ?? '' });

export const BirthFields = ({ input, error, onChange }: Props) => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const date = readBirthDate(input);
  const dateText =
    date && error !== 'invalidDate'
      ? formatBirthDate(date, input.isLunar, localizer)
      : null;
  return (
    <>
      <DatePartsField
        label={t('calculators.age.birthDate')}
        error={error && formatBirthError(error, dateText, localizer)}
        calendar={input.isLunar ? 'lunar' : 'gregorian'}
        value={date}
        valueText={dateText}
        defaultYear={toDateParts(today).year - DEFAULT_AGE}
        onChange={({ year, month, day, isLeapMonth }) =>
          onChange({ birthText: `${year}-${month}-${day}`, isLeapMonth })
        }
      />
      <SwitchRow
        label={t('calculators.age.isLunar')}
        hint={t('calculators.age.isLunarHint')}
        value={input.isLunar}
        onChange={isLunar => onChange({ isLunar })}
      />
      {input.isLunar && (
        <SwitchRow
          label={t('calculators.age.isLeapMonth')}
          value={input.isLeapMonth}
          onChange={isLeapMonth => onChange({ isLeapMonth })}
        />
      )}
    </>
  );
};

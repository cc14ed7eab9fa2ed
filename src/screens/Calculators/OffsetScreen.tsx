import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { EmptyState } from '../../components/Card/EmptyState';
import { ChoiceChips } from '../../components/Form/ChoiceChips';
import { TextField } from '../../components/Form/TextField';
import { Page } from '../../components/Page/Page';
import { GREGORIAN_RANGE, parseDate } from '../../domain/calculators/dateInput';
import {
  calculateDateOffset,
  OFFSET_UNITS,
  type OffsetUnit,
} from '../../domain/calculators/dateOffset';
import {
  OFFSET_DIRECTIONS,
  parseOffsetAmount,
  splitOffsetSign,
} from '../../domain/calculators/offsetInput';
import { toIsoDate } from '../../domain/time/dayNumber';
import { useLinkedState } from '../../hooks/useLinkedState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { formatDateError } from '../../i18n/describeCalendar';
import { readTextParam } from '../../navigation/readTextParam';
import { useToolBack } from '../Tools/useToolBack';
import { DateTextField } from './components/DateTextField';
import { OffsetResult } from './components/OffsetResult';

export const OffsetScreen = () => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const [input, updateInput] = useLinkedState(params => ({
    ...splitOffsetSign(readTextParam(params, 'days')?.trim() ?? '', 'after'),
    fromText: readTextParam(params, 'from') ?? toIsoDate(today),
    unit: 'days' as OffsetUnit,
  }));
  const from = parseDate(input.fromText, GREGORIAN_RANGE);
  const amount = input.amountText.trim() ? parseOffsetAmount(input) : null;
  const offset =
    from.ok && amount?.ok
      ? calculateDateOffset(from.value, amount.value, input.unit)
      : null;
  const rangeError =
    offset?.ok === false
      ? formatDateError(offset.error, GREGORIAN_RANGE, localizer)
      : undefined;

  return (
    <Page
      title={t('tools.Offset.title')}
      onBack={useToolBack()}
      overlap={
        <>
          <DateTextField
            label={t('calculators.startDate')}
            day={from}
            onChange={fromText => updateInput({ fromText })}
          />
          <TextField
            label={t('calculators.offset.amount')}
            inputMode="numeric"
            enterKeyHint="done"
            value={input.amountText}
            error={amount?.ok === false ? amount.error : rangeError}
            onChangeText={text =>
              updateInput(splitOffsetSign(text, input.direction))
            }
            unitControl={
              <ChoiceChips
                label={t('calculators.offset.direction')}
                options={OFFSET_DIRECTIONS}
                getLabel={direction => t(`calculators.offset.${direction}`)}
                selected={input.direction}
                onSelect={direction => updateInput({ direction })}
              />
            }
          />
          <ChoiceChips
            label={t('calculators.offset.unit')}
            options={OFFSET_UNITS}
            getLabel={unit => t(`calculators.offset.${unit}`)}
            selected={input.unit}
            onSelect={unit => updateInput({ unit })}
          />
        </>
      }
    >
      {offset?.ok ? (
        <OffsetResult {...offset.value} />
      ) : (
        <EmptyState
          icon={CalendarPlus}
          title={t('calculators.offset.emptyTitle')}
          hint={t('calculators.offset.emptyHint')}
        />
      )}
    </Page>
  );
};

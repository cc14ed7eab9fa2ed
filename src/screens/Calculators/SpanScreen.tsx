import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { EmptyState } from '../../components/Card/EmptyState';
import { SwitchRow } from '../../components/Form/SwitchRow';
import { Page } from '../../components/Page/Page';
import { GREGORIAN_RANGE, parseDate } from '../../domain/calculators/dateInput';
import { calculateDateSpan } from '../../domain/calculators/dateSpan';
import { toIsoDate } from '../../domain/time/dayNumber';
import { useLinkedState } from '../../hooks/useLinkedState';
import { useLocalizer } from '../../hooks/useLocalizer';
import { readTextParam } from '../../navigation/readTextParam';
import { useToolBack } from '../Tools/useToolBack';
import { DateTextField } from './components/DateTextField';
import { SpanResult } from './components/SpanResult';

export const SpanScreen = () => {
  const { t, today } = useLocalizer();
  const [input, updateInput] = useLinkedState(params => ({
    fromText: readTextParam(params, 'from') ?? toIsoDate(today),
    toText: readTextParam(params, 'to'),
    includesEnd: false,
  }));
  const from = parseDate(input.fromText, GREGORIAN_RANGE);
  const to = input.toText ? parseDate(input.toText, GREGORIAN_RANGE) : null;

  return (
    <Page
      title={t('tools.Span.title')}
      onBack={useToolBack()}
      overlap={
        <>
          <DateTextField
            label={t('calculators.startDate')}
            day={from}
            onChange={fromText => updateInput({ fromText })}
          />
          <DateTextField
            label={t('calculators.span.endDate')}
            day={to}
            onChange={toText => updateInput({ toText })}
          />
          <SwitchRow
            label={t('calculators.span.includeEnd')}
            value={input.includesEnd}
            onChange={includesEnd => updateInput({ includesEnd })}
          />
        </>
      }
    >
      {from.ok && to?.ok ? (
        <SpanResult
          span={calculateDateSpan(from.value, to.value, input.includesEnd)}
        />
      ) : (
        <EmptyState
          icon={CalendarRange}
          title={t('calculators.span.emptyTitle')}
          hint={t('calculators.span.emptyHint')}
        />
      )}
    </Page>
  );
};

import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { Fragment } from 'react';
import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { Callout } from '../../../components/Status/Callout';
import { AppText } from '../../../components/Text/AppText';
import type { DateSpan } from '../../../domain/calculators/dateSpan';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatCalendarDuration } from '../../../i18n/describeCalendar';
import { MISSING_SCHEDULES } from '../../../types/holiday';
import {
  MissingScheduleNote,
  NEAREST_PUBLISHED_YEARS,
} from './MissingScheduleNote';

export const SpanResult = ({ span }: { span: DateSpan }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { duration, workingDayCounts } = span;
  const weeksText = t('calculators.units.weeks', { count: span.weekCount });
  const remainderText = t('calendar.days', { count: span.remainderDayCount });
  return (
    <Card aria-live="polite" collapsable={false}>
      <AppText variant="display" color="primary" isCentered>
        {t('calendar.days', { count: span.dayCount })}
      </AppText>
      {span.isSwapped && (
        <Callout
          icon={ArrowLeftRight}
          tone="primary"
          message={t('calculators.span.swapped')}
        />
      )}
      <InfoRow
        label={t('calculators.span.inWeeks')}
        value={`${weeksText} ${remainderText}`}
      />
      {duration.years + duration.months > 0 && (
        <InfoRow
          label={t('calculators.span.inMonths')}
          value={formatCalendarDuration(duration, localizer)}
        />
      )}
      {(workingDayCounts.published !== null || span.dayCount === 0) && (
        <InfoRow
          label={t('calculators.workingDays')}
          value={String(workingDayCounts.published ?? 0)}
        />
      )}
      {MISSING_SCHEDULES.filter(
        coverage => workingDayCounts[coverage] !== null,
      ).map(coverage => (
        <Fragment key={coverage}>
          <InfoRow
            label={t(`calculators.span.${coverage}`, {
              year: NEAREST_PUBLISHED_YEARS[coverage],
            })}
            value={String(workingDayCounts[coverage])}
          />
          <MissingScheduleNote coverage={coverage} />
        </Fragment>
      ))}
    </Card>
  );
};

import { useState } from 'react';
import { Card } from '../../../components/Card/Card';
import { InfoRow } from '../../../components/Card/InfoRow';
import { Stepper } from '../../../components/Form/Stepper';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { findLongestBreaks } from '../../../domain/calculators/leavePlan';
import {
  containsDay,
  countDays,
  mergeIntoRanges,
} from '../../../domain/calendar/dayRange';
import { useLocalizer } from '../../../hooks/useLocalizer';
import {
  formatDayLines,
  formatDayRange,
  formatHolidayNames,
} from '../../../i18n/describeCalendar';
import type { HolidayPeriod } from '../../../types/holiday';
import { DayStrip } from './DayStrip';

type Props = { period: HolidayPeriod; leaveDayCount: number };

export const LeavePlanCard = ({ period, leaveDayCount }: Props) => {
  const localizer = useLocalizer();
  const { t, today } = localizer;
  const [chosenIndex, setChosenIndex] = useState(0);
  const plans = findLongestBreaks(period, leaveDayCount, today);
  const index = Math.min(chosenIndex, plans.length - 1);
  const plan = plans[index];
  const name = formatHolidayNames(period.holidays, localizer);
  const workedDays = period.makeUpDays.filter(
    day => day >= today && !containsDay(plan, day),
  );

  return (
    <Card role="group" aria-label={name}>
      <Column gap="none">
        <Row>
          <Column fills>
            <AppText role="heading" variant="section">
              {name}
            </AppText>
          </Column>
          <AppText variant="title" color="primary">
            {t('calculators.leave.breakLength', { count: countDays(plan) })}
          </AppText>
        </Row>
        <AppText color="muted">{formatDayRange(plan, localizer)}</AppText>
      </Column>
      <DayStrip plan={plan} />
      {plans.length > 1 && (
        <Stepper
          previous={{
            label: t('calculators.leave.previousOption', { name }),
            disabled: index === 0,
            onPress: () => setChosenIndex(index - 1),
          }}
          next={{
            label: t('calculators.leave.nextOption', { name }),
            disabled: index === plans.length - 1,
            onPress: () => setChosenIndex(index + 1),
          }}
        >
          <AppText variant="label" color="muted">
            {t('calculators.leave.option', {
              position: index + 1,
              total: plans.length,
            })}
          </AppText>
        </Stepper>
      )}
      {plan.leaveDays.length > 0 && (
        <InfoRow
          label={t('calculators.leave.takeLeave')}
          value={mergeIntoRanges(plan.leaveDays)
            .map(range => formatDayRange(range, localizer))
            .join('\n')}
        />
      )}
      {workedDays.length > 0 && (
        <InfoRow
          label={t('calculators.leave.stillWorking')}
          value={formatDayLines(workedDays, localizer)}
        />
      )}
    </Card>
  );
};

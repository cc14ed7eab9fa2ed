import { InfoRow } from '../../../components/Card/InfoRow';
import { Column } from '../../../components/Layout/Flex';
import {
  getPlanDurationMs,
  type PlanTiming,
} from '../../../domain/special/phases';
import { MINUTE_MS } from '../../../domain/time/units';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { formatFinishTime } from '../../../i18n/describeSession';
import { selectNow } from '../../../redux/slices/clockSlice';
import { PhaseBar } from '../components/PhaseBar';

export const PlanPreview = ({ timing }: { timing: PlanTiming }) => {
  const localizer = useLocalizer();
  const { t, formatDuration } = localizer;
  const now = useAppSelector(selectNow);
  const durationMs = getPlanDurationMs(timing);
  const workMs = timing.workMin * timing.cycles * MINUTE_MS;
  return (
    <Column>
      <PhaseBar timing={timing} />
      <InfoRow
        label={t('special.plans.workTime')}
        value={formatDuration(workMs, 'hours')}
      />
      <InfoRow
        label={t('special.plans.totalLength')}
        value={formatDuration(durationMs, 'hours')}
      />
      <InfoRow
        label={t('special.plans.finishingTime')}
        value={formatFinishTime(now + durationMs, localizer)}
      />
    </Column>
  );
};

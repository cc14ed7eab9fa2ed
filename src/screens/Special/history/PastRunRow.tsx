import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { memo } from 'react';
import { Card } from '../../../components/Card/Card';
import { Icon } from '../../../components/Icon/Icon';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { SpecialSession } from '../../../types/special';
import { WorkedTimeRow } from './WorkedTimeRow';

export const PastRunRow = memo(({ session }: { session: SpecialSession }) => {
  const { t, formatDateTime } = useLocalizer();
  const { stoppedEarly } = session;
  const startTime = formatDateTime(session.startedAt);
  return (
    <Card accessible>
      <WorkedTimeRow
        leading={
          <Icon
            icon={stoppedEarly ? CircleStop : CircleCheck}
            color={stoppedEarly ? 'muted' : 'success'}
          />
        }
        title={session.plan.name}
        detail={
          stoppedEarly
            ? `${startTime} · ${t('special.summary.stopped')}`
            : startTime
        }
        workedSec={session.workedSec}
      />
    </Card>
  );
});

import { memo } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card/Card';
import type { PlanTotal } from '../../../domain/special/history';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useStyles } from '../../../hooks/useStyles';
import { createStyles } from './PlanTotalRow.styles';
import { WorkedTimeRow } from './WorkedTimeRow';

type Props = { total: PlanTotal; maxWorkedSec: number };

export const PlanTotalRow = memo(({ total, maxWorkedSec }: Props) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const percent = (100 * total.workedSec) / Math.max(1, maxWorkedSec);
  return (
    <Card accessible>
      <WorkedTimeRow
        title={total.name}
        detail={t('special.history.runs', { count: total.runCount })}
        workedSec={total.workedSec}
      />
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
});

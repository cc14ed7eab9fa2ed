import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { IconButton } from '../../../components/Button/IconButton';
import { ListRow } from '../../../components/Card/ListRow';
import { SwipeRow } from '../../../components/Card/SwipeRow';
import { Column } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import { getPlanDurationMs } from '../../../domain/special/phases';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { usePlanActions } from '../../../hooks/usePlanActions';
import {
  describeTiming,
  formatFinishTime,
} from '../../../i18n/describeSession';
import { RUN_ID } from '../../../navigation/specialDetailIds';
import { selectNow } from '../../../redux/slices/clockSlice';
import type { SpecialPlan } from '../../../types/special';
import { PhaseBar } from '../components/PhaseBar';

type Props = {
  plan: SpecialPlan;
  isSelected: boolean;
  onSelect: (id: string) => void;
};

/** A component of its own, so that the minute tick leaves the rest of the row alone. */
const PlanLength = ({ plan }: { plan: SpecialPlan }) => {
  const localizer = useLocalizer();
  const { t, formatDuration } = localizer;
  const durationMs = getPlanDurationMs(plan);
  const finishAt = useAppSelector(selectNow) + durationMs;
  const duration = formatDuration(durationMs, 'hours');
  const time = formatFinishTime(finishAt, localizer);
  return (
    <AppText variant="label" color="primary">
      {`${t('special.total', { duration })} · ${t('special.endsAt', { time })}`}
    </AppText>
  );
};

export const PlanRow = memo(({ plan, isSelected, onSelect }: Props) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const actions = usePlanActions(plan, () => onSelect(RUN_ID));
  const startAction = {
    icon: Play,
    label: t('special.plans.startNamed', { name: plan.name }),
    onPress: actions.startPlan,
  };
  const deleteAction = {
    icon: Trash,
    label: t('common.delete'),
    onPress: actions.deletePlan,
  };
  const editAction = { label: t('common.edit'), onPress: actions.openEditor };

  return (
    <SwipeRow confirmAction={startAction} deleteAction={deleteAction}>
      <ListRow
        title={plan.name}
        tone={actions.isActive ? 'success' : 'primary'}
        isSelected={isSelected}
        control={
          <IconButton {...startAction} variant="tinted" ignoresDoubleTap />
        }
        gestureActions={[editAction, deleteAction]}
        onPress={() => onSelect(plan.id)}
        onLongPress={actions.openEditor}
      >
        <Column gap="sm">
          <AppText variant="detail" color="muted">
            {describeTiming(plan, localizer)}
          </AppText>
          <PhaseBar timing={plan} />
          {actions.isActive ? (
            <AppText variant="label" color="success">
              {t('special.plans.inProgress')}
            </AppText>
          ) : (
            <PlanLength plan={plan} />
          )}
        </Column>
      </ListRow>
    </SwipeRow>
  );
});

import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Flex';
import { RecordPage } from '../../../components/Page/RecordPage';
import { AppText } from '../../../components/Text/AppText';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { usePlanActions } from '../../../hooks/usePlanActions';
import { describeTiming } from '../../../i18n/describeSession';
import { RUN_ID } from '../../../navigation/specialDetailIds';
import type { SpecialPlan } from '../../../types/special';
import type { DetailPageProps } from '../DetailPageProps';
import { PlanPreview } from './PlanPreview';

export const PlanDetail = ({
  plan,
  onBack,
  onClose,
  onSelect,
}: DetailPageProps & { plan: SpecialPlan }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const openRun = () => onSelect(RUN_ID);
  const actions = usePlanActions(plan, openRun);

  return (
    <RecordPage
      title={t('special.plans.detailTitle')}
      onBack={onBack}
      onEdit={actions.openEditor}
      onDelete={actions.deletePlan}
      onDeleted={onClose}
    >
      <Card>
        <Column gap="xs">
          <AppText variant="title" selectable>
            {plan.name}
          </AppText>
          <AppText color="muted">{describeTiming(plan, localizer)}</AppText>
        </Column>
        <PlanPreview timing={plan} />
      </Card>
      {actions.isActive ? (
        <Button
          label={t('special.plans.openTimer')}
          icon={Timer}
          onPress={openRun}
        />
      ) : (
        <Button
          label={t('special.plans.start')}
          icon={Play}
          ignoresDoubleTap
          onPress={actions.startPlan}
        />
      )}
    </RecordPage>
  );
};

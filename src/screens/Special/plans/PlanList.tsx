import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Timer from 'lucide-react-native/icons/timer';
import { EmptyState } from '../../../components/Card/EmptyState';
import { TileLink } from '../../../components/Card/TileLink';
import { ListPage } from '../../../components/Page/ListPage';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { HISTORY_ID } from '../../../navigation/specialDetailIds';
import type { SpecialPlan } from '../../../types/special';
import { PlanRow } from './PlanRow';

type Props = {
  plans: SpecialPlan[];
  selectedId?: string;
  onSelect: (id: string) => void;
};

export const PlanList = ({ plans, selectedId, onSelect }: Props) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const openEditor = () => navigation.navigate('PlanEditor');

  return (
    <ListPage
      title={t('tools.Special.title')}
      onBack={navigation.goBack}
      overlap={
        <TileLink
          icon={ChartColumn}
          tone="violet"
          title={t('special.history.title')}
          detail={t('special.history.hint')}
          onPress={() => onSelect(HISTORY_ID)}
        />
      }
      addAction={{ label: t('special.plans.add'), onPress: openEditor }}
      items={plans}
      getKey={plan => plan.id}
      renderItem={plan => (
        <PlanRow
          plan={plan}
          isSelected={plan.id === selectedId}
          onSelect={onSelect}
        />
      )}
      emptyState={
        <EmptyState
          icon={Timer}
          title={t('special.plans.emptyTitle')}
          hint={t('special.plans.emptyHint')}
          action={{
            label: t('special.plans.emptyAction'),
            onPress: openEditor,
          }}
        />
      }
    />
  );
};

import { MasterDetail } from '../../components/Layout/MasterDetail';
import { useAppSelector } from '../../hooks/useAppStore';
import { useIsWide } from '../../hooks/useAppWidth';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { HISTORY_ID, RUN_ID } from '../../navigation/specialDetailIds';
import { selectSortedPlans } from '../../redux/selectors/sessions';
import { findById } from '../../utils/collections';
import { HistoryPage } from './history/HistoryPage';
import { PlanDetail } from './plans/PlanDetail';
import { PlanList } from './plans/PlanList';
import { RunPage } from './run/RunPage';

export const SpecialScreen = () => {
  const { selectedId, selectDetail, closeDetail, onDetailBack } =
    useDetailSelection();
  const plans = useAppSelector(selectSortedPlans);
  const isWide = useIsWide();
  const defaultId = plans[0]?.id ?? HISTORY_ID;

  const renderDetail = (id: string | undefined) => {
    const pageProps = {
      onBack: onDetailBack,
      onClose: closeDetail,
      onSelect: selectDetail,
    };
    if (id === RUN_ID) {
      return <RunPage {...pageProps} />;
    }
    if (id === HISTORY_ID) {
      return <HistoryPage onBack={onDetailBack} />;
    }
    const plan = findById(plans, id);
    return plan && <PlanDetail key={plan.id} plan={plan} {...pageProps} />;
  };

  return (
    <MasterDetail
      master={
        <PlanList
          plans={plans}
          selectedId={isWide ? (selectedId ?? defaultId) : undefined}
          onSelect={selectDetail}
        />
      }
      detail={renderDetail(selectedId)}
      defaultDetail={renderDetail(defaultId)}
    />
  );
};

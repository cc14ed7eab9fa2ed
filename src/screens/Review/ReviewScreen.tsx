import Brain from 'lucide-react-native/icons/brain';
import { EmptyState } from '../../components/Card/EmptyState';
import { MasterDetail } from '../../components/Layout/MasterDetail';
import { Page } from '../../components/Page/Page';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDetailSelection } from '../../hooks/useDetailSelection';
import { useLocalizer } from '../../hooks/useLocalizer';
import { selectMemoryItems } from '../../redux/slices/recordSlices';
import { findById } from '../../utils/collections';
import { ReviewDetail } from './components/ReviewDetail';
import { ReviewList } from './components/ReviewList';

export const ReviewScreen = () => {
  const { t } = useLocalizer();
  const { selectedId, selectDetail, closeDetail, onDetailBack } =
    useDetailSelection();
  const item = useAppSelector(state =>
    findById(selectMemoryItems(state), selectedId),
  );
  return (
    <MasterDetail
      master={<ReviewList selectedId={selectedId} onSelect={selectDetail} />}
      detail={
        item && (
          <ReviewDetail
            key={item.id}
            item={item}
            onBack={onDetailBack}
            onDeleted={closeDetail}
          />
        )
      }
      defaultDetail={
        <Page title={t('review.detail.title')}>
          <EmptyState
            icon={Brain}
            title={t('review.empty.selectionTitle')}
            hint={t('review.empty.selectionHint')}
          />
        </Page>
      }
    />
  );
};

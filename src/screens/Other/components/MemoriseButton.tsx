import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import { Button } from '../../../components/Button/Button';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useOpenInTab } from '../../../hooks/useOpenInTab';
import { selectReviewIdsByArticle } from '../../../redux/selectors/articles';
import type { EssaySummary } from '../../../types/article';

/** Creates a review item for `essay`, or opens the active one that it has. */
export const MemoriseButton = ({ essay }: { essay: EssaySummary }) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const openInTab = useOpenInTab();
  const reviewId = useAppSelector(state =>
    selectReviewIdsByArticle(state).get(essay.id),
  );

  const openEditor = () =>
    navigation.navigate('ReviewEditor', {
      prefill: { title: essay.title, articleId: essay.id },
    });

  const openReview = () =>
    openInTab('Review', { id: reviewId, originTab: 'ToolsTab' });

  return (
    <Button
      label={t(reviewId ? 'library.openReview' : 'library.memorise')}
      icon={Brain}
      variant="tinted"
      isCompact
      onPress={reviewId ? openReview : openEditor}
    />
  );
};

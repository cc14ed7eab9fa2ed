import { useNavigation } from '@react-navigation/native';
import type { PendingReview } from '../domain/review/reviewStatus';
import { deleteRecord } from '../redux/thunks/records';
import { answerReview, restartMemoryItem } from '../redux/thunks/reviews';
import type { ReviewResult } from '../types/memoryItem';
import { useChangeRunner } from './useChangeRunner';
import { useLocalizer } from './useLocalizer';

export const useReviewActions = (id: string) => {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { runUndoableChange } = useChangeRunner();
  return {
    openEditor: () => navigation.navigate('ReviewEditor', { id }),
    answerReview: (review: PendingReview, result: ReviewResult) =>
      runUndoableChange(
        answerReview(review, result),
        t(`review.notices.${result}`),
      ),
    restartItem: () =>
      runUndoableChange(restartMemoryItem(id), t('review.notices.restarted')),
    deleteItem: () =>
      runUndoableChange(deleteRecord('memoryItems', id), t('common.deleted')),
  };
};

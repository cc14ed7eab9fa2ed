import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { PendingReview } from '../../../domain/review/reviewStatus';
import {
  getSessionProgress,
  type SessionOutcome,
} from '../../../domain/review/sessionProgress';
import type { RecordChange } from '../../../domain/vip/freeLimits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useChangeRunner } from '../../../hooks/useChangeRunner';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectReviewGroups } from '../../../redux/selectors/reviews';
import { selectMemoryItems } from '../../../redux/slices/recordSlices';
import { undoChange } from '../../../redux/thunks/records';
import { answerReview } from '../../../redux/thunks/reviews';
import type { ReviewResult } from '../../../types/memoryItem';
import { findById } from '../../../utils/collections';

type Answer = { result: ReviewResult; change: RecordChange<'memoryItems'> };

/** Each answer is saved at once, so leaving the screen loses nothing. */
export const useReviewSession = () => {
  const { t } = useLocalizer();
  const { runChange } = useChangeRunner();
  const { due } = useAppSelector(selectReviewGroups);
  const [outcomes, setOutcomes] = useState(new Map<string, SessionOutcome>());
  const [lastAnswer, setLastAnswer] = useState<Answer | null>(null);
  const storedItem = useAppSelector(state =>
    findById(selectMemoryItems(state), lastAnswer?.change.id),
  );

  const recordOutcome = ({ item }: PendingReview, outcome: SessionOutcome) =>
    setOutcomes(current => new Map(current).set(item.id, outcome));

  const saveAnswer = async (review: PendingReview, result: ReviewResult) => {
    recordOutcome(review, result);
    const saved = await runChange(answerReview(review, result));
    if (saved.ok) {
      setLastAnswer({ result, change: saved.value });
      AccessibilityInfo.announceForAccessibility(t(`review.notices.${result}`));
    }
  };

  return {
    ...getSessionProgress(due, outcomes),
    undoableAnswer: lastAnswer?.change.after === storedItem ? lastAnswer : null,
    saveAnswer,
    undoAnswer: ({ change }: Answer) => runChange(undoChange(change)),
    skipReview: (review: PendingReview) => recordOutcome(review, 'skipped'),
  };
};

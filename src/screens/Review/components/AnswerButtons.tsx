import { Button } from '../../../components/Button/Button';
import { Column, Row } from '../../../components/Layout/Flex';
import { AppText } from '../../../components/Text/AppText';
import {
  listReviewOutcomes,
  type PendingReview,
} from '../../../domain/review/reviewStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectNow } from '../../../redux/slices/clockSlice';
import type { ReviewResult } from '../../../types/memoryItem';
import { styles } from './AnswerButtons.styles';

type Props = {
  review: PendingReview;
  onAnswer: (review: PendingReview, result: ReviewResult) => void;
};

/** Forgot and Reviewed, each above the due time that it would give. */
export const AnswerButtons = ({ review, onAnswer }: Props) => {
  const { t, formatDateTime } = useLocalizer();
  const now = useAppSelector(selectNow);
  const finalOutcome = review.isExtra ? 'staysFinished' : 'finishes';
  return (
    <Row gap="md" style={styles.answers}>
      {listReviewOutcomes(review, now).map(({ result, nextDueAt }) => {
        const caption =
          nextDueAt === null
            ? t(`review.outcomes.${finalOutcome}`)
            : t('review.outcomes.next', { time: formatDateTime(nextDueAt) });
        return (
          <Column key={result} gap="sm" fills>
            <Button
              label={t(`review.results.${result}`)}
              variant={result === 'reviewed' ? 'filled' : 'outlined'}
              accessibilityHint={caption}
              ignoresDoubleTap
              onPress={() => onAnswer(review, result)}
            />
            <AppText variant="detail" color="muted" isCentered>
              {caption}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
};

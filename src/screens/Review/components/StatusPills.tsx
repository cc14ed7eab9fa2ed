import { Row } from '../../../components/Layout/Flex';
import { REVIEW_TONES } from '../../../components/Review/reviewTones';
import { Pill } from '../../../components/Status/Pill';
import { STAGE_COUNT } from '../../../domain/review/curve';
import type { ReviewStatus } from '../../../domain/review/reviewStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeReviewStatus } from '../../../i18n/describeReview';
import { selectNow } from '../../../redux/slices/clockSlice';

export const StatusPills = ({ status }: { status: ReviewStatus }) => {
  const localizer = useLocalizer();
  const { t } = localizer;
  const now = useAppSelector(selectNow);
  const { group, item, isExtra } = status;
  return (
    <Row wraps>
      <Pill
        label={describeReviewStatus(status, now, localizer)}
        tone={REVIEW_TONES[group]}
      />
      {isExtra && <Pill label={t('review.status.extra')} tone="violet" />}
      {!isExtra && group !== 'finished' && (
        <Pill
          label={t('review.status.nextStage', {
            stage: item.stage + 1,
            total: STAGE_COUNT,
          })}
          tone="neutral"
        />
      )}
    </Row>
  );
};

import CircleCheck from 'lucide-react-native/icons/circle-check';
import { EmptyState } from '../../../components/Card/EmptyState';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectReviewGroups } from '../../../redux/selectors/reviews';

export const SessionSummary = ({ doneCount }: { doneCount: number }) => {
  const { t, formatDateTime } = useLocalizer();
  const { due, upcoming } = useAppSelector(selectReviewGroups);
  const nextReview = upcoming.at(0);

  if (due.length > 0) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('review.session.skippedTitle')}
        hint={t('review.session.skippedHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleCheck}
      title={t(`review.session.${doneCount > 0 ? 'finished' : 'empty'}Title`)}
      hint={
        nextReview
          ? t('review.session.nextHint', {
              time: formatDateTime(nextReview.dueAt),
            })
          : t('review.session.noNextHint')
      }
    />
  );
};

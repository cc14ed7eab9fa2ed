import Hourglass from 'lucide-react-native/icons/hourglass';
import { Callout } from '../../../components/Status/Callout';
import {
  findExtraDueAt,
  findTiedCountdown,
} from '../../../domain/review/extraReview';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { selectReviewContext } from '../../../redux/selectors/reviews';
import type { MemoryItem } from '../../../types/memoryItem';

export const ExtraReviewNote = ({ item }: { item: MemoryItem }) => {
  const { t, formatDateTime } = useLocalizer();
  const context = useAppSelector(selectReviewContext);
  const countdown = findTiedCountdown(item, context);
  const dueAt = findExtraDueAt(item, context);
  if (!countdown || dueAt === null) {
    return (
      item.extraReviewedAt !== null && (
        <Callout
          icon={Hourglass}
          tone="success"
          message={t('review.detail.extraDone', {
            time: formatDateTime(item.extraReviewedAt),
          })}
        />
      )
    );
  }
  return (
    <Callout
      icon={Hourglass}
      tone="violet"
      message={t('review.detail.extraBefore', {
        time: formatDateTime(dueAt),
        title: countdown.title,
      })}
    />
  );
};

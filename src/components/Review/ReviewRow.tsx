import BookOpen from 'lucide-react-native/icons/book-open';
import Brain from 'lucide-react-native/icons/brain';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { shallowEqual } from 'react-redux';
import { findExtraDueAt } from '../../domain/review/extraReview';
import { getReviewStatus } from '../../domain/review/reviewStatus';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useReviewActions } from '../../hooks/useReviewActions';
import { describeReviewStatus } from '../../i18n/describeReview';
import { selectReviewContext } from '../../redux/selectors/reviews';
import { selectNow } from '../../redux/slices/clockSlice';
import type { MemoryItem } from '../../types/memoryItem';
import { IconButton } from '../Button/IconButton';
import { ListRow } from '../Card/ListRow';
import { SwipeRow } from '../Card/SwipeRow';
import { IconTile } from '../Icon/IconTile';
import { AppText } from '../Text/AppText';
import { REVIEW_TONES } from './reviewTones';
import { StageProgress } from './StageProgress';

type Props = {
  item: MemoryItem;
  isSelected?: boolean;
  onSelect: (id: string) => void;
};

export const ReviewRow = memo(({ item, isSelected, onSelect }: Props) => {
  const localizer = useLocalizer();
  const { t, formatDateTime } = localizer;
  const actions = useReviewActions(item.id);
  const status = useAppSelector(
    state => getReviewStatus(item, selectReviewContext(state)),
    shallowEqual,
  );
  const statusText = useAppSelector(state =>
    describeReviewStatus(status, selectNow(state), localizer),
  );
  const extraDueAt = useAppSelector(state =>
    findExtraDueAt(item, selectReviewContext(state)),
  );
  const tone = REVIEW_TONES[status.group];

  const confirmAction =
    status.group === 'finished'
      ? {
          icon: RotateCcw,
          label: t('review.actions.restart'),
          onPress: actions.restartItem,
        }
      : {
          icon: Check,
          label: t('review.results.reviewed'),
          onPress: () => actions.answerReview(status, 'reviewed'),
        };
  const deleteAction = {
    icon: Trash,
    label: t('common.delete'),
    onPress: actions.deleteItem,
  };

  return (
    <SwipeRow confirmAction={confirmAction} deleteAction={deleteAction}>
      <ListRow
        title={item.title}
        tone={tone}
        isSelected={isSelected}
        leading={
          <IconTile icon={item.articleId ? BookOpen : Brain} tone={tone} />
        }
        control={
          status.group === 'due' && (
            <IconButton
              icon={Circle}
              label={t('review.actions.reviewNamed', { title: item.title })}
              ignoresDoubleTap
              onPress={confirmAction.onPress}
            />
          )
        }
        gestureActions={[confirmAction, deleteAction]}
        onPress={() => onSelect(item.id)}
        onLongPress={actions.openEditor}
      >
        <AppText variant="label" color={tone}>
          {statusText}
        </AppText>
        {extraDueAt !== null && (
          <AppText variant="detail" color="violet">
            {status.isExtra
              ? t('review.status.extra')
              : t('review.status.extraAt', {
                  time: formatDateTime(extraDueAt),
                })}
          </AppText>
        )}
        <StageProgress stage={item.stage} />
      </ListRow>
    </SwipeRow>
  );
});

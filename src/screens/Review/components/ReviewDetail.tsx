import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { RecordPage } from '../../../components/Page/RecordPage';
import { AppText } from '../../../components/Text/AppText';
import { getReviewStatus } from '../../../domain/review/reviewStatus';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useReviewActions } from '../../../hooks/useReviewActions';
import { selectReviewContext } from '../../../redux/selectors/reviews';
import type { MemoryItem } from '../../../types/memoryItem';
import { AnswerButtons } from './AnswerButtons';
import { EssayLink } from './EssayLink';
import { ExtraReviewNote } from './ExtraReviewNote';
import { HistoryCard } from './HistoryCard';
import { StageTimeline } from './StageTimeline';
import { StatusPills } from './StatusPills';

type Props = { item: MemoryItem; onBack?: () => void; onDeleted: () => void };

export const ReviewDetail = ({ item, onBack, onDeleted }: Props) => {
  const { t } = useLocalizer();
  const actions = useReviewActions(item.id);
  const status = getReviewStatus(item, useAppSelector(selectReviewContext));

  return (
    <RecordPage
      title={t('review.detail.title')}
      onBack={onBack}
      onEdit={actions.openEditor}
      onDelete={actions.deleteItem}
      onDeleted={onDeleted}
    >
      <Card>
        <AppText variant="title" selectable>
          {item.title}
        </AppText>
        <StatusPills status={status} />
        {item.note !== '' && (
          <AppText variant="input" selectable>
            {item.note}
          </AppText>
        )}
        <ExtraReviewNote item={item} />
        <EssayLink articleId={item.articleId} />
      </Card>
      {status.group === 'finished' ? (
        <Button
          label={t('review.actions.restart')}
          icon={RotateCcw}
          variant="outlined"
          ignoresDoubleTap
          onPress={actions.restartItem}
        />
      ) : (
        <AnswerButtons review={status} onAnswer={actions.answerReview} />
      )}
      <StageTimeline item={item} />
      {item.history.length > 0 && <HistoryCard history={item.history} />}
    </RecordPage>
  );
};

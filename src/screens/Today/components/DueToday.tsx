import { useCallback } from 'react';
import { Button } from '../../../components/Button/Button';
import { Column, Row } from '../../../components/Layout/Flex';
import { ReviewRow } from '../../../components/Review/ReviewRow';
import { TaskRow } from '../../../components/Task/TaskRow';
import { SectionHeading } from '../../../components/Text/SectionHeading';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useOpenInTab } from '../../../hooks/useOpenInTab';
import { selectReviewAgenda } from '../../../redux/selectors/reviews';
import { selectTasksDueToday } from '../../../redux/selectors/tasks';

/** The most urgent tasks and reviews, with a link to the rest of each kind. */
export const DueToday = ({ maxRowCount }: { maxRowCount: number }) => {
  const { t } = useLocalizer();
  const openInTab = useOpenInTab();
  const tasks = useAppSelector(selectTasksDueToday);
  const reviews = useAppSelector(selectReviewAgenda);

  const openTask = useCallback(
    (id: string) => openInTab('Tasks', { id, originTab: 'Today' }),
    [openInTab],
  );
  const openReview = useCallback(
    (id: string) => openInTab('Review', { id, originTab: 'Today' }),
    [openInTab],
  );

  if (tasks.length + reviews.length === 0) {
    return null;
  }
  const taskRows = tasks.slice(
    0,
    Math.max(maxRowCount / 2, maxRowCount - reviews.length),
  );
  const reviewRows = reviews.slice(0, maxRowCount - taskRows.length);
  const links = [
    tasks.length > taskRows.length && {
      label: t('today.due.allTasks', { total: tasks.length }),
      onPress: () => openInTab('Tasks', {}),
    },
    reviews.length > reviewRows.length && {
      label: t('today.due.allReviews', { total: reviews.length }),
      onPress: () => openInTab('Review', {}),
    },
  ].filter(link => link !== false);

  return (
    <Column>
      <SectionHeading
        title={t('today.due.title')}
        count={tasks.length + reviews.length}
      />
      {taskRows.map(({ task }) => (
        <TaskRow key={task.id} task={task} onSelect={openTask} />
      ))}
      {reviewRows.map(({ item }) => (
        <ReviewRow key={item.id} item={item} onSelect={openReview} />
      ))}
      {links.length > 0 && (
        <Row wraps>
          {links.map(link => (
            <Button
              key={link.label}
              {...link}
              variant="tinted"
              isCompact
              grows
            />
          ))}
        </Row>
      )}
    </Column>
  );
};

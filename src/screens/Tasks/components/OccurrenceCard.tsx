import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Flex';
import {
  findCurrentOccurrence,
  listOccurrenceTimeline,
} from '../../../domain/tasks/occurrenceTimeline';
import { LOG_LIMITS } from '../../../domain/validation/limits';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { useTaskActions } from '../../../hooks/useTaskActions';
import { selectTime } from '../../../redux/slices/clockSlice';
import type { OccurrenceOutcome, Task } from '../../../types/task';
import type { Instant } from '../../../types/time';
import { OccurrenceRow } from './OccurrenceRow';

const PAGE_SIZE = 6;

/** A one-off has no Done, since its page has a Complete button. */
const listOfferedOutcomes = (task: Task, isPast: boolean) => {
  const outcomes: OccurrenceOutcome[] =
    task.mode === 'once' ? ['skipped'] : ['done', 'skipped'];
  const canSnooze = isPast && task.enabled && task.state === 'active';
  return canSnooze ? outcomes.concat('snoozed') : outcomes;
};

/** Answers "did I do it at 14:00?" and settles single occurrences. */
export const OccurrenceCard = ({ task }: { task: Task }) => {
  const { t } = useLocalizer();
  const time = useAppSelector(selectTime);
  const { settleOccurrence } = useTaskActions(task);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [chosenAt, setChosenAt] = useState<Instant | null>(null);
  const timeline = listOccurrenceTimeline(task, rowCount + 1, time);
  const expandedAt = chosenAt ?? findCurrentOccurrence(timeline)?.occurrenceAt;

  if (timeline.length === 0) {
    return null;
  }
  return (
    <Card label={t('tasks.detail.occurrences')}>
      <Column gap="none">
        {timeline.slice(0, rowCount).map(occurrence => (
          <OccurrenceRow
            key={occurrence.occurrenceAt}
            occurrence={occurrence}
            isExpanded={occurrence.occurrenceAt === expandedAt}
            outcomes={listOfferedOutcomes(task, occurrence.isPast)}
            onExpand={() => setChosenAt(occurrence.occurrenceAt)}
            onSettle={outcome => {
              setChosenAt(null);
              settleOccurrence(occurrence.occurrenceAt, outcome);
            }}
          />
        ))}
      </Column>
      {timeline.length > rowCount && rowCount < LOG_LIMITS.occurrences && (
        <Button
          label={t('tasks.detail.showEarlier')}
          variant="plain"
          isCompact
          onPress={() => setRowCount(rowCount * 3)}
        />
      )}
    </Card>
  );
};

import Info from 'lucide-react-native/icons/info';
import { Callout } from '../../../components/Status/Callout';
import { usesUnpublishedYear } from '../../../domain/tasks/occurrences';
import { useLocalizer } from '../../../hooks/useLocalizer';
import type { TaskSchedule } from '../../../types/task';
import type { Instant } from '../../../types/time';

type Props = { schedule: TaskSchedule; occurrenceAt: Instant | null };

export const UnpublishedYearNote = ({ schedule, occurrenceAt }: Props) => {
  const { t, zone } = useLocalizer();
  if (
    occurrenceAt === null ||
    !usesUnpublishedYear(schedule, occurrenceAt, zone)
  ) {
    return null;
  }
  return <Callout icon={Info} message={t('tasks.schedule.unpublished')} />;
};

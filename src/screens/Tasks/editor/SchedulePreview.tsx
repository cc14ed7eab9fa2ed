import { FieldGroup } from '../../../components/Form/FieldGroup';
import { Row } from '../../../components/Layout/Flex';
import { Pill } from '../../../components/Status/Pill';
import { AppText } from '../../../components/Text/AppText';
import { listFirstOccurrences } from '../../../domain/tasks/occurrences';
import {
  buildSchedule,
  type ScheduleDraft,
} from '../../../domain/tasks/scheduleDraft';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useLocalizer } from '../../../hooks/useLocalizer';
import { describeSchedule } from '../../../i18n/describeTask';
import { selectTime } from '../../../redux/slices/clockSlice';
import { UnpublishedYearNote } from '../components/UnpublishedYearNote';

const PREVIEW_COUNT = 5;

export const SchedulePreview = ({ draft }: { draft: ScheduleDraft }) => {
  const localizer = useLocalizer();
  const time = useAppSelector(selectTime);
  const schedule = buildSchedule(draft, time);
  if (!schedule.ok) {
    return null;
  }
  const occurrences = listFirstOccurrences(
    schedule.value,
    { after: time.now, until: Infinity, maxCount: PREVIEW_COUNT },
    time.zone,
  );
  return (
    <FieldGroup label={localizer.t('tasks.editor.preview')}>
      <AppText variant="row">
        {describeSchedule(schedule.value, localizer)}
      </AppText>
      <Row wraps testID="schedule-preview">
        {occurrences.map(occurrenceAt => (
          <Pill
            key={occurrenceAt}
            label={localizer.formatDateTime(occurrenceAt)}
            tone="primary"
          />
        ))}
      </Row>
      <UnpublishedYearNote
        schedule={schedule.value}
        occurrenceAt={occurrences[occurrences.length - 1]}
      />
    </FieldGroup>
  );
};

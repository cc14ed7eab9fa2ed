import type { ScheduleDraft } from '../../../domain/tasks/scheduleDraft';
import type { FieldErrors } from '../../../types/fieldError';

export type ScheduleFieldProps = {
  schedule: ScheduleDraft;
  errors: FieldErrors;
  onChange: (changes: Partial<ScheduleDraft>) => void;
};

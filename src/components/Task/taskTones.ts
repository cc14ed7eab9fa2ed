import type { Tone } from '../../constants/palette';
import type { TaskStatus } from '../../domain/tasks/taskStatus';

export const TASK_TONES: Record<TaskStatus['kind'], Tone> = {
  overdue: 'danger',
  upcoming: 'primary',
  snoozed: 'warning',
  disabled: 'neutral',
  done: 'success',
};

import type { ActionTarget } from '../../domain/reminders/actionTarget';
import {
  acceptsNotificationAction,
  recordOccurrence,
} from '../../domain/tasks/occurrenceLog';
import {
  buildTask,
  setTaskEnabled,
  type TaskDraft,
} from '../../domain/tasks/taskDraft';
import { reopenTask } from '../../domain/tasks/taskStatus';
import type { OccurrenceOutcome } from '../../types/task';
import type { Instant } from '../../types/time';
import { saveDraft, updateRecord } from './records';

export const saveTask = (draft: TaskDraft) =>
  saveDraft('tasks', draft, buildTask);

/** Completes a one-off, or ends a whole series. */
export const completeTask = (id: string) =>
  updateRecord('tasks', id, task =>
    task.state === 'done' ? null : { ...task, state: 'done' },
  );

export const reactivateTask = (id: string) =>
  updateRecord('tasks', id, (task, { now }) => reopenTask(task, now));

export const switchTask = (id: string, enabled: boolean) =>
  updateRecord('tasks', id, (task, { now }) =>
    setTaskEnabled(task, enabled, now),
  );

export const settleOccurrence = (
  id: string,
  occurrenceAt: Instant,
  outcome: OccurrenceOutcome,
) =>
  updateRecord('tasks', id, (task, { now }) =>
    recordOccurrence(task, occurrenceAt, outcome, now),
  );

export const settleNotifiedOccurrence = (
  { recordId, dueAt, notifiedAt }: ActionTarget,
  outcome: OccurrenceOutcome,
) =>
  updateRecord('tasks', recordId, (task, { now }) =>
    acceptsNotificationAction(task, dueAt, notifiedAt)
      ? recordOccurrence(task, dueAt, outcome, now)
      : null,
  );

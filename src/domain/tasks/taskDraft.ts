import isEqual from 'fast-deep-equal';
import type { FieldErrors } from '../../types/fieldError';
import type { Result } from '../../types/result';
import type { OccurrenceEntry, Task } from '../../types/task';
import type { Instant, TimeContext, TimeZone } from '../../types/time';
import { createFailure, createSuccess } from '../../utils/result';
import {
  hasFieldErrors,
  validateOptionalText,
  validateRequiredText,
} from '../validation/fields';
import { TEXT_LIMITS } from '../validation/limits';
import { isSettled } from './occurrenceLog';
import {
  buildSchedule,
  EMPTY_SCHEDULE_DRAFT,
  type ScheduleDraft,
  toScheduleDraft,
} from './scheduleDraft';

export type TaskDraft = {
  id: string;
  title: string;
  note: string;
  enabled: boolean;
  keepReminding: boolean;
  schedule: ScheduleDraft;
};

export const createTaskDraft = (id: string, title: string): TaskDraft => ({
  id,
  title,
  note: '',
  enabled: true,
  keepReminding: false,
  schedule: EMPTY_SCHEDULE_DRAFT,
});

export const toTaskDraft = (task: Task, zone: TimeZone): TaskDraft => ({
  id: task.id,
  title: task.title,
  note: task.note,
  enabled: task.enabled,
  keepReminding: task.keepReminding,
  schedule: toScheduleDraft(task, zone),
});

/** Occurrences that passed while the task was disabled were never due. */
export const setTaskEnabled = (
  task: Task,
  enabled: boolean,
  now: Instant,
): Task => ({
  ...task,
  enabled,
  activatedAt: enabled && !task.enabled ? now : task.activatedAt,
});

/** A new schedule keeps the history and drops snoozes and advance decisions. */
const listHistoricEntries = (
  task: Task | undefined,
  now: Instant,
): OccurrenceEntry[] =>
  task?.occurrenceLog.filter(
    entry => isSettled(entry) && entry.occurrenceAt <= now,
  ) ?? [];

const applySchedule = (
  { schedule: scheduleDraft, ...fields }: TaskDraft,
  existing: Task | undefined,
  time: TimeContext,
): Result<Task, FieldErrors> => {
  if (
    existing &&
    isEqual(scheduleDraft, toScheduleDraft(existing, time.zone))
  ) {
    return createSuccess({
      ...setTaskEnabled(existing, fields.enabled, time.now),
      ...fields,
    });
  }
  const schedule = buildSchedule(scheduleDraft, time);
  if (!schedule.ok) {
    return schedule;
  }
  return createSuccess({
    ...fields,
    ...schedule.value,
    state: 'active',
    activatedAt: time.now,
    occurrenceLog: listHistoricEntries(existing, time.now),
  });
};

/** An unchanged schedule is kept as it is, so an overdue task can still be edited. */
export const buildTask = (
  draft: TaskDraft,
  existing: Task | undefined,
  time: TimeContext,
): Result<Task, FieldErrors> => {
  const title = draft.title.trim();
  const note = draft.note.trim();
  const task = applySchedule({ ...draft, title, note }, existing, time);
  const errors: FieldErrors = {
    title: validateRequiredText(title, TEXT_LIMITS.title),
    note: validateOptionalText(note, TEXT_LIMITS.note),
    ...(task.ok ? {} : task.error),
  };
  return hasFieldErrors(errors) ? createFailure(errors) : task;
};

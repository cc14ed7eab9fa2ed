import { startCurve } from '../../src/domain/review/curve';
import type { ScheduleDraft } from '../../src/domain/tasks/scheduleDraft';
import {
  createTaskDraft,
  type TaskDraft,
} from '../../src/domain/tasks/taskDraft';
import type { Countdown } from '../../src/types/countdown';
import type { MemoryItem } from '../../src/types/memoryItem';
import type { SpecialPlan } from '../../src/types/special';
import type { Task } from '../../src/types/task';
import { createTime, parseLocalTime } from './time';

const { now } = createTime();

const TASK_FIELDS = {
  note: '',
  enabled: true,
  state: 'active',
  keepReminding: false,
  activatedAt: now,
  occurrenceLog: [],
};

/** A one-off at 15:00 on 2027-01-07. */
export const createOneOffTask = (fields = {}): Task => ({
  ...TASK_FIELDS,
  id: 'one-off',
  title: 'Rent',
  mode: 'once',
  at: parseLocalTime('2027-01-07 15:00'),
  ...fields,
});

/** Every 2 hours from 09:00 on 2027-01-07, with no end. */
export const createRepeatTask = (fields = {}): Task => ({
  ...TASK_FIELDS,
  id: 'repeat',
  title: 'Water',
  mode: 'interval',
  intervalValue: 2,
  intervalUnit: 'hour',
  dailyWindow: null,
  startAt: parseLocalTime('2027-01-07 09:00'),
  startOffsetMin: 480,
  endAt: null,
  endOffsetMin: 480,
  ...fields,
});

/** Started at 08:00 on 2027-01-07, so first due at 08:30. */
export const createMemoryItem = (
  fields: Partial<MemoryItem> = {},
): MemoryItem => ({
  id: 'item',
  title: 'Vocab list 3',
  note: '',
  ...startCurve(fields.startAt ?? now),
  history: [],
  articleId: null,
  countdownId: null,
  extraReviewedAt: null,
  ...fields,
});

export const createCountdown = (fields = {}): Countdown => ({
  id: 'countdown',
  title: 'Exam',
  targetDate: '2027-01-17',
  repeatYearly: false,
  calendar: 'gregorian',
  noticeDays: [],
  createdAt: now,
  ...fields,
});

export const createSpecialPlan = (fields = {}): SpecialPlan => ({
  id: 'plan',
  name: 'Focus',
  workMin: 25,
  restMin: 5,
  cycles: 2,
  ...fields,
});

export const createFilledTaskDraft = (
  schedule: Partial<ScheduleDraft>,
  fields: Partial<TaskDraft> = {},
): TaskDraft => {
  const draft = createTaskDraft('draft', 'Water');
  return { ...draft, ...fields, schedule: { ...draft.schedule, ...schedule } };
};

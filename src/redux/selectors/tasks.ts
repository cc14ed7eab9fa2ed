import { createSelector } from '@reduxjs/toolkit';
import { listTasksByDueTime } from '../../domain/tasks/taskStatus';
import { selectEndOfToday, selectTime } from '../slices/clockSlice';
import { selectTasks } from '../slices/recordSlices';

export const selectTaskLists = createSelector(
  [selectTasks, selectTime],
  (tasks, time) => {
    const entries = listTasksByDueTime(tasks, time);
    return {
      active: entries.filter(({ status }) => status.kind !== 'done'),
      completed: entries.filter(({ status }) => status.kind === 'done'),
    };
  },
);

/** Overdue tasks, then those that fall due before midnight. */
export const selectTasksDueToday = createSelector(
  [selectTaskLists, selectEndOfToday],
  ({ active }, endOfToday) =>
    active.filter(
      ({ status }) => status.dueAt !== null && status.dueAt < endOfToday,
    ),
);

import { createSelector } from '@reduxjs/toolkit';
import {
  listTasksByDueTime,
  listTasksDueToday,
} from '../../domain/tasks/taskStatus';
import { selectTime } from '../slices/clockSlice';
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

export const selectTasksDueToday = createSelector(
  [selectTaskLists, selectTime],
  ({ active }, time) => listTasksDueToday(active, time),
);

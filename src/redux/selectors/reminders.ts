import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  listCountdownSources,
  listHolidaySources,
} from '../../domain/reminders/dateSources';
import { memoizeSource } from '../../domain/reminders/memoizeSource';
import { listPhaseSources } from '../../domain/reminders/phaseSources';
import {
  listDueTimes,
  listExtraReviewSources,
  listOverdueSources,
  listReviewSources,
} from '../../domain/reminders/reviewSources';
import { createSingleSource } from '../../domain/reminders/singleSource';
import { listTaskSources } from '../../domain/tasks/taskReminders';
import { createSchedulerLabels } from '../../notifications/reminderRequest';
import { createRequestBuilder } from '../../notifications/requestBuilder';
import type { ReminderSource } from '../../types/reminder';
import type { Task } from '../../types/task';
import type { Instant, TimeZone } from '../../types/time';
import { selectZone } from '../slices/clockSlice';
import {
  selectCountdowns,
  selectMemoryItems,
  selectTasks,
} from '../slices/recordSlices';
import { selectActiveSession } from '../slices/sessionsSlice';
import { selectSettings } from '../slices/settingsSlice';
import type { RootState } from '../types';
import { selectLocalizer } from './localizer';

export const selectSchedulerLabels = createSelector(
  [selectLocalizer],
  createSchedulerLabels,
);

export const selectRequestBuilder = createSelector(
  [selectSettings, selectLocalizer],
  createRequestBuilder,
);

/** Finding a task's next reminder scans its log, so unchanged tasks keep their answer. */
const getTaskSources = weakMapMemoize((task: Task, zone: TimeZone) =>
  listTaskSources(task, zone).map(memoizeSource),
);

/** One selector per kind of record, so an edit rebuilds only the sources of its kind. */
const SOURCE_SELECTORS: ((state: RootState) => ReminderSource[])[] = [
  createSelector([selectTasks, selectZone], (tasks, zone) =>
    tasks.flatMap(task => getTaskSources(task, zone)),
  ),
  createSelector([selectCountdowns, selectZone], (countdowns, zone) =>
    countdowns.flatMap(countdown => listCountdownSources(countdown, zone)),
  ),
  createSelector([selectMemoryItems], listReviewSources),
  createSelector(
    [selectMemoryItems, selectCountdowns, selectZone],
    listExtraReviewSources,
  ),
  createSelector([selectActiveSession, selectZone], listPhaseSources),
  createSelector([selectSettings, selectZone], listHolidaySources),
];

const selectDueTimes = createSelector([selectMemoryItems], listDueTimes);

/** Every series of reminders that the records and settings call for. */
export const selectReminderSources = (
  state: RootState,
  now: Instant,
): ReminderSource[] => {
  const time = { now, zone: selectZone(state) };
  const { transientReminder } = state.reminders;
  return listOverdueSources(selectDueTimes(state), state.settings, time).concat(
    transientReminder ? createSingleSource(transientReminder) : [],
    ...SOURCE_SELECTORS.map(selectSources => selectSources(state)),
  );
};

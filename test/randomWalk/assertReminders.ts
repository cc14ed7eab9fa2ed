import assert from 'node:assert/strict';
import {
  listCountdownSources,
  listHolidaySources,
} from '../../src/domain/reminders/dateSources';
import { listPhaseSources } from '../../src/domain/reminders/phaseSources';
import {
  getReminderId,
  hasReminderKind,
} from '../../src/domain/reminders/reminderId';
import {
  listDueTimes,
  listExtraReviewSources,
  listOverdueSources,
  listReviewSources,
} from '../../src/domain/reminders/reviewSources';
import { listTaskSources } from '../../src/domain/tasks/taskReminders';
import { createReminderRequest } from '../../src/notifications/reminderRequest';
import { selectLocalizer } from '../../src/redux/selectors/localizer';
import { selectZone } from '../../src/redux/slices/clockSlice';
import type { RootState } from '../../src/redux/types';
import { REPLACEMENT_CUTOFF_MS } from '../../src/services/reminders/ReminderWriter';
import { listRequests } from '../support/reminderHelpers';
import type { TestApp } from '../support/TestApp';

const FULL_WINDOW_COUNT = 61;

const listUncachedSources = (state: RootState, now: number) => {
  const { countdowns, memoryItems, sessions, settings, tasks } = state;
  const zone = selectZone(state);
  return [
    ...tasks.flatMap(task => listTaskSources(task, zone)),
    ...countdowns.flatMap(countdown => listCountdownSources(countdown, zone)),
    ...listReviewSources(memoryItems),
    ...listExtraReviewSources(memoryItems, countdowns, zone),
    ...listOverdueSources(listDueTimes(memoryItems), settings, { now, zone }),
    ...listPhaseSources(sessions.active, zone),
    ...listHolidaySources(settings, zone),
  ];
};

/**
 * Expands the records without the planner or any cache. Each reminder before
 * the coverage notice must be armed with its current text, and no other may be.
 */
export const assertReminders = (app: TestApp): void => {
  const { scheduler, clock } = app.phone;
  const state = app.getState();
  const now = clock.getNow();
  const future = listRequests(app).filter(({ fireAt }) => fireAt > now);
  const notices = future.filter(({ id }) =>
    hasReminderKind(id, ['coverageEnd']),
  );
  const coveredUntil = notices[0]?.fireAt ?? Infinity;
  assert.ok(notices.length <= 1, 'More than one coverage notice is pending');
  assert.ok(
    notices.length === 0 || scheduler.requests.size >= FULL_WINDOW_COUNT,
    'Coverage ends although slots are free',
  );

  const expectedIds = new Set<string>();
  for (const source of listUncachedSources(state, now)) {
    let reminder = source(now);
    while (reminder) {
      const id = getReminderId(reminder);
      expectedIds.add(id);
      if (reminder.fireAt < coveredUntil) {
        assert.ok(scheduler.requests.has(id), `Reminder ${id} is not listed`);
      }
      if (
        reminder.fireAt < coveredUntil &&
        reminder.fireAt >= now + REPLACEMENT_CUTOFF_MS
      ) {
        assert.ok(scheduler.alarmTimes.has(id), `Reminder ${id} is not armed`);
        assert.deepEqual(
          scheduler.requests.get(id),
          createReminderRequest(
            reminder,
            state.settings,
            selectLocalizer(state),
          ),
        );
      }
      reminder =
        reminder.fireAt <= coveredUntil ? source(reminder.fireAt) : null;
    }
  }
  for (const { id } of future) {
    assert.ok(
      expectedIds.has(id) ||
        hasReminderKind(id, ['actionFailed', 'coverageEnd', 'missed']),
      `No record calls for pending reminder ${id}`,
    );
  }
};

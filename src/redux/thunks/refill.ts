import {
  listLateReminders,
  listUncoveredReminders,
  listUndeliveredReminders,
  mergeMissedReminders,
} from '../../domain/reminders/lateReminders';
import {
  listReminderSources,
  planReminders,
  SYSTEM_SLOT_COUNT,
} from '../../domain/reminders/planReminders';
import { createSingleSource } from '../../domain/reminders/singleSource';
import {
  createLiveCountdown,
  createReminderRequest,
  createSchedulerLabels,
  getDefaultAlertStyle,
} from '../../notifications/reminderRequest';
import type { PendingReminder } from '../../services/reminders/ReminderScheduler';
import type {
  DeliveryLog,
  PlannedReminder,
  ReminderSource,
  ReminderSummary,
} from '../../types/reminder';
import { isSameJson } from '../../utils/isSameJson';
import { selectLaunchData } from '../selectors/launchData';
import { selectLocalizer } from '../selectors/localizer';
import { selectIsForeground, selectLoadStatus } from '../slices/appSlice';
import { readClock, selectNow, selectTime } from '../slices/clockSlice';
import {
  deviceDataChanged,
  selectDeliveryLog,
  selectDeviceFlags,
} from '../slices/deviceSlice';
import { reminderStateChanged } from '../slices/remindersSlice';
import { selectActiveSession } from '../slices/sessionsSlice';
import type { AppThunk, RootState } from '../types';
import {
  logDiagnostic,
  saveDeviceValue,
  updateDeviceFlags,
} from './deviceData';

const listSources = (state: RootState): ReminderSource[] => {
  const sources = listReminderSources(
    selectLaunchData(state),
    selectTime(state),
  );
  const { transientReminder } = state.reminders;
  return transientReminder
    ? [...sources, createSingleSource(transientReminder)]
    : sources;
};

const toRequest = (reminder: PlannedReminder, state: RootState) =>
  createReminderRequest(reminder, state.settings, selectLocalizer(state));

/** Reminders that fell due without an alarm: dropped, refused or over the cap. */
const listNewlyMissed = (
  state: RootState,
  listed: PendingReminder[],
  sources: ReminderSource[],
): ReminderSummary[] => {
  const now = selectNow(state);
  const { coveredUntil, failed } = selectDeliveryLog(state);
  return [
    ...listUndeliveredReminders(listed, now, selectIsForeground(state)),
    ...failed.filter(({ fireAt }) => fireAt <= now),
    ...listUncoveredReminders(sources, coveredUntil, now).map(reminder =>
      toRequest(reminder, state),
    ),
  ];
};

/**
 * `coveredUntil` moves with most edits, so in the foreground only a loss is
 * stored at once. The refill on entering the background stores the rest.
 */
const updateDeliveryLog =
  (
    { coveredUntil, failed }: Pick<DeliveryLog, 'coveredUntil' | 'failed'>,
    newlyMissed: ReminderSummary[],
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previous = selectDeliveryLog(getState());
    const missed = mergeMissedReminders(previous, newlyMissed);
    const hasLossChanged = !isSameJson(
      [failed, missed],
      [previous.failed, previous.missed],
    );
    if (hasLossChanged || !selectIsForeground(getState())) {
      const deliveryLog = { ...previous, coveredUntil, failed, missed };
      await dispatch(saveDeviceValue('deliveryLog', deliveryLog));
    } else if (coveredUntil !== previous.coveredUntil) {
      dispatch(
        deviceDataChanged({ deliveryLog: { ...previous, coveredUntil } }),
      );
    }
  };

const readSystemState =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { scheduler }, reminderWriter }) => {
    const permission = await scheduler.permission();
    const deliverySettings = await scheduler.getDeliverySettings();
    dispatch(reminderStateChanged({ permission, deliverySettings }));
    // Losing a permission that was once granted is a refusal, not a first run.
    if (
      permission === 'granted' &&
      !selectDeviceFlags(getState()).notificationAsked
    ) {
      await dispatch(updateDeviceFlags({ notificationAsked: true }));
    }
    const { zone } = dispatch(readClock());
    await reminderWriter.prepare(
      createSchedulerLabels(selectLocalizer(getState())),
      [permission, deliverySettings.exactAlarmsAllowed, zone.id],
    );
  };

const runRefill =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { scheduler }, reminderWriter }) => {
    await dispatch(readSystemState());
    const listed = await scheduler.pending();
    const time = dispatch(readClock());
    const state = getState();
    const sources = listSources(state);

    const late = listLateReminders(listed, sources, time.now);
    const plan = planReminders(sources, time, SYSTEM_SLOT_COUNT - late.length);
    const requests = plan.reminders.map(reminder => toRequest(reminder, state));
    const replaceableIds = listed
      .filter(reminder => !late.includes(reminder))
      .map(reminder => reminder.id);
    const failedRequests = await reminderWriter.replace(
      new Set(replaceableIds),
      requests,
    );
    const failed = failedRequests.map(({ title, fireAt }) => ({
      title,
      fireAt,
    }));
    if (failed.length > 0) {
      // The first refused reminder's slot announces the gap.
      const { fireAt } = failed[0];
      await reminderWriter.schedule(
        toRequest({ kind: 'coverageEnd', fireAt }, state),
      );
      dispatch(logDiagnostic('scheduleFailed'));
    }
    await dispatch(
      updateDeliveryLog(
        { coveredUntil: plan.coveredUntil, failed },
        listNewlyMissed(state, listed, sources),
      ),
    );
    await reminderWriter.setLiveCountdown(
      createLiveCountdown(
        selectActiveSession(state),
        time,
        selectLocalizer(state),
      ),
    );

    const blockedStyles =
      state.reminders.deliverySettings?.blockedAlertStyles ?? [];
    dispatch(
      reminderStateChanged({
        plannedCount: requests.length,
        hasRefillFailed: false,
        isChannelBlocked:
          blockedStyles.includes(getDefaultAlertStyle(state.settings)) ||
          requests.some(({ alertStyle }) => blockedStyles.includes(alertStyle)),
      }),
    );
  };

/** Makes the system's pending reminders match the records. It never rejects. */
export const refillReminders =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { refillQueue }) =>
    refillQueue.run(async () => {
      // Unread records must not look like an empty plan and cancel everything.
      if (selectLoadStatus(getState()) !== 'ready') {
        return;
      }
      try {
        await dispatch(runRefill());
      } catch {
        dispatch(reminderStateChanged({ hasRefillFailed: true }));
        dispatch(logDiagnostic('refillFailed'));
      }
    });

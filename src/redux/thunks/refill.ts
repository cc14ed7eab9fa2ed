import {
  listKeptIds,
  type PendingSnapshot,
} from '../../domain/reminders/lateReminders';
import {
  planReminders,
  SYSTEM_SLOT_COUNT,
} from '../../domain/reminders/planReminders';
import { createSingleSource } from '../../domain/reminders/singleSource';
import { SECOND_MS } from '../../domain/time/units';
import {
  createCoverageNotice,
  createLiveCountdown,
  getDefaultAlertStyle,
} from '../../notifications/reminderRequest';
import type { ReminderRequest } from '../../services/reminders/ReminderScheduler';
import type { ReminderSource } from '../../types/reminder';
import type { SerialQueue } from '../../utils/serialQueue';
import { selectLocalizer } from '../selectors/localizer';
import {
  selectReminderSources,
  selectRequestBuilder,
  selectSchedulerLabels,
} from '../selectors/reminders';
import { selectIsForeground, selectLoadStatus } from '../slices/appSlice';
import { selectTime, selectZone } from '../slices/clockSlice';
import { selectDeviceFlags } from '../slices/deviceSlice';
import { reminderStateChanged } from '../slices/remindersSlice';
import { selectActiveSession } from '../slices/sessionsSlice';
import type { AppThunk } from '../types';
import { logMissedReminders, updateDeliveryLog } from './deliveryLog';
import { logDiagnostic, updateDeviceFlags } from './deviceData';

/** How far ahead a notification that is meant for now is scheduled. */
export const IMMEDIATE_DELAY_MS = 5 * SECOND_MS;

/** A switch that cannot be read keeps its last known state and does not stop the refill. */
const readSystemState =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services: { scheduler }, reminderWriter }) => {
    let { permission, deliverySettings } = getState().reminders;
    try {
      permission = await scheduler.permission();
      deliverySettings = await scheduler.getDeliverySettings();
    } catch {
      dispatch(logDiagnostic('systemCallFailed'));
    }
    dispatch(reminderStateChanged({ permission, deliverySettings }));
    // Losing a permission that was once granted is a refusal, not a first run.
    if (
      permission === 'granted' &&
      !selectDeviceFlags(getState()).notificationAsked
    ) {
      await dispatch(updateDeviceFlags({ notificationAsked: true }));
    }
    await reminderWriter.prepareRefill(selectSchedulerLabels(getState()), [
      permission,
      deliverySettings?.exactAlarmsAllowed,
      selectZone(getState()).id,
    ]);
  };

/** Plans and schedules the reminders of `sources`, and resolves to their requests. */
const writeReminders =
  (
    snapshot: PendingSnapshot,
    sources: ReminderSource[],
  ): AppThunk<Promise<ReminderRequest[]>> =>
  async (dispatch, getState, { reminderWriter }) => {
    const state = getState();
    const zone = selectZone(state);
    const buildRequest = selectRequestBuilder(state);
    const keptIds = listKeptIds(snapshot, sources);
    const { reminders, firstOmitted } = planReminders(
      sources,
      { now: snapshot.now, zone },
      SYSTEM_SLOT_COUNT - keptIds.length,
    );
    const requests = reminders.map(buildRequest);
    const refused = await reminderWriter.replaceReminders({
      listed: snapshot.listed,
      keptIds,
      requests,
      createNotice: firstRefused => {
        const first =
          firstOmitted &&
          firstOmitted.fireAt < (firstRefused?.fireAt ?? Infinity)
            ? buildRequest(firstOmitted)
            : firstRefused;
        return first
          ? createCoverageNotice(first, state.settings, selectLocalizer(state))
          : null;
      },
    });
    const coveredUntil = firstOmitted?.fireAt ?? null;
    await dispatch(
      updateDeliveryLog({
        coveredUntil,
        idsPastCoverage: requests
          .filter(({ fireAt }) => fireAt >= (coveredUntil ?? Infinity))
          .map(({ id }) => id),
        zone:
          requests.length > 0
            ? { id: zone.id, offsetMs: zone.getOffsetMs(snapshot.now) }
            : null,
        failed: refused.map(({ id, title, fireAt }) => ({ id, title, fireAt })),
      }),
    );
    return requests;
  };

const updateLiveCountdown =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { reminderWriter }) => {
    const state = getState();
    const countdown = createLiveCountdown(
      selectActiveSession(state),
      selectTime(state),
      selectLocalizer(state),
    );
    return reminderWriter
      .setLiveCountdown(countdown)
      .catch(() => dispatch(logDiagnostic('systemCallFailed')));
  };

const runRefill =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services, reminderWriter }) => {
    await dispatch(readSystemState());
    const listed = await services.scheduler.pending();
    const state = getState();
    // A stored clock reading would recompute every list on screen.
    const now = services.clock.getNow();
    const snapshot = { listed, now, isForeground: selectIsForeground(state) };
    const sources = selectReminderSources(state, now);

    // Logged first, because the refill cancels the evidence.
    const titles = await dispatch(logMissedReminders(snapshot, sources));
    // A failed refill can leave stale alarms listed, and naming them again would loop.
    if (
      titles.length > 0 &&
      !snapshot.isForeground &&
      !state.reminders.hasRefillFailed
    ) {
      const fireAt = now + IMMEDIATE_DELAY_MS;
      sources.push(createSingleSource({ kind: 'missed', fireAt, titles }));
    }
    const requests = await dispatch(writeReminders(snapshot, sources));
    await dispatch(updateLiveCountdown());

    if (reminderWriter.hasFailed) {
      dispatch(logDiagnostic('scheduleFailed'));
    }
    const blockedStyles =
      state.reminders.deliverySettings?.blockedAlertStyles ?? [];
    dispatch(
      reminderStateChanged({
        plannedCount: requests.length,
        hasRefillFailed: reminderWriter.hasFailed,
        isChannelBlocked:
          blockedStyles.includes(getDefaultAlertStyle(state.settings)) ||
          requests.some(({ alertStyle }) => blockedStyles.includes(alertStyle)),
      }),
    );
  };

/** The refill that is queued but has not read the records yet, per store. */
const waitingRefills = new WeakMap<SerialQueue, Promise<void>>();

/**
 * Makes the system's pending reminders match the records. Requests made while
 * a refill is waiting share it. It never rejects.
 */
export const refillReminders =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { refillQueue }) => {
    const refill =
      waitingRefills.get(refillQueue) ??
      refillQueue.runJob(async () => {
        waitingRefills.delete(refillQueue);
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
    waitingRefills.set(refillQueue, refill);
    return refill;
  };

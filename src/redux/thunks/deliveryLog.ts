import isEqual from 'fast-deep-equal';
import {
  listUndeliveredReminders,
  type PendingSnapshot,
} from '../../domain/reminders/lateReminders';
import {
  addMissedReminders,
  isReportable,
  listSkippedReminders,
  listUncoveredReminders,
} from '../../domain/reminders/missedReminders';
import type { DeliveryLog, ReminderSource } from '../../types/reminder';
import { selectRequestBuilder } from '../selectors/reminders';
import { selectZone } from '../slices/clockSlice';
import { deviceDataChanged, selectDeliveryLog } from '../slices/deviceSlice';
import type { AppThunk } from '../types';
import { saveDeviceValue } from './deviceData';

/**
 * A loss is stored at once. The coverage moves with most edits, and an edit
 * writes only its own record, so `syncWithClock` stores the coverage.
 */
export const updateDeliveryLog =
  (changes: Partial<DeliveryLog>): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const previous = selectDeliveryLog(getState());
    const log = { ...previous, ...changes };
    if (isEqual(log, previous)) {
      return;
    }
    if (isEqual([log.failed, log.missed], [previous.failed, previous.missed])) {
      dispatch(deviceDataChanged({ deliveryLog: log }));
    } else {
      await dispatch(saveDeviceValue('deliveryLog', log));
    }
  };

/**
 * Logs the reminders that fell due without an alarm: dropped, refused, over
 * the cap or skipped by travel. Resolves to the titles of those that no
 * coverage notice has announced.
 */
export const logMissedReminders =
  (
    snapshot: PendingSnapshot,
    sources: ReminderSource[],
  ): AppThunk<Promise<string[]>> =>
  async (dispatch, getState) => {
    const state = getState();
    const { listed, now } = snapshot;
    const time = { now, zone: selectZone(state) };
    const previous = selectDeliveryLog(state);
    const buildRequest = selectRequestBuilder(state);
    const unannounced = [
      ...listUndeliveredReminders(snapshot),
      ...listSkippedReminders(sources, listed, previous.zone, time).map(
        buildRequest,
      ),
    ].filter(isReportable);
    const announced = [
      ...previous.failed,
      ...listUncoveredReminders(sources, listed, previous, now).map(
        buildRequest,
      ),
    ].filter(isReportable);
    const log = addMissedReminders(
      previous,
      [...unannounced, ...announced],
      now,
    );
    await dispatch(updateDeliveryLog(log));
    const titles = unannounced
      .filter(({ fireAt }) => fireAt > log.dismissedUntil)
      .map(({ title }) => title);
    return Array.from(new Set(titles));
  };

/** A reminder that arrives after it was reported was only late. */
export const withdrawMissedReminder =
  (id: string): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const { missed } = selectDeliveryLog(getState());
    return dispatch(
      updateDeliveryLog({ missed: missed.filter(entry => entry.id !== id) }),
    );
  };

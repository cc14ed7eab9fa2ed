import {
  createSelector,
  createSlice,
  lruMemoize,
  type PayloadAction,
  type ThunkAction,
  type UnknownAction,
  type WithSlice,
} from '@reduxjs/toolkit';
import { createTimeZone } from '../../domain/time/timeZone';
import { getInstantAt, getLocalDay } from '../../domain/time/wallTime';
import type { Instant, TimeContext } from '../../types/time';
import type { Services } from '../../services/Services';

type ClockState = { now: Instant; zoneId: string };

const initialState: ClockState = { now: 0, zoneId: 'UTC' };

/** The latest clock reading: taken every minute, on foreground and at each change. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockRead: (state, action: PayloadAction<ClockState>) => {
      Object.assign(state, action.payload);
    },
  },
});

type SelectorState = WithSlice<typeof clockSlice>;

const getTimeZone = lruMemoize(createTimeZone);

export const selectNow = (state: SelectorState) => state.clock.now;

export const selectZone = (state: SelectorState) =>
  getTimeZone(state.clock.zoneId);

export const selectTime = createSelector(
  [selectNow, selectZone],
  (now, zone): TimeContext => ({ now, zone }),
  // The default cache would keep one entry for every clock reading.
  { memoize: lruMemoize },
);

export const selectToday = (state: SelectorState) =>
  getLocalDay(selectNow(state), selectZone(state));

export const selectEndOfToday = (state: SelectorState) =>
  getInstantAt(selectToday(state) + 1, 0, selectZone(state));

/** Stores a fresh clock reading and returns it. */
export const readClock =
  (): ThunkAction<
    TimeContext,
    SelectorState,
    { services: Services },
    UnknownAction
  > =>
  (dispatch, getState, { services: { clock } }) => {
    const reading = { now: clock.getNow(), zoneId: clock.getTimeZoneId() };
    dispatch(clockSlice.actions.clockRead(reading));
    return selectTime(getState());
  };

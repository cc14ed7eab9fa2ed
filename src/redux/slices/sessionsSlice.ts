import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { SpecialSession } from '../../types/special';
import type { Instant } from '../../types/time';
import { userDataLoaded } from '../actions';
import { clockSlice } from './clockSlice';

type SessionsState = {
  active: SpecialSession | null;
  /** The latest clock reading since `active` was stored. An earlier reading means a clock set back. */
  observedAt: Instant;
  /** Null until `loadFinishedSessions` has read the history. */
  finished: SpecialSession[] | null;
  /** The run that last finished. A launch restores it only while its summary is unseen. */
  lastFinished: SpecialSession | null;
  hasUnseenSummary: boolean;
  isRunPageFocused: boolean;
};

const initialState: SessionsState = {
  active: null,
  observedAt: 0,
  finished: null,
  lastFinished: null,
  hasUnseenSummary: false,
  isRunPageFocused: false,
};

const observeTime = (state: SessionsState, instant: Instant) => {
  state.observedAt = Math.max(state.observedAt, instant);
};

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionSaved: (state, { payload }: PayloadAction<SpecialSession>) => {
      const isFinished = payload.phase === 'finished';
      state.active = isFinished ? null : payload;
      state.observedAt = initialState.observedAt;
      state.lastFinished = isFinished ? payload : null;
      state.hasUnseenSummary = isFinished;
      // Reading the original array avoids an Immer proxy for every run.
      const history = isFinished && state.finished && original(state.finished);
      if (history) {
        state.finished = [...history, payload];
      }
    },
    sessionTimeObserved: (state, action: PayloadAction<Instant>) =>
      observeTime(state, action.payload),
    finishedSessionsLoaded: (
      state,
      action: PayloadAction<SpecialSession[]>,
    ) => {
      state.finished = freeze(action.payload);
    },
    unseenSummaryLoaded: (
      state,
      { payload }: PayloadAction<SpecialSession | null>,
    ) => {
      state.lastFinished = payload;
      state.hasUnseenSummary = payload !== null;
    },
    summarySeen: state => {
      state.hasUnseenSummary = false;
    },
    runPageFocusChanged: (state, action: PayloadAction<boolean>) => {
      state.isRunPageFocused = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clockSlice.actions.clockRead, (state, action) =>
        observeTime(state, action.payload.now),
      )
      .addCase(userDataLoaded, ({ isRunPageFocused }, { payload }) => ({
        ...initialState,
        isRunPageFocused,
        active: payload.activeSession,
        finished:
          'finishedSessions' in payload
            ? freeze(payload.finishedSessions)
            : null,
      })),
  selectors: {
    selectActiveSession: state => state.active,
    selectSessionObservedAt: state => state.observedAt,
    selectFinishedSessions: state => state.finished,
    selectIsHistoryLoaded: state => state.finished !== null,
    selectLastFinishedSession: state => state.lastFinished,
    selectHasUnseenSummary: state => state.hasUnseenSummary,
    selectIsStripVisible: state =>
      !state.isRunPageFocused &&
      (state.active !== null || state.hasUnseenSummary),
  },
});

export const {
  sessionSaved,
  sessionTimeObserved,
  finishedSessionsLoaded,
  unseenSummaryLoaded,
  summarySeen,
  runPageFocusChanged,
} = sessionsSlice.actions;
export const {
  selectActiveSession,
  selectSessionObservedAt,
  selectFinishedSessions,
  selectIsHistoryLoaded,
  selectLastFinishedSession,
  selectHasUnseenSummary,
  selectIsStripVisible,
} = sessionsSlice.selectors;

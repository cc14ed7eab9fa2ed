import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SpecialSession } from '../../types/special';
import { userDataLoaded } from '../actions';

type SessionsState = {
  active: SpecialSession | null;
  /** Null until `loadFinishedSessions` has read the history. */
  finished: SpecialSession[] | null;
  /** The run whose summary the user has not closed yet. */
  justFinished: SpecialSession | null;
};

const initialState: SessionsState = {
  active: null,
  finished: null,
  justFinished: null,
};

export const sessionsSlice = createSlice({
  name: 'sessions',
  initialState,
  reducers: {
    sessionSaved: (state, { payload }: PayloadAction<SpecialSession>) => {
      const isFinished = payload.phase === 'finished';
      state.active = isFinished ? null : payload;
      state.justFinished = isFinished ? payload : null;
      if (isFinished) {
        state.finished?.push(payload);
      }
    },
    finishedSessionsLoaded: (
      state,
      action: PayloadAction<SpecialSession[]>,
    ) => {
      state.finished = action.payload;
    },
    summaryClosed: state => {
      state.justFinished = null;
    },
  },
  extraReducers: builder =>
    builder.addCase(userDataLoaded, (_, { payload }) => ({
      active: payload.activeSession,
      finished: 'finishedSessions' in payload ? payload.finishedSessions : null,
      justFinished: null,
    })),
  selectors: {
    selectActiveSession: state => state.active,
    selectFinishedSessions: state => state.finished,
    selectJustFinishedSession: state => state.justFinished,
  },
});

export const { sessionSaved, finishedSessionsLoaded, summaryClosed } =
  sessionsSlice.actions;
export const {
  selectActiveSession,
  selectFinishedSessions,
  selectJustFinishedSession,
} = sessionsSlice.selectors;

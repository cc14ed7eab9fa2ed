import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type AppState = {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerVersion';
  isForeground: boolean;
  languageTags: string[];
  damagedCount: number;
  /** The route of a tapped notification, held until navigation can open it. */
  pendingLink: string | null;
  /** Null until navigation is ready. */
  routeName: string | null;
};

const initialState: AppState = {
  loadStatus: 'loading',
  isForeground: false,
  languageTags: [],
  damagedCount: 0,
  pendingLink: null,
  routeName: null,
};

export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    appStateChanged: (state, action: PayloadAction<Partial<AppState>>) => {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectLoadStatus: state => state.loadStatus,
    selectIsForeground: state => state.isForeground,
    selectPendingLink: state =>
      state.routeName === null ? null : state.pendingLink,
  },
});

export const { appStateChanged } = appSlice.actions;
export const { selectLoadStatus, selectIsForeground, selectPendingLink } =
  appSlice.selectors;

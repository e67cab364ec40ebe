import {createSlice} from '@reduxjs/toolkit';
import {sessionClosed} from './sessionSlice';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isConnected: true, isAppActive: true, syncError: null},
  reducers: {
    networkChanged(state, {payload: isConnected}) {
      state.isConnected = isConnected;
    },
    appStateChanged(state, {payload: isActive}) {
      state.isAppActive = isActive;
    },
    syncSucceeded(state) {
      state.syncError = null;
    },
    syncFailed(state, {payload: error}) {
      state.syncError = error;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionClosed, state => {
      state.syncError = null;
    });
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsAppActive: state => state.isAppActive,
    selectSyncError: state => state.syncError,
    /** Weak signal counts as offline: the device has a network but the last sync failed. */
    selectIsOffline: state => !state.isConnected || state.syncError !== null,
  },
});

export const connectionReducer = connectionSlice.reducer;
export const {networkChanged, appStateChanged, syncSucceeded, syncFailed} = connectionSlice.actions;
export const {selectIsConnected, selectIsAppActive, selectSyncError, selectIsOffline} =
  connectionSlice.selectors;

/** Matches the actions after which waiting requests are worth another attempt. */
export function isResumeAction(action) {
  return (networkChanged.match(action) || appStateChanged.match(action)) && action.payload;
}

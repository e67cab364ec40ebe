import {createSlice} from '@reduxjs/toolkit';
import {isManager} from '@sunward/domain';

const sessionSlice = createSlice({
  name: 'session',
  // `status` is 'launching', 'launchFailed', 'signedOut' or 'signedIn'.
  initialState: {status: 'launching', user: null, signOutMessage: null},
  reducers: {
    launchStarted(state) {
      state.status = 'launching';
    },
    launchFailed(state) {
      state.status = 'launchFailed';
    },
    /** The payload also holds the user's stored `serverRecords`, `outbox` and `values`. */
    sessionOpened: (_state, {payload}) => ({
      status: 'signedIn',
      user: payload.user,
      signOutMessage: null,
    }),
    sessionClosed: (_state, {payload}) => ({
      status: 'signedOut',
      user: null,
      signOutMessage: payload?.message ?? null,
    }),
    currentUserChanged(state, {payload: user}) {
      state.user = user;
    },
  },
  selectors: {
    selectSessionStatus: state => state.status,
    selectCurrentUser: state => state.user,
    selectIsSignedIn: state => state.status === 'signedIn',
    selectIsManager: state => state.user !== null && isManager(state.user),
    selectSignOutMessage: state => state.signOutMessage,
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {launchStarted, launchFailed, sessionOpened, sessionClosed, currentUserChanged} =
  sessionSlice.actions;
export const {
  selectSessionStatus,
  selectCurrentUser,
  selectIsSignedIn,
  selectIsManager,
  selectSignOutMessage,
} = sessionSlice.selectors;

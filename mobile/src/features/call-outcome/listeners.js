import {appStateChanged} from '../../sync/connectionSlice';
import {sessionOpened} from '../../sync/sessionSlice';
import {callStarted} from '../contact/contactActions';
import {markCallReturned, savePendingCall, selectPendingCall} from './pendingCall';

function isReturnAction(action) {
  return sessionOpened.match(action) || (appStateChanged.match(action) && action.payload);
}

export const callOutcomeListeners = [
  {
    actionCreator: callStarted,
    effect: async ({payload}, {dispatch, extra}) => {
      if (extra.session) await dispatch(savePendingCall(payload));
    },
  },
  {
    predicate: isReturnAction,
    effect: async (_action, {dispatch, getState, extra}) => {
      if (extra.session && selectPendingCall(getState())) await dispatch(markCallReturned());
    },
  },
];

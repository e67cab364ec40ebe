import {isResumeAction, syncSucceeded} from '../../sync/connectionSlice';
import {currentUserChanged, sessionClosed, sessionOpened} from '../../sync/sessionSlice';
import {revokeEndedSessions} from './authThunks';
import {saveSession} from './sessionLifecycle';

export const authListeners = [
  {
    predicate: isResumeAction,
    effect: (_action, {extra}) => extra.session?.engine.requestSync(),
  },
  {
    actionCreator: syncSucceeded,
    effect: (_action, {extra}) => extra.session?.socket.reconnect(),
  },
  {
    actionCreator: currentUserChanged,
    effect: (_action, {dispatch}) => dispatch(saveSession()),
  },
  {
    predicate: action =>
      isResumeAction(action) || sessionClosed.match(action) || sessionOpened.match(action),
    effect: (_action, {dispatch}) => dispatch(revokeEndedSessions()),
  },
];

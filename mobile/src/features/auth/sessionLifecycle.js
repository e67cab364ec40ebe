import {INACTIVE_ACCOUNT_MESSAGE} from '@sunward/domain';
import {createSessionClient} from '../../api/createSessionClient';
import {remoteApi} from '../../api/remoteApi';
import {connectSocket} from '../../realtime/connectSocket';
import {createSyncEngine} from '../../sync/createSyncEngine';
import {selectCurrentUser, sessionClosed, sessionOpened} from '../../sync/sessionSlice';
import {openUserStorage} from '../../sync/storage/openUserStorage';
import {logError} from '../../utils/logError';

const SESSION_EXPIRED_MESSAGE = 'You were signed out. Sign in again to continue.';

/** Writes the current user and tokens to the keystore, for the next launch. */
export function saveSession() {
  return async (_dispatch, getState, {session, credentials}) => {
    if (!session) return;
    await credentials
      .saveSession({user: selectCurrentUser(getState()), tokens: session.client.getTokens()})
      .catch(error => logError('save the session', error));
  };
}

/** Loads the cache and outbox of `user` and starts syncing. It needs no network. */
export function openSession({user, tokens}) {
  return async (dispatch, getState, services) => {
    const {
      keyValueStorage,
      files,
      environment: {apiUrl},
    } = services.adapters;
    const store = {dispatch, getState};
    // The previous session may still be clearing the same database.
    await services.sessionCleanup;
    const storage = await openUserStorage({keyValueStorage, userId: user.id, store});
    const client = createSessionClient({
      apiUrl,
      tokens,
      onTokensChange: () => dispatch(saveSession()),
      onRejected: ({code}) =>
        dispatch(
          closeSession(code === 'inactive' ? INACTIVE_ACCOUNT_MESSAGE : SESSION_EXPIRED_MESSAGE),
        ),
    });
    const engine = createSyncEngine({store, http: client.http, storage, files});
    const socket = connectSocket({
      apiUrl,
      getAccessToken: () => client.getTokens().accessToken,
      onHint: engine.forceSync,
    });

    services.session = {client, storage, engine, socket};
    dispatch(remoteApi.util.resetApiState());
    dispatch(sessionOpened({user, ...storage.initialState}));
    engine.requestSync();
  };
}

/** Stops the session's requests, timers and socket, leaving what is stored as it is. */
export function stopSession({client, engine, socket}) {
  engine.stop();
  client.close();
  socket.close();
}

/** Ends the session, showing `message` if given. The user's outbox and photos stay on the device. */
export function closeSession(message) {
  return async (dispatch, _getState, services) => {
    const {session, credentials} = services;
    if (!session) return;
    services.session = null;
    stopSession(session);

    async function clearSession() {
      await session.storage.close();
      await credentials.removeSession().catch(error => logError('remove the session', error));
      dispatch(remoteApi.util.resetApiState());
      dispatch(sessionClosed({message}));
      await session.storage.clearCache().catch(error => logError('clear the record cache', error));
    }
    services.sessionCleanup = clearSession();
    await services.sessionCleanup;
  };
}

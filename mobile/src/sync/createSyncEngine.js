import {serializeError} from '../api/ApiError';
import {createRetryingTask} from '../utils/createRetryingTask';
import {isSameValue} from '../utils/getChangedFields';
import {logError} from '../utils/logError';
import {selectIsConnected, syncFailed, syncSucceeded} from './connectionSlice';
import {selectOutboxEntries} from './outboxSlice';
import {getSendDelay, sendOutbox} from './sendOutbox';
import {sendUploads} from './sendUploads';
import {currentUserChanged, selectCurrentUser} from './sessionSlice';
import {pageReceived} from './syncActions';

// The socket is only a hint, so the engine also pulls on a timer.
const POLL_INTERVAL_MS = 60_000;

/** Resolves with true when more pages follow. */
async function pullPage({http, getState, dispatch}) {
  const {data} = await http.get('/sync', {params: {cursor: getState().serverRecords.cursor}});
  dispatch(pageReceived({...data, receivedAt: new Date().toISOString()}));
  if (!isSameValue(data.currentUser, selectCurrentUser(getState())))
    dispatch(currentUserChanged(data.currentUser));
  return data.hasMore;
}

function getNextSyncDelay(state) {
  const sendDelays = selectOutboxEntries(state)
    .map(getSendDelay)
    .filter(delayMs => delayMs > 0);
  return Math.min(POLL_INTERVAL_MS, ...sendDelays);
}

/** Returns the sync engine of one session: it sends the outbox, then pulls, then sends photos. */
export function createSyncEngine({store, http, storage, files}) {
  let isStopped = false;

  // A reply that arrives after sign-out must neither read nor change the next session's state.
  function guardSession(accessStore) {
    return argument => {
      if (isStopped) throw new Error('The sync engine is stopped');
      return accessStore(argument);
    };
  }

  /** Resolves with false on failure. The disk then holds an older state, which replays safely. */
  async function saveState() {
    try {
      await storage.save();
      return true;
    } catch (error) {
      logError('save the record cache', error);
      return false;
    }
  }

  const context = {
    http,
    files,
    saveState,
    getState: guardSession(store.getState),
    dispatch: guardSession(store.dispatch),
  };
  const uploadTask = createRetryingTask(() => sendUploads(context));

  async function runSync() {
    try {
      // Edits made during a long first pull go out between its pages.
      do {
        await sendOutbox(context);
      } while (await pullPage(context));
    } catch (error) {
      context.dispatch(syncFailed(serializeError(error)));
      throw error;
    } finally {
      if (!isStopped) await saveState();
    }
    context.dispatch(syncSucceeded());
    uploadTask.run();
  }

  const syncTask = createRetryingTask(async () => {
    // The delay is read first, because an entry can become due after `sendOutbox` has passed it.
    const delayMs = getNextSyncDelay(context.getState());
    const startTime = Date.now();
    await runSync();
    // The elapsed time is negative if the device's clock was set back.
    const elapsedMs = Math.max(0, Date.now() - startTime);
    return Math.max(0, delayMs - elapsedMs);
  });

  return {
    /** Syncs unless the device has no network. Resolves when done, also after a failure. */
    requestSync: () => (selectIsConnected(store.getState()) ? syncTask.run() : Promise.resolve()),
    /** Syncs at the user's request, even when the device reports no network. */
    forceSync: syncTask.run,
    stop() {
      isStopped = true;
      syncTask.stop();
      uploadTask.stop();
    },
  };
}

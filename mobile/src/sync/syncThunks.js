/** Sends the outbox and pulls now. Resolves when done; `selectSyncError` tells a failure. */
export function syncNow() {
  return async (_dispatch, _getState, {session}) => session?.engine.forceSync();
}

/** Like `syncNow`, but does nothing while the device has no network. */
export function requestSync() {
  return async (_dispatch, _getState, {session}) => session?.engine.requestSync();
}

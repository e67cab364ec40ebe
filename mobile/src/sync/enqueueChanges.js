import {v4 as createUuid} from 'uuid';
import {getOperation} from './operations';
import {outboxEdited, selectOutboxEntries} from './outboxSlice';
import {selectRecord} from './recordSelectors';
import {selectCurrentUser} from './sessionSlice';

/** Returns the members that make an entry due again, as a request the server has not seen. */
export function createAttempt() {
  return {
    idempotencyKey: createUuid(),
    status: 'pending',
    serverErrorCount: 0,
    error: null,
    currentRecord: null,
  };
}

/**
 * Returns the outbox entry for `change`.
 *
 * - `operation`, `recordId`, `fields`: what to send; `fields` holds only the touched ones.
 * - `leadIds`: the leads whose later entries wait while this one is held back.
 * - `baseRecord`: the record as the form opened it, for an update.
 * - `context`: values that the operation needs but does not send.
 * - `sendAfter`: the earliest send time, in epoch milliseconds.
 */
export function createEntry(state, change) {
  const {
    operation,
    recordId,
    leadIds,
    fields = {},
    baseRecord = null,
    context = {},
    sendAfter = 0,
  } = change;
  return {
    id: createUuid(),
    operation,
    recordType: getOperation(change).recordType,
    recordId,
    leadIds,
    fields,
    baseRecord,
    baseUpdatedAt: baseRecord?.updatedAt ?? null,
    context,
    sendAfter,
    // A copy of the lead lets the user save the change as a new lead if the original goes away.
    lead:
      selectRecord(state, 'leads', leadIds[0]) ??
      (baseRecord?.id === leadIds[0] ? baseRecord : null),
    userId: selectCurrentUser(state).id,
    createdAt: new Date().toISOString(),
    ...createAttempt(),
  };
}

/** A new edit of a record also corrects that record's refused entry, which would block it. */
function listCorrections(queuedEntries, newEntry) {
  return queuedEntries
    .filter(entry => entry.status === 'failed' && entry.recordId === newEntry.recordId)
    .map(entry => {
      const correctedFields = Object.entries(newEntry.fields).filter(
        ([name]) => name in entry.fields || name in entry.error.fieldErrors,
      );
      return {
        id: entry.id,
        fields: {...entry.fields, ...Object.fromEntries(correctedFields)},
        ...createAttempt(),
      };
    });
}

/** Applies `edit` (see `outboxEdited`) on disk, then in the store, and starts sending. */
export function editOutbox(edit) {
  return async (_dispatch, _getState, {session}) => {
    await session.storage.commit(outboxEdited(edit));
    session.engine.requestSync();
  };
}

/**
 * Queues `changes` and `photos` atomically and resolves with the entries once they are on disk.
 * It rejects, with nothing queued, when the device cannot store them.
 * A photo is `{purpose, fileName, leadId, parentId, fields?}`; see `photoAttachments.js`.
 */
export function enqueueChanges(changes, photos = []) {
  return async (dispatch, getState) => {
    const state = getState();
    const addedEntries = changes.map(change => createEntry(state, change));
    const addedUploads = photos.map(photo => ({
      id: createUuid(),
      createdAt: new Date().toISOString(),
      ...photo,
      status: 'pending',
      mediaPath: null,
      error: null,
    }));
    const updates = addedEntries.flatMap(entry =>
      listCorrections(selectOutboxEntries(state), entry),
    );
    await dispatch(editOutbox({addedEntries, addedUploads, updates}));
    return addedEntries;
  };
}

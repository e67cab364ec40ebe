import {serializeError} from '../api/ApiError';
import {listWrites} from './listWrites';
import {getOperation, isEntryOnLead} from './operations';
import {outboxEdited, selectOutboxEntries} from './outboxSlice';
import {entryAcknowledged, entryConflicted} from './syncActions';

// After this many 500 responses the fault is taken to lie with the entry, not with the server.
const MAX_BLOCKING_SERVER_ERROR_COUNT = 3;
// A longer wait means that the device's clock was set back after the entry was queued.
const MAX_SEND_DELAY_MS = 60_000;

/** Returns the milliseconds until `entry` may be sent, or 0 when it is due. */
export function getSendDelay(entry) {
  const delayMs = entry.sendAfter - Date.now();
  return delayMs > 0 && delayMs <= MAX_SEND_DELAY_MS ? delayMs : 0;
}

/** Returns the first due entry that shares no lead with an earlier entry that is held back. */
function findNextEntry(entries, skippedEntryIds) {
  const heldLeadIds = new Set();
  for (const entry of entries) {
    const isHeld =
      entry.status !== 'pending' ||
      getSendDelay(entry) > 0 ||
      skippedEntryIds.has(entry.id) ||
      entry.leadIds.some(leadId => heldLeadIds.has(leadId));
    if (!isHeld) return entry;
    entry.leadIds.forEach(leadId => heldLeadIds.add(leadId));
  }
  return undefined;
}

/** True when the last change to the lead of `entry` is a delete that can no longer be undone. */
function isLeadBeingDeleted(entries, entry) {
  const lastEntry = entries.filter(({leadIds}) => leadIds.includes(entry.leadIds[0])).pop();
  return (
    isEntryOnLead(entry) && lastEntry?.operation === 'deleteLead' && getSendDelay(lastEntry) === 0
  );
}

/** Resolves with the action for the server's verdict, or rejects when there is none yet. */
async function sendEntry({http, getState}, entry) {
  const {buildRequest, readResult, getRemovals, isDoneWhenNotFound} = getOperation(entry);
  const createAcknowledgement = writes =>
    entryAcknowledged({entryId: entry.id, writes, removals: getRemovals?.(entry)});
  try {
    const {data} = await http.request({
      ...buildRequest(entry),
      headers: {'Idempotency-Key': entry.idempotencyKey},
    });
    return createAcknowledgement(
      listWrites(entry.recordType, readResult ? readResult(data) : data),
    );
  } catch (error) {
    if (error.isTransient !== false) throw error;
    const isObsolete =
      isDoneWhenNotFound || isLeadBeingDeleted(selectOutboxEntries(getState()), entry);
    if (error.status === 404 && isObsolete) return createAcknowledgement([]);
    if (error.status === 409 && error.currentRecord && entry.baseRecord) {
      return entryConflicted({
        entryId: entry.id,
        type: entry.recordType,
        currentRecord: error.currentRecord,
      });
    }
    return outboxEdited({
      updates: [{id: entry.id, status: 'failed', error: serializeError(error)}],
    });
  }
}

/**
 * Sends the due entries one at a time, in order. It rejects at the first request without a
 * verdict, keeping the entry, unless that entry alone keeps causing 500 responses.
 */
export async function sendOutbox({http, getState, dispatch, saveState}) {
  const skippedEntryIds = new Set();
  const getNextEntry = () => findNextEntry(selectOutboxEntries(getState()), skippedEntryIds);
  for (let entry = getNextEntry(); entry; entry = getNextEntry()) {
    try {
      dispatch(await sendEntry({http, getState}, entry));
    } catch (error) {
      if (error.status !== 500) throw error;
      const serverErrorCount = entry.serverErrorCount + 1;
      dispatch(outboxEdited({updates: [{id: entry.id, serverErrorCount}]}));
      if (serverErrorCount < MAX_BLOCKING_SERVER_ERROR_COUNT) throw error;
      skippedEntryIds.add(entry.id);
    }
    await saveState();
  }
}

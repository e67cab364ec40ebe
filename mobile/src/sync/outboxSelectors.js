import {createSelector} from '@reduxjs/toolkit';
import {selectOutboxEntries, selectUploads} from './outboxSlice';

const selectSyncStatesById = createSelector([selectOutboxEntries], entries => {
  const syncStates = new Map();
  for (const entry of entries) {
    for (const id of [entry.recordId, ...entry.leadIds, ...(entry.fields.dealIds ?? [])]) {
      const hasProblem = syncStates.has(id) && syncStates.get(id) !== 'pending';
      if (!hasProblem) syncStates.set(id, entry.status);
    }
  }
  return syncStates;
});

/**
 * Returns 'synced', 'pending', 'conflict' or 'failed' for the record with `id`.
 * A lead's state includes the changes to its activities and deals.
 */
export function selectSyncState(state, id) {
  return selectSyncStatesById(state).get(id) ?? 'synced';
}

export function selectUnsentCount(state) {
  return selectOutboxEntries(state).length + selectUploads(state).length;
}

/** Returns the number of changes that wait for the user: conflicts and failures. */
export const selectProblemCount = createSelector(
  [selectOutboxEntries, selectUploads],
  (entries, uploads) => [...entries, ...uploads].filter(item => item.status !== 'pending').length,
);

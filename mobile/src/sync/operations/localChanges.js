import {lruMemoize} from '@reduxjs/toolkit';

// A local change shows an unsent entry on top of the cached records. Each is memoised, so a
// record keeps its identity, and its row does not render again, while other records change.

/** Shows `record` until the cache holds the server's copy. */
export function addLocalRecord(type, record) {
  return {type, id: record.id, apply: cached => cached ?? record};
}

/** Shows the fields of `getPatch(record)` on a record that is still cached. */
export function patchLocalRecord(type, id, getPatch) {
  return {type, id, apply: lruMemoize(record => record && {...record, ...getPatch(record)})};
}

export function hideLocalRecord(type, id) {
  return {type, id, apply: () => undefined};
}

/** Returns the record that a create `entry` stands for. It has no `updatedAt` until it is sent. */
export function buildCreatedRecord(entry, defaults) {
  return {
    ...defaults,
    ...entry.fields,
    id: entry.recordId,
    createdAt: entry.createdAt,
    updatedAt: null,
  };
}

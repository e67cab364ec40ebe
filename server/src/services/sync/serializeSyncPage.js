import {SYNCED_TYPES} from './syncedTypes.js';

/** Returns the JSON text of an object from `[key, JSON text of its value]` entries. */
function joinJsonEntries(entries) {
  // Concatenation only links the strings, where Array.join would copy them.
  let members = '';
  for (const [key, json] of entries) members += `${members && ','}"${key}":${json}`;
  return `{${members}}`;
}

/**
 * Removes the JSON array `key` from `page` and returns it. The promises of a request that waited for
 * a connection are in V8's old generation, and keep what they refer to until a full collection.
 */
function takeJsonArray(page, key) {
  const json = page[key] ?? '[]';
  page[key] = null;
  return json;
}

/**
 * Returns the response body for a result of `querySyncPage` and the further `fields`, as a Buffer.
 * The records stay the text that PostgreSQL wrote, and `page` no longer holds them afterwards.
 */
export function serializeSyncPage(page, fields) {
  const changes = Object.keys(SYNCED_TYPES).map(type => [type, takeJsonArray(page, type)]);
  return Buffer.from(
    joinJsonEntries([
      ['changes', joinJsonEntries(changes)],
      ['removals', takeJsonArray(page, 'removals')],
      ...Object.entries(fields).map(([key, value]) => [key, JSON.stringify(value)]),
    ]),
  );
}

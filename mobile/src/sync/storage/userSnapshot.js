import {logError} from '../../utils/logError';
import {EMPTY_TABLE} from '../recordTable';
import {mapRecordTypes, RECORD_TYPES} from '../recordTypes';
import {EMPTY_SERVER_RECORDS} from '../serverRecordsReducer';

/*
 * The stored form of one user's `{serverRecords, outbox}`; see docs/sync.md. Values are written
 * before or with the manifest that lists them, and a value that it does not list is ignored.
 */

const FORMAT_VERSION = 1;
const MANIFEST_KEY = 'manifest';
const BUCKET_KEY_PREFIX = 'records:';
const ITEM_KEY_PREFIX = 'outbox:';

const getBucketKey = (type, bucketIndex) => `${BUCKET_KEY_PREFIX}${type}:${bucketIndex}`;
const getItemKey = id => `${ITEM_KEY_PREFIX}${id}`;

export function isSnapshotValueKey(key) {
  return key.startsWith(BUCKET_KEY_PREFIX) || key.startsWith(ITEM_KEY_PREFIX);
}

/** Returns a Map from each storage key of the snapshot to the object stored under it. */
export function listSnapshotValues({serverRecords, outbox}) {
  const values = new Map();
  for (const type of RECORD_TYPES) {
    const table = serverRecords.tables[type];
    if (table !== EMPTY_TABLE)
      table.forEach((bucket, index) => values.set(getBucketKey(type, index), bucket));
  }
  for (const item of [...outbox.entries, ...outbox.uploads]) values.set(getItemKey(item.id), item);
  return values;
}

/** Returns the manifest of the snapshot as a `setMany` argument. */
export function serializeManifest({serverRecords: {tables, cursor, lastSyncedAt}, outbox}) {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    cursor,
    lastSyncedAt,
    bucketCounts: mapRecordTypes(type => (tables[type] === EMPTY_TABLE ? 0 : tables[type].length)),
    entryIds: outbox.entries.map(({id}) => id),
    uploadIds: outbox.uploads.map(({id}) => id),
  };
  return {[MANIFEST_KEY]: JSON.stringify(manifest)};
}

async function readValues(database, keys) {
  const texts = await database.getMany(keys);
  return keys.map(key => {
    if (!texts[key]) throw new Error(`Storage has no value for key=${key}`);
    return JSON.parse(texts[key]);
  });
}

/** The cache is a copy of server data, so an unreadable one is dropped and pulled again. */
async function readServerRecords(database, {bucketCounts, cursor, lastSyncedAt}) {
  try {
    const tables = {};
    for (const type of RECORD_TYPES) {
      if (!(type in bucketCounts)) throw new Error(`The cursor predates record type=${type}`);
      const keys = Array.from({length: bucketCounts[type]}, (_value, index) =>
        getBucketKey(type, index),
      );
      tables[type] = keys.length > 0 ? await readValues(database, keys) : EMPTY_TABLE;
    }
    return {tables, cursor, lastSyncedAt};
  } catch (error) {
    logError('read the record cache', error);
    return EMPTY_SERVER_RECORDS;
  }
}

/** Rejects when the outbox is unreadable, because a later save would overwrite it. */
export async function readSnapshot(database) {
  const {[MANIFEST_KEY]: manifestText} = await database.getMany([MANIFEST_KEY]);
  if (!manifestText)
    return {serverRecords: EMPTY_SERVER_RECORDS, outbox: {entries: [], uploads: []}};
  const manifest = JSON.parse(manifestText);
  if (manifest.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}, received ${manifest.formatVersion}`);
  }
  return {
    outbox: {
      entries: await readValues(database, manifest.entryIds.map(getItemKey)),
      uploads: await readValues(database, manifest.uploadIds.map(getItemKey)),
    },
    serverRecords: await readServerRecords(database, manifest),
  };
}

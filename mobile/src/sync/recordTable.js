/*
 * A table is an immutable array of buckets, and a bucket is an immutable array of records. The
 * same buckets are the values on disk: loading is one JSON.parse per bucket, and changing one
 * record copies and rewrites one bucket, whatever the size of the table.
 */

export const EMPTY_TABLE = [[]];

/** The last four hexadecimal digits of a UUID are random, so they spread records evenly. */
function getBucketIndex(id, bucketCount) {
  return parseInt(id.slice(-4), 16) % bucketCount;
}

export function findRecord(table, id) {
  return table[getBucketIndex(id, table.length)]?.find(record => record.id === id);
}

export function listRecords(table) {
  return [].concat(...table);
}

/**
 * Returns `table` with `changes` applied in order. A change is `{id, apply}`; `apply` receives
 * the current record or undefined, and returns the next record or undefined to remove it.
 */
export function applyChanges(table, changes) {
  let nextTable = table;
  for (const {id, apply} of changes) {
    const bucketIndex = getBucketIndex(id, table.length);
    const recordIndex = nextTable[bucketIndex].findIndex(record => record.id === id);
    const currentRecord = recordIndex === -1 ? undefined : nextTable[bucketIndex][recordIndex];
    const nextRecord = apply(currentRecord);
    if (nextRecord === currentRecord) continue;

    if (nextTable === table) nextTable = [...table];
    if (nextTable[bucketIndex] === table[bucketIndex])
      nextTable[bucketIndex] = [...table[bucketIndex]];
    const bucket = nextTable[bucketIndex];
    if (!currentRecord) bucket.push(nextRecord);
    else if (nextRecord) bucket[recordIndex] = nextRecord;
    else bucket.splice(recordIndex, 1);
  }
  return nextTable;
}

/** Returns `table` with enough buckets, a power of two, to take `addedCount` more records. */
export function growTable(table, addedCount, recordsPerBucket) {
  const recordCount = table.reduce((count, bucket) => count + bucket.length, addedCount);
  if (recordCount <= table.length * recordsPerBucket) return table;
  const bucketCount = 2 ** Math.ceil(Math.log2(recordCount / recordsPerBucket));
  const nextTable = Array.from({length: bucketCount}, () => []);
  for (const record of listRecords(table))
    nextTable[getBucketIndex(record.id, bucketCount)].push(record);
  return nextTable;
}

/** Returns the records that only `previousTable` holds and those that only `table` holds. */
export function diffTables(previousTable, table) {
  if (previousTable === EMPTY_TABLE)
    return {removedRecords: new Set(), addedRecords: listRecords(table)};
  const isSameSize = previousTable.length === table.length;
  const listChanged = (source, other) =>
    listRecords(source.filter((bucket, index) => !isSameSize || bucket !== other[index]));
  const previousRecords = new Set(listChanged(previousTable, table));
  const addedRecords = listChanged(table, previousTable).filter(
    record => !previousRecords.delete(record),
  );
  return {removedRecords: previousRecords, addedRecords};
}

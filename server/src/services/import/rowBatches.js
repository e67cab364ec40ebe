import {deflateSync, inflateSync} from 'node:zlib';

// A batch holds the team's lock, so it is small enough that other writes hardly wait.
const BATCH_ROW_COUNT = 250;

/**
 * Returns the results of `readRow` for `rows` as compressed batches, so that neither process holds
 * more than one batch of results as objects.
 */
export function encodeBatches(rows, readRow) {
  const batches = [];
  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const results = rows.slice(start, start + BATCH_ROW_COUNT).map(readRow);
    batches.push(deflateSync(JSON.stringify(results)));
  }
  return batches;
}

export function decodeBatch(batch) {
  return JSON.parse(inflateSync(batch));
}

import {rm} from 'node:fs/promises';
import path from 'node:path';
import {queryRows, runTransaction} from '../../database/queries.js';

const BATCH_SIZE = 500;

const DELETE_BATCH_SQL = `
  DELETE FROM media WHERE name IN (
    SELECT name FROM media
    WHERE expires_at < $now OR (access IN ('lead', 'deal') AND lead_id IS NULL AND deal_id IS NULL)
    LIMIT ${BATCH_SIZE} FOR UPDATE SKIP LOCKED
  )
  RETURNING name`;

/** The rows are deleted only once their files are, so the next run repeats an interrupted batch. */
function purgeBatch(mediaDirectory, now) {
  return runTransaction(async transaction => {
    const rows = await queryRows(DELETE_BATCH_SQL, {bind: {now}, transaction});
    for (const {name} of rows) await rm(path.join(mediaDirectory, name), {force: true});
    return rows.length;
  });
}

/** Removes the unattached files that have expired, and the files of purged leads and deals. */
export async function purgeMedia(mediaDirectory, now = new Date()) {
  let purgedCount;
  do {
    purgedCount = await purgeBatch(mediaDirectory, now);
  } while (purgedCount === BATCH_SIZE);
}

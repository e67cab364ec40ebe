import {expect} from 'vitest';
import {queryRow} from '../src/database/queries.js';

/** Returns `{promise, resolve}`, with which a test holds a transaction open. */
export function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

async function countBlockedQueries() {
  const {count} = await queryRow(
    `SELECT count(*) FROM pg_stat_activity
     WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return count;
}

export function waitForBlockedQuery() {
  return expect.poll(countBlockedQueries, {timeout: 20_000}).toBe(1);
}

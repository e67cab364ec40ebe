import {once} from 'node:events';
import {setImmediate} from 'node:timers/promises';
import pg from 'pg';
import {logError} from '../logger.js';

// One connection listens; the others publish.
const MAX_CONNECTION_COUNT = 3;

export function logAdapterError(error) {
  logError('Socket adapter', error);
}

/**
 * Returns the pool of the socket.io adapter. The adapter keeps its listening connection checked
 * out and replaces it after a PostgreSQL restart, but neither handles its error nor releases it.
 */
export function createAdapterPool(databaseUrl) {
  const pool = new pg.Pool({connectionString: databaseUrl, max: MAX_CONNECTION_COUNT});
  const checkedOutClients = new Set();
  pool.on('error', logAdapterError);
  pool.on('acquire', client => checkedOutClients.add(client));
  pool.on('release', (_error, client) => checkedOutClients.delete(client));
  pool.on('connect', client => {
    client.on('error', logAdapterError);
    client.on('end', () => {
      if (checkedOutClients.has(client)) client.release(true);
    });
  });
  return pool;
}

/**
 * Leaves one idle connection in `pool`, which a new adapter acquires first, to listen. Otherwise
 * its heartbeat's connection can open sooner, and `waitUntilListening` would wait for that one.
 */
export async function openIdleConnection(pool) {
  const client = await pool.connect();
  client.release();
}

/**
 * Resolves when a new adapter on `pool` is ready, for which it has no event: its first connection
 * has run LISTEN, and it has had a turn to store that connection, which its `close` releases.
 */
export async function waitUntilListening(pool) {
  const [listeningClient] = await once(pool, 'acquire');
  await once(listeningClient, 'drain');
  await setImmediate();
}

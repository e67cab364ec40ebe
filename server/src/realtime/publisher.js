import {setImmediate} from 'node:timers/promises';
import {createAdapter} from '@socket.io/postgres-adapter';
import {
  createAdapterPool,
  logAdapterError,
  openIdleConnection,
  waitUntilListening,
} from './adapterPool.js';
import {getSessionRoom, getUserRoom} from './rooms.js';

// The adapter relays to every process, so any one attached server reaches all sockets.
const socketServers = new Set();

function selectRooms(rooms) {
  const [socketServer] = socketServers;
  // socket.io reads an empty list of rooms as "every socket".
  return rooms.length > 0 ? socketServer?.to(rooms) : undefined;
}

/** Connects `socketServer` to the other processes and publishes through it. Returns `{close}`. */
export async function attachPublisher(socketServer, databaseUrl) {
  const pool = createAdapterPool(databaseUrl);
  await openIdleConnection(pool);
  socketServer.adapter(createAdapter(pool, {errorHandler: logAdapterError}));
  await waitUntilListening(pool);
  socketServers.add(socketServer);

  async function closePublisher() {
    socketServers.delete(socketServer);
    await socketServer.close();
    // An ending pool drops the messages that still wait for a connection.
    while (pool.waitingCount > 0) await setImmediate();
    await pool.end();
  }
  return {close: closePublisher};
}

/** Tells the devices of `userIds` to pull. Without an attached server, nothing is sent. */
export function publishSyncHint(userIds) {
  selectRooms(userIds.map(getUserRoom))?.emit('sync');
}

export function disconnectUser(userId) {
  selectRooms([getUserRoom(userId)])?.disconnectSockets(true);
}

export function disconnectSessions(sessionIds) {
  selectRooms(sessionIds.map(getSessionRoom))?.disconnectSockets(true);
}

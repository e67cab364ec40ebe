import {createServer} from 'node:http';
import {Server} from 'socket.io';
import {loadDatabaseUrl} from '../config/configuration.js';
import {openDatabase} from '../database/connection.js';
import {assertDatabaseIsMigrated} from '../database/migrator.js';
import {attachPublisher} from '../realtime/publisher.js';

/** Returns a commander action that runs `action` with the database of DATABASE_URL open. */
export function createDatabaseAction(action) {
  return async options => {
    const database = openDatabase(loadDatabaseUrl(process.env));
    try {
      await action(options);
    } finally {
      await database.close();
    }
  };
}

/** Returns a database action whose sync hints and disconnections reach the running servers. */
export function createAdminAction(action) {
  return createDatabaseAction(async options => {
    await assertDatabaseIsMigrated();
    // This socket server never listens; it only publishes through the adapter.
    const socketServer = new Server(createServer());
    const publisher = await attachPublisher(socketServer, loadDatabaseUrl(process.env));
    try {
      await action(options);
    } finally {
      await publisher.close();
    }
  });
}

import {once} from 'node:events';
import {mkdir} from 'node:fs/promises';
import {createApp} from './app.js';
import {createHttpServer} from './createHttpServer.js';
import {openDatabase} from './database/connection.js';
import {assertDatabaseIsMigrated} from './database/migrator.js';
import {startScheduler} from './jobs/scheduler.js';
import {startSocketServer} from './realtime/socketServer.js';
import {createScanPool} from './recognition/scanPool.js';
import {createImportRunner} from './services/import/importRunner.js';

export {loadConfiguration} from './config/configuration.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and waits for the requests in flight, up to the timeout. */
async function drainConnections(httpServer, socketServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const shutdownTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // socket.io closes the HTTP server to which it is attached.
  await socketServer.close();
  clearInterval(idleTimer);
  clearTimeout(shutdownTimer);
}

function formatUrl({address, family, port}) {
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`;
}

/** Starts the API, the socket server and the jobs in this process. Returns `{url, close}`. */
export async function startServer(configuration) {
  const cleanupSteps = [];
  async function closeServer() {
    while (cleanupSteps.length > 0) await cleanupSteps.pop()();
  }

  try {
    await mkdir(configuration.mediaDirectory, {recursive: true});
    cleanupSteps.push(openDatabase(configuration.databaseUrl).close);
    await assertDatabaseIsMigrated();

    const app = createApp(configuration);
    app.locals.scanPool = createScanPool({timeoutMs: configuration.scanTimeoutMs});
    cleanupSteps.push(app.locals.scanPool.close);
    app.locals.importRunner = createImportRunner();
    cleanupSteps.push(app.locals.importRunner.close);
    const httpServer = createHttpServer(app);
    const socketServer = await startSocketServer(httpServer, configuration);
    cleanupSteps.push(() => drainConnections(httpServer, socketServer));
    cleanupSteps.push(startScheduler(configuration).stop);

    await once(httpServer.listen(configuration.port, configuration.host), 'listening');
    return {url: formatUrl(httpServer.address()), close: closeServer};
  } catch (error) {
    await closeServer();
    throw error;
  }
}

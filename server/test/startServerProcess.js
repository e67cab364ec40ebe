import {onTestFinished} from 'vitest';
import {spawnServer} from './spawnServer.js';
import {testServer} from './testServer.js';

/** Starts the production entry on the test file's database until the test ends. Returns its URL. */
export async function startServerProcess() {
  const server = await spawnServer(testServer.environment);
  onTestFinished(() => server.stop());
  return server.url;
}

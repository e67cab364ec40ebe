import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {onTestFinished} from 'vitest';
import {testServer} from './testServer.js';

const ENTRY_PATH = fileURLToPath(new URL('../index.js', import.meta.url));

/** Starts the production entry on the test file's database until the test ends. Returns its URL. */
export async function startServerProcess() {
  const serverProcess = spawn(process.execPath, [ENTRY_PATH], {
    env: {...process.env, ...testServer.environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill();
    await exited;
  });

  for await (const line of createInterface(serverProcess.stdout)) {
    const url = line.match(/http:\/\/\S+/)?.[0];
    if (url) return url;
  }
  throw new Error(`${ENTRY_PATH} exited before it printed its URL`);
}

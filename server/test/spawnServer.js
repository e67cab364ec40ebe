import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';

const ENTRY_PATH = fileURLToPath(new URL('../index.js', import.meta.url));

/** Starts the production entry point in its own process with `environment`. */
export async function spawnServer(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    env: {...process.env, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const [line] = await Promise.race([once(createInterface({input: child.stdout}), 'line'), exited]);
  const url = String(line).match(/http:\S+/)?.[0];
  if (!url) throw new Error(`${ENTRY_PATH} did not print its URL; it reported ${line}`);

  return {
    url,
    processId: child.pid,
    /** Sends `signal` and resolves with the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}

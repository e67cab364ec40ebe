import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import path from 'node:path';
import {ROOT_DIRECTORY} from '../paths.js';

const require = createRequire(import.meta.url);

const HOST = '127.0.0.1';
const DEFAULT_PORT = '8081';
const CLI_FILE = path.join(path.dirname(require.resolve('react-native/package.json')), 'cli.js');

/** Starts Metro in a child process. Its failure is reported and leaves the preview running. */
export function startMetro() {
  const port = process.env.RCT_METRO_PORT ?? DEFAULT_PORT;
  const metro = spawn(
    process.execPath,
    [CLI_FILE, 'start', '--host', HOST, '--port', port, '--no-interactive'],
    {cwd: path.join(ROOT_DIRECTORY, 'mobile'), stdio: ['ignore', 'ignore', 'inherit']},
  );
  const exited = once(metro, 'exit');
  metro.on('exit', exitCode => {
    if (exitCode !== null && !metro.killed) {
      console.error(`Metro stopped with exit code ${exitCode}. Is port ${port} in use?`);
    }
  });

  return {
    url: `http://${HOST}:${port}`,
    async close() {
      metro.kill();
      await exited;
    },
  };
}

import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {onTestFinished} from 'vitest';
import {createDatabase} from '../../server/test/databases.js';

const CLI_PATH = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const SERVER_PATH = fileURLToPath(new URL('../../server/index.js', import.meta.url));

/** Returns the production environment of an empty database and media directory. */
export async function createEmptyInstallation() {
  const database = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'sunward-media-'));
  onTestFinished(() => Promise.all([database.drop(), rm(mediaDirectory, {recursive: true})]));
  return {
    ...process.env,
    NODE_ENV: 'production',
    DATABASE_URL: database.url,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MEDIA_DIRECTORY: mediaDirectory,
    TRUSTED_PROXY_COUNT: '0',
    PORT: '0',
    REQUEST_LOG: 'off',
  };
}

/** Runs an administrator command in its own process, with `input` as its standard input. */
export function runAdminCommand(environment, commandLine, input = '') {
  const commandArguments = [CLI_PATH, ...commandLine.split(' ')];
  const run = promisify(execFile)(process.execPath, commandArguments, {env: environment});
  run.child.stdin.end(input);
  return run;
}

/** Runs the production entry point until the test ends. Resolves with its URL. */
export async function startProductionServer(environment) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exit;
  });
  for await (const line of createInterface(child.stdout)) return line.match(/http:\S+/)[0];
  throw new Error('server/index.js exited before it listened');
}

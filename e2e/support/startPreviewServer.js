import {execFile} from 'node:child_process';
import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {preview} from 'vite';
import {PREVIEW_CONFIG_FILE, ROOT_DIRECTORY} from '../../dev/paths.js';

// The build has its own process because Vite reads NODE_ENV, which Vitest sets to "test".
async function buildPreview(outputDirectory) {
  await promisify(execFile)(
    'npx',
    [
      'vite',
      'build',
      '--config',
      PREVIEW_CONFIG_FILE,
      '--outDir',
      outputDirectory,
      '--logLevel',
      'error',
    ],
    {cwd: ROOT_DIRECTORY, env: {...process.env, NODE_ENV: 'production'}},
  );
}

/** Builds the preview into a directory of its own and serves it on an ephemeral port. */
export async function startPreviewServer() {
  const outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'sunward-preview-'));
  const removeOutput = () => rm(outputDirectory, {recursive: true, force: true});

  try {
    await buildPreview(outputDirectory);
  } catch (error) {
    await removeOutput();
    throw error;
  }
  const server = await preview({
    configFile: false,
    logLevel: 'error',
    build: {outDir: outputDirectory},
    preview: {host: '127.0.0.1', port: 0},
  });

  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    async close() {
      await server.close();
      await removeOutput();
    },
  };
}

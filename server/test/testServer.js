import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, inject} from 'vitest';
import {loadConfiguration, startServer} from '../src/server.js';
import {createDatabase} from './databases.js';

/** The current test file's `{url, configuration, environment}`, set before its first test. */
export const testServer = {};

/** Gives the calling test file its own database, media directory and server. */
export function useTestServer(environmentOverrides = {}) {
  beforeAll(async () => {
    const database = await createDatabase({templateName: inject('templateDatabaseName')});
    const environment = {
      DATABASE_URL: database.url,
      JWT_SECRET: 'a-secret-that-only-the-tests-use-0123456789',
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'sunward-media-')),
      TRUSTED_PROXY_COUNT: '0',
      PORT: '0',
      REQUEST_LOG: 'off',
      SCAN_TIMEOUT_SECONDS: '120',
      ...environmentOverrides,
    };
    Object.assign(testServer, {database, environment});
    testServer.configuration = loadConfiguration(environment);
    Object.assign(testServer, await startServer(testServer.configuration));
  });

  afterAll(async () => {
    await testServer.close?.();
    await testServer.database.drop();
    await rm(testServer.environment.MEDIA_DIRECTORY, {recursive: true, force: true});
  });
  return testServer;
}

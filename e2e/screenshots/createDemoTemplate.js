import {mkdtemp, rm} from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import {loadDevelopmentConfiguration} from '../../dev/launcher/loadDevelopmentConfiguration.js';
import {prepareDemoDatabase} from '../../dev/launcher/prepareDemoDatabase.js';
import {startServer} from '../../server/src/server.js';
import {createDatabase} from '../../server/test/databases.js';

/** Seeds the demo data once. Each `startServerOnCopy()` then serves an untouched copy of it. */
export async function createDemoTemplate() {
  const template = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(os.tmpdir(), 'sunward-media-'));

  function configureServer(database) {
    return loadDevelopmentConfiguration({
      DATABASE_URL: database.url,
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: '0',
      SCAN_TIMEOUT_SECONDS: '120',
    });
  }

  async function removeTemplate() {
    await template.drop();
    await rm(mediaDirectory, {recursive: true, force: true});
  }

  async function startServerOnCopy() {
    const database = await createDatabase({templateName: template.name});
    const server = await startServer(configureServer(database));
    return {url: server.url, close: () => server.close().finally(database.drop)};
  }

  try {
    await prepareDemoDatabase(configureServer(template));
  } catch (error) {
    await removeTemplate();
    throw error;
  }
  return {databaseUrl: template.url, startServerOnCopy, close: removeTemplate};
}

import path from 'node:path';
import {startServer} from '../server/src/server.js';
import {buildDatabaseUrl} from '../server/test/databases.js';
import {startDemoStore} from './demo/store/startDemoStore.js';
import {createDatabaseIfMissing} from './launcher/createDatabaseIfMissing.js';
import {formatSummary} from './launcher/formatSummary.js';
import {loadDevelopmentConfiguration} from './launcher/loadDevelopmentConfiguration.js';
import {prepareDemoDatabase} from './launcher/prepareDemoDatabase.js';
import {startMetro} from './launcher/startMetro.js';
import {startPreview} from './launcher/startPreview.js';
import {CACHE_DIRECTORY} from './paths.js';
import {startFaultProxy} from './proxy/startFaultProxy.js';

const runningServices = [];

function trackService(service) {
  runningServices.push(service);
  return service;
}

async function stopServices(exitCode) {
  await Promise.all(runningServices.map(service => service.close()));
  process.exit(exitCode);
}

async function startServices() {
  const configuration = loadDevelopmentConfiguration({
    DATABASE_URL: buildDatabaseUrl('sunward_dev'),
    MEDIA_DIRECTORY: path.join(CACHE_DIRECTORY, 'media'),
    ...process.env,
    // The test logins are public, so the API stays on loopback whatever HOST holds.
    HOST: '127.0.0.1',
  });
  await createDatabaseIfMissing(configuration.databaseUrl);
  const hasDemoData = await prepareDemoDatabase(configuration);

  const api = trackService(await startServer(configuration));
  const proxy = trackService(await startFaultProxy({targetUrl: api.url}));
  const store = trackService(await startDemoStore());
  const metro = trackService(startMetro());
  const preview = trackService(await startPreview(proxy.url));

  const urlByName = {Preview: preview.url, API: api.url, Metro: metro.url, Store: store.url};
  console.log(formatSummary({urlByName, hasDemoData}));
}

// Under npm a Ctrl+C arrives twice: from the terminal, and forwarded.
let stopping;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    stopping ??= stopServices(0);
  });
}

try {
  await startServices();
} catch (error) {
  console.error(error.message);
  await stopServices(1);
}

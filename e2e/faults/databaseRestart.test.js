import {tmpdir} from 'node:os';
import {expect, onTestFinished, test} from 'vitest';
import {createLead as saveNewLead} from '../../mobile/src/features/leads/leadChanges.js';
import {openDatabase} from '../../server/src/database/connection.js';
import {migrateDatabase} from '../../server/src/database/migrator.js';
import {createTeam} from '../../server/test/index.js';
import {spawnServer} from '../../server/test/spawnServer.js';
import {createDevice} from '../sync/createDevice.js';
import {startPostgres} from './startPostgres.js';

async function startOwnServer() {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const connection = openDatabase(postgres.url);
  await migrateDatabase();
  const team = await createTeam();
  await connection.close();
  const server = await spawnServer({
    DATABASE_URL: postgres.url,
    JWT_SECRET: 'a-secret-that-only-the-tests-use-0123456789',
    MEDIA_DIRECTORY: tmpdir(),
    TRUSTED_PROXY_COUNT: '0',
    PORT: '0',
    REQUEST_LOG: 'off',
  });
  onTestFinished(() => server.stop());
  return {postgres, serverUrl: server.url, ...team};
}

test('a lead saved while PostgreSQL is down reaches the team through the same server process', async () => {
  const {postgres, serverUrl, rep, manager} = await startOwnServer();
  const repDevice = await createDevice({user: rep, serverUrl});
  const managerDevice = await createDevice({user: manager, serverUrl});

  postgres.crashInstance();
  await repDevice.dispatch(saveNewLead({firstName: 'Sam', phone: '+61491570157'}));
  await repDevice.sync();
  postgres.startInstance();

  await expect
    .poll(() => managerDevice.getRecords('leads'), {timeout: 45_000})
    .toMatchObject([{firstName: 'Sam'}]);
});

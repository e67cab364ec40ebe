import {expect, onTestFinished, test, vi} from 'vitest';
import {
  createClient,
  createDeferred,
  createUser,
  useTestServer,
  waitForBlockedQuery,
} from '../test/index.js';
import {queryRows} from './database/queries.js';
import {logError} from './logger.js';
import {loadConfiguration, startServer} from './server.js';
import {runTeamWrite} from './services/sync/teamWrite.js';

const server = useTestServer();

function captureCalls(object, methodName) {
  const spy = vi.spyOn(object, methodName).mockImplementation(() => true);
  onTestFinished(() => spy.mockRestore());
  return () => spy.mock.calls.flat().join('');
}

test.each(['DATABASE_URL', 'JWT_SECRET', 'MEDIA_DIRECTORY', 'TRUSTED_PROXY_COUNT'])(
  'has no default for %s',
  name => {
    const environment = {...server.environment, [name]: undefined};

    expect(() => loadConfiguration(environment)).toThrow(`${name} is required`);
  },
);

test('refuses a short JWT_SECRET', () => {
  expect(() => loadConfiguration({...server.environment, JWT_SECRET: 'short'})).toThrow(
    'JWT_SECRET must have 32 characters or more',
  );
});

test('fails to start on a port that is in use', async () => {
  const port = Number(new URL(server.url).port);

  await expect(startServer({...server.configuration, port})).rejects.toThrow('EADDRINUSE');
});

test('finishes a request in flight before it closes', async () => {
  const closingServer = await startServer(server.configuration);
  const user = await createUser();
  const [lockTaken, commitAllowed] = [createDeferred(), createDeferred()];
  const blockingWrite = runTeamWrite(user.teamId, () => {
    lockTaken.resolve();
    return commitAllowed.promise;
  });
  await lockTaken.promise;
  const request = createClient(user, closingServer).post('/leads', {
    lastName: 'A',
    email: 'a@b.co',
  });
  await waitForBlockedQuery();

  const closing = closingServer.close();
  commitAllowed.resolve();

  const [response] = await Promise.all([request, closing, blockingWrite]);
  expect(response.status).toBe(201);
});

test('logs the route of a request and not its query', async () => {
  const loggingServer = await startServer({...server.configuration, shouldLogRequests: true});
  onTestFinished(loggingServer.close);
  const client = createClient(await createUser(), loggingServer);
  const getOutput = captureCalls(process.stdout, 'write');

  await client.get('/leads?search=ohara');

  await expect.poll(getOutput).toContain(' GET /leads 200 ');
  expect(getOutput()).not.toContain('ohara');
});

test('logs a failed statement without its values', async () => {
  const error = await queryRows('SELECT CAST($id AS uuid)', {bind: {id: 'ohara'}}).catch(
    rejection => rejection,
  );
  const getOutput = captureCalls(console, 'error');

  logError('Test', error);

  expect(getOutput()).toContain('code 22P02');
  expect(getOutput()).not.toContain('ohara');
});

test('recovers after PostgreSQL ends its connections', async () => {
  captureCalls(console, 'error');

  await queryRows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );

  const getHealthStatus = async () => (await createClient().get('/health')).status;
  await expect.poll(getHealthStatus, {timeout: 20_000}).toBe(200);
});

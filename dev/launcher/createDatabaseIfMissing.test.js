import {once} from 'node:events';
import net from 'node:net';
import pg from 'pg';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase} from '../../server/test/databases.js';
import {createDatabaseIfMissing} from './createDatabaseIfMissing.js';

test('creates the database when it is missing', async () => {
  const database = await createDatabase();
  await database.drop();
  onTestFinished(database.drop);

  await createDatabaseIfMissing(database.url);

  const client = new pg.Client({connectionString: database.url});
  await client.connect();
  const {rows} = await client.query('SELECT current_database() AS name');
  await client.end();
  expect(rows).toEqual([{name: database.name}]);
});

test('names the address when no PostgreSQL server answers', async () => {
  const server = net.createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close());
  const host = `127.0.0.1:${server.address().port}`;

  await expect(createDatabaseIfMissing(`postgres://user@${host}/sunward_dev`)).rejects.toThrow(
    `No PostgreSQL server answers at ${host}: start one, or set DATABASE_URL to its address.`,
  );
});

test('names the user when PostgreSQL refuses the login', async () => {
  const database = await createDatabase();
  onTestFinished(database.drop);
  const url = Object.assign(new URL(database.url), {username: 'sunward_unknown_user'});

  await expect(createDatabaseIfMissing(url.href)).rejects.toThrow(
    'refused the login "sunward_unknown_user"',
  );
});

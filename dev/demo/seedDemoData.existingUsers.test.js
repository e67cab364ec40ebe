import {expect, test} from 'vitest';
import {User} from '../../server/src/models/index.js';
import {createUser, useTestServer} from '../../server/test/index.js';
import {seedDemoData} from './seedDemoData.js';

const server = useTestServer();

test('adds no demo logins to a database that already has users', async () => {
  await createUser();

  const isSeeded = await seedDemoData({configuration: server.configuration});

  expect(isSeeded).toBe(false);
  expect(await User.count()).toBe(1);
});

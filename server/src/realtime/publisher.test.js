import {createServer} from 'node:http';
import {Server} from 'socket.io';
import {expect, onTestFinished, test} from 'vitest';
import {createDatabase} from '../../test/databases.js';
import {attachPublisher} from './publisher.js';

// The order in which the adapter's two connections open varies between attempts.
const ATTEMPT_COUNT = 40;

test('a publisher closes straight after it attaches', async () => {
  const {url, drop} = await createDatabase();
  onTestFinished(drop);

  for (let attempt = 0; attempt < ATTEMPT_COUNT; attempt += 1) {
    const publisher = await attachPublisher(new Server(createServer()), url);
    await expect(publisher.close()).resolves.toBeUndefined();
  }
});

import {expect, onTestFinished, test, vi} from 'vitest';
import {
  connectSocket,
  createClient,
  createLead,
  createTeam,
  createUser,
  openSocket,
  useTestServer,
  waitForEvent,
} from '../../test/index.js';
import {startServer} from '../server.js';
import {updateUser} from '../services/userService.js';

const server = useTestServer();

test('tells the owner and the manager to pull, with no payload', async () => {
  const {manager, rep} = await createTeam();
  const sockets = await Promise.all([rep, manager].map(user => connectSocket(createClient(user))));
  const hints = Promise.all(sockets.map(socket => waitForEvent(socket, 'sync')));

  await createLead({owner: rep});

  expect(await hints).toEqual([undefined, undefined]);
});

test('sends no hint to a rep who cannot see the change', async () => {
  const {rep, otherRep} = await createTeam();
  const otherClient = createClient(otherRep);
  const otherSocket = await connectSocket(otherClient);
  const handleHint = vi.fn();
  const ownerHint = waitForEvent(await connectSocket(createClient(rep)), 'sync');
  otherSocket.on('sync', handleHint);

  await createLead({owner: rep});
  await ownerHint;
  // A socket delivers in order, so a hint would arrive before this disconnection.
  await Promise.all([waitForEvent(otherSocket, 'disconnect'), otherClient.post('/auth/logout')]);

  expect(handleHint).not.toHaveBeenCalled();
});

test('delivers a hint to a socket on another server', async () => {
  const otherServer = await startServer(server.configuration);
  onTestFinished(otherServer.close);
  const owner = await createUser();
  const handleHint = vi.fn();
  (await connectSocket(createClient(owner), otherServer)).on('sync', handleHint);

  await createLead({owner});

  await expect.poll(() => handleHint, {timeout: 20_000}).toHaveBeenCalled();
});

test('refuses a connection without a token', async () => {
  const error = await waitForEvent(openSocket(undefined), 'connect_error');

  expect(error.data).toEqual({code: 'unauthorized'});
});

test('disconnects a deactivated user and refuses their return', async () => {
  const user = await createUser();
  const client = createClient(user);
  const disconnection = waitForEvent(await connectSocket(client), 'disconnect');

  await updateUser(user.id, {active: false});

  expect(await disconnection).toBe('io server disconnect');
  const {accessToken} = await client.getSession();
  expect((await waitForEvent(openSocket(accessToken), 'connect_error')).message).toBe('inactive');
});

test('disconnects only the session that signs out', async () => {
  const user = await createUser();
  const client = createClient(user);
  const disconnection = waitForEvent(await connectSocket(client), 'disconnect');
  const otherSocket = await connectSocket(createClient(user));

  await client.post('/auth/logout');

  expect(await disconnection).toBe('io server disconnect');
  await Promise.all([waitForEvent(otherSocket, 'sync'), createLead({owner: user})]);
  expect(otherSocket.connected).toBe(true);
});

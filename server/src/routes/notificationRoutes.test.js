import {randomUUID} from 'node:crypto';
import {subDays} from 'date-fns';
import {expect, test} from 'vitest';
import {
  createClient,
  createNotification,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {purgeOldNotifications} from '../services/alerts/notificationService.js';

useTestServer();

const DEVICE = {pushToken: 'installation-1', platform: 'android'};

test('keeps the first registration time when a session registers again', async () => {
  const client = createClient(await createUser());

  const firstResponse = await client.post('/devices', DEVICE);
  const secondResponse = await client.post('/devices', DEVICE);

  expect(secondResponse.status).toBe(201);
  expect(secondResponse.body).toEqual({...DEVICE, registeredAt: firstResponse.body.registeredAt});
});

test('refuses a device on an unknown platform', async () => {
  const response = await createClient(await createUser()).post('/devices', {
    ...DEVICE,
    platform: 'web',
  });

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.error.fieldErrors)).toEqual(['platform']);
});

test('refuses a device without a session', async () => {
  expect((await createClient().post('/devices', DEVICE)).status).toBe(401);
});

test('lists only the caller’s notifications, newest first', async () => {
  const {manager, rep} = await createTeam();
  await createNotification({user: manager, title: 'Older', at: '2027-01-01T00:00:00.000Z'});
  await createNotification({user: manager, title: 'Newer', at: '2027-01-02T00:00:00.000Z'});
  await createNotification({user: rep});

  const {body} = await createClient(manager).get('/notifications');

  expect(body.items.map(({title}) => title)).toEqual(['Newer', 'Older']);
});

test('delivers a change of read state through sync', async () => {
  const user = await createUser();
  const {id} = await createNotification({user});
  const client = createClient(user);
  const {cursor} = await pullChanges(client);

  await client.patch(`/notifications/${id}`, {read: true});

  expect((await pullChanges(client, cursor)).changes.notifications).toMatchObject([
    {id, read: true},
  ]);
});

test('returns 404 when a manager patches a rep’s notification', async () => {
  const {manager, rep} = await createTeam();
  const {id} = await createNotification({user: rep});

  expect((await createClient(manager).patch(`/notifications/${id}`, {read: true})).status).toBe(
    404,
  );
});

test('marks only the caller’s notifications in a batch', async () => {
  const {rep, otherRep} = await createTeam();
  const {id} = await createNotification({user: rep});
  const otherNotification = await createNotification({user: otherRep});

  const {body} = await createClient(rep).post('/notifications/read', {
    ids: [id, otherNotification.id],
  });

  expect(body.items).toMatchObject([{id, read: true}]);
});

test.each([
  ['more than 500 ids', Array.from({length: 501}, () => randomUUID())],
  ['a malformed id', ['1']],
  ['no list', undefined],
])('refuses a batch with %s', async (_description, ids) => {
  const {body} = await createClient(await createUser()).post('/notifications/read', {ids});

  expect(body.error.fieldErrors).toEqual({ids: 'Send a list of at most 500 ids'});
});

test('removes only the notifications older than 90 days from devices', async () => {
  const user = await createUser();
  const {id} = await createNotification({user, at: subDays(new Date(), 91).toISOString()});
  await createNotification({user, at: subDays(new Date(), 89).toISOString()});
  const client = createClient(user);
  const {cursor} = await pullChanges(client);

  await purgeOldNotifications();

  expect((await pullChanges(client, cursor)).removals).toEqual([{type: 'notifications', id}]);
});

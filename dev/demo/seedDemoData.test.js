import {DEAL_STAGES, LEAD_SOURCES, LEAD_STATUSES} from '@sunward/domain';
import {beforeAll, expect, test} from 'vitest';
import {Lead} from '../../server/src/models/index.js';
import {createClient, pullChanges, useTestServer} from '../../server/test/index.js';
import {findDemoUsers} from './demoUsers.js';
import {DEMO_LOGINS, DEMO_PASSWORD} from './logins.js';
import {seedDemoData} from './seedDemoData.js';

const server = useTestServer();

beforeAll(() => seedDemoData({configuration: server.configuration}));

async function listRecords(userKey, path) {
  const users = await findDemoUsers();
  const response = await createClient(users[userKey]).get(`${path}?limit=500`);
  return response.body.items;
}

test.each([
  ['rep', 200],
  ['newRep', 200],
  ['partner', 200],
  ['manager', 200],
  ['inactive', 403],
])('signing in as %s returns %i', async (userKey, expectedStatus) => {
  const credentials = {email: DEMO_LOGINS[userKey].email, password: DEMO_PASSWORD};

  const response = await createClient().post('/auth/login', credentials);

  expect(response.status).toBe(expectedStatus);
});

test.each([
  ['/leads', 'status', LEAD_STATUSES],
  ['/leads', 'source', LEAD_SOURCES],
  ['/deals', 'stage', DEAL_STAGES],
])('the rep has %s of every %s', async (path, field, expectedValues) => {
  const records = await listRecords('rep', path);

  expect(new Set(records.map(record => record[field]))).toEqual(new Set(expectedValues));
});

test('the rep with no data receives no leads', async () => {
  const {newRep} = await findDemoUsers();

  const {changes} = await pullChanges(createClient(newRep));

  expect(changes.leads).toEqual([]);
});

test('a second run adds no leads', async () => {
  const leadCount = await Lead.count();

  await seedDemoData({configuration: server.configuration});

  expect(await Lead.count()).toBe(leadCount);
});

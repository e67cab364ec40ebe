import {expect, test} from 'vitest';
import {
  createClient,
  createLead,
  createTeam,
  createUser,
  useTestServer,
} from '../../../test/index.js';
import {queryRows} from '../../database/queries.js';
import {hashText} from '../hashing.js';
import {reassignDeals, reassignLeads} from '../reassignmentService.js';
import {runTeamWrite} from './teamWrite.js';

useTestServer();

const NEW_LEAD = {firstName: 'Ann', phone: '+61491570156'};
const NEW_DEAL = {title: 'Battery', value: 1};
const WITH_KEY = {headers: {'Idempotency-Key': 'key-1'}};

test('creates one lead for parallel requests with one key', async () => {
  const client = createClient(await createUser());

  const responses = await Promise.all(
    Array.from({length: 3}, () => client.post('/leads', NEW_LEAD, WITH_KEY)),
  );

  const {items} = (await client.get('/leads')).body;
  expect(items).toHaveLength(1);
  expect(responses.map(({body}) => body.record)).toEqual([items[0], items[0], items[0]]);
});

test('replays an update before checking its stale precondition', async () => {
  const owner = await createUser();
  const {id, updatedAt} = await createLead({owner});
  const client = createClient(owner);
  const first = await client.patch(`/leads/${id}`, {updatedAt, notes: 'A'}, WITH_KEY);

  const replay = await client.patch(`/leads/${id}`, {updatedAt, notes: 'A'}, WITH_KEY);

  expect(replay).toMatchObject({status: 200, body: first.body});
});

test('scopes a key to its user', async () => {
  const {rep, otherRep} = await createTeam();
  await createClient(rep).post('/leads', NEW_LEAD, WITH_KEY);

  const {body} = await createClient(otherRep).post('/leads', NEW_LEAD, WITH_KEY);

  expect(body.record.ownerId).toBe(otherRep.id);
});

test('refuses a key that was used for a different request', async () => {
  const client = createClient(await createUser());
  await client.post('/leads', NEW_LEAD, WITH_KEY);

  const {body} = await client.post('/leads', {...NEW_LEAD, notes: 'B'}, WITH_KEY);

  expect(Object.keys(body.error.fieldErrors)).toEqual(['Idempotency-Key']);
});

test('does not replay a record that has left the scope', async () => {
  const {rep, otherRep} = await createTeam();
  const client = createClient(rep);
  const {body} = await client.post('/leads', NEW_LEAD, WITH_KEY);
  await runTeamWrite(rep.teamId, write => reassignLeads(write, [body.record.id], otherRep.id));

  expect((await client.post('/leads', NEW_LEAD, WITH_KEY)).status).toBe(404);
});

test('does not replay a related record that has left the scope', async () => {
  const {rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const client = createClient(rep);
  const {body} = await client.post(`/leads/${lead.id}/convert`, NEW_DEAL, WITH_KEY);
  await runTeamWrite(rep.teamId, async write => {
    await reassignLeads(write, [lead.id], otherRep.id);
    await reassignDeals(write, [body.record.id], rep.id);
  });

  const replay = await client.post(`/leads/${lead.id}/convert`, NEW_DEAL, WITH_KEY);

  expect(replay.body).toEqual({...body, relatedRecords: []});
});

test('does not count a replay towards the write limit', async () => {
  const user = await createUser();
  const client = createClient(user);
  await client.post('/leads', NEW_LEAD, WITH_KEY);
  await queryRows('UPDATE rate_limits SET points = 5999 WHERE key = $key', {
    bind: {key: `write:${hashText(user.id)}`},
  });

  await client.post('/leads', NEW_LEAD, WITH_KEY);

  expect((await client.post('/leads', NEW_LEAD)).status).toBe(201);
  expect((await client.post('/leads', NEW_LEAD)).status).toBe(429);
});

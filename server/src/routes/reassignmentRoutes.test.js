import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';

useTestServer();

const getIds = records => records.map(record => record.id);

function postReassignment(user, body, idempotencyKey = randomUUID()) {
  return createClient(user).post('/reassignments', body, {
    headers: {'Idempotency-Key': idempotencyKey},
  });
}

async function pullRecords(user) {
  const {changes} = await pullChanges(createClient(user));
  return {leads: [], deals: [], notifications: [], ...changes};
}

test('moves a lead with its open deal and reports both with their previous versions', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const deal = await createDeal({lead});
  await createDeal({lead, stage: 'won'});

  const {body} = await postReassignment(manager, {ownerId: otherRep.id, leadIds: [lead.id]});

  expect(body.relatedRecords).toMatchObject([
    {type: 'leads', record: {id: lead.id, ownerId: otherRep.id}, previousUpdatedAt: lead.updatedAt},
    {type: 'deals', record: {id: deal.id, ownerId: otherRep.id}, previousUpdatedAt: deal.updatedAt},
  ]);
});

test('leaves the lead of a deal with its owner', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const deal = await createDeal({owner: rep});

  await postReassignment(manager, {ownerId: otherRep.id, dealIds: [deal.id]});

  expect(await pullRecords(otherRep)).toMatchObject({leads: [], deals: [{id: deal.id}]});
});

test('moves 2,000 leads in one request', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const leads = await createLeads({owner: rep, count: 2000});

  const {body} = await postReassignment(manager, {ownerId: otherRep.id, leadIds: getIds(leads)});

  expect(body.relatedRecords).toHaveLength(2000);
});

test('raises one summary for several leads', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const leads = await createLeads({owner: rep, count: 3});

  await postReassignment(manager, {ownerId: otherRep.id, leadIds: getIds(leads)});

  const {notifications} = await pullRecords(otherRep);
  expect(notifications).toMatchObject([{kind: 'new_lead', recordId: null}]);
});

test('raises one summary for deals that move with their leads', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const deals = [await createDeal({owner: rep}), await createDeal({owner: rep})];
  const leadIds = deals.map(deal => deal.leadId);

  await postReassignment(manager, {ownerId: otherRep.id, dealIds: getIds(deals), leadIds});

  const {notifications} = await pullRecords(otherRep);
  expect(notifications).toMatchObject([{kind: 'deal_update', recordId: null}]);
});

test('a replayed request does not undo a later reassignment', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const request = {ownerId: otherRep.id, leadIds: [lead.id]};
  const firstResponse = await postReassignment(manager, request, 'first');
  await postReassignment(manager, {ownerId: rep.id, leadIds: [lead.id]});

  const replayResponse = await postReassignment(manager, request, 'first');

  expect(replayResponse.body).toEqual(firstResponse.body);
  expect((await createClient(manager).get(`/leads/${lead.id}`)).body.ownerId).toBe(rep.id);
});

test('a replayed response omits a lead that was deleted since', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const request = {ownerId: otherRep.id, leadIds: [lead.id]};
  await postReassignment(manager, request, 'first');
  await createClient(manager).delete(`/leads/${lead.id}`);

  const {body} = await postReassignment(manager, request, 'first');

  expect(body).toEqual({relatedRecords: []});
});

test('skips the records of another team', async () => {
  const {manager, rep} = await createTeam();
  const deal = await createDeal({owner: await createUser()});

  const {body} = await postReassignment(manager, {
    ownerId: rep.id,
    leadIds: [deal.leadId],
    dealIds: [deal.id],
  });

  expect(body).toEqual({relatedRecords: []});
});

test('refuses an owner from another team', async () => {
  const {manager, rep} = await createTeam();
  const lead = await createLead({owner: rep});
  const outsider = await createUser();

  const {body} = await postReassignment(manager, {ownerId: outsider.id, leadIds: [lead.id]});

  expect(body.error.fieldErrors).toEqual({ownerId: 'Choose an active member of your team'});
});

test('returns 403 to a rep', async () => {
  const {rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});

  const {status} = await postReassignment(rep, {ownerId: otherRep.id, leadIds: [lead.id]});

  expect(status).toBe(403);
});

test.each([
  ['no ids', [], {leadIds: 'Choose at least one lead or deal'}],
  ['text for a list', 'all', {leadIds: 'Send a list of ids'}],
  ['a malformed id', ['7'], {'leadIds[0]': 'Use a UUID'}],
  [
    '2,001 ids',
    Array.from({length: 2001}, () => randomUUID()),
    {leadIds: 'Reassign at most 2000 at a time'},
  ],
  ['125,000 malformed ids', Array(125_000).fill(1), {leadIds: 'Reassign at most 2000 at a time'}],
])('refuses %s', async (_description, leadIds, fieldErrors) => {
  const {manager, rep} = await createTeam();

  const {body} = await postReassignment(manager, {ownerId: rep.id, leadIds});

  expect(body.error.fieldErrors).toEqual(fieldErrors);
});

import {expect, test} from 'vitest';
import {
  createActivity,
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';
import {reassignLeads} from './reassignmentService.js';
import {runTeamWrite} from './sync/teamWrite.js';

useTestServer();

const getIds = records => records.map(record => record.id).sort();

function patchOwner(user, type, {id, updatedAt}, owner) {
  return createClient(user).patch(`/${type}/${id}`, {updatedAt, ownerId: owner.id});
}

test('a lead takes its open deals along and leaves its closed ones', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const openDeal = await createDeal({lead});
  const wonDeal = await createDeal({lead, stage: 'won'});

  const {body} = await patchOwner(manager, 'leads', lead, otherRep);

  expect(body).toMatchObject({
    record: {ownerId: otherRep.id},
    previousUpdatedAt: lead.updatedAt,
    relatedRecords: [
      {record: {id: openDeal.id, ownerId: otherRep.id}, previousUpdatedAt: openDeal.updatedAt},
    ],
  });
  expect((await createClient(rep).get('/deals')).body.items).toEqual([wonDeal]);
});

test("a lead and its history leave the old owner's device for the new owner's", async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  const deal = await createDeal({lead});
  const activities = [await createActivity({lead}), await createActivity({deal})];
  const clients = [rep, otherRep, manager].map(user => createClient(user));
  const firstPages = await Promise.all(clients.map(client => pullChanges(client)));

  await patchOwner(manager, 'leads', lead, otherRep);

  const [oldOwnerPage, newOwnerPage, managerPage] = await Promise.all(
    clients.map((client, index) => pullChanges(client, firstPages[index].cursor)),
  );
  const expectedIds = getIds([lead, deal, ...activities]);
  expect(getIds(oldOwnerPage.removals)).toEqual(expectedIds);
  const {notifications, ...receivedRecords} = newOwnerPage.changes;
  expect(getIds(Object.values(receivedRecords).flat())).toEqual(expectedIds);
  expect(managerPage.removals).toEqual([]);
});

test('a lead that returns to its owner is not listed as removed', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  await createActivity({lead});
  const client = createClient(rep);
  const {cursor} = await pullChanges(client);

  const {body} = await patchOwner(manager, 'leads', lead, otherRep);
  await patchOwner(manager, 'leads', body.record, rep);

  expect(await pullChanges(client, cursor)).toMatchObject({
    changes: {leads: [{id: lead.id}]},
    removals: [],
  });
});

test('a deal moves with its stage history and without its lead', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const {id, updatedAt} = await createDeal({owner: rep});
  const {body} = await createClient(rep).patch(`/deals/${id}`, {updatedAt, stage: 'proposal'});

  await patchOwner(manager, 'deals', body.record, otherRep);

  const {changes} = await pullChanges(createClient(otherRep));
  expect(changes).toMatchObject({leads: [], deals: [{id}], stageChanges: [{to: 'proposal'}]});
});

test('a rep cannot reassign their own lead', async () => {
  const {rep, otherRep} = await createTeam();

  const response = await patchOwner(rep, 'leads', await createLead({owner: rep}), otherRep);

  expect(response.status).toBe(403);
});

test.each([
  ['an inactive user', teamId => createUser({teamId, active: false})],
  ['a user of another team', () => createUser()],
])('a manager cannot assign to %s', async (_description, createOwner) => {
  const manager = await createUser({role: 'manager'});
  const lead = await createLead({owner: manager});

  const {body} = await patchOwner(manager, 'leads', lead, await createOwner(manager.teamId));

  expect(Object.keys(body.error.fieldErrors)).toEqual(['ownerId']);
});

test("reassignLeads moves a list of leads and ignores another team's", async () => {
  const {rep, otherRep} = await createTeam();
  const leads = await createLeads({owner: rep, count: 300});
  const leadIds = getIds([...leads, await createLead({owner: await createUser()})]);

  const moved = await runTeamWrite(rep.teamId, write => reassignLeads(write, leadIds, otherRep.id));

  expect(getIds(moved.leads)).toEqual(getIds(leads));
});

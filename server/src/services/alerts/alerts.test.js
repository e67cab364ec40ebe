import {expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  createUser,
  useTestServer,
} from '../../../test/index.js';
import {findRecords} from '../sync/recordReads.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {
  notifyDealsChanged,
  notifyLeadsAssigned,
  notifyNewEnquiry,
  runManagerTeamWrites,
} from './index.js';

useTestServer();

const NEW_LEAD = {firstName: 'Sam', lastName: 'Okafor', phone: '0491 570 157'};

function listNotifications(user) {
  return findRecords('notifications', {userId: user.id});
}

function patchDeal(user, deal, fields) {
  return createClient(user).patch(`/deals/${deal.id}`, {updatedAt: deal.updatedAt, ...fields});
}

test('alerts the owner, with the phone, when a manager creates a lead for them', async () => {
  const {manager, rep} = await createTeam();

  const {body} = await createClient(manager).post('/leads', {...NEW_LEAD, ownerId: rep.id});

  expect(await listNotifications(rep)).toMatchObject([
    {
      kind: 'new_lead',
      recordType: 'lead',
      recordId: body.record.id,
      title: 'New lead: Sam Okafor',
      body: 'Assigned to you by Morgan Lee',
      phone: '+61491570157',
      read: false,
    },
  ]);
});

test('does not alert a user to their own lead', async () => {
  const rep = await createUser();

  await createClient(rep).post('/leads', NEW_LEAD);

  expect(await listNotifications(rep)).toEqual([]);
});

test('raises one alert when a lead is reassigned with its open deal', async () => {
  const {manager, rep, otherRep} = await createTeam();
  const lead = await createLead({owner: rep});
  await createDeal({lead});

  await createClient(manager).patch(`/leads/${lead.id}`, {
    updatedAt: lead.updatedAt,
    ownerId: otherRep.id,
  });

  expect(await listNotifications(otherRep)).toMatchObject([{title: 'New lead: Ann Park'}]);
});

test('raises no second alert for a repeated create', async () => {
  const {manager, rep} = await createTeam();
  const lead = {...NEW_LEAD, id: crypto.randomUUID(), ownerId: rep.id};

  await createClient(manager).post('/leads', lead);
  await createClient(manager).post('/leads', lead);

  expect(await listNotifications(rep)).toHaveLength(1);
});

test('keeps the recipient’s notification out of the actor’s response', async () => {
  const {manager, rep} = await createTeam();

  const {body} = await createClient(manager).post('/leads', {...NEW_LEAD, ownerId: rep.id});

  expect(body.relatedRecords).toEqual([]);
});

test('raises one summary for several leads', async () => {
  const {manager, rep} = await createTeam();
  const leads = await createLeads({owner: rep, count: 1200});

  await runTeamWrite(rep.teamId, write => notifyLeadsAssigned(write, {leads, actor: manager}));

  expect(await listNotifications(rep)).toMatchObject([
    {title: '1,200 new leads', recordId: null, phone: null},
  ]);
});

test('raises one summary for several deals', async () => {
  const {manager, rep} = await createTeam();
  const deals = [await createDeal({owner: rep}), await createDeal({owner: rep})];

  await runTeamWrite(rep.teamId, write => notifyDealsChanged(write, {deals, actor: manager}));

  expect(await listNotifications(rep)).toMatchObject([{title: '2 new deals', recordId: null}]);
});

test('rolls the notification back with its transaction', async () => {
  const {manager, rep} = await createTeam();
  const leads = [await createLead({owner: rep})];

  const failedWrite = runTeamWrite(rep.teamId, async write => {
    await notifyLeadsAssigned(write, {leads, actor: manager});
    throw new Error('Simulated failure');
  });

  await expect(failedWrite).rejects.toThrow('Simulated failure');
  expect(await listNotifications(rep)).toEqual([]);
});

test('respects the toggle for new leads', async () => {
  const {manager} = await createTeam();
  const rep = await createUser({teamId: manager.teamId, notifyNewLeads: false});

  await createClient(manager).post('/leads', {...NEW_LEAD, ownerId: rep.id});

  expect(await listNotifications(rep)).toEqual([]);
});

test('respects the toggle for deal updates', async () => {
  const {manager} = await createTeam();
  const rep = await createUser({teamId: manager.teamId, notifyDealUpdates: false});

  await patchDeal(manager, await createDeal({owner: rep}), {stage: 'proposal'});

  expect(await listNotifications(rep)).toEqual([]);
});

test.each([
  [{stage: 'site_survey'}, 'Morgan Lee moved it to Site survey'],
  [{value: 100, expectedCloseAt: '2027-03-15'}, 'Morgan Lee changed the value and close date'],
  [{stage: 'lost', lostReason: 'Price'}, 'Marked lost by Morgan Lee · Price'],
])('tells the owner what a manager changed in a deal: %j', async (fields, expectedBody) => {
  const {manager, rep} = await createTeam();
  const deal = await createDeal({owner: rep});

  await patchDeal(manager, deal, fields);

  expect(await listNotifications(rep)).toMatchObject([
    {kind: 'deal_update', recordId: deal.id, body: expectedBody},
  ]);
});

test('raises no alert for a patch that changes nothing', async () => {
  const {manager, rep} = await createTeam();
  const deal = await createDeal({owner: rep});

  await patchDeal(manager, deal, {title: deal.title});

  expect(await listNotifications(rep)).toEqual([]);
});

test('alerts the new owner of a reassigned deal', async () => {
  const {manager, rep, otherRep} = await createTeam();

  await patchDeal(manager, await createDeal({owner: rep}), {ownerId: otherRep.id});

  expect(await listNotifications(otherRep)).toMatchObject([
    {title: 'New deal: 6.6 kW rooftop system'},
  ]);
});

test('alerts the manager when a rep wins a deal', async () => {
  const {manager, rep} = await createTeam();

  await patchDeal(rep, await createDeal({owner: rep}), {stage: 'won'});

  expect(await listNotifications(manager)).toMatchObject([
    {title: 'Deal won: 6.6 kW rooftop system'},
  ]);
});

test('does not alert the manager to a move between open stages', async () => {
  const {manager, rep} = await createTeam();

  await patchDeal(rep, await createDeal({owner: rep}), {stage: 'proposal'});

  expect(await listNotifications(manager)).toEqual([]);
});

test('alerts the managers of every team, and no rep, to an enquiry', async () => {
  const {manager, rep} = await createTeam();
  const otherManager = await createUser({role: 'manager'});
  const enquiry = {id: crypto.randomUUID(), kind: 'quote', name: 'Jo Bell', reference: 'Q-1'};

  await runManagerTeamWrites(({writes}) => notifyNewEnquiry(writes, {enquiry}));

  const expectedAlert = {recordType: 'enquiry', title: 'Quote request: Jo Bell'};
  expect(await Promise.all([manager, otherManager, rep].map(listNotifications))).toMatchObject([
    [expectedAlert],
    [expectedAlert],
    [],
  ]);
});

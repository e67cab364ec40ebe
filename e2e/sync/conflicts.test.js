import {expect, test} from 'vitest';
import {logActivity} from '../../mobile/src/features/activities/activityChanges.js';
import {updateLead} from '../../mobile/src/features/leads/leadChanges.js';
import {resolveConflict, saveAsNewLead} from '../../mobile/src/sync/outboxRepairs.js';
import {selectSyncState} from '../../mobile/src/sync/outboxSelectors.js';
import {createClient, createLead, createTeam, useTestServer} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

/** The rep saves `repFields` offline, the manager saves `getManagerFields(team)`, and the rep syncs. */
async function editOnBothSides(repFields, getManagerFields) {
  const team = await createTeam();
  const lead = await createLead({owner: team.rep});
  const device = await createDevice({user: team.rep});
  const managerClient = createClient(team.manager);
  device.setOffline(true);
  await device.dispatch(updateLead(lead, repFields));
  await managerClient.patch(`/leads/${lead.id}`, {
    ...getManagerFields(team),
    updatedAt: lead.updatedAt,
  });
  device.setOffline(false);
  await device.sync();
  return {
    ...team,
    lead,
    device,
    getServerLead: async () => (await managerClient.get(`/leads/${lead.id}`)).body,
  };
}

test('a field that both sides changed is a conflict', async () => {
  const {lead, device} = await editOnBothSides({notes: 'Mine'}, () => ({notes: 'Theirs'}));

  expect(selectSyncState(device.getState(), lead.id)).toBe('conflict');
});

test('the server wins the fields that the user did not touch', async () => {
  const {lead, device} = await editOnBothSides({notes: 'Mine'}, () => ({company: 'Park Farms'}));

  expect(device.getRecord('leads', lead.id)).toMatchObject({notes: 'Mine', company: 'Park Farms'});
});

test('the same value on both sides is no conflict', async () => {
  const {lead, device} = await editOnBothSides({notes: 'Same'}, () => ({notes: 'Same'}));

  expect(selectSyncState(device.getState(), lead.id)).toBe('synced');
});

test('the choice is made per field', async () => {
  const {device, getServerLead} = await editOnBothSides({notes: 'Mine', company: 'Mine'}, () => ({
    notes: 'Theirs',
    company: 'Theirs',
  }));

  await device.dispatch(resolveConflict(device.getEntries()[0], ['notes']));
  await device.sync();

  expect(await getServerLead()).toMatchObject({notes: 'Mine', company: 'Theirs'});
});

test("a form that opened before someone else's edit was pulled does not hide that edit", async () => {
  const {manager, rep} = await createTeam();
  const lead = await createLead({owner: rep});
  const device = await createDevice({user: rep});
  await createClient(manager).patch(`/leads/${lead.id}`, {
    notes: 'Theirs',
    updatedAt: lead.updatedAt,
  });
  await device.sync();

  await device.dispatch(updateLead(lead, {notes: 'Mine'}));
  await device.sync();

  expect(selectSyncState(device.getState(), lead.id)).toBe('conflict');
});

test("a reassigned lead leaves the old owner's device even with an unsent edit", async () => {
  const {device} = await editOnBothSides({notes: 'Mine'}, ({otherRep}) => ({ownerId: otherRep.id}));

  expect(device.getRecords('leads')).toEqual([]);
});

test('an edit to a reassigned lead can be saved as a new lead', async () => {
  const {rep, device} = await editOnBothSides({notes: 'Mine'}, ({otherRep}) => ({
    ownerId: otherRep.id,
  }));

  await device.dispatch(saveAsNewLead(device.getEntries()[0]));
  await device.sync();

  expect((await createClient(rep).get('/leads')).body.items).toMatchObject([
    {firstName: 'Ann', notes: 'Mine'},
  ]);
});

test('an activity on a deleted lead moves to the new lead', async () => {
  const {manager, rep} = await createTeam();
  const lead = await createLead({owner: rep});
  const device = await createDevice({user: rep});
  device.setOffline(true);
  await device.dispatch(
    logActivity({type: 'lead', id: lead.id, leadId: lead.id}, {type: 'note', text: 'Tile roof'}),
  );
  await createClient(manager).delete(`/leads/${lead.id}`);
  device.setOffline(false);
  await device.sync();

  const leadId = await device.dispatch(saveAsNewLead(device.getEntries()[0]));
  await device.sync();

  const {body} = await createClient(rep).get(`/activities?parentType=lead&parentId=${leadId}`);
  expect(body.items).toMatchObject([{text: 'Tile roof'}]);
});

test("someone else's edit arrives by the socket's hint", async () => {
  const {manager, rep} = await createTeam();
  const lead = await createLead({owner: rep});
  const device = await createDevice({user: rep});

  await createClient(manager).patch(`/leads/${lead.id}`, {
    notes: 'Theirs',
    updatedAt: lead.updatedAt,
  });

  await expect
    .poll(() => device.getRecord('leads', lead.id).notes, {timeout: 20_000})
    .toBe('Theirs');
});

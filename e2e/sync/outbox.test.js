import {expect, test} from 'vitest';
import {logActivity} from '../../mobile/src/features/activities/activityChanges.js';
import {
  createLead as saveNewLead,
  deleteLead,
  undoLeadDeletion,
  updateLead,
} from '../../mobile/src/features/leads/leadChanges.js';
import {enqueueChanges} from '../../mobile/src/sync/enqueueChanges.js';
import {discardEntry} from '../../mobile/src/sync/outboxRepairs.js';
import {selectSyncState} from '../../mobile/src/sync/outboxSelectors.js';
import {createClient, createLead, createUser, useTestServer} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

const NEW_LEAD = {firstName: 'Sam', phone: '+61491570157'};

async function listServerLeads(user) {
  return (await createClient(user).get('/leads')).body.items;
}

async function setUpRepWithLead() {
  const rep = await createUser();
  const lead = await createLead({owner: rep});
  return {rep, lead, device: await createDevice({user: rep})};
}

test('a lead created and edited offline survives a restart and then syncs', async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  device.setOffline(true);
  const leadId = await device.dispatch(saveNewLead(NEW_LEAD));
  await device.dispatch(updateLead(device.getRecord('leads', leadId), {notes: 'Tile roof'}));

  await device.restart();
  device.setOffline(false);
  await device.sync();

  expect(await listServerLeads(rep)).toMatchObject([{id: leadId, notes: 'Tile roof'}]);
});

test('a create whose reply is lost makes one lead', async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  const rule = device.proxy.addRule({fault: 'dropReply', method: 'POST', path: '/leads', count: 1});
  await device.dispatch(saveNewLead(NEW_LEAD));
  await rule.waitUntilApplied();

  await device.waitUntil(() => device.getEntries().length === 0);

  expect(await listServerLeads(rep)).toHaveLength(1);
});

test('a second edit saved before the first is answered wins without a conflict', async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  const rule = device.proxy.addRule({fault: 'holdReply', method: 'PATCH', count: 1});
  await device.dispatch(updateLead(lead, {notes: 'A'}));
  await rule.waitUntilApplied();
  await device.dispatch(updateLead(device.getRecord('leads', lead.id), {notes: 'B'}));

  rule.release();
  await device.sync();

  expect({
    syncState: selectSyncState(device.getState(), lead.id),
    deviceNotes: device.getRecord('leads', lead.id).notes,
    serverNotes: (await listServerLeads(rep))[0].notes,
  }).toEqual({syncState: 'synced', deviceNotes: 'B', serverNotes: 'B'});
});

test("a form that opened before the user's own edit was acknowledged saves without a conflict", async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  await device.dispatch(updateLead(lead, {notes: 'Tile roof'}));
  await device.sync();

  await device.dispatch(updateLead(lead, {company: 'Park Farms'}));
  await device.sync();

  expect(await listServerLeads(rep)).toMatchObject([{notes: 'Tile roof', company: 'Park Farms'}]);
});

test.each([408, 429, 503])('status %i keeps the entry pending', async status => {
  const {lead, device} = await setUpRepWithLead();
  device.proxy.addRule({fault: 'serverError', method: 'PATCH', status});
  await device.dispatch(updateLead(lead, {notes: 'Tile roof'}));

  await device.sync();

  expect(selectSyncState(device.getState(), lead.id)).toBe('pending');
});

test("an entry that keeps causing 500 does not hold back another lead's", async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  device.proxy.addRule({fault: 'serverError', method: 'PATCH', status: 500});
  await device.dispatch(updateLead(lead, {notes: 'Tile roof'}));
  await device.dispatch(saveNewLead(NEW_LEAD));

  await device.waitUntil(() => device.getEntries().length === 1);

  expect(await listServerLeads(rep)).toMatchObject([{firstName: 'Sam'}, {notes: ''}]);
});

test('a refused entry is kept with its values and sent once the user corrects it', async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  const leadId = await device.dispatch(saveNewLead({firstName: 'Sam', notes: 'Tile roof'}));
  await device.waitUntil(state => selectSyncState(state, leadId) === 'failed');

  await device.dispatch(updateLead(device.getRecord('leads', leadId), {phone: '+61491570157'}));
  await device.sync();

  expect(await listServerLeads(rep)).toMatchObject([{notes: 'Tile roof', phone: '+61491570157'}]);
});

test('discarding a new lead discards its activities too', async () => {
  const device = await createDevice({user: await createUser()});
  device.setOffline(true);
  const leadId = await device.dispatch(saveNewLead(NEW_LEAD));
  await device.dispatch(logActivity({type: 'lead', id: leadId, leadId}, {type: 'call', text: ''}));

  await device.dispatch(discardEntry(device.getEntries()[0]));

  expect(device.getEntries()).toEqual([]);
});

test("a delete that waits for Undo does not hold back another lead's entry", async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  await device.dispatch(deleteLead(lead));
  await device.dispatch(saveNewLead(NEW_LEAD));

  await device.sync();

  expect(await listServerLeads(rep)).toMatchObject([{firstName: 'Sam'}, {id: lead.id}]);
});

test('a delete whose Undo period ends during a pull is sent right after that pull', async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  const rule = device.proxy.addRule({fault: 'holdReply', method: 'GET', path: '/sync'});
  const sendAfter = Date.now() + 1000;
  const deletion = {operation: 'deleteLead', recordId: lead.id, leadIds: [lead.id], sendAfter};
  await device.dispatch(enqueueChanges([{...deletion, context: {dealIds: []}}]));
  await device.waitUntil(() => Date.now() > sendAfter);

  rule.release();
  await device.waitUntil(() => device.getEntries().length === 0);

  expect(await listServerLeads(rep)).toEqual([]);
});

test('an Undo that comes after the delete was sent restores the lead', async () => {
  const {rep, lead, device} = await setUpRepWithLead();
  const entry = await device.dispatch(deleteLead(lead));
  await device.waitUntil(() => device.getEntries().length === 0);

  await device.dispatch(undoLeadDeletion(entry));
  await device.sync();

  expect(await listServerLeads(rep)).toMatchObject([{id: lead.id}]);
});

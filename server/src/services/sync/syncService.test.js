import {describe, expect, test} from 'vitest';
import {
  createActivity,
  createClient,
  createDeal,
  createDeferred,
  createLead,
  createLeads,
  createNotification,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
  waitForBlockedQuery,
} from '../../../test/index.js';
import {resetSyncEpoch} from '../organizationService.js';
import {updateUser} from '../userService.js';
import {destroyRecords, updateRecord} from './recordWrites.js';
import {runTeamWrite} from './teamWrite.js';

useTestServer();

const getIds = records => records.map(record => record.id);

/** Returns `{client, pull}`, where each `pull()` continues from the one before. */
async function createSyncedDevice(user) {
  const client = createClient(user);
  let {cursor} = await pullChanges(client);
  async function pullNextPage() {
    const page = await pullChanges(client, cursor);
    cursor = page.cursor;
    return page;
  }
  return {client, pull: pullNextPage};
}

describe('changes', () => {
  test('delivers the records of a rep in the form that the other routes return', async () => {
    const {rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep, systemSizeKw: 6.6});
    const deal = await createDeal({lead, expectedCloseAt: '2027-03-15'});
    const activity = await createActivity({deal});
    await createActivity({deal: await createDeal({owner: otherRep})});

    const page = await pullChanges(createClient(rep));

    expect(page).toMatchObject({hasMore: false, shouldResetCache: false, currentUser: rep});
    expect(page.changes).toMatchObject({leads: [lead], deals: [deal], activities: [activity]});
  });

  test("gives a manager the team's leads and no other team's", async () => {
    const {manager, rep} = await createTeam();
    const lead = await createLead({owner: rep});
    await createLead({owner: await createUser()});

    expect((await pullChanges(createClient(manager))).changes.leads).toEqual([lead]);
  });

  test('delivers a change once', async () => {
    const owner = await createUser();
    const device = await createSyncedDevice(owner);
    const lead = await createLead({owner});

    expect((await device.pull()).changes.leads).toEqual([lead]);
    expect((await device.pull()).changes.leads).toEqual([]);
  });

  test('delivers a notification to its user only', async () => {
    const {manager, rep} = await createTeam();
    const notification = await createNotification({user: rep});

    expect((await pullChanges(createClient(rep))).changes.notifications).toEqual([notification]);
    expect((await pullChanges(createClient(manager))).changes.notifications).toEqual([]);
  });

  test("delivers a teammate's change without their account details", async () => {
    const {rep, otherRep} = await createTeam();
    const device = await createSyncedDevice(rep);

    await updateUser(otherRep.id, {name: 'Omar H', active: false});

    expect((await device.pull()).changes.users).toEqual([
      {id: otherRep.id, name: 'Omar H', role: 'rep', active: false, teamId: rep.teamId},
    ]);
  });

  test('loses no row when a later transaction is ready to commit first', async () => {
    const owner = await createUser();
    const slowLead = await createLead({owner});
    const device = await createSyncedDevice(owner);
    const [updateDone, commitAllowed] = [createDeferred(), createDeferred()];
    const slowWrite = runTeamWrite(owner.teamId, async write => {
      await updateRecord(write, 'leads', slowLead.id, {notes: 'Slow'});
      updateDone.resolve();
      await commitAllowed.promise;
    });
    await updateDone.promise;
    const fastWrite = createLead({owner, notes: 'Fast'});
    await waitForBlockedQuery();

    const earlyPage = await device.pull();
    commitAllowed.resolve();
    await Promise.all([slowWrite, fastWrite]);
    const latePage = await device.pull();

    expect(earlyPage.changes.leads).toEqual([]);
    expect(latePage.changes.leads.map(lead => lead.notes).sort()).toEqual(['Fast', 'Slow']);
  });
});

describe('pages', () => {
  test('splits rows that share a version without loss or repetition', async () => {
    const owner = await createUser();
    const device = await createSyncedDevice(owner);
    await createLeads({owner, count: 2500});

    const pages = [await device.pull(), await device.pull()];

    expect(pages.map(page => [page.changes.leads.length, page.hasMore])).toEqual([
      [2000, true],
      [500, false],
    ]);
    expect(new Set(pages.flatMap(page => getIds(page.changes.leads))).size).toBe(2500);
  });

  test('removes a lead of the first page that is deleted before the second', async () => {
    const owner = await createUser();
    await createLeads({owner, count: 2100});
    const client = createClient(owner);
    const {changes, cursor} = await pullChanges(client);
    const [{id}] = changes.leads;

    await client.delete(`/leads/${id}`);

    expect((await pullChanges(client, cursor)).removals).toEqual([{type: 'leads', id}]);
  });
});

describe('removals', () => {
  test('lists a deleted lead and its history for the owner and the manager only', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const deal = await createDeal({owner: rep});
    await createActivity({deal});
    const devices = await Promise.all([rep, manager, otherRep].map(createSyncedDevice));

    await devices[0].client.delete(`/leads/${deal.leadId}`);

    const pages = await Promise.all(devices.map(device => device.pull()));
    expect(pages.map(page => page.removals.map(removal => removal.type).sort())).toEqual([
      ['activities', 'deals', 'leads'],
      ['activities', 'deals', 'leads'],
      [],
    ]);
  });

  test('delivers a restored lead with its history and without a removal', async () => {
    const owner = await createUser();
    const lead = await createLead({owner});
    const activity = await createActivity({lead});
    const device = await createSyncedDevice(owner);

    await device.client.delete(`/leads/${lead.id}`);
    await device.client.post(`/leads/${lead.id}/restore`);

    expect(await device.pull()).toMatchObject({
      changes: {leads: [{id: lead.id}], activities: [activity]},
      removals: [],
    });
  });

  test('lists a destroyed notification', async () => {
    const manager = await createUser({role: 'manager'});
    const {id} = await createNotification({user: manager});
    const device = await createSyncedDevice(manager);

    await runTeamWrite(manager.teamId, write => destroyRecords(write, 'notifications', {id}));

    expect((await device.pull()).removals).toEqual([{type: 'notifications', id}]);
  });

  test('moves a user between the devices of two teams', async () => {
    const {rep, otherRep} = await createTeam();
    const newTeammate = await createUser();
    const [oldDevice, newDevice] = await Promise.all([rep, newTeammate].map(createSyncedDevice));

    await updateUser(otherRep.id, {teamId: newTeammate.teamId});

    expect((await oldDevice.pull()).removals).toEqual([{type: 'users', id: otherRep.id}]);
    expect(getIds((await newDevice.pull()).changes.users)).toEqual([otherRep.id]);
  });
});

describe('shouldResetCache', () => {
  test.each([
    ['the role', user => updateUser(user.id, {role: 'manager'})],
    ['the team', async user => updateUser(user.id, {teamId: (await createUser()).teamId})],
    ['the database epoch', resetSyncEpoch],
  ])('comes with the first page after %s changes', async (_description, applyChange) => {
    const user = await createUser();
    const device = await createSyncedDevice(user);

    await applyChange(user);

    const page = await device.pull();
    expect(page.shouldResetCache).toBe(true);
    expect(getIds(page.changes.users)).toContain(user.id);
  });

  test("answers another user's cursor", async () => {
    const {rep, otherRep} = await createTeam();
    const {cursor} = await pullChanges(createClient(otherRep));

    expect((await pullChanges(createClient(rep), cursor)).shouldResetCache).toBe(true);
  });
});

import {expect, test, vi} from 'vitest';
import {createFakeKeyValueStorage} from '../../dev/fakes/createFakeKeyValueStorage.js';
import {
  createLead as saveNewLead,
  updateLead,
} from '../../mobile/src/features/leads/leadChanges.js';
import {enqueueChanges} from '../../mobile/src/sync/enqueueChanges.js';
import {createLead, createLeads, createUser, useTestServer} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

const NEW_LEAD = {firstName: 'Sam', phone: '+61491570157'};

test('5 MB of leads and the outbox survive a restart', async () => {
  const rep = await createUser();
  await createLeads({owner: rep, count: 2500, notes: 'n'.repeat(2000)});
  const device = await createDevice({user: rep});
  device.setOffline(true);
  await device.dispatch(saveNewLead(NEW_LEAD));

  await device.restart();

  expect([device.getRecords('leads').length, device.getEntries().length]).toEqual([2501, 1]);
});

test('a save that the device cannot store is refused and not queued', async () => {
  const device = await createDevice({user: await createUser()});
  device.adapters.keyValueStorage.setWritesFailing(true);

  await expect(device.dispatch(saveNewLead(NEW_LEAD))).rejects.toThrow('write failed');

  expect(device.getRecords('leads')).toEqual([]);
});

test('a corrupt bucket is pulled again and costs no unsent edit', async () => {
  const rep = await createUser();
  await createLead({owner: rep});
  const device = await createDevice({user: rep});
  device.setOffline(true);
  await device.dispatch(saveNewLead(NEW_LEAD));
  await device.adapters.keyValueStorage
    .openDatabase(`sunward-user-${rep.id}`)
    .setMany({'records:leads:0': '[{"id'});

  await device.restart();
  device.setOffline(false);
  await device.sync();

  expect(
    device
      .getRecords('leads')
      .map(lead => lead.firstName)
      .sort(),
  ).toEqual(['Ann', 'Sam']);
});

test('one save rewrites one bucket', async () => {
  const rep = await createUser();
  const [lead] = await createLeads({owner: rep, count: 500});
  const storage = createFakeKeyValueStorage();
  const database = storage.openDatabase(`sunward-user-${rep.id}`);
  const setMany = vi.spyOn(database, 'setMany');
  const openDatabase = name => (name.endsWith(rep.id) ? database : storage.openDatabase(name));
  const device = await createDevice({
    user: rep,
    extendAdapters: () => ({keyValueStorage: {openDatabase}}),
  });
  setMany.mockClear();

  await device.dispatch(updateLead(lead, {notes: 'Tile roof'}));
  await device.sync();

  const writtenKeys = setMany.mock.calls.flatMap(([texts]) => Object.keys(texts));
  expect(writtenKeys.filter(key => key.startsWith('records:'))).toHaveLength(1);
});

test('an edit and a delete that were sent but never recorded as sent replay without a failure', async () => {
  const rep = await createUser();
  const lead = await createLead({owner: rep});
  const device = await createDevice({user: rep});
  device.setOffline(true);
  await device.dispatch(updateLead(lead, {notes: 'Tile roof'}));
  await device.dispatch(
    enqueueChanges([
      {operation: 'deleteLead', recordId: lead.id, leadIds: [lead.id], context: {dealIds: []}},
    ]),
  );
  device.adapters.keyValueStorage.setWritesFailing(true);
  device.setOffline(false);
  await device.sync();

  await device.restart();
  await device.sync();

  expect(device.getEntries()).toEqual([]);
});

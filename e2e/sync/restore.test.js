import {expect, test} from 'vitest';
import {
  createLead as saveNewLead,
  updateLead,
} from '../../mobile/src/features/leads/leadChanges.js';
import {queryRows} from '../../server/src/database/queries.js';
import {resetSyncEpoch} from '../../server/src/services/organizationService.js';
import {createClient, createLead, createUser, useTestServer} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

/** Returns an offline device that holds `keptLead`, and `lostLead`, which the backup predates. */
async function setUpDeviceAfterRestore() {
  const rep = await createUser();
  const keptLead = await createLead({owner: rep});
  const lostLead = await createLead({owner: rep});
  const device = await createDevice({user: rep});
  device.setOffline(true);

  // A restore drops later rows and leaves no removal for them.
  await queryRows('DELETE FROM leads WHERE id = $id', {bind: {id: lostLead.id}});
  await resetSyncEpoch();
  return {rep, device, keptLead, lostLead};
}

async function reconnectDevice(device) {
  device.setOffline(false);
  await device.sync();
}

test('after reset-sync a device holds only the restored records', async () => {
  const {device, keptLead} = await setUpDeviceAfterRestore();

  await reconnectDevice(device);

  expect(device.getRecords('leads').map(lead => lead.id)).toEqual([keptLead.id]);
});

test('after reset-sync a device sends its unsent edit and its new lead', async () => {
  const {rep, device, keptLead} = await setUpDeviceAfterRestore();
  await device.dispatch(updateLead(keptLead, {notes: 'Tile roof'}));
  await device.dispatch(saveNewLead({firstName: 'Sam', phone: '+61491570157'}));

  await reconnectDevice(device);

  expect((await createClient(rep).get('/leads')).body.items).toMatchObject([
    {firstName: 'Sam'},
    {id: keptLead.id, notes: 'Tile roof'},
  ]);
});

test('an unsent edit of a lead that the backup lacks is kept for review', async () => {
  const {device, lostLead} = await setUpDeviceAfterRestore();
  await device.dispatch(updateLead(lostLead, {notes: 'Tile roof'}));

  await reconnectDevice(device);

  expect(device.getEntries()).toMatchObject([{status: 'failed', fields: {notes: 'Tile roof'}}]);
});

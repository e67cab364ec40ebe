import {Lead} from '../../../server/src/models/index.js';
import {updateRecord} from '../../../server/src/services/sync/recordWrites.js';
import {runTeamWrite} from '../../../server/src/services/sync/teamWrite.js';
import {openLeadByName} from '../../support/leadActions.js';

async function editLeadOffline(app) {
  await openLeadByName(app, 'Sam Okafor');
  await app.setOffline(true);
  await app.press('Edit lead');
  await app.fill('Company', 'Okafor Joinery');
  await app.fill('System size', '13.2');
  await app.press('Save lead');
  await app.waitForText('Pending sync');
}

/** Edits a lead offline while someone else gives it `serverFields`, then reconnects. */
async function editLeadOnBothSides(app, serverFields) {
  await editLeadOffline(app);
  const {id, teamId} = await Lead.findOne({
    where: {firstName: 'Sam', lastName: 'Okafor'},
    raw: true,
  });
  await runTeamWrite(teamId, write => updateRecord(write, 'leads', id, serverFields));
  await app.setOffline(false);
}

async function openPendingChanges(app) {
  await app.restart();
  await app.openTab('More');
  await app.press(/^Pending changes/);
}

export const scenarios = [
  {name: 'lead-pending-sync', login: 'rep', run: editLeadOffline},
  {
    name: 'leads-offline',
    login: 'rep',
    async run(app) {
      await editLeadOffline(app);
      await app.restart();
      await app.openTab('Leads');
    },
  },
  {name: 'pending-changes-empty', login: 'rep', run: openPendingChanges},
  {
    name: 'pending-changes',
    login: 'rep',
    async run(app) {
      await editLeadOffline(app);
      await openPendingChanges(app);
    },
  },
  {
    name: 'pending-changes-lead-gone',
    login: 'rep',
    async run(app, {users}) {
      await editLeadOnBothSides(app, {ownerId: users.partner.id});
      await openPendingChanges(app);
      await app.waitForText('Save as new lead');
    },
  },
  {
    name: 'conflict',
    login: 'rep',
    async run(app) {
      await editLeadOnBothSides(app, {systemSizeKw: 10});
      await app.press('Review');
      await app.waitForText('Their change');
    },
  },
];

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

async function updateLeadOnServer(fields) {
  const {id, teamId} = await Lead.findOne({
    where: {firstName: 'Sam', lastName: 'Okafor'},
    raw: true,
  });
  await runTeamWrite(teamId, write => updateRecord(write, 'leads', id, fields));
}

async function typeCompany(app) {
  await openLeadByName(app, 'Sam Okafor');
  await app.press('Edit lead');
  await app.fill('Company', 'Okafor Joinery');
}

/** Edits a lead offline while someone else gives it `serverFields`, then reconnects. */
async function editLeadOnBothSides(app, serverFields) {
  await editLeadOffline(app);
  await updateLeadOnServer(serverFields);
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
    name: 'lead-form-lead-gone',
    login: 'rep',
    async run(app, {users}) {
      await typeCompany(app);
      await updateLeadOnServer({ownerId: users.partner.id});
      await app.waitForText('Save as new lead');
    },
  },
  {
    name: 'lead-form-stale-draft',
    login: 'rep',
    async run(app) {
      await typeCompany(app);
      await app.page.waitForFunction(
        () => window.sunward.getStore().getState().storedValues.user.formDrafts,
      );
      await updateLeadOnServer({company: 'Okafor & Sons'});
      await app.restart();
      await openLeadByName(app, 'Sam Okafor');
      await app.waitForText('Okafor & Sons');
      await app.press('Edit lead');
      await app.waitForText('Use my draft');
    },
  },
  {
    name: 'sign-out-unsent',
    login: 'rep',
    async run(app) {
      await editLeadOffline(app);
      await app.restart();
      await app.openTab('More');
      await app.press('Sign out');
      await app.waitForText('Sign out anyway');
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

import {Lead} from '../../../server/src/models/index.js';
import {reassignLeads} from '../../../server/src/services/reassignmentService.js';
import {updateRecord} from '../../../server/src/services/sync/recordWrites.js';
import {runTeamWrite} from '../../../server/src/services/sync/teamWrite.js';
import {scanCard, waitForRecognition} from '../../support/cardScanActions.js';
import {openLeadByName} from '../../support/leadActions.js';

const LONG_COMPANY = 'Northern Rivers and Tablelands Macadamia Growers Cooperative';

async function editLeadOffline(app, company = 'Okafor Joinery') {
  await openLeadByName(app, 'Sam Okafor');
  await app.setOffline(true);
  await app.press('Edit lead');
  await app.fill('Company', company);
  await app.fill('System size', '13.2');
  await app.press('Save lead');
  await app.waitForText('Pending sync');
}

/** Runs `applyWrite(write, leadId)` for the scenarios' lead, as another user's request would. */
async function writeLeadOnServer(applyWrite) {
  const {id, teamId} = await Lead.findOne({
    where: {firstName: 'Sam', lastName: 'Okafor'},
    raw: true,
  });
  await runTeamWrite(teamId, write => applyWrite(write, id));
}

function updateLeadOnServer(fields) {
  return writeLeadOnServer((write, leadId) => updateRecord(write, 'leads', leadId, fields));
}

function reassignLeadOnServer(owner) {
  return writeLeadOnServer((write, leadId) => reassignLeads(write, [leadId], owner.id));
}

async function typeCompany(app) {
  await openLeadByName(app, 'Sam Okafor');
  await app.press('Edit lead');
  await app.fill('Company', 'Okafor Joinery');
}

async function createConflict(app) {
  await editLeadOffline(app, LONG_COMPANY);
  await updateLeadOnServer({lastName: 'Okafor-Featherstonehaugh', systemSizeKw: 10});
  await app.setOffline(false);
  await app.waitForText('Someone else changed this too');
}

async function openPendingChanges(app) {
  await app.restart();
  await app.openTab('More');
  await app.press(/^Pending changes/);
}

async function openConflict(app) {
  await createConflict(app);
  await app.press('Review');
  await app.waitForText('Their change');
}

export const scenarios = [
  {name: 'lead-pending-sync', login: 'rep', run: app => editLeadOffline(app)},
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
      await editLeadOffline(app);
      await reassignLeadOnServer(users.partner);
      await app.setOffline(false);
      await openPendingChanges(app);
      await app.waitForText('Save as new lead');
    },
  },
  {
    name: 'pending-changes-photo',
    login: 'rep',
    async run(app) {
      app.proxy.addRule({fault: 'serverError', status: 413, method: 'POST', path: '/media'});
      await scanCard(app, 'Anika Desai');
      await waitForRecognition(app);
      await app.press(/^(Save lead|Create new)$/);
      await app.getByRole('button', {name: 'Retry'}).last().waitFor();
      await openPendingChanges(app);
      await app.getByRole('button', {name: 'Retry'}).waitFor();
    },
  },
  {
    name: 'lead-form-lead-gone',
    login: 'rep',
    async run(app, {users}) {
      await typeCompany(app);
      await reassignLeadOnServer(users.partner);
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
    name: 'pending-changes-conflict',
    login: 'rep',
    async run(app) {
      await createConflict(app);
      await openPendingChanges(app);
      await app.waitForText('Choose values');
    },
  },
  {name: 'conflict', login: 'rep', run: openConflict},
  {
    name: 'conflict-settled',
    login: 'rep',
    async run(app) {
      await openConflict(app);
      // Saving a choice closes the screen, so the entry is removed through the store.
      await app.page.evaluate(() => {
        const store = window.sunward.getStore();
        const removedIds = store.getState().outbox.entries.map(({id}) => id);
        store.dispatch({type: 'outbox/outboxEdited', payload: {removedIds}});
      });
      await app.waitForText('Nothing left to choose');
    },
  },
];

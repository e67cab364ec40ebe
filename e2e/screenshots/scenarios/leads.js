import {deleteLead} from '../../../server/src/services/leadService.js';
import {openMoreRow} from '../../support/administrationActions.js';
import {openLeadByName} from '../../support/leadActions.js';
import {createFirstSyncScenario} from '../createFirstSyncScenario.js';
import {createLongNamedLead, LONG_NAME} from '../longNamedLead.js';

function createListScenario(name, runSteps, login = 'rep') {
  return {
    name,
    login,
    async run(app) {
      await app.openTab('Leads');
      await runSteps(app);
    },
  };
}

function createDetailScenario(name, buttonNames) {
  return {
    name,
    login: 'rep',
    async run(app) {
      await openLeadByName(app, 'Tom Whelan');
      for (const buttonName of buttonNames) await app.press(buttonName);
    },
  };
}

function createLongNameScenario(name, runSteps) {
  return {
    name,
    login: 'rep',
    async run(app, {users}) {
      const lead = await createLongNamedLead(users.rep);
      await app.restart();
      await app.waitForText(LONG_NAME);
      await runSteps(app, {users, lead});
    },
  };
}

function createDeletedLeadsScenario(name, injectFault, expectedText) {
  return {
    name,
    login: 'rep',
    async run(app) {
      await injectFault(app);
      await openMoreRow(app, 'Recently deleted');
      await app.waitForText(expectedText);
    },
  };
}

export const scenarios = [
  createListScenario('leads', app => app.waitForText('Sam Okafor')),
  createListScenario(
    'leads-empty',
    app => app.waitForText('No leads yet – add one or scan a card'),
    'newRep',
  ),
  createListScenario('leads-no-matches', async app => {
    await app.fill('Name, company or phone', 'xylophone');
    await app.waitForText('No leads match');
  }),
  createListScenario('leads-sort-and-filter', app => app.press('Sort and filter'), 'manager'),
  createListScenario('lead-form-duplicate', async app => {
    await app.press('New lead');
    await app.fill('Phone', '0491 570 156');
    await app.press('Save lead');
    await app.waitForText('Add a first or last name');
  }),
  createListScenario('lead-form-discard', async app => {
    await app.press('New lead');
    await app.fill('First name', 'Priya');
    await app.press('Back');
    await app.waitForText('Discard your changes?');
  }),
  createListScenario('leads-offline', async app => {
    await app.setOffline(true);
    await app.press('New lead');
    await app.fill('First name', 'Hana');
    await app.fill('Phone', '0491 579 212');
    await app.press('Save lead');
    await app.waitForText('No follow-up planned');
    await app.press('Back');
    await app.waitForText('Pending sync');
  }),
  createFirstSyncScenario('leads-loading', 'holdRequest', async app => {
    await app.openTab('Leads');
    await app.getByLabel('Loading leads').waitFor();
  }),
  createFirstSyncScenario('leads-error', 'serverError', async app => {
    await app.openTab('Leads');
    await app.waitForText('Your records have not loaded yet');
  }),
  createLongNameScenario('leads-long-name', async app => {
    await app.openTab('Leads');
    await app.waitForText(LONG_NAME);
  }),
  createLongNameScenario('lead-long-name', async app => {
    await openLeadByName(app, LONG_NAME);
    await app.setOffline(true);
  }),
  createLongNameScenario('lead-long-fields', async app => {
    await openLeadByName(app, LONG_NAME);
    await app.getByText('System size').scrollIntoViewIfNeeded();
  }),
  createLongNameScenario('leads-undo', async app => {
    await openLeadByName(app, LONG_NAME);
    await app.press('More actions');
    await app.press('Delete');
    await app.waitForText('Undo');
  }),
  createLongNameScenario('lead-unsaved-note', async (app, {users, lead}) => {
    await openLeadByName(app, LONG_NAME);
    await app.press('Log activity');
    await app.fill('What happened', 'Wants the cold room quoted with a battery before March.');
    await deleteLead({user: users.manager}, lead.id);
    await app.setActive(false);
    await app.setActive(true);
    await app.waitForText('Your note is not saved');
  }),
  createLongNameScenario('deleted-leads-long-name', async (app, {users, lead}) => {
    await deleteLead({user: users.manager}, lead.id);
    await openMoreRow(app, 'Recently deleted');
    await app.waitForText('Restore');
  }),
  createDeletedLeadsScenario(
    'deleted-leads-loading',
    app => app.proxy.addRule({fault: 'holdRequest', path: '/leads'}),
    'Leads are kept for 30 days',
  ),
  createDeletedLeadsScenario(
    'deleted-leads-error',
    app => app.proxy.addRule({fault: 'serverError', path: '/leads'}),
    'Could not load deleted leads',
  ),
  createDeletedLeadsScenario('deleted-leads-offline', app => app.setOffline(true), 'No connection'),
  createDetailScenario('lead-detail', []),
  {
    name: 'lead-timeline',
    login: 'rep',
    async run(app) {
      await openLeadByName(app, 'Tom Whelan');
      await app.getByText('Card scanned').scrollIntoViewIfNeeded();
    },
  },
  createDetailScenario('lead-form', ['Edit lead']),
  createDetailScenario('lead-status', [/^Status, /]),
  createDetailScenario('lead-next-follow-up', ['Done']),
  createDetailScenario('lead-snooze', ['Snooze']),
  createDetailScenario('lead-log-activity', ['Log activity']),
  createDetailScenario('lead-delete', ['More actions', 'Delete']),
];

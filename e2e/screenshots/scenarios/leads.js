import {openLeadByName} from '../../support/leadActions.js';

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
  createListScenario('lead-long-name', async app => {
    await app.press('New lead');
    await app.fill('First name', 'Maria-Antonietta');
    await app.fill('Last name', 'Featherstonehaugh-Papadopoulos');
    await app.fill('Email', 'maria-antonietta.featherstonehaugh@accounts.example.com');
    await app.fill('Company', 'Northern Tablelands Dairy and Cold Storage Cooperative');
    await app.press('Save lead');
    await app.waitForText('No follow-up planned');
  }),
  createDetailScenario('lead-detail', []),
  createDetailScenario('lead-form', ['Edit lead']),
  createDetailScenario('lead-status', [/^Status, /]),
  createDetailScenario('lead-next-follow-up', ['Done']),
  createDetailScenario('lead-snooze', ['Snooze']),
  createDetailScenario('lead-log-activity', ['Log activity']),
  createDetailScenario('lead-delete', ['More actions', 'Delete']),
];

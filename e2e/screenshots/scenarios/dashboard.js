import {createDeal} from '../../../server/test/factories.js';
import {createFirstSyncScenario} from '../createFirstSyncScenario.js';
import {createLongNamedLead, LONG_NAME} from '../longNamedLead.js';

async function searchFor(app, text) {
  await app.press('Search');
  await app.fill('Leads, deals and products', text);
}

export const scenarios = [
  {name: 'dashboard', login: 'rep', run: app => app.waitForText('Tom Whelan')},
  {name: 'dashboard-manager', login: 'manager', run: app => app.waitForText('Today')},
  {
    name: 'dashboard-empty',
    login: 'newRep',
    run: app => app.waitForText('No follow-ups due today'),
  },
  createFirstSyncScenario('dashboard-loading', 'holdRequest', app =>
    app.getByLabel('Loading your day').waitFor(),
  ),
  createFirstSyncScenario('dashboard-error', 'serverError', app =>
    app.waitForText('Your records have not loaded yet'),
  ),

  {
    name: 'dashboard-offline',
    login: 'rep',
    async run(app) {
      await app.setOffline(true);
      await app.waitForText('Offline');
    },
  },
  {
    name: 'dashboard-long-name',
    login: 'rep',
    async run(app, {users}) {
      await createDeal({lead: await createLongNamedLead(users.rep), value: 1_234_567_800});
      await app.restart();
      await app.getByText(LONG_NAME).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'search-offline-long-name',
    login: 'rep',
    async run(app, {users}) {
      await createLongNamedLead(users.rep);
      await app.restart();
      await app.waitForText(LONG_NAME);
      await app.setOffline(true);
      await searchFor(app, 'Featherstonehaugh');
      await app.waitForText('Leads');
    },
  },
  createFirstSyncScenario('search-loading', 'holdRequest', async app => {
    await searchFor(app, 'Whelan');
    await app.getByLabel('Loading your records').waitFor();
  }),
  createFirstSyncScenario('search-error', 'serverError', async app => {
    await searchFor(app, 'Whelan');
    await app.waitForText('Your records have not loaded yet');
  }),
];

import {createDeal, createLead} from '../../../server/test/factories.js';
import {openDeal, reassignDeal} from '../../support/solarActions.js';
import {createFirstSyncScenario} from '../createFirstSyncScenario.js';
import {createLongNamedLead} from '../longNamedLead.js';

const DEAL = {title: 'Home 10 kW + battery', query: 'Ana Costa'};
const LONG_DEAL = {title: 'Shearing shed, mill and visitor centre 66 kW with ground mount'};

async function searchFor(app, text) {
  await app.press('Search');
  await app.fill('Leads, deals and products', text);
}

async function openStagePicker(app) {
  await openDeal(app, DEAL);
  await app.press(`Stage of ${DEAL.title}, Proposal`);
  await app.waitForText('Move to stage');
}

async function selectAll(app, tabName) {
  await app.openTab(tabName);
  await app.press(`Select ${tabName.toLowerCase()}`);
  await app.press('Select all');
}

function createScenario(name, login, run) {
  return {name: `deals-${name}`, login, run};
}

export const scenarios = [
  createScenario('pipeline', 'rep', async app => {
    await app.openTab('Deals');
    await app.waitForText(/weighted$/);
  }),
  createScenario('pipeline-manager-offline', 'manager', async app => {
    await app.setOffline(true);
    await app.openTab('Deals');
    await app.waitForText(/weighted$/);
  }),
  createScenario('pipeline-empty', 'newRep', async app => {
    await app.openTab('Deals');
    await app.waitForText('No deals yet');
  }),
  createFirstSyncScenario('deals-pipeline-loading', 'holdRequest', async app => {
    await app.openTab('Deals');
    await app.getByLabel('Loading deals').waitFor();
  }),
  createFirstSyncScenario('deals-pipeline-error', 'serverError', async app => {
    await app.openTab('Deals');
    await app.waitForText('Your records have not loaded yet');
  }),
  createScenario('pipeline-long-names', 'newRep', async (app, {users}) => {
    const lead = await createLongNamedLead(users.newRep);
    await createDeal({lead, ...LONG_DEAL, value: 123_456_789, expectedCloseAt: '2025-12-01'});
    await createDeal({lead, ...LONG_DEAL, currency: 'NZD'});
    await app.openTab('Deals');
    await app.waitForText(/ \+ NZD/);
  }),
  {
    ...createScenario('pipeline-empty-stage', 'newRep', async (app, {users}) => {
      await createDeal({lead: await createLead({owner: users.newRep})});
      await app.openTab('Deals');
      await app.getByRole('tab', {name: 'Site survey, 0'}).click();
      await app.waitForText('No deals in Site survey');
    }),
    devices: ['phone', 'small'],
  },
  createScenario('pipeline-filter', 'manager', async app => {
    await app.openTab('Deals');
    await app.press('Filter deals');
    await app.getByRole('radio', {name: 'Won and lost'}).click();
  }),
  createScenario('pipeline-won', 'rep', async app => {
    await app.press(/^Deals won this month/);
    await app.waitForText('Won this month');
  }),
  createScenario('pipeline-no-match', 'manager', async app => {
    await app.openTab('Deals');
    await app.waitForText(/weighted$/);
    // A tablet in landscape shows the field itself.
    const searchButton = app.getByRole('button', {name: 'Search deals'});
    if (await searchButton.isVisible()) await searchButton.click();
    await app.getByRole('searchbox').fill('zzz');
    await app.waitForText('No deals match');
  }),
  createScenario('detail-without-lead', 'newRep', async (app, {users}) => {
    await createDeal({
      lead: await createLead({owner: users.rep}),
      owner: users.newRep,
      title: 'Southern Highlands Regional Aquatic Centre 420 kW with batteries',
      value: 123_456_789,
    });
    await app.openTab('Deals');
    await app.press(/^Southern Highlands/);
    await app.waitForText('This lead belongs to someone else');
  }),
  createScenario('detail-lost-offline', 'rep', async app => {
    await app.setOffline(true);
    await openStagePicker(app);
    await app.press('Lost');
    await app.press('Chose another installer');
    await app.press('Mark as lost');
    await app.waitForText('Reopen deal');
  }),
  createScenario('detail', 'rep', app => openDeal(app, DEAL)),
  createScenario('detail-long-names', 'manager', async app => {
    await openDeal(app, LONG_DEAL);
    await app.getByRole('button', {name: /^Call Maximiliana/}).scrollIntoViewIfNeeded();
  }),
  createScenario('detail-reassigned', 'rep', async (app, {users}) => {
    await openDeal(app, DEAL);
    await app.press('Log activity');
    await app.fill('What happened', 'Will sign on Friday if the battery is included.');
    await reassignDeal(DEAL, {manager: users.manager, owner: users.newRep});
    await app.waitForText('Your unsaved note');
  }),
  createScenario('detail-history', 'rep', async app => {
    await openDeal(app, DEAL);
    await app.getByText('Deal created').scrollIntoViewIfNeeded();
  }),
  createScenario('stage-picker', 'rep', openStagePicker),
  createScenario('lost-reason', 'rep', async app => {
    await openStagePicker(app);
    await app.press('Lost');
    await app.press('Mark as lost');
    await app.waitForText('Add a reason for losing this deal');
  }),
  createScenario('edit', 'rep', async app => {
    await openDeal(app, DEAL);
    await app.press('Edit deal');
    await app.waitForText('Save deal');
  }),
  createScenario('convert', 'rep', async app => {
    await searchFor(app, 'Tom Whelan');
    await app.getByText('Tom Whelan').first().click();
    await app.press('Convert to deal');
    await app.waitForText('Create deal');
  }),
  createScenario('of-lead', 'rep', async app => {
    await searchFor(app, 'Ana Costa');
    await app.getByText('Ana Costa').first().click();
    await app.waitForText('Add another deal');
    await app.getByText(DEAL.title).last().scrollIntoViewIfNeeded();
  }),
  createScenario('select-leads', 'manager', app => selectAll(app, 'Leads')),
  createScenario('select-deals', 'manager', app => selectAll(app, 'Deals')),
  createScenario('reassign', 'manager', async app => {
    await selectAll(app, 'Deals');
    await app.press(/^Reassign \d+/);
    await app.waitForText('New owner');
  }),
  createScenario('search-start', 'rep', app => searchFor(app, '')),
  createScenario('search-results', 'rep', async app => {
    await searchFor(app, 'batt');
    await app.waitForText(DEAL.title);
  }),
  createScenario('search-no-match', 'rep', async app => {
    await searchFor(app, 'zzz');
    await app.waitForText('Nothing matches');
  }),
];

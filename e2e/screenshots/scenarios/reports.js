import {createDeal, createUser} from '../../../server/test/factories.js';
import {LONG_NAME} from '../longNamedLead.js';
import {scrollTo} from '../scrollTo.js';

async function openReports(app) {
  await app.openTab('More');
  await app.press('Reports');
}

async function openLoadedReports(app) {
  await openReports(app);
  await app.waitForText('Leads by source');
}

async function openLongReport(app, {teamId}) {
  const owner = await createUser({teamId, name: LONG_NAME});
  const lostReason = 'The owners corporation voted against any work on the shared roof this year';
  await createDeal({owner, stage: 'won', value: 123_456_789});
  await createDeal({owner, stage: 'lost', lostReason});
  await createDeal({owner, currency: 'NZD'});
  await openLoadedReports(app);
}

export const scenarios = [
  {name: 'reports-rep', login: 'rep', run: openLoadedReports},
  {
    name: 'reports-team',
    login: 'manager',
    async run(app) {
      await openLoadedReports(app);
      await app.press('This quarter');
      await app.waitForText('Leads by source');
    },
  },
  {
    name: 'reports-charts',
    login: 'rep',
    async run(app) {
      await openLoadedReports(app);
      await scrollTo(app, 'Leads by source');
    },
  },
  {
    name: 'reports-team-members',
    login: 'manager',
    async run(app) {
      await openLoadedReports(app);
      await app.getByText('Noah Williams').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'reports-long-figures',
    login: 'manager',
    run: (app, {users}) => openLongReport(app, users.manager),
  },
  {
    name: 'reports-long-names',
    login: 'manager',
    async run(app, {users}) {
      await openLongReport(app, users.manager);
      await scrollTo(app, 'Why deals were lost');
    },
  },
  {
    name: 'reports-other-currencies',
    login: 'manager',
    async run(app, {users}) {
      await openLongReport(app, users.manager);
      await scrollTo(app, 'Other currencies');
    },
  },
  {name: 'reports-empty', login: 'newRep', run: openLoadedReports},
  {
    name: 'reports-loading',
    login: 'rep',
    async run(app) {
      const rule = app.proxy.addRule({fault: 'holdRequest', method: 'GET', path: '/reports'});
      await openReports(app);
      await rule.waitUntilApplied();
    },
  },
  {
    name: 'reports-error',
    login: 'rep',
    async run(app) {
      app.proxy.addRule({fault: 'serverError', method: 'GET', path: '/reports'});
      await openReports(app);
      await app.waitForText('Could not load this report');
    },
  },
  {
    name: 'reports-offline',
    login: 'rep',
    async run(app) {
      await openLoadedReports(app);
      await app.setOffline(true);
      await app.waitForText(/^Last updated/);
    },
  },
  {
    name: 'reports-never-loaded-offline',
    login: 'rep',
    async run(app) {
      await app.setOffline(true);
      await openReports(app);
      await app.waitForText('Connect to load this report.');
    },
  },
];

async function openReports(app) {
  await app.openTab('More');
  await app.press('Reports');
}

async function openLoadedReports(app) {
  await openReports(app);
  await app.waitForText('Leads by source');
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
    name: 'reports-team-members',
    login: 'manager',
    async run(app) {
      await openLoadedReports(app);
      await app.getByText('Noah Williams').scrollIntoViewIfNeeded();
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
];

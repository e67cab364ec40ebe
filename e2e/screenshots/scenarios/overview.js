function createTabScenario(tabName, expectedText) {
  return {
    name: `overview-${tabName.toLowerCase()}`,
    login: 'rep',
    async run(app) {
      await app.openTab(tabName);
      await app.waitForText(expectedText);
    },
  };
}

export const scenarios = [
  {name: 'overview-visitor', run: app => app.waitForText('Sign in')},
  createTabScenario('Dashboard', 'Tom Whelan'),
  createTabScenario('Leads', 'Sam Okafor'),
  createTabScenario('More', 'Mia Chen'),
];

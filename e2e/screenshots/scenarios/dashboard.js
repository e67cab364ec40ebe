import {DEMO_PASSWORD} from '../../../dev/demo/logins.js';

function createFirstSyncScenario(name, fault, waitForState) {
  return {
    name,
    async run(app, {users}) {
      app.proxy.addRule({fault, path: '/sync'});
      await app.signIn({email: users.rep.email, password: DEMO_PASSWORD});
      await waitForState(app);
    },
  };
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
];

import {DEMO_PASSWORD} from '../../dev/demo/logins.js';

/** Returns a scenario that signs the rep in with the proxy's `fault` on every pull. */
export function createFirstSyncScenario(name, fault, runSteps) {
  return {
    name,
    async run(app, {users}) {
      app.proxy.addRule({fault, path: '/sync'});
      await app.signIn({email: users.rep.email, password: DEMO_PASSWORD});
      await runSteps(app);
    },
  };
}

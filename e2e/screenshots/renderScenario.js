import {DEMO_USERS, findDemoUsers} from '../../dev/demo/demoUsers.js';
import {DEMO_PASSWORD} from '../../dev/demo/logins.js';
import {openDevice} from '../support/openDevice.js';
import {captureScreen} from './captureScreen.js';

const ACTION_TIMEOUT_MS = 12_000;

async function runScenario({login, run}, app) {
  app.page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (login) await app.startSession({email: DEMO_USERS[login].email, password: DEMO_PASSWORD});
  await run?.(app, {users: await findDemoUsers()});
}

/**
 * Runs `scenario` on a new device and its own copy of the demo data. Returns `{image, error}`;
 * after a failed step or an uncaught page error, `image` is the screen at that point.
 */
export async function renderScenario(scenario, {demoTemplate, deviceOptions}) {
  const server = await demoTemplate.startServerOnCopy();
  let app;
  try {
    app = await openDevice({...deviceOptions, ...scenario.deviceOptions, serverUrl: server.url});
    const stepError = await runScenario(scenario, app).catch(error => error);
    return {image: await captureScreen(app.page), error: app.pageErrors[0] ?? stepError};
  } finally {
    await app?.close();
    await server.close();
  }
}

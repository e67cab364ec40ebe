import {createLead} from '../../../server/test/factories.js';
import {openCardScan, scanCard} from '../../support/cardScanActions.js';

function createScenario(name, run) {
  return {name: `card-scan-${name}`, login: 'rep', run};
}

async function scanAndWait(app, cardName) {
  await scanCard(app, cardName);
  await app.waitForText('Text on the card');
}

export const scenarios = [
  createScenario('permission', async app => {
    await openCardScan(app, 'undetermined');
    await app.waitForText('Use your camera');
  }),
  createScenario('denied', async app => {
    await openCardScan(app, 'denied');
    await app.waitForText('Camera access is off');
  }),
  createScenario('no-camera', async app => {
    await app.withAdapters(({camera}) => camera.setHasCamera(false));
    await openCardScan(app);
    await app.waitForText('No camera found');
  }),
  createScenario('viewfinder', async app => {
    await openCardScan(app);
    await app.getByRole('button', {name: 'Turn torch on'}).waitFor();
  }),
  createScenario('reading', async app => {
    app.proxy.addRule({fault: 'holdRequest', method: 'POST', path: '/scan'});
    await scanCard(app, 'Marco Bellini');
    await app.waitForText(/^Reading the card/);
  }),
  createScenario('new-lead', app => scanAndWait(app, 'Anika Desai')),
  createScenario('match', app => scanAndWait(app, 'Tom Whelan')),
  createScenario('update', async (app, {users}) => {
    const details = {firstName: 'Tom', lastName: 'Wheelan', phone: null, company: 'Berry Milk'};
    await createLead({owner: users.rep, ...details, email: 'tom@example.com'});
    await scanAndWait(app, 'Tom Whelan');
    await app.press('Update existing');
    // A click during the opening animation would scroll the sheet's container.
    await app.getByRole('radio', {name: /Tom Wheelan/}).dispatchEvent('click');
    await app.waitForText('Card photo');
  }),
  createScenario('failed', async app => {
    app.proxy.addRule({fault: 'serverError', method: 'POST', path: '/scan'});
    await scanCard(app, 'Grace Okafor');
    await app.waitForText('Could not read the card');
  }),
  createScenario('offline', async app => {
    await app.setOffline(true);
    await scanCard(app, 'Grace Okafor');
    await app.waitForText('You’re offline');
  }),
  createScenario('queued-photo', async app => {
    await scanAndWait(app, 'Anika Desai');
    await app.setOffline(true);
    await app.press(/^(Save lead|Create new)$/);
    await app.getByText('Waiting to upload').waitFor();
    await app.getByRole('button', {name: 'Business card photo, enlarge'}).scrollIntoViewIfNeeded();
  }),
  createScenario('enlarged', async app => {
    await scanAndWait(app, 'Marco Bellini');
    await app.press('Business card photo, enlarge');
    await app.getByRole('button', {name: 'Close photo'}).waitFor();
  }),
];

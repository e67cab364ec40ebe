import {createLead} from '../../../server/test/factories.js';
import {createBlankImage} from '../../../server/test/recognition/createBlankImage.js';
import {
  openCardScan,
  scanCard,
  scanImage,
  waitForRecognition,
} from '../../support/cardScanActions.js';
import {openLeadByName} from '../../support/leadActions.js';
import {createLongNamedLead, LONG_NAME} from '../longNamedLead.js';

function createScenario(name, run) {
  return {name: `card-scan-${name}`, login: 'rep', run};
}

async function scanAndWait(app, cardName) {
  await scanCard(app, cardName);
  await waitForRecognition(app);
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
  createScenario('camera-stopped', async app => {
    await openCardScan(app);
    await app.getByRole('button', {name: 'Turn torch on'}).waitFor();
    await app.withAdapters(({camera}) => camera.failSession());
    await app.waitForText('The camera stopped');
  }),
  createScenario('capture-failed', async app => {
    await app.withAdapters(({camera}) => camera.failNextCapture());
    await openCardScan(app);
    await app.press('Take photo');
    await app.waitForText('Could not take the photo. Try again.');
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
  createScenario('long-name', async (app, {users}) => {
    const {phone} = await createLongNamedLead(users.rep);
    await app.restart();
    await app.waitForText(LONG_NAME);
    await scanAndWait(app, 'Anika Desai');
    await app.fill('Phone', phone);
    await app.press('Update existing');
    await app.waitForText('Card photo');
  }),
  createScenario('blank', async app => {
    await scanImage(app, await createBlankImage());
    await waitForRecognition(app);
    await app.waitForText('No details found');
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
  createScenario('draft', async app => {
    await app.setOffline(true);
    await scanCard(app, 'Grace Okafor');
    await app.fill('First name', 'Grace');
    await app.page.waitForFunction(
      () => window.sunward.getStore().getState().storedValues.user.formDrafts,
    );
    await app.restart();
    await openCardScan(app);
    await app.waitForText('Your unsaved draft is back');
  }),
  createScenario('queued-photo', async app => {
    await scanAndWait(app, 'Anika Desai');
    await app.setOffline(true);
    await app.press(/^(Save lead|Create new)$/);
    await app.getByText('Waiting to upload').waitFor();
    await app.getByRole('button', {name: 'Business card photo, enlarge'}).scrollIntoViewIfNeeded();
  }),
  createScenario('upload-refused', async app => {
    app.proxy.addRule({fault: 'serverError', status: 413, method: 'POST', path: '/media'});
    await scanAndWait(app, 'Anika Desai');
    await app.press(/^(Save lead|Create new)$/);
    await app.getByRole('button', {name: 'Retry'}).last().scrollIntoViewIfNeeded();
  }),
  createScenario('lead-photo', async app => {
    await openLeadByName(app, 'Tom Whelan');
    await app.getByRole('button', {name: 'Business card photo, enlarge'}).scrollIntoViewIfNeeded();
  }),
  createScenario('photo-not-loaded', async app => {
    await app.setOffline(true);
    await openLeadByName(app, 'Tom Whelan');
    await app.getByText(/^Photo not loaded/).scrollIntoViewIfNeeded();
  }),
  createScenario('enlarged', async app => {
    await openLeadByName(app, 'Tom Whelan');
    await app.press('Business card photo, enlarge');
    await app.getByRole('button', {name: 'Close photo'}).waitFor();
  }),
];

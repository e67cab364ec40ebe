import sharp from 'sharp';
import {expect, test} from 'vitest';
import {createClient, createLead, createUser} from '../../server/test/index.js';
import {createBlankImage} from '../../server/test/recognition/createBlankImage.js';
import {openCardScan, scanCard, scanImage, waitForRecognition} from '../support/cardScanActions.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

const listLeads = async user => (await createClient(user).get('/leads')).body.items;
const listFiles = app => app.withAdapters(({files}) => files.listPaths());
const getInput = (app, name) => app.getByRole('textbox', {name});
const getPhoto = app => app.getByRole('button', {name: 'Business card photo, enlarge'});

function drawCard(lines) {
  const texts = lines.map(
    (line, index) =>
      `<text x="80" y="${160 + index * 110}" font-family="sans-serif" font-size="56">${line}</text>`,
  );
  const svg = `<svg width="1000" height="600"><rect width="1000" height="600" fill="white"/>${texts.join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function saveAndSync(app, buttonName) {
  await app.press(buttonName);
  await app.waitForText('Business card');
  await app.waitForSync();
}

test('a rep who denied the camera gets an explanation, settings and manual entry', async () => {
  const app = await openApp({user: await createUser()});

  await openCardScan(app, 'denied');

  await expect(app.getByText(/^Sunward needs the camera to photograph/)).toBeVisible();
  await expect(app.getByRole('button', {name: 'Open settings'})).toBeVisible();
  await app.press('Enter details manually');
  await expect(app.getByRole('heading', {name: 'New lead'})).toBeVisible();
});

test('a card with a known number updates that lead instead of creating a duplicate', async () => {
  const rep = await createUser();
  const existingFields = {phone: '+61400000001', company: 'Park Farms', status: 'qualified'};
  const {id} = await createLead({owner: rep, ...existingFields});
  const app = await openApp({user: rep});
  const card = await drawCard(['Ann Park', 'M 0400 000 001', 'ann.park@example.com']);

  await scanImage(app, card);
  await waitForRecognition(app);
  await app.press('Update existing');
  await saveAndSync(app, 'Save changes');

  expect(await listLeads(rep)).toMatchObject([
    {id, ...existingFields, source: 'manual', email: 'ann.park@example.com'},
  ]);
});

test('a scanned card becomes a lead whose photo is on the server', async () => {
  const rep = await createUser();
  const app = await openApp({user: rep});

  await scanCard(app, 'Anika Desai');
  await waitForRecognition(app);
  await saveAndSync(app, 'Save lead');

  const [lead] = await listLeads(rep);
  expect(lead).toMatchObject({
    firstName: 'Anika',
    lastName: 'Desai',
    company: 'Harbourline Cold Storage',
    phone: '+61491570313',
    email: 'anika.desai@example.org',
    source: 'card_scan',
  });
  const {headers} = await createClient(rep).get(lead.cardImagePath);
  expect(headers.get('Content-Type')).toBe('image/jpeg');
});

test('a lead saves without its photo, which uploads after a restart', async () => {
  const rep = await createUser();
  const app = await openApp({user: rep});
  const uploadFailure = app.proxy.addRule({fault: 'serverError', method: 'POST', path: '/media'});
  await scanCard(app, 'Tom Whelan');
  await waitForRecognition(app);
  await app.press('Save lead');
  await uploadFailure.waitUntilApplied();
  expect(await listLeads(rep)).toMatchObject([{lastName: 'Whelan', cardImagePath: null}]);

  await app.setOffline(true);
  await app.restart();
  uploadFailure.release();
  await app.setOffline(false);
  await app.waitForSync();

  expect(await listLeads(rep)).toMatchObject([{cardImagePath: expect.stringMatching(/\.jpg$/)}]);
});

test('offline, the form opens empty and the lead keeps the photo', async () => {
  const app = await openApp({user: await createUser()});
  await app.setOffline(true);

  await scanCard(app, 'Tom Whelan');
  await app.waitForText('You’re offline');
  await expect(getInput(app, 'Phone')).toHaveValue('');
  await app.fill('First name', 'Tom');
  await app.fill('Phone', '0491 570 156');
  await app.press('Save lead');

  await expect(app.getByText('Waiting to upload')).toBeVisible();
  await expect(getPhoto(app)).toBeVisible();
});

test('an uploaded photo shows offline after a restart, without a download', async () => {
  const app = await openApp({user: await createUser()});
  app.proxy.addRule({fault: 'dropRequest', method: 'GET', path: /^\/media\//});
  await scanCard(app, 'Tom Whelan');
  await waitForRecognition(app);
  await saveAndSync(app, 'Save lead');
  await expect.poll(() => listFiles(app)).toEqual([expect.stringMatching(/^downloads/)]);

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Leads');
  await app.getByText('Tom Whelan').last().click();

  await expect(getPhoto(app)).toBeVisible();
});

test('a blank photo says that no details were found', async () => {
  const app = await openApp({user: await createUser()});

  await scanImage(app, await createBlankImage());
  await waitForRecognition(app);

  await expect(app.getByText('No details found')).toBeVisible();
});

test('a scan that the end of the app interrupts leaves no photo behind', async () => {
  const app = await openApp({user: await createUser()});
  await scanCard(app, 'Tom Whelan');
  expect(await listFiles(app)).toHaveLength(1);

  await app.restart();
  await app.waitForSync();

  await expect.poll(() => listFiles(app)).toEqual([]);
});

async function correctCardCompany() {
  const app = await openApp({user: await createUser()});
  await scanCard(app, 'Tom Whelan');
  await waitForRecognition(app);
  await app.fill('Company', 'Berry Milk');
  await expect
    .poll(async () => Object.keys((await app.getState()).storedValues.user.formDrafts ?? {}))
    .toHaveLength(1);
  return app;
}

test('typed card details and their photo return after the end of the app', async () => {
  const app = await correctCardCompany();

  await app.restart();
  await openCardScan(app);

  await expect(getInput(app, 'Company')).toHaveValue('Berry Milk');
  await app.waitForText('Text on the card');
  await expect(getInput(app, 'Phone')).toHaveValue('0491 570 156');
});

test('a retake after typing opens the camera and removes the first photo', async () => {
  const app = await correctCardCompany();

  await app.press('Retake');
  await app.press('Discard');

  await expect(app.getByRole('button', {name: 'Take photo'})).toBeVisible();
  await expect.poll(() => listFiles(app)).toEqual([]);
});

import {beforeAll, expect, test} from 'vitest';
import {seedCatalog} from '../../dev/demo/seedCatalog.js';
import {createUser} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';
import {getWebPage, routeDemoStore} from '../support/routeDemoStore.js';

const server = useAppHarness();

beforeAll(() => seedCatalog({now: new Date(), configuration: server.configuration}));

const getCardImage = app => app.getByRole('button', {name: /Halo 440/}).locator('img');
const listPrivateFiles = app =>
  app.withAdapters(({files}) => files.listPaths().filter(path => path.includes('/private/')));

async function waitForStoredValue(app, name) {
  await expect.poll(async () => (await app.getState()).storedValues.device[name]).toBeDefined();
}

test('the catalog opens offline with its images after one visit', async () => {
  const app = await openApp();
  await expect(getCardImage(app)).toHaveCount(1);
  await waitForStoredValue(app, 'products');

  await app.setOffline(true);
  await app.restart();

  await expect(getCardImage(app)).toHaveCount(1);
});

test('a product video plays', async () => {
  const app = await openApp();
  await app.press(/Halo 440/);

  await app.press(/Watch the video/);

  const video = app.page.locator('video');
  await expect
    .poll(() => video.evaluate(element => element.currentTime), {timeout: 20_000})
    .toBeGreaterThan(0);
});

test('a PDF that was opened once opens offline', async () => {
  const app = await openApp();
  await app.openTab('Resources');
  await app.press(/Halo 440 datasheet/);
  await app.waitForText('Page 1 of 1');

  await app.setOffline(true);
  await app.restart();
  await app.openTab('Resources');
  await app.press(/Halo 440 datasheet/);

  await expect(app.getByText('Page 1 of 1')).toBeVisible();
});

test('a private resource and its file leave the device at sign-out', async () => {
  const app = await openApp({user: await createUser()});
  await app.openTab('More');
  await app.press('Resources');
  await app.press(/Site visit checklist/);
  await app.waitForText('Page 1 of 1');
  expect(await listPrivateFiles(app)).toHaveLength(1);
  await app.restart();

  await app.openTab('More');
  await app.press('Settings');
  await app.press('Sign out');
  await app.press('Yes, sign out');
  await app.openTab('Resources');
  await app.waitForText('Halo 440 datasheet');

  await expect(app.getByText('Site visit checklist')).toBeHidden();
  await expect.poll(() => listPrivateFiles(app)).toEqual([]);
});

test('a visitor follows a link in the store and goes back', async () => {
  const app = await openApp();
  await routeDemoStore(app);
  await app.openTab('Store');
  await getWebPage(app).getByText('How it works').click();
  await expect(getWebPage(app).getByText('Installation day')).toBeVisible();

  await app.press('Previous page');

  await expect(getWebPage(app).getByText('Installed in a day')).toBeVisible();
});

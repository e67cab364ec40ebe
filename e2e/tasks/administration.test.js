import {expect, test} from 'vitest';
import {
  createClient,
  createLead,
  createProduct,
  createTeam,
  createUser,
} from '../../server/test/index.js';
import {chooseFile, openAdministration, openMoreRow} from '../support/administrationActions.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

const PDF_FILE = {
  name: 'warranty.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from('%PDF-1.4\n%%EOF\n'),
};

async function openAdministrationAsAdmin(title) {
  const app = await openApp({user: await createUser({isAdmin: true})});
  await openAdministration(app, title);
  return app;
}

test('an administrator uploads a public resource', async () => {
  const app = await openAdministrationAsAdmin('Resources');
  await app.press('Add resource');
  await app.fill('Title', 'Warranty terms');
  await chooseFile(app, 'Upload a file', PDF_FILE);
  await app.waitForText('File uploaded');
  await app.press('Public');

  await app.press('Save resource');

  await expect(app.getByText('Public · Products · PDF')).toBeVisible();
  const [resource] = (await createClient().get('/resources')).body.items;
  expect((await createClient().get(resource.url)).body).toEqual(PDF_FILE.buffer);
});

test('a cancelled upload leaves the form ready for another file', async () => {
  const app = await openAdministrationAsAdmin('Resources');
  await app.press('Add resource');
  app.proxy.addRule({fault: 'holdReply', method: 'POST', path: '/admin/uploads/pdf'});
  await chooseFile(app, 'Upload a file', PDF_FILE);

  await app.press('Cancel upload');

  await expect(app.getByRole('button', {name: 'Upload a file'})).toBeVisible();
  await expect(app.getByRole('alert')).toHaveCount(0);
});

test('an administrator renames the organisation', async () => {
  const app = await openAdministrationAsAdmin('Organisation');
  await app.fill('Name', 'Kiwi Solar');

  await app.press('Save changes');

  await expect(app.getByText('Kiwi Solar')).toBeVisible();
});

test('a rep restores a deleted lead', async () => {
  const rep = await createUser();
  await createClient(rep).delete(`/leads/${(await createLead({owner: rep})).id}`);
  const app = await openApp({user: rep});
  await openMoreRow(app, 'Recently deleted');

  await app.press('Restore Ann Park');

  await app.waitForText('No deleted leads');
  await app.press('Back');
  await app.openTab('Leads');
  await expect(app.getByText('Ann Park')).toBeVisible();
});

test('on a tablet a new person opens beside the list', async () => {
  const app = await openApp({user: await createUser({isAdmin: true}), device: 'tablet'});
  await openAdministration(app, 'People');
  await app.press('Add person');
  await app.fill('Full name', 'Zara Ito');
  await app.fill('Work email', 'zara@example.com');

  await app.press('Save person');

  await expect(app.getByText('They need one for their first sign-in')).toBeVisible();
  await expect(app.getByRole('heading', {name: 'People'})).toBeVisible();
});

test('a rep who changes team leaves their lead with the chosen teammate', async () => {
  const {teamId} = (await createTeam()).manager;
  const successor = await createUser({teamId, name: 'Bea Nolan'});
  const lead = await createLead({owner: await createUser({teamId, name: 'Abe Moss'})});
  const app = await openAdministrationAsAdmin('People');
  await app.press(/Abe Moss/);
  await app.press('Edit');
  await app.fill('Team', 'South');
  await app.press(/^Hand over to/);
  await app.getByRole('radio', {name: /Bea Nolan/}).click();
  await app.getByRole('button', {name: 'Hand over to, Bea Nolan'}).waitFor();

  await app.press('Save person');

  await app.getByRole('heading', {name: 'Account'}).waitFor();
  expect((await createClient(successor).get('/leads')).body.items).toMatchObject([{id: lead.id}]);
});

test('an administrator links a video to a product', async () => {
  const {id} = await createProduct({name: 'Halo 440'});
  const app = await openAdministrationAsAdmin('Products');
  await app.getByText('Halo 440').click();
  await app.press('Link a video');
  await app.fill('Video link', 'https://example.com/halo.mp4');
  await app.press('Add video');

  await app.press('Save product');

  await app.waitForText('Halo 440 is in the catalog');
  const {body} = await createClient().get(`/products/${id}`);
  expect(body.videoUrls).toEqual(['https://example.com/halo.mp4']);
});

test('an administrator removes a product', async () => {
  await createProduct({name: 'Ember 270'});
  const app = await openAdministrationAsAdmin('Products');
  await app.press('Remove Ember 270');

  await app.press('Remove');

  await expect(app.getByText('Ember 270')).toBeHidden();
});

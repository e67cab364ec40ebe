import {expect, test} from 'vitest';
import {createClient, createLead, createUser} from '../../server/test/index.js';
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

import {expect, test} from 'vitest';
import {createClient, createLead, createTeam} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';
import {chooseImportFile, openImportExport} from '../support/importActions.js';

useAppHarness();

test('a manager matches a column, imports for a rep and reads the report', async () => {
  const {manager, rep} = await createTeam();
  const app = await openApp({user: manager});
  await openImportExport(app);
  await app.press('Import leads');

  await chooseImportFile(app, 'Name;Email;Roof\nAnn Park;ann@example.com;Tin\nBo Chen;;Tile');
  await app.press('Roof, Skipped');
  await app.press('Notes');
  await app.getByRole('button', {name: 'Roof, Notes'}).waitFor();
  await app.press('Continue');
  await app.press(/^Owner/);
  await app.press(/^Riley Chen/);
  await app.getByRole('button', {name: 'Owner, Riley Chen'}).waitFor();
  await app.press('Import 2 rows');

  await expect(app.getByText('1 lead created')).toBeVisible();
  await expect(app.getByText('Add a phone or email.')).toBeVisible();
  const {body} = await createClient(rep).get('/leads');
  expect(body.items).toMatchObject([{firstName: 'Ann', notes: 'Tin', source: 'import'}]);
});

test('Back returns to the previous step of an import', async () => {
  const app = await openApp({user: (await createTeam()).manager});
  await openImportExport(app);
  await app.press('Import leads');
  await chooseImportFile(app, 'Name,Email\nAnn Park,ann@example.com');
  await app.press('Continue');
  await app.waitForText('Step 3 of 3');

  await app.press('Back');

  await expect(app.getByText('Step 2 of 3')).toBeVisible();
});

test('a manager shares the team’s leads as CSV', async () => {
  const {manager, rep} = await createTeam();
  await createLead({owner: rep});
  const app = await openApp({user: manager});
  await openImportExport(app);

  await app.press('Export leads');

  await expect
    .poll(() => app.withAdapters(({share}) => share.sharedFiles[0]?.blob.text() ?? ''))
    .toContain("Ann,Park,,'+61491570156");
});

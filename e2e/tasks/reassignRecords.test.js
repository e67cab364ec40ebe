import {expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

async function chooseOmar(app) {
  await app.press(/^New owner/);
  await app.press(/Omar Haddad/);
  await app.getByRole('button', {name: 'New owner, Omar Haddad'}).waitFor();
}

test('leads selected offline reach their new owner after reconnecting', async () => {
  const {manager, rep, otherRep} = await createTeam();
  await createLeads({owner: rep, count: 3});
  const app = await openApp({user: manager});
  await app.setOffline(true);

  await app.openTab('Leads');
  await app.press('Select leads');
  await app.press('Select all');
  await app.press('Reassign 3 leads');
  await chooseOmar(app);
  await app.press('Reassign');
  await app.getByRole('button', {name: 'Select leads'}).waitFor();
  await app.setOffline(false);
  await app.waitForSync();

  expect((await createClient(otherRep).get('/leads')).body.items).toHaveLength(3);
});

test('a deal reassigned without its lead says who owns the lead', async () => {
  const {manager, rep} = await createTeam();
  await createDeal({owner: rep, title: 'Shed'});
  const app = await openApp({user: manager});

  await app.openTab('Deals');
  await app.press(/^Shed/);
  await app.press('More actions');
  await app.press('Reassign');
  await chooseOmar(app);
  await app.press('Move the lead too');
  await app.press('Reassign');
  await app.waitForText('1 deal reassigned to Omar Haddad');
  await app.waitForSync();

  await expect(app.getByText('This lead belongs to Riley Chen')).toBeVisible();
});

test('a deal that followed its lead offline then moves stage without a conflict', async () => {
  const {manager, rep, otherRep} = await createTeam();
  await createDeal({lead: await createLead({owner: rep}), title: 'Shed'});
  const app = await openApp({user: manager});
  await app.setOffline(true);

  await app.openTab('Leads');
  await app.press(/Ann Park/);
  await app.press('More actions');
  await app.press('Reassign');
  await chooseOmar(app);
  await app.press('Reassign');
  await app.press(/^Shed/);
  await app.press('Move to Site survey');
  await app.waitForText('Move to Proposal');
  await app.setOffline(false);
  await app.waitForSync();

  expect((await createClient(otherRep).get('/deals')).body.items).toMatchObject([
    {stage: 'site_survey'},
  ]);
});

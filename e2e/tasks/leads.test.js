import {expect, test} from 'vitest';
import {createClient, createLead, createTeam, createUser} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

async function openLead(leadValues) {
  const {rep, manager} = await createTeam();
  const lead = await createLead({owner: rep, ...leadValues});
  const app = await openApp({user: rep});
  await app.openTab('Leads');
  await app.press(/Ann Park/);
  const getServerLead = async () => (await createClient(rep).get(`/leads/${lead.id}`)).body;
  return {app, lead, rep, manager, getServerLead};
}

async function openNewLeadForm(rep) {
  const app = await openApp({user: rep});
  await app.openTab('Leads');
  await app.press('New lead');
  return app;
}

test('acceptance 2: a rep with no data sees zero tiles and the empty message', async () => {
  const app = await openApp({user: await createUser()});

  for (const name of [
    'Open deal value, $0',
    'New leads today, 0',
    'Deals won this month, 0',
    'Follow-ups due today, 0',
    'Follow-ups overdue, 0',
  ]) {
    await expect(app.getByRole('button', {name})).toBeVisible();
  }
  await app.openTab('Leads');
  await expect(app.getByText('No leads yet – add one or scan a card')).toBeVisible();
});

test('acceptance 3: a lead with only a name is not saved', async () => {
  const app = await openNewLeadForm(await createUser());

  await app.fill('First name', 'Sam');
  await app.press('Save lead');

  await expect(app.getByText('Add a phone or email')).toBeVisible();
});

test('acceptance 7: a phone edited offline is pending and then reaches the server', async () => {
  const {app, getServerLead} = await openLead();
  await app.setOffline(true);

  await app.press('Edit lead');
  await app.fill('Phone', '0491 570 157');
  await app.press('Save lead');
  await expect(app.getByText('Pending sync')).toBeVisible();
  await app.setOffline(false);

  await expect(app.getByText('Pending sync')).toBeHidden();
  expect((await getServerLead()).phone).toBe('+61491570157');
});

test('acceptance 12: Undo restores a deleted lead unchanged', async () => {
  const {app, lead, getServerLead} = await openLead();

  await app.press('More actions');
  await app.press('Delete');
  await expect(app.getByText('No leads yet – add one or scan a card')).toBeVisible();
  await app.press('Undo');

  await expect(app.getByText('Ann Park')).toBeVisible();
  await app.waitForSync();
  expect(await getServerLead()).toEqual(lead);
});

test('a new lead opens and reaches the server', async () => {
  const rep = await createUser();
  const app = await openNewLeadForm(rep);

  await app.fill('First name', 'Sam');
  await app.fill('Phone', '0491-570-157');
  await app.fill('System size', '6.6');
  await app.press('Save lead');

  await expect(app.getByRole('heading', {name: 'Sam'})).toBeVisible();
  await app.waitForSync();
  expect((await createClient(rep).get('/leads')).body.items).toMatchObject([
    {firstName: 'Sam', phone: '+61491570157', systemSizeKw: 6.6},
  ]);
});

test('leaving an edited form asks first', async () => {
  const app = await openNewLeadForm(await createUser());
  await app.fill('First name', 'Sam');

  await app.press('Back');
  await app.press('Keep editing');

  await expect(app.getByLabel('First name')).toHaveValue('Sam');
});

test('a half-typed lead is still there after the system ends the app', async () => {
  const app = await openNewLeadForm(await createUser());
  await app.fill('First name', 'Sam');
  await expect.poll(async () => (await app.getState()).storedValues.user.formDrafts).toBeDefined();

  await app.restart();
  await app.openTab('Leads');
  await app.press('New lead');

  await expect(app.getByLabel('First name')).toHaveValue('Sam');
});

test('a logged activity reaches the server', async () => {
  const {app, lead, rep} = await openLead();

  await app.press('Log activity');
  await app.fill('What happened', 'Wants a battery');
  await app.press('Save activity');

  const listActivities = async () =>
    (await createClient(rep).get(`/activities?parentType=lead&parentId=${lead.id}`)).body.items;
  await expect.poll(listActivities).toMatchObject([{type: 'call', text: 'Wants a battery'}]);
});

test('a finished follow-up leads on to the next one', async () => {
  const {app} = await openLead({nextFollowUpAt: '2020-01-01T00:00:00.000Z'});

  await app.press('Done');
  await app.press(/^Tomorrow/);

  await expect(app.getByText('Tomorrow 9:00 am')).toBeVisible();
});

test('a rep settles a conflict by keeping their own value', async () => {
  const {app, lead, manager, getServerLead} = await openLead();
  await app.press('Edit lead');
  await app.fill('Company', 'Park Farms');
  await createClient(manager).patch(`/leads/${lead.id}`, {
    company: 'Park Dairy',
    updatedAt: lead.updatedAt,
  });
  await app.press('Save lead');

  await app.press('Review');
  await app.getByRole('radio', {name: /Park Farms/}).click();
  await app.press('Keep these values');

  await expect.poll(getServerLead).toMatchObject({company: 'Park Farms'});
});

test('a dashboard tile opens its filtered list', async () => {
  const rep = await createUser();
  await createLead({owner: rep, firstName: 'Overdue', nextFollowUpAt: '2020-01-01T00:00:00.000Z'});
  await createLead({owner: rep});
  const app = await openApp({user: rep});

  await app.press('Follow-ups overdue, 1');

  await expect(app.getByText('1 of 2 leads')).toBeVisible();
});

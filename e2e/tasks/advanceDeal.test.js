import {expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createTeam,
  createUser,
} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

async function listItems(user, path) {
  return (await createClient(user).get(path)).body.items;
}

test('a deal moves to lost only with a reason, and the move enters its history', async () => {
  const rep = await createUser();
  await createDeal({owner: rep, title: 'Shed', stage: 'proposal'});
  const app = await openApp({user: rep});
  await app.openTab('Deals');

  await app.press('Stage of Shed, Proposal');
  await app.press('Lost');
  await app.press('Mark as lost');
  await expect(app.getByText('Add a reason for losing this deal')).toBeVisible();
  await app.fill('Reason', 'Selling the house');
  await app.press('Mark as lost');
  await app.waitForText('No open deals');
  await app.waitForSync();

  expect(await listItems(rep, '/deals')).toMatchObject([
    {stage: 'lost', lostReason: 'Selling the house', probability: 0},
  ]);
  expect(await listItems(rep, '/stage-changes')).toMatchObject([
    {from: 'proposal', to: 'lost', byUserId: rep.id},
  ]);
});

test('a lead created, converted, won and edited offline replays without a conflict', async () => {
  const rep = await createUser();
  const app = await openApp({user: rep});
  await app.setOffline(true);

  await app.openTab('Leads');
  await app.press('New lead');
  await app.fill('First name', 'Ann');
  await app.fill('Phone', '0491 570 156');
  await app.press('Save lead');
  await app.press('Convert to deal');
  await app.fill('Value', '8,990.50');
  await app.press('Create deal');
  await app.press('Move to Site survey');
  await app.press('Move to Proposal');
  await app.press('Stage of Ann solar, Proposal');
  await app.press('Won');
  await app.waitForText('Reopen deal');
  await app.press('Back');
  await app.press('Edit lead');
  await app.fill('Last name', 'Park');
  await app.press('Save lead');
  await app.waitForText('Ann Park');
  await app.setOffline(false);
  await app.waitForSync();

  expect(await listItems(rep, '/leads')).toMatchObject([{lastName: 'Park', status: 'converted'}]);
  expect(await listItems(rep, '/deals')).toMatchObject([{stage: 'won', value: 899_050}]);
  expect(await listItems(rep, '/stage-changes')).toMatchObject([
    {from: 'proposal', to: 'won'},
    {from: 'site_survey', to: 'proposal'},
    {from: 'prospect', to: 'site_survey'},
  ]);
});

test('a rep wins, offline, a deal whose lead belongs to someone else', async () => {
  const {rep, otherRep} = await createTeam();
  const lead = await createLead({owner: otherRep});
  await createDeal({lead, owner: rep, title: 'Shed', stage: 'negotiation'});
  const app = await openApp({user: rep});
  await app.setOffline(true);

  await app.openTab('Deals');
  await app.press(/^Shed/);
  await app.waitForText('This lead belongs to someone else');
  await app.press('Log activity');
  await app.fill('What happened', 'Signed on site');
  await app.press('Save activity');
  await app.press('Mark as won');
  await app.waitForText('Reopen deal');
  await app.setOffline(false);
  await app.waitForSync();

  expect(await listItems(rep, '/deals')).toMatchObject([{stage: 'won'}]);
  expect(await listItems(rep, '/activities')).toMatchObject([{text: 'Signed on site'}]);
  expect(await listItems(otherRep, '/leads')).toMatchObject([{status: 'converted'}]);
});

test.each(['Australia/Sydney', 'America/Los_Angeles'])(
  'a close date shows as the same day in %s',
  async timezoneId => {
    const rep = await createUser();
    await createDeal({owner: rep, expectedCloseAt: '2099-03-15'});
    const app = await openApp({user: rep, timezoneId});

    await app.openTab('Deals');

    await expect(app.getByText('15 Mar 2099')).toBeVisible();
  },
);

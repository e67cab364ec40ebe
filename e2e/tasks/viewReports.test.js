import {expect, test} from 'vitest';
import {createLead, createLeads, createUser} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

async function openReports(app) {
  await app.openTab('More');
  await app.press('Reports');
}

async function createRepWithFourLeads() {
  const owner = await createUser();
  await createLeads({owner, count: 3});
  await createLead({owner, status: 'converted'});
  return owner;
}

test('a rep with 1 of 4 leads converted this month sees 25%', async () => {
  const app = await openApp({user: await createRepWithFourLeads()});

  await openReports(app);
  await app.press('This month');

  await expect(app.getByText('25%')).toBeVisible();
});

test('after a restart offline, the last report shows with its time', async () => {
  const app = await openApp({user: await createRepWithFourLeads()});
  await openReports(app);
  await expect
    .poll(async () => (await app.getState()).storedValues.user['report.me.month'])
    .toBeDefined();

  await app.setOffline(true);
  await app.restart();
  await openReports(app);

  await expect(app.getByText('25%')).toBeVisible();
  await expect(app.getByText(/^Last updated: Today \d/)).toBeVisible();
});

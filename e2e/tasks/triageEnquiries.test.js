import {beforeEach, expect, test} from 'vitest';
import {Enquiry} from '../../server/src/models/index.js';
import {createEnquiry} from '../../server/test/enquiryFactories.js';
import {createClient, createProduct, createTeam} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

// Every team shares the queue.
beforeEach(() => Enquiry.destroy({where: {}}));

async function openQueue(app) {
  await app.openTab('More');
  await app.press(/^Enquiries/);
}

async function openEnquiry(manager) {
  const app = await openApp({user: manager});
  await openQueue(app);
  await app.press(/Please call me/);
  return app;
}

async function listLeads(user) {
  return (await createClient(user).get('/leads')).body.items;
}

test('a visitor’s quote request for 2 shows a reference and reaches a manager’s queue', async () => {
  await createProduct({name: 'Reserve 13'});
  const {manager} = await createTeam();
  const managerApp = await openApp({user: manager});
  const visitorApp = await openApp({});

  await visitorApp.press(/Reserve 13/);
  await visitorApp.press('Request quote');
  await visitorApp.fill('Quantity', '2');
  await visitorApp.fill('Site postcode', '0800');
  await visitorApp.fill('Name', 'Hannah Brooks');
  await visitorApp.fill('Phone', '0491 579 212');
  await visitorApp.press('Send quote request');
  const reference = await visitorApp.getByText(/^\w{4}-\w{4}$/).textContent();
  await managerApp.press(/^1 enquiry waiting/);

  await expect(managerApp.getByText('2 × Reserve 13 · 0800')).toBeVisible();
  await expect(managerApp.getByText(new RegExp(`^${reference} · `))).toBeVisible();
});

test('a manager converts an enquiry for a rep and opens the lead', async () => {
  const {manager, otherRep} = await createTeam();
  await createEnquiry({reference: 'K7RW-4H2X'});
  const app = await openEnquiry(manager);

  await app.press('Convert to lead');
  await app.press(/Omar Haddad/);
  await app.press(/Assigned to Omar Haddad/);

  await expect(app.getByText(/^Enquiry K7RW-4H2X\s+Please call me$/)).toBeVisible();
  expect(await listLeads(otherRep)).toMatchObject([{firstName: 'Hannah', source: 'enquiry'}]);
});

test('a conversion whose reply is lost shows as converted, with one lead', async () => {
  const {manager} = await createTeam();
  await createEnquiry();
  const app = await openEnquiry(manager);
  app.proxy.addRule({fault: 'dropReply', method: 'POST', path: /convert$/});

  await app.press('Convert to lead');
  await app.press(/Omar Haddad/);

  await expect(app.getByText('Assigned to Omar Haddad')).toBeVisible();
  expect(await listLeads(manager)).toHaveLength(1);
});

test('a closed enquiry returns to the queue when it is reopened', async () => {
  const {manager} = await createTeam();
  await createEnquiry();
  const app = await openEnquiry(manager);

  await app.press('Close enquiry');
  await app.press('Reopen enquiry');
  await app.waitForText('Enquiry reopened');
  await app.press('Back');

  await expect(app.getByRole('tab', {name: 'Open, 1'})).toBeVisible();
});

test('the queue loads its next page at the end of the first', async () => {
  const {manager} = await createTeam();
  await createEnquiry({name: 'Oldest Contact', createdAt: '2025-01-01T00:00:00Z'});
  await Promise.all(Array.from({length: 50}, () => createEnquiry()));
  const app = await openApp({user: manager});
  await openQueue(app);
  await app.getByText('Hannah Brooks').first().hover();

  async function scrollAndFindOldest() {
    await app.page.mouse.wheel(0, 20_000);
    return app.getByText('Oldest Contact').isVisible();
  }

  await expect.poll(scrollAndFindOldest, {timeout: 20_000}).toBe(true);
});

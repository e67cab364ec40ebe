import {expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createTeam,
  createUser,
  TEST_PASSWORD,
} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

function listAlerts(app) {
  return app.withAdapters(({localNotifications}) => localNotifications.listDisplayed());
}

async function waitForRegistration(app) {
  await expect
    .poll(async () => (await app.getState()).storedValues.user.deviceRegistration)
    .toBeDefined();
}

test('Call on a new-lead alert opens the dialer from the background', async () => {
  const {manager, rep} = await createTeam();
  const app = await openApp({user: rep});
  await waitForRegistration(app);
  await app.setActive(false);

  await createClient(manager).post('/leads', {
    firstName: 'Sam',
    phone: '+61491570157',
    ownerId: rep.id,
  });
  await expect
    .poll(() => listAlerts(app))
    .toMatchObject([{title: 'New lead: Sam', hasCallAction: true}]);
  const [{id}] = await listAlerts(app);
  await app.withAdapters(
    ({localNotifications}, alertId) => localNotifications.press(alertId, 'call'),
    id,
  );

  await expect.poll(app.getOpenedUrls).toEqual(['tel:+61491570157']);
});

test('a deal alert that is pressed while signed out opens after Sign In', async () => {
  const rep = await createUser();
  const deal = await createDeal({owner: rep, title: 'Dairy shed 39 kW'});
  const app = await openApp();

  await app.withAdapters(
    ({pushService}, recordId) => pushService.emitOpen({recordType: 'deal', recordId}),
    deal.id,
  );
  await app.fill('Email', rep.email);
  await app.fill('Password', TEST_PASSWORD);
  await app.press('Sign in');

  await expect(app.getByText('Dairy shed 39 kW')).toBeVisible();
});

test('the after-call sheet appears although the system ended the app during the call', async () => {
  const rep = await createUser();
  const lead = await createLead({owner: rep, status: 'new'});
  const app = await openApp({user: rep});
  await app.openTab('Leads');
  await app.getByText('Ann Park').click();
  await app.press('Call');
  await expect.poll(async () => (await app.getState()).storedValues.user.pendingCall).toBeDefined();

  await app.restart();
  await app.getByRole('radio', {name: 'Reached'}).click();
  await app.press('Save call');

  const client = createClient(rep);
  await expect
    .poll(async () => (await client.get(`/leads/${lead.id}`)).body.status)
    .toBe('contacted');
});

test('a password change signs the other device out', async () => {
  const rep = await createUser();
  const otherApp = await openApp({user: rep});
  const app = await openApp({user: rep});
  await app.openTab('More');
  await app.press(/^Settings/);
  await app.press('Change password');

  await app.fill('Current password', TEST_PASSWORD);
  await app.fill('New password', 'another-password-2');
  await app.press('Save password');

  await expect(app.getByText('Password changed')).toBeVisible();
  await expect(otherApp.getByText('You were signed out. Sign in again to continue.')).toBeVisible();
});

test('signing out from Settings removes the displayed alerts', async () => {
  const app = await openApp({user: await createUser()});
  await app.openTab('More');
  await app.press(/^Settings/);
  await app.withAdapters(({pushService}) => pushService.emitAlert({recordType: 'lead'}));
  await expect.poll(() => listAlerts(app)).toHaveLength(1);

  await app.press('Sign out');
  await app.press('Yes, sign out');

  await expect(app.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await expect.poll(() => listAlerts(app)).toEqual([]);
});

test('a summary alert returns from a stacked screen to the list of leads', async () => {
  const rep = await createUser();
  await createLead({owner: rep});
  const app = await openApp({user: rep});
  await app.press(/^Notifications/);
  await app.waitForText('No notifications yet');

  await app.withAdapters(({pushService}) =>
    pushService.emitOpen({recordType: 'lead', recordId: null}),
  );

  await expect(app.getByText('Ann Park')).toBeVisible();
});

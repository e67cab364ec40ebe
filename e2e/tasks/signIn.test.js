import {expect, test} from 'vitest';
import {updateUser} from '../../server/src/services/userService.js';
import {createUser, TEST_PASSWORD} from '../../server/test/index.js';
import {openApp, useAppHarness} from '../support/harness.js';

useAppHarness();

const INACTIVE_MESSAGE = 'Account inactive – contact your administrator';

async function submitSignIn(app, email, password) {
  await app.press('Sign in');
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

test('a rep signs in with their email in another case and lands on the dashboard', async () => {
  const rep = await createUser();
  const app = await openApp();

  await submitSignIn(app, ` ${rep.email.toUpperCase()} `, TEST_PASSWORD);

  await expect(app.getByText('Open deal value')).toBeVisible();
});

test('a wrong password is reported inline', async () => {
  const rep = await createUser();
  const app = await openApp();

  await submitSignIn(app, rep.email, 'not-the-password');

  await expect(app.getByText('Wrong email or password')).toBeVisible();
});

test('signing in without signal says so', async () => {
  const app = await openApp({isOffline: true});

  await submitSignIn(app, 'rep@example.com', TEST_PASSWORD);

  await expect(app.getByText('No connection')).toBeVisible();
});

test('acceptance 11: a deactivated rep who reopens the app is signed out with the message', async () => {
  const rep = await createUser();
  const app = await openApp({user: rep});
  await app.setOffline(true);
  await updateUser(rep.id, {active: false});

  await app.restart();
  await app.setOffline(false);

  await expect(app.getByText(INACTIVE_MESSAGE)).toBeVisible();
  await expect(app.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

test('signing out returns to the catalog', async () => {
  const app = await openApp({user: await createUser()});

  await app.openTab('More');
  await app.press('Sign out');
  await app.press('Yes, sign out');

  await expect(app.getByRole('button', {name: 'Sign in'})).toBeVisible();
});

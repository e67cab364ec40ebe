import {expect, test} from 'vitest';
import {createClient, createUser, TEST_PASSWORD, useTestServer} from '../../test/index.js';

useTestServer();

const PASSWORDS = {currentPassword: TEST_PASSWORD, newPassword: 'another-password-2'};

test('changes one toggle and leaves the other', async () => {
  const {body} = await createClient(await createUser()).patch('/profile', {notifyNewLeads: false});

  expect(body).toMatchObject({notifyNewLeads: false, notifyDealUpdates: true});
});

test('ignores a role in a profile patch', async () => {
  const {body} = await createClient(await createUser()).patch('/profile', {
    role: 'manager',
    isAdmin: true,
  });

  expect(body).toMatchObject({role: 'rep', isAdmin: false});
});

test('accepts only the new password after a change', async () => {
  const user = await createUser();
  const logIn = password => createClient().post('/auth/login', {email: user.email, password});

  await createClient(user).post('/profile/password', PASSWORDS);

  expect((await logIn(PASSWORDS.newPassword)).status).toBe(200);
  expect((await logIn(TEST_PASSWORD)).status).toBe(401);
});

test('ends the other sessions and keeps the caller’s', async () => {
  const user = await createUser();
  const [client, otherClient] = [createClient(user), createClient(user)];
  await otherClient.getSession();

  await client.post('/profile/password', PASSWORDS);

  expect((await client.get('/sync')).status).toBe(200);
  expect((await otherClient.get('/sync')).status).toBe(401);
});

test.each([
  [{currentPassword: 'wrong'}, {currentPassword: 'This is not your current password'}],
  [{newPassword: 'short'}, {newPassword: 'Use at least 10 characters'}],
  [{newPassword: undefined}, {newPassword: 'Choose a password'}],
  [
    {newPassword: TEST_PASSWORD},
    {newPassword: 'Choose a password that differs from your current one'},
  ],
])('refuses a password change with %j', async (fields, expectedErrors) => {
  const response = await createClient(await createUser()).post('/profile/password', {
    ...PASSWORDS,
    ...fields,
  });

  expect(response.status).toBe(400);
  expect(response.body.error.fieldErrors).toEqual(expectedErrors);
});

test('returns 429 after ten attempts', async () => {
  const client = createClient(await createUser());
  for (let count = 0; count < 10; count += 1) {
    await client.post('/profile/password', {...PASSWORDS, currentPassword: 'wrong'});
  }

  expect((await client.post('/profile/password', PASSWORDS)).status).toBe(429);
});

import {expect, test} from 'vitest';
import {createClient, createUser, TEST_PASSWORD, useTestServer} from '../../test/index.js';
import {queryRows} from '../database/queries.js';
import {updateUser} from '../services/userService.js';

useTestServer();

const visitor = createClient();
const password = 'my-new-password';

async function requestCode(user) {
  const admin = createClient(await createUser({isAdmin: true}));
  return admin.post(`/admin/users/${user.id}/password-code`);
}

async function createUserWithCode() {
  const user = await createUser();
  return {user, code: (await requestCode(user)).body.code};
}

function setPassword({email}, code) {
  return visitor.post('/auth/set-password', {email, code, password});
}

function logIn({email}, typedPassword) {
  return visitor.post('/auth/login', {email, password: typedPassword});
}

test('a code signs the user in and replaces the password', async () => {
  const {user, code} = await createUserWithCode();

  expect((await setPassword(user, code)).body.user.id).toBe(user.id);
  expect((await logIn(user, password)).status).toBe(200);
  expect((await logIn(user, TEST_PASSWORD)).status).toBe(401);
});

test('a code can be typed in lower case with spaces', async () => {
  const {user, code} = await createUserWithCode();

  expect((await setPassword(user, code.toLowerCase().replaceAll('-', ' '))).status).toBe(200);
});

test('only one of two concurrent uses of a code succeeds', async () => {
  const {user, code} = await createUserWithCode();

  const responses = await Promise.all([setPassword(user, code), setPassword(user, code)]);

  expect(responses.map(response => response.status).sort()).toEqual([200, 400]);
});

test('an expired code is refused', async () => {
  const {user, code} = await createUserWithCode();
  await queryRows("UPDATE password_codes SET expires_at = now() - interval '1 second'");

  expect((await setPassword(user, code)).body.error.fieldErrors.code).toContain('expired');
});

test("a code does not work with another user's email", async () => {
  const {code} = await createUserWithCode();

  expect((await setPassword(await createUser(), code)).status).toBe(400);
});

test('a new code replaces the previous one', async () => {
  const {user, code} = await createUserWithCode();
  await requestCode(user);

  expect((await setPassword(user, code)).status).toBe(400);
});

test('deactivation revokes the code for good', async () => {
  const {user, code} = await createUserWithCode();
  await updateUser(user.id, {active: false});
  await updateUser(user.id, {active: true});

  expect((await setPassword(user, code)).status).toBe(400);
});

test('an inactive user gets no code', async () => {
  expect((await requestCode(await createUser({active: false}))).status).toBe(403);
});

test('a short password does not use up the code', async () => {
  const {user, code} = await createUserWithCode();
  await visitor.post('/auth/set-password', {email: user.email, code, password: 'short'});

  expect((await setPassword(user, code)).status).toBe(200);
});

test("setting a password ends the user's other sessions", async () => {
  const {user, code} = await createUserWithCode();
  const oldDevice = createClient(user);
  await oldDevice.getSession();

  await setPassword(user, code);

  expect((await oldDevice.get('/leads')).status).toBe(401);
});

test('the attempt after ten wrong codes is rate limited', async () => {
  const {user, code} = await createUserWithCode();
  for (let index = 0; index < 10; index += 1) await setPassword(user, 'AAAA-AAAA-AAAA');

  expect((await setPassword(user, code)).status).toBe(429);
});

import {WRONG_CREDENTIALS_MESSAGE} from '@sunward/domain';
import jwt from 'jsonwebtoken';
import {describe, expect, test} from 'vitest';
import {createClient, createUser, TEST_PASSWORD, useTestServer} from '../../test/index.js';
import {RefreshToken, Session} from '../models/index.js';
import {updateUser} from '../services/userService.js';

const server = useTestServer({TRUSTED_PROXY_COUNT: '1'});
const visitor = createClient();

function logIn(email, password = TEST_PASSWORD, address = '192.0.2.1') {
  return visitor.post('/auth/login', {email, password}, {headers: {'X-Forwarded-For': address}});
}

const refresh = ({refreshToken}) => visitor.post('/auth/refresh', {refreshToken});
const withToken = accessToken => ({headers: {Authorization: `Bearer ${accessToken}`}});
const createSessionFor = user => createClient(user).getSession();

async function failLogins(email, attemptCount) {
  for (let index = 0; index < attemptCount; index += 1) await logIn(email, 'wrong');
}

function expireAccessToken(accessToken) {
  return jwt.sign({sid: jwt.decode(accessToken).sid}, server.configuration.jwtKey, {expiresIn: -1});
}

describe('POST /auth/login', () => {
  test('returns the profile, ignoring the case and outer spaces of the email', async () => {
    const user = await createUser({email: 'sam@example.com', name: 'Sam Ortiz'});

    const {body} = await logIn(' Sam@Example.com ');

    expect(body.user).toEqual({
      id: user.id,
      teamId: user.teamId,
      email: 'sam@example.com',
      name: 'Sam Ortiz',
      role: 'rep',
      active: true,
      isAdmin: false,
      notifyNewLeads: true,
      notifyDealUpdates: true,
    });
    expect((await visitor.get('/leads', withToken(body.accessToken))).status).toBe(200);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const user = await createUser();

    const responses = [await logIn(user.email, 'wrong'), await logIn('nobody@example.com')];

    const expected = {status: 401, body: {error: {message: WRONG_CREDENTIALS_MESSAGE}}};
    expect(responses).toMatchObject([expected, expected]);
  });

  test('reveals an inactive account only to the right password', async () => {
    const user = await createUser({active: false});

    expect((await logIn(user.email, 'wrong')).status).toBe(401);
    expect(await logIn(user.email)).toMatchObject({status: 403, body: {error: {code: 'inactive'}}});
  });

  test('returns 429 with Retry-After after ten failures', async () => {
    const user = await createUser();
    await failLogins(user.email, 10);

    const response = await logIn(user.email);

    expect(response.status).toBe(429);
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  test('admits a colleague at the address of a blocked user', async () => {
    const [blockedUser, colleague] = [await createUser(), await createUser()];
    await failLogins(blockedUser.email, 11);

    expect((await logIn(colleague.email)).status).toBe(200);
  });

  test('admits a user whose account is blocked at another address', async () => {
    const user = await createUser();
    await failLogins(user.email, 11);

    expect((await logIn(user.email, TEST_PASSWORD, '192.0.2.2')).status).toBe(200);
  });

  test('does not count successful sign-ins', async () => {
    const user = await createUser();
    for (let index = 0; index < 10; index += 1) await logIn(user.email);

    expect((await logIn(user.email)).status).toBe(200);
  });
});

describe('POST /auth/refresh', () => {
  test('accepts a token again after a lost reply', async () => {
    const session = await createSessionFor(await createUser());
    await refresh(session);

    const {body} = await refresh(session);

    expect((await refresh(body)).status).toBe(200);
  });

  test('accepts five parallel uses of one token', async () => {
    const session = await createSessionFor(await createUser());

    const responses = await Promise.all(Array.from({length: 5}, () => refresh(session)));

    expect(responses.map(response => response.status)).toEqual([200, 200, 200, 200, 200]);
  });

  test('retires a token and its other successors once one successor is used', async () => {
    const session = await createSessionFor(await createUser());
    const [lostReply, receivedReply] = [await refresh(session), await refresh(session)];

    await refresh(receivedReply.body);

    expect((await refresh(session)).status).toBe(401);
    expect((await refresh(lostReply.body)).status).toBe(401);
  });

  test('stores no refresh token in clear', async () => {
    const {refreshToken} = await createSessionFor(await createUser());

    expect(JSON.stringify(await RefreshToken.findAll())).not.toContain(refreshToken);
  });

  test('refuses an expired session', async () => {
    const user = await createUser();
    const session = await createSessionFor(user);
    await Session.update({expiresAt: '2020-01-01T00:00:00Z'}, {where: {userId: user.id}});

    expect((await refresh(session)).status).toBe(401);
  });
});

describe('POST /auth/logout', () => {
  test('ends both tokens of that session and no other session', async () => {
    const user = await createUser();
    const [session, otherSession] = [await createSessionFor(user), await createSessionFor(user)];

    await visitor.post('/auth/logout', {refreshToken: session.refreshToken});

    expect((await visitor.get('/leads', withToken(session.accessToken))).status).toBe(401);
    expect((await refresh(session)).status).toBe(401);
    expect((await refresh(otherSession)).status).toBe(200);
  });

  test('accepts an expired access token in place of the refresh token', async () => {
    const session = await createSessionFor(await createUser());

    await visitor.post(
      '/auth/logout',
      undefined,
      withToken(expireAccessToken(session.accessToken)),
    );

    expect((await refresh(session)).status).toBe(401);
  });
});

describe('access', () => {
  test.each([
    ['expired', expireAccessToken],
    ['signed with another key', accessToken => jwt.sign(jwt.decode(accessToken), 'another-key')],
    ['unsigned', accessToken => jwt.sign(jwt.decode(accessToken), null, {algorithm: 'none'})],
  ])('refuses an access token that is %s', async (_description, alterToken) => {
    const {accessToken} = await createSessionFor(await createUser());

    expect((await visitor.get('/leads', withToken(alterToken(accessToken)))).status).toBe(401);
  });

  test('answers both tokens of a deactivated user with 403 inactive', async () => {
    const user = await createUser();
    const session = await createSessionFor(user);

    await updateUser(user.id, {active: false});

    const expected = {status: 403, body: {error: {code: 'inactive'}}};
    expect(await visitor.get('/sync', withToken(session.accessToken))).toMatchObject(expected);
    expect(await refresh(session)).toMatchObject(expected);
  });

  test('does not revive old sessions on reactivation', async () => {
    const user = await createUser();
    const session = await createSessionFor(user);
    await updateUser(user.id, {active: false});

    await updateUser(user.id, {active: true});

    expect((await refresh(session)).status).toBe(401);
  });
});

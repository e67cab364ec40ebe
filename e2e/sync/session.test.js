import {expect, test} from 'vitest';
import {signOut} from '../../mobile/src/features/auth/authThunks.js';
import {launchApp} from '../../mobile/src/features/auth/launchApp.js';
import {createLead as saveNewLead} from '../../mobile/src/features/leads/leadChanges.js';
import {selectIsOffline} from '../../mobile/src/sync/connectionSlice.js';
import {selectIsSignedIn, selectSessionStatus} from '../../mobile/src/sync/sessionSlice.js';
import {
  FORM_DRAFTS_NAME,
  selectStoredValue,
  updateStoredValue,
} from '../../mobile/src/sync/storedValues.js';
import {
  createClient,
  createLead,
  createTeam,
  createUser,
  useTestServer,
} from '../../server/test/index.js';
import {createDevice} from './createDevice.js';

useTestServer();

const NEW_LEAD = {firstName: 'Sam', phone: '+61491570157'};

async function readTokens(device) {
  return JSON.parse(await device.adapters.secureStorage.getItem('session')).tokens;
}

async function signOutWithUnsentLead(user) {
  const device = await createDevice({user});
  device.setOffline(true);
  await device.dispatch(saveNewLead(NEW_LEAD));
  await device.dispatch(signOut());
  device.setOffline(false);
  return device;
}

test.each(['serverError', 'dropRequest'])(
  'a refresh that meets %s leaves the user signed in and offline',
  async fault => {
    const device = await createDevice({user: await createUser()});
    device.proxy.addRule({fault, path: '/auth/refresh'});
    await device.restartWithExpiredToken();

    await device.sync();

    expect([selectIsSignedIn(device.getState()), selectIsOffline(device.getState())]).toEqual([
      true,
      true,
    ]);
  },
);

test('five requests with an expired token share one refresh and all succeed', async () => {
  const device = await createDevice({user: await createUser()});
  await device.restartWithExpiredToken();
  const listLeads = (_dispatch, _getState, {session}) => session.client.http.get('/leads');

  const responses = await Promise.all(Array.from({length: 5}, () => device.dispatch(listLeads)));

  expect(responses.map(({status}) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(device.proxy.requests.filter(({path}) => path === '/auth/refresh')).toHaveLength(1);
});

test('a refresh whose reply is lost succeeds when it is sent again', async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  const rule = device.proxy.addRule({fault: 'dropReply', path: '/auth/refresh', count: 1});
  await device.restartWithExpiredToken();
  await rule.waitUntilApplied();

  await device.dispatch(saveNewLead(NEW_LEAD));
  await device.waitUntil(() => device.getEntries().length === 0);

  expect((await createClient(rep).get('/leads')).body.items).toHaveLength(1);
});

test('a revoked session signs the user out and keeps their outbox for the next sign-in', async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  device.setOffline(true);
  await device.dispatch(saveNewLead(NEW_LEAD));
  await createClient().post('/auth/logout', await readTokens(device));
  device.setOffline(false);
  await device.waitUntil(state => !selectIsSignedIn(state));

  await device.signIn(rep);

  expect((await createClient(rep).get('/leads')).body.items).toMatchObject([NEW_LEAD]);
});

test("one user's outbox is neither shown nor sent under another's sign-in", async () => {
  const {manager, rep} = await createTeam();
  const device = await signOutWithUnsentLead(rep);

  await device.signIn(manager);

  expect({
    entries: device.getEntries(),
    deviceLeads: device.getRecords('leads'),
    serverLeads: (await createClient(manager).get('/leads')).body.items,
  }).toEqual({entries: [], deviceLeads: [], serverLeads: []});
});

test("a reply that arrives after sign-out does not reach the next user's cache", async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  const rule = device.proxy.addRule({fault: 'holdReply', method: 'POST', path: '/leads', count: 1});
  await device.dispatch(saveNewLead(NEW_LEAD));
  await rule.waitUntilApplied();
  await device.dispatch(signOut());
  await device.signIn(await createUser());

  rule.release();
  await device.sync();

  expect(device.getRecords('leads')).toEqual([]);
});

test('sign-out removes the cached records from the disk', async () => {
  const rep = await createUser();
  await createLead({owner: rep});
  const device = await createDevice({user: rep});

  await device.dispatch(signOut());

  expect(
    await device.adapters.keyValueStorage.openDatabase(`sunward-user-${rep.id}`).getAllKeys(),
  ).toEqual(['manifest']);
});

test('a sign-out without signal revokes the tokens once the server is reachable', async () => {
  const device = await createDevice({user: await createUser()});
  const {accessToken} = await readTokens(device);
  device.setOffline(true);
  await device.dispatch(signOut());

  device.setOffline(false);

  const requestLeads = () =>
    createClient().get('/leads', {headers: {Authorization: `Bearer ${accessToken}`}});
  await expect.poll(async () => (await requestLeads()).status, {timeout: 20_000}).toBe(401);
});

test('a keystore read error is not a sign-out', async () => {
  const device = await createDevice({user: await createUser()});
  device.adapters.secureStorage.setReadsFailing(true);
  await device.restart();
  const failedStatus = selectSessionStatus(device.getState());

  device.adapters.secureStorage.setReadsFailing(false);
  await device.dispatch(launchApp());

  expect([failedStatus, selectSessionStatus(device.getState())]).toEqual([
    'launchFailed',
    'signedIn',
  ]);
});

test('a reinstalled app does not use the session that the keystore kept', async () => {
  const {secureStorage} = (await createDevice({user: await createUser()})).adapters;

  const reinstalledDevice = await createDevice({extendAdapters: () => ({secureStorage})});

  expect(selectSessionStatus(reinstalledDevice.getState())).toBe('signedOut');
});

test("a form draft is back at the same user's next sign-in", async () => {
  const rep = await createUser();
  const device = await createDevice({user: rep});
  await device.dispatch(updateStoredValue('user', FORM_DRAFTS_NAME, () => ({notes: 'Tile roof'})));
  await device.dispatch(signOut());

  await device.signIn(rep);

  expect(selectStoredValue(device.getState(), 'user', FORM_DRAFTS_NAME)).toEqual({
    notes: 'Tile roof',
  });
});

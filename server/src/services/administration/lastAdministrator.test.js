import {beforeEach, expect, test} from 'vitest';
import {
  createClient,
  createDeferred,
  createUser,
  useTestServer,
  waitForBlockedQuery,
} from '../../../test/index.js';
import {User} from '../../models/index.js';
import {updateRecord} from '../sync/recordWrites.js';
import {runTeamWrite} from '../sync/teamWrite.js';
import {assertAdministratorRemains} from './lastAdministrator.js';
import {issuePasswordCode, isValidPasswordCode} from './passwordCodes.js';

useTestServer();
beforeEach(() => User.update({isAdmin: false}, {where: {}}));

function giveUpAdministration(admin) {
  return createClient(admin).patch(`/admin/users/${admin.id}`, {isAdmin: false});
}

test('the last administrator keeps the flag', async () => {
  const {status, body} = await giveUpAdministration(await createUser({isAdmin: true}));

  expect([status, body.error.code]).toEqual([409, 'last_administrator']);
});

test('the last administrator cannot be deactivated', async () => {
  const admin = await createUser({isAdmin: true});

  const {body} = await createClient(admin).post(`/admin/users/${admin.id}/deactivate`);

  expect(body.error.code).toBe('last_administrator');
});

test('a refused deactivation keeps the password code', async () => {
  const admin = await createUser({isAdmin: true});
  const {code} = await issuePasswordCode(admin);

  await createClient(admin).post(`/admin/users/${admin.id}/deactivate`);

  expect(await isValidPasswordCode({email: admin.email, code})).toBe(true);
});

test.each([
  ['is inactive', {active: false}],
  ['has no password', {passwordHash: null}],
])('another administrator who %s does not count', async (_description, values) => {
  await createUser({isAdmin: true, ...values});

  expect((await giveUpAdministration(await createUser({isAdmin: true}))).status).toBe(409);
});

test('one of two administrators can give up the flag', async () => {
  await createUser({isAdmin: true});

  const {body} = await giveUpAdministration(await createUser({isAdmin: true}));

  expect(body.isAdmin).toBe(false);
});

test('of two concurrent removals in different teams, the second is refused', async () => {
  const firstAdmin = await createUser({isAdmin: true});
  const secondAdmin = await createUser({isAdmin: true});
  const [updateDone, commitAllowed] = [createDeferred(), createDeferred()];
  const firstRemoval = runTeamWrite(firstAdmin.teamId, async write => {
    await assertAdministratorRemains(write, firstAdmin, {isAdmin: false});
    await updateRecord(write, 'users', firstAdmin.id, {isAdmin: false});
    updateDone.resolve();
    await commitAllowed.promise;
  });
  await updateDone.promise;

  const secondRemoval = giveUpAdministration(secondAdmin);
  await waitForBlockedQuery();
  commitAllowed.resolve();
  await firstRemoval;

  expect((await secondRemoval).status).toBe(409);
});

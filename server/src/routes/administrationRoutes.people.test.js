import {describe, expect, test} from 'vitest';
import {
  createActivity,
  createClient,
  createDeal,
  createLead,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
} from '../../test/index.js';

useTestServer();

const NEW_USER = {name: 'Sam Ito', role: 'rep', teamName: 'North'};

async function createAdminClient() {
  return createClient(await createUser({isAdmin: true}));
}

async function listIds(user, path) {
  return (await createClient(user).get(path)).body.items.map(item => item.id);
}

describe('access', () => {
  test.each([
    ['GET', '/admin/users'],
    ['POST', '/admin/users'],
    ['PATCH', '/admin/organization'],
    ['POST', '/admin/products'],
    ['POST', '/admin/resources'],
    ['POST', '/admin/uploads/video'],
  ])('%s %s refuses a manager who is not an administrator', async (method, path) => {
    const client = createClient(await createUser({role: 'manager'}));

    expect((await client.sendRequest(method, path)).status).toBe(403);
  });

  test('refuses a visitor', async () => {
    expect((await createClient().get('/admin/users')).status).toBe(401);
  });

  test("an administrator who is a rep does not see a teammate's lead", async () => {
    const admin = await createUser({isAdmin: true});
    await createLead({owner: await createUser({teamId: admin.teamId})});

    expect(await listIds(admin, '/leads')).toEqual([]);
  });

  test('an unknown user id is a 404', async () => {
    expect((await (await createAdminClient()).get('/admin/users/nobody')).status).toBe(404);
  });
});

describe('adding and editing', () => {
  test('a new user has no password, even if the request holds one', async () => {
    const admin = await createAdminClient();
    const input = {...NEW_USER, email: 'Sam@Example.com', password: 'chosen-by-admin'};

    const {status, body} = await admin.post('/admin/users', input);

    expect(status).toBe(201);
    expect(body).toMatchObject({email: 'sam@example.com', teamName: 'North', hasPassword: false});
  });

  test('the list holds the users of every team, without password hashes', async () => {
    const {id, email, teamId} = await createUser();

    const {body} = await (await createAdminClient()).get('/admin/users');

    expect(body.items).toContainEqual({
      id,
      email,
      teamId,
      name: 'Riley Chen',
      role: 'rep',
      teamName: `Team ${id}`,
      active: true,
      isAdmin: false,
      hasPassword: true,
    });
  });

  test('an edit keeps the fields that it omits', async () => {
    const user = await createUser({isAdmin: true});
    const admin = await createAdminClient();

    const {body} = await admin.patch(`/admin/users/${user.id}`, {role: 'manager'});

    expect(body).toMatchObject({role: 'manager', isAdmin: true, teamId: user.teamId});
  });

  test.each([
    [{name: ' '}, 'name'],
    [{teamName: null}, 'teamName'],
    [{role: 'owner'}, 'role'],
  ])('an edit refuses %j', async (patch, fieldName) => {
    const user = await createUser();

    const {body} = await (await createAdminClient()).patch(`/admin/users/${user.id}`, patch);

    expect(Object.keys(body.error.fieldErrors)).toEqual([fieldName]);
  });

  test("an edit refuses another user's email", async () => {
    const {rep, otherRep} = await createTeam();
    const admin = await createAdminClient();

    const {body} = await admin.patch(`/admin/users/${rep.id}`, {email: otherRep.email});

    expect(body.error.fieldErrors).toEqual({email: 'A user with this email already exists'});
  });

  test("signing out all devices ends each of the user's sessions", async () => {
    const user = await createUser();
    const devices = [createClient(user), createClient(user)];
    await Promise.all(devices.map(device => device.getSession()));

    await (await createAdminClient()).delete(`/admin/users/${user.id}/sessions`);

    const responses = await Promise.all(devices.map(device => device.get('/leads')));
    expect(responses.map(response => response.status)).toEqual([401, 401]);
  });
});

describe('deactivation', () => {
  async function deactivateUser(user, successor) {
    const admin = await createAdminClient();
    return admin.post(`/admin/users/${user.id}/deactivate`, {successorId: successor?.id});
  }

  test('hands leads, open deals and their history to the successor', async () => {
    const {rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep});
    const [deal, activity] = [await createDeal({lead}), await createActivity({lead})];

    const {body} = await deactivateUser(rep, otherRep);

    expect(body).toMatchObject({active: false, leadCount: 0, openDealCount: 0});
    expect((await pullChanges(createClient(otherRep))).changes).toMatchObject({
      leads: [{id: lead.id}],
      deals: [{id: deal.id}],
      activities: [{id: activity.id}],
    });
  });

  test('gives the successor one alert', async () => {
    const {rep, otherRep} = await createTeam();
    await createDeal({owner: rep});
    await createDeal({owner: rep});

    await deactivateUser(rep, otherRep);

    const {changes} = await pullChanges(createClient(otherRep));
    expect(changes.notifications).toMatchObject([{title: '2 new leads'}]);
  });

  test('leaves a won deal with the user who won it', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const deal = await createDeal({owner: rep, stage: 'won'});

    await deactivateUser(rep, otherRep);

    expect((await createClient(manager).get(`/deals/${deal.id}`)).body.ownerId).toBe(rep.id);
  });

  test("leaves another user's deal on a moved lead with its owner", async () => {
    const {manager, rep, otherRep} = await createTeam();
    const deal = await createDeal({lead: await createLead({owner: rep}), owner: otherRep});

    await deactivateUser(rep, manager);

    expect(await listIds(otherRep, '/deals')).toEqual([deal.id]);
  });

  test('changes nothing when the successor is in another team', async () => {
    const rep = await createUser();
    const lead = await createLead({owner: rep});

    const {status} = await deactivateUser(rep, await createUser());

    expect(status).toBe(400);
    expect(await listIds(rep, '/leads')).toEqual([lead.id]);
  });

  test('hands over the records of a user who is already inactive', async () => {
    const {rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep});
    await deactivateUser(rep);

    await deactivateUser(rep, otherRep);

    expect(await listIds(otherRep, '/leads')).toEqual([lead.id]);
  });

  test('reactivation gives the user their remaining records again', async () => {
    const rep = await createUser();
    const lead = await createLead({owner: rep});
    await deactivateUser(rep);

    await (await createAdminClient()).post(`/admin/users/${rep.id}/reactivate`);

    expect(await listIds(rep, '/leads')).toEqual([lead.id]);
  });
});

describe('change of team', () => {
  async function moveUser(user, successor) {
    const admin = await createAdminClient();
    return admin.patch(`/admin/users/${user.id}`, {teamName: 'South', successorId: successor?.id});
  }

  test('needs a successor while the user owns a lead', async () => {
    const rep = await createUser();
    await createLead({owner: rep});

    expect((await moveUser(rep)).body.error.fieldErrors).toEqual({
      successorId: 'Choose who takes over their leads and open deals',
    });
  });

  test('leaves the leads with the successor in the old team', async () => {
    const {rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep});

    const {body} = await moveUser(rep, otherRep);

    expect(body.teamName).toBe('South');
    expect(await listIds(otherRep, '/leads')).toEqual([lead.id]);
  });

  test('shows a won deal to the old team only', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const deal = await createDeal({owner: rep, stage: 'won'});

    const {teamId} = (await moveUser(rep, otherRep)).body;

    expect(await listIds(manager, '/deals')).toEqual([deal.id]);
    expect(await listIds(rep, '/deals')).toEqual([]);
    expect(await listIds(await createUser({teamId, role: 'manager'}), '/deals')).toEqual([]);
  });
});

describe('organisation', () => {
  test('a change reaches the public settings', async () => {
    const patch = {name: 'Kiwi Solar', currency: 'NZD', storeUrl: 'https://example.com/store'};

    await (await createAdminClient()).patch('/admin/organization', patch);

    expect((await createClient().get('/organization')).body).toMatchObject(patch);
  });

  test('a store address must be http(s)', async () => {
    const admin = await createAdminClient();

    const {body} = await admin.patch('/admin/organization', {storeUrl: 'ftp://example.com'});

    expect(Object.keys(body.error.fieldErrors)).toEqual(['storeUrl']);
  });

  test('the options name regions and currencies', async () => {
    const {body} = await (await createAdminClient()).get('/admin/organization/options');

    expect(body.regions).toContainEqual({value: 'NZ', label: 'New Zealand (NZ)'});
    expect(body.currencies).toContainEqual({value: 'AUD', label: 'Australian Dollar (AUD)'});
  });
});

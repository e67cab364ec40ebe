import {randomUUID} from 'node:crypto';
import {describe, expect, test} from 'vitest';
import {
  createClient,
  createDeal,
  createLead,
  createLeads,
  createTeam,
  createUser,
  useTestServer,
} from '../../test/index.js';

useTestServer();

const NEW_LEAD = {firstName: 'Ann', phone: '+61491570156'};
const getIds = ({body}) => body.items.map(item => item.id);

function patchLead(user, lead, fields) {
  return createClient(user).patch(`/leads/${lead.id}`, {updatedAt: lead.updatedAt, ...fields});
}

describe('POST /leads', () => {
  test('creates a lead of the caller with the defaults', async () => {
    const rep = await createUser();

    const response = await createClient(rep).post('/leads', NEW_LEAD);

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      record: {ownerId: rep.id, firstName: 'Ann', lastName: '', status: 'new', source: 'manual'},
      previousUpdatedAt: null,
      relatedRecords: [],
    });
  });

  test.each([
    ['0491-570-156', '+61491570156'],
    ['+61 (0)491 570 156', '+61491570156'],
    ['0491\u200E 570 156', '+61491570156'],
    ['+61\uFE0D 491 570 156', '+61491570156'],
    ['1300 975 707', '+611300975707'],
  ])('stores the phone %j as %s', async (phone, expected) => {
    const {body} = await createClient(await createUser()).post('/leads', {...NEW_LEAD, phone});

    expect(body.record.phone).toBe(expected);
  });

  test('stores text with SQL and bind syntax as it is', async () => {
    const fields = {notes: `$1 $$ $rows '; -- \\ "x" 😀`, postcode: '0800'};

    const {body} = await createClient(await createUser()).post('/leads', {...NEW_LEAD, ...fields});

    expect(body.record).toMatchObject(fields);
  });

  test('keeps a past createdAt and replaces a future one with the server time', async () => {
    const client = createClient(await createUser());

    const past = await client.post('/leads', {...NEW_LEAD, createdAt: '2020-03-01T10:00:00Z'});
    const future = await client.post('/leads', {...NEW_LEAD, createdAt: '2999-01-01T00:00:00Z'});

    expect(past.body.record.createdAt).toBe('2020-03-01T10:00:00.000Z');
    expect(future.body.record.createdAt).toBe(future.body.record.updatedAt);
  });

  test('returns the existing lead for a repeated id', async () => {
    const rep = await createUser();
    const lead = await createLead({owner: rep});

    const {body} = await createClient(rep).post('/leads', {...NEW_LEAD, id: lead.id, notes: 'x'});

    expect(body).toEqual({record: lead, previousUpdatedAt: null, relatedRecords: []});
  });

  test("returns 404 for the id of another rep's lead", async () => {
    const {rep, otherRep} = await createTeam();
    const {id} = await createLead({owner: otherRep});

    expect((await createClient(rep).post('/leads', {...NEW_LEAD, id})).status).toBe(404);
  });

  test('refuses a rep who names another owner', async () => {
    const {rep, otherRep} = await createTeam();

    const response = await createClient(rep).post('/leads', {...NEW_LEAD, ownerId: otherRep.id});

    expect(response.status).toBe(403);
  });
});

describe('GET /leads', () => {
  test.each(['zoe', 'o’hara', 'zoe ohara', '0491 570', 'sunny'])('finds %j', async search => {
    const owner = await createUser();
    const lead = await createLead({owner, firstName: 'Zoë', lastName: "O'Hara", company: 'Sunny'});
    await createLead({owner, phone: '+61400000001'});

    const response = await createClient(owner).get(`/leads?${new URLSearchParams({search})}`);

    expect(getIds(response)).toEqual([lead.id]);
  });

  test.each([
    ['m', 1],
    ['jo', 1],
    ['mary o', 1],
    ['ary', 1],
    ['阳能', 1],
    ['gm', 1],
    ['ar', 0],
    ['il', 0],
  ])('matches two letters or fewer only at a word start: %j finds %i', async (search, count) => {
    const owner = await createUser();
    const fields = {firstName: 'Mary-Jo', lastName: "O'Hara", company: '北京太阳能'};
    await createLead({owner, ...fields, email: 'mjo@gmail.com'});

    const response = await createClient(owner).get(`/leads?${new URLSearchParams({search})}`);

    expect(response.body.items).toHaveLength(count);
  });

  test.each(['%', '_', '\\'])('reads %j in a search literally', async search => {
    const owner = await createUser();
    await createLead({owner});

    const response = await createClient(owner).get(`/leads?${new URLSearchParams({search})}`);

    expect(getIds(response)).toEqual([]);
  });

  test('pages once through leads that share a createdAt', async () => {
    const owner = await createUser();
    await createLeads({owner, count: 4});
    const client = createClient(owner);

    const firstPage = await client.get('/leads?limit=2');
    const secondPage = await client.get(`/leads?limit=2&cursor=${firstPage.body.nextCursor}`);

    expect(new Set([...getIds(firstPage), ...getIds(secondPage)]).size).toBe(4);
    expect(secondPage.body.nextCursor).toBeNull();
  });

  test('filters by status and owner', async () => {
    const {manager, rep, otherRep} = await createTeam();
    const lead = await createLead({owner: rep, status: 'qualified'});
    await createLead({owner: rep});
    await createLead({owner: otherRep, status: 'qualified'});

    const response = await createClient(manager).get(`/leads?status=qualified&ownerId=${rep.id}`);

    expect(getIds(response)).toEqual([lead.id]);
  });

  test('does not widen the scope of a rep by an owner filter', async () => {
    const {rep, otherRep} = await createTeam();
    await createLead({owner: rep});
    await createLead({owner: otherRep});

    expect(getIds(await createClient(rep).get(`/leads?ownerId=${otherRep.id}`))).toEqual([]);
  });
});

describe('PATCH /leads/:id', () => {
  test('changes only the fields sent, and advances updatedAt', async () => {
    const owner = await createUser();
    const lead = await createLead({owner, company: 'Sunny'});

    const {body} = await patchLead(owner, lead, {notes: 'North roof', teamId: randomUUID()});

    expect(body.record).toEqual({...lead, notes: 'North roof', updatedAt: body.record.updatedAt});
    expect(body.previousUpdatedAt).toBe(lead.updatedAt);
    expect(body.record.updatedAt > lead.updatedAt).toBe(true);
  });

  test('makes the new name searchable', async () => {
    const owner = await createUser();
    const lead = await createLead({owner});

    await patchLead(owner, lead, {lastName: 'Núñez'});

    expect(getIds(await createClient(owner).get('/leads?search=ann+nunez'))).toEqual([lead.id]);
  });

  test('accepts one of two parallel edits and returns its record with the 409', async () => {
    const owner = await createUser();
    const lead = await createLead({owner});

    const responses = await Promise.all(['A', 'B'].map(notes => patchLead(owner, lead, {notes})));

    const [accepted, refused] = responses.sort((left, right) => left.status - right.status);
    expect([accepted.status, refused.status]).toEqual([200, 409]);
    expect(refused.body.currentRecord).toEqual(accepted.body.record);
  });

  test('refuses to clear the only contact detail', async () => {
    const owner = await createUser();

    const {body} = await patchLead(owner, await createLead({owner}), {phone: null});

    expect(body.error.fieldErrors).toEqual({phone: 'Add a phone or email'});
  });
});

describe('DELETE /leads/:id', () => {
  test('hides the lead and its deals', async () => {
    const owner = await createUser();
    const deal = await createDeal({owner});
    const client = createClient(owner);

    const {body} = await client.delete(`/leads/${deal.leadId}`);

    expect(body.relatedRecords).toMatchObject([{type: 'deals', record: {deleted: true}}]);
    expect((await client.get(`/leads/${deal.leadId}`)).status).toBe(404);
    expect(getIds(await client.get('/deals'))).toEqual([]);
  });

  test('lists the lead among the deleted ones', async () => {
    const owner = await createUser();
    const [lead] = await createLeads({owner, count: 2});
    const client = createClient(owner);

    await client.delete(`/leads/${lead.id}`);

    expect(getIds(await client.get('/leads?deleted=true'))).toEqual([lead.id]);
  });

  test('is undone by a restore', async () => {
    const owner = await createUser();
    const lead = await createLead({owner});
    const deal = await createDeal({lead});
    const client = createClient(owner);
    await client.delete(`/leads/${lead.id}`);

    const {body} = await client.post(`/leads/${lead.id}/restore`);

    expect(body.record).toEqual({...lead, updatedAt: expect.any(String)});
    expect(getIds(await client.get('/deals'))).toEqual([deal.id]);
  });

  test('is reserved to managers for a lead with a won deal', async () => {
    const {manager, rep} = await createTeam();
    const {leadId} = await createDeal({owner: rep, stage: 'won'});

    expect((await createClient(rep).delete(`/leads/${leadId}`)).status).toBe(403);
    expect((await createClient(manager).delete(`/leads/${leadId}`)).status).toBe(200);
  });

  test("refuses a rep for a lead with another user's deal", async () => {
    const {rep, otherRep} = await createTeam();
    const {leadId} = await createDeal({lead: await createLead({owner: rep}), owner: otherRep});

    expect((await createClient(rep).delete(`/leads/${leadId}`)).status).toBe(403);
  });
});

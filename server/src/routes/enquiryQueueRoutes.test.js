import {beforeEach, describe, expect, test} from 'vitest';
import {createEnquiry} from '../../test/enquiryFactories.js';
import {
  createClient,
  createDeferred,
  createTeam,
  createUser,
  pullChanges,
  useTestServer,
  waitForBlockedQuery,
} from '../../test/index.js';
import {runTransaction} from '../database/queries.js';
import {Enquiry, Lead} from '../models/index.js';

useTestServer();

// Every team shares the queue.
beforeEach(() => Enquiry.destroy({where: {}}));

const createManager = () => createUser({role: 'manager'});

function convertEnquiry(manager, enquiry, body = {}, options = {}) {
  return createClient(manager).post(`/enquiries/${enquiry.id}/convert`, body, options);
}

function patchStatus(manager, enquiry, status) {
  return createClient(manager).patch(`/enquiries/${enquiry.id}`, {status});
}

async function getEnquiry(manager, enquiry) {
  const response = await createClient(manager).get(`/enquiries/${enquiry.id}`);
  return response.body;
}

function countLeads(enquiry) {
  return Lead.count({where: {notes: `Enquiry ${enquiry.reference}\n\nPlease call me`}});
}

describe('reading', () => {
  test('the list filters by status and pages from the newest', async () => {
    const client = createClient(await createManager());
    await createEnquiry({name: 'First', createdAt: '2025-01-01T00:00:00Z'});
    await createEnquiry({name: 'Second', createdAt: '2025-01-02T00:00:00Z'});
    await createEnquiry({name: 'Closed', status: 'closed'});

    const {body: firstPage} = await client.get('/enquiries?status=open&limit=1');
    const {body: lastPage} = await client.get(
      `/enquiries?status=open&limit=1&cursor=${firstPage.nextCursor}`,
    );

    expect([firstPage, lastPage]).toMatchObject([
      {items: [{name: 'Second'}]},
      {items: [{name: 'First'}], nextCursor: null},
    ]);
  });

  test('the summary counts each status and dates the oldest open enquiry', async () => {
    await createEnquiry({createdAt: '2025-01-02T00:00:00Z'});
    await createEnquiry({createdAt: '2025-01-03T00:00:00Z'});
    await createEnquiry({createdAt: '2025-01-01T00:00:00Z', status: 'closed'});

    const response = await createClient(await createManager()).get('/enquiries/summary');

    expect(response.body).toEqual({
      openCount: 2,
      convertedCount: 0,
      closedCount: 1,
      oldestOpenAt: '2025-01-02T00:00:00.000Z',
    });
  });

  test.each(['not-a-uuid', '00000000-0000-4000-8000-000000000000'])(
    'the id %s is not found',
    async id => {
      const response = await createClient(await createManager()).get(`/enquiries/${id}`);

      expect(response.status).toBe(404);
    },
  );

  test('the visitor’s idempotency key is not sent', async () => {
    const enquiry = await createEnquiry({idempotencyKey: 'key-1', requestHash: 'hash'});

    expect(await getEnquiry(await createManager(), enquiry)).not.toHaveProperty('idempotencyKey');
  });

  test('only the converting team sees the id of the lead', async () => {
    const manager = await createManager();
    const enquiry = await createEnquiry();
    const {body} = await convertEnquiry(manager, enquiry);

    expect(await getEnquiry(manager, enquiry)).toMatchObject({leadId: body.record.id});
    expect(await getEnquiry(await createManager(), enquiry)).toMatchObject({leadId: null});
  });
});

describe('converting', () => {
  test('carries the details of a quote over to the owner’s lead', async () => {
    const {manager, rep} = await createTeam();
    const enquiry = await createEnquiry({
      kind: 'quote',
      reference: 'K7RW-4H2X',
      email: 'hannah@example.com',
      productName: 'Reserve 13',
      quantity: 2,
      postcode: '0800',
    });

    const response = await convertEnquiry(manager, enquiry, {ownerId: rep.id});

    expect(response.body.record).toMatchObject({
      ownerId: rep.id,
      firstName: 'Hannah',
      lastName: 'Brooks',
      phone: '+61491579212',
      email: 'hannah@example.com',
      postcode: '0800',
      source: 'quote',
      status: 'new',
      notes: 'Quote request K7RW-4H2X\nProduct: Reserve 13\nQuantity: 2\n\nPlease call me',
    });
  });

  test('alerts the owner', async () => {
    const {manager, rep} = await createTeam();

    await convertEnquiry(manager, await createEnquiry(), {ownerId: rep.id});

    const {changes} = await pullChanges(createClient(rep));
    expect(changes.notifications).toMatchObject([{title: 'New lead: Hannah Brooks'}]);
  });

  test('gives the lead to the manager when no owner is named', async () => {
    const manager = await createManager();

    const response = await convertEnquiry(manager, await createEnquiry());

    expect(response.body.record.ownerId).toBe(manager.id);
  });

  test('to an owner in another team is refused and leaves the enquiry open', async () => {
    const manager = await createManager();
    const enquiry = await createEnquiry();
    const outsider = await createUser();

    const response = await convertEnquiry(manager, enquiry, {ownerId: outsider.id});

    expect(response.status).toBe(400);
    expect(await getEnquiry(manager, enquiry)).toMatchObject({status: 'open'});
  });

  test.each([
    ['one team', ({teamId}) => createUser({teamId, role: 'manager'})],
    ['different teams', createManager],
  ])('by two managers of %s at once makes one lead', async (_name, createOtherManager) => {
    const manager = await createManager();
    const managers = [manager, await createOtherManager(manager)];
    const enquiry = await createEnquiry();

    const responses = await Promise.all(managers.map(user => convertEnquiry(user, enquiry)));

    expect(responses.map(response => response.status).sort()).toEqual([201, 409]);
    expect(await countLeads(enquiry)).toBe(1);
  });

  test('waits for an uncommitted conversion and is then refused', async () => {
    const enquiry = await createEnquiry();
    const [locked, released] = [createDeferred(), createDeferred()];
    const firstConversion = runTransaction(async transaction => {
      await Enquiry.update({status: 'converted'}, {where: {id: enquiry.id}, transaction});
      locked.resolve();
      await released.promise;
    });
    await locked.promise;

    const responsePromise = convertEnquiry(await createManager(), enquiry);
    await waitForBlockedQuery();
    released.resolve();
    await firstConversion;

    expect(await responsePromise).toMatchObject({status: 409});
    expect(await countLeads(enquiry)).toBe(0);
  });

  test('again with the same idempotency key returns the same lead', async () => {
    const manager = await createManager();
    const enquiry = await createEnquiry();
    const options = {headers: {'Idempotency-Key': 'key-1'}};
    const firstResponse = await convertEnquiry(manager, enquiry, {}, options);

    const secondResponse = await convertEnquiry(manager, enquiry, {}, options);

    expect(secondResponse.body.record.id).toBe(firstResponse.body.record.id);
  });

  test('a closed enquiry is refused', async () => {
    const enquiry = await createEnquiry({status: 'closed'});

    const response = await convertEnquiry(await createManager(), enquiry);

    expect(response.body.error.message).toBe('This enquiry is closed. Reopen it first.');
  });
});

describe('changing the status', () => {
  test.each([
    ['open', 'closed'],
    ['closed', 'open'],
  ])('from %s to %s is stored', async (status, nextStatus) => {
    const manager = await createManager();
    const enquiry = await createEnquiry({status});

    await patchStatus(manager, enquiry, nextStatus);

    expect(await getEnquiry(manager, enquiry)).toMatchObject({status: nextStatus});
  });

  test('of a converted enquiry is a conflict', async () => {
    const enquiry = await createEnquiry({status: 'converted'});

    const response = await patchStatus(await createManager(), enquiry, 'open');

    expect(response.status).toBe(409);
  });

  test('to converted is refused, since that would make no lead', async () => {
    const response = await patchStatus(await createManager(), await createEnquiry(), 'converted');

    expect(response.body.error.fieldErrors).toEqual({status: 'Choose one of: open, closed'});
  });
});

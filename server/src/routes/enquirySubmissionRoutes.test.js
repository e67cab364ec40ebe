import {randomUUID} from 'node:crypto';
import {beforeEach, expect, test, vi} from 'vitest';
import {createClient, createProduct, createUser, useTestServer} from '../../test/index.js';
import {queryRows} from '../database/queries.js';
import {Enquiry, Notification} from '../models/index.js';
import {createReference} from '../services/enquiryReferences.js';

vi.mock('../services/enquiryReferences.js', {spy: true});

useTestServer();
const visitor = createClient();
const ENQUIRY = {kind: 'enquiry', name: 'Ann Park', phone: '0491 570 156'};
const HOURLY_LIMIT = 600;

beforeEach(() => queryRows('TRUNCATE rate_limits, enquiries CASCADE'));

function postEnquiry(fields, key = randomUUID()) {
  return visitor.post('/enquiries', {...ENQUIRY, ...fields}, {headers: {'Idempotency-Key': key}});
}

function findEnquiry({body: {reference}}) {
  return Enquiry.findOne({where: {reference}, raw: true});
}

/** Leaves the visitor's address with `requestCount` counted requests in the current hour. */
async function setRequestCount(requestCount) {
  await postEnquiry();
  await queryRows('UPDATE rate_limits SET points = $requestCount', {bind: {requestCount}});
}

test('returns only a short reference', async () => {
  const response = await postEnquiry();

  expect(response.status).toBe(201);
  expect(response.body).toEqual({reference: expect.stringMatching(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/)});
});

test('stores a quote request as open, with its phone in E.164', async () => {
  const product = await createProduct({name: 'Halo 440'});
  const quote = {kind: 'quote', productId: product.id, quantity: 2, postcode: '0800'};

  expect(await findEnquiry(await postEnquiry(quote))).toMatchObject({
    ...quote,
    status: 'open',
    phone: '+61491570156',
    productName: 'Halo 440',
  });
});

test('keeps an enquiry about a removed product, with the name that the visitor saw', async () => {
  const response = await postEnquiry({productId: randomUUID(), productName: 'Halo 390'});

  expect(await findEnquiry(response)).toMatchObject({productId: null, productName: 'Halo 390'});
});

test("prefers the catalog's name of a product to the visitor's", async () => {
  const product = await createProduct({name: 'Halo 440'});

  const response = await postEnquiry({productId: product.id, productName: 'Free panels'});

  expect((await findEnquiry(response)).productName).toBe('Halo 440');
});

test('ignores a status and a reference in the request', async () => {
  const response = await postEnquiry({status: 'closed', reference: 'MINE'});

  expect(response.body.reference).not.toBe('MINE');
  expect((await findEnquiry(response)).status).toBe('open');
});

test('refuses a quote request without a quantity and a postcode', async () => {
  const response = await postEnquiry({kind: 'quote'});

  expect(response.status).toBe(400);
  expect(Object.keys(response.body.error.fieldErrors)).toEqual(['quantity', 'postcode']);
});

test('refuses a body over the size limit', async () => {
  expect((await postEnquiry({message: 'a'.repeat(300_000)})).status).toBe(413);
});

test('parallel resends store one enquiry and share its reference', async () => {
  const key = randomUUID();

  const responses = await Promise.all([1, 2, 3, 4].map(() => postEnquiry({}, key)));

  const enquiries = await Enquiry.findAll();
  expect(enquiries).toHaveLength(1);
  expect(responses.map(({body}) => body.reference)).toEqual(Array(4).fill(enquiries[0].reference));
});

test('refuses a key that belongs to a different request', async () => {
  const key = randomUUID();
  await postEnquiry({}, key);

  expect((await postEnquiry({name: 'Bo Park'}, key)).status).toBe(400);
});

test('draws another reference when the first is taken', async () => {
  const {reference} = (await postEnquiry()).body;
  createReference.mockReturnValueOnce(reference).mockReturnValueOnce('K7RW-4H2X');

  expect((await postEnquiry()).body).toEqual({reference: 'K7RW-4H2X'});
});

test('accepts the last request within the hourly limit', async () => {
  await setRequestCount(HOURLY_LIMIT - 1);

  expect((await postEnquiry()).status).toBe(201);
});

test('answers 429 with Retry-After past the hourly limit', async () => {
  await setRequestCount(HOURLY_LIMIT);

  const response = await postEnquiry();

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('a resend gets its reference past the hourly limit', async () => {
  const key = randomUUID();
  const firstResponse = await postEnquiry({}, key);
  await setRequestCount(HOURLY_LIMIT);

  expect((await postEnquiry({}, key)).body).toEqual(firstResponse.body);
});

test('alerts a manager once to an enquiry that is sent twice', async () => {
  const manager = await createUser({role: 'manager'});
  const key = randomUUID();

  await postEnquiry({}, key);
  await postEnquiry({}, key);

  expect(await Notification.count({where: {userId: manager.id, kind: 'new_enquiry'}})).toBe(1);
});

import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {createClient, createDeal, createLead, createUser, useTestServer} from '../../test/index.js';
import {encodeCursor} from '../services/cursors.js';

useTestServer();

const NEW_LEAD = {firstName: 'Ann', phone: '+61491570156'};
const createLeadBody = fields => ({...NEW_LEAD, ...fields});
const UNKNOWN_ID = '7d0c1f52-3a0e-4c58-9b1e-5f6a7b8c9d0e';

test.each([
  [400, 'body', 'POST', '/leads', '{"firstName":'],
  [400, 'body', 'POST', '/leads', []],
  [400, 'body', 'POST', '/leads', undefined],
  [413, 'body', 'POST', '/leads', createLeadBody({notes: 'x'.repeat(300_000)})],
  [400, 'phone', 'POST', '/leads', {firstName: 'Ann', email: ''}],
  [400, 'notes', 'POST', '/leads', createLeadBody({notes: 'a\0b'})],
  [400, 'notes', 'POST', '/leads', createLeadBody({notes: 'x'.repeat(5001)})],
  [400, 'updatedAt', 'PATCH', `/leads/${UNKNOWN_ID}`, {notes: 'x'}],
  [404, 'id', 'GET', '/leads/not-a-uuid'],
  [404, 'id', 'GET', `/products/${UNKNOWN_ID}`],
  [400, 'path', 'GET', '/leads/%E0%A4'],
  [400, 'search', 'GET', '/leads?search=%00'],
  [400, 'status', 'GET', '/leads?status=new&status=new'],
  [400, 'limit', 'GET', '/leads?limit=501'],
  [400, 'cursor', 'GET', '/leads?cursor=x'],
  [400, 'cursor', 'GET', `/leads?cursor=${encodeCursor({time: 'soon', id: UNKNOWN_ID})}`],
  [400, 'cursor', 'GET', `/sync?cursor=${encodeCursor(null)}`],
  [404, 'leadId', 'POST', '/deals', {leadId: UNKNOWN_ID, title: 'Battery', value: 1}],
  [
    404,
    'parentId',
    'POST',
    '/activities',
    {parentType: 'lead', parentId: UNKNOWN_ID, type: 'call'},
  ],
  [400, 'email', 'POST', '/auth/login', {email: {$ne: ''}, password: 'x'}],
  [400, 'refreshToken', 'POST', '/auth/refresh', {}],
])('returns %i naming %s for %s %s (case %#)', async (status, fieldName, method, path, body) => {
  const response = await createClient(await createUser()).sendRequest(method, path, body);

  expect(response.status).toBe(status);
  expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
});

const WRONG_VALUES = [
  ...[null, true, -1, 1.5, 1e300, {}, ['x'], '', '\0', '\uD800', randomUUID()],
  ...['2027-02-30', '2999-12-31T23:59:59-23:59', '1900-01-01T00:00+99:00'],
];

/** Returns the `[fieldName, value]` pairs for which `sendRequest` gives a 5xx. */
async function findServerErrors(fieldNames, sendRequest) {
  const failures = [];
  for (const fieldName of fieldNames) {
    for (const value of WRONG_VALUES) {
      const {status} = await sendRequest({[fieldName]: value});
      if (status >= 500) failures.push([fieldName, value]);
    }
  }
  return failures;
}

test('returns no 5xx for any wrong value in a new lead', async () => {
  const owner = await createUser({role: 'manager'});
  const client = createClient(owner);
  const fieldNames = Object.keys(await createLead({owner}));

  const failures = await findServerErrors(fieldNames, fields =>
    client.post('/leads', createLeadBody(fields)),
  );

  expect(failures).toEqual([]);
});

test('returns no 5xx for any wrong value in a deal update', async () => {
  const owner = await createUser({role: 'manager'});
  const client = createClient(owner);
  const fieldNames = [...Object.keys(await createDeal({owner})), 'changedAt', 'stageChangeId'];

  const failures = await findServerErrors(fieldNames, async fields => {
    const {id, updatedAt} = await createDeal({owner});
    return client.patch(`/deals/${id}`, {updatedAt, stage: 'won', ...fields});
  });

  expect(failures).toEqual([]);
});

test('returns 400 for a body that is nested too deeply to hash', async () => {
  const body = `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`;
  const headers = {'Idempotency-Key': randomUUID()};

  const response = await createClient().post('/enquiries', body, {headers});

  expect(response).toMatchObject({status: 400, body: {error: {code: 'validation_failed'}}});
});

test('returns a JSON 404 for an unknown route', async () => {
  const response = await createClient().get('/unknown');

  expect(response).toMatchObject({status: 404, body: {error: {code: 'unknown_route'}}});
});

import {waitFor} from '@testing-library/react-native';
import {buildUser} from '../../../test/builders';
import {startTestRuntime} from '../../../test/startTestRuntime';
import {closeSession} from '../auth/sessionLifecycle';
import {queueRequest, selectRequest, selectRequests, sendQueuedRequests} from './requestOutbox';

const FIELDS = {kind: 'enquiry', name: 'Ann Park', email: 'ann@example.com'};
const ACCEPTED = {status: 201, body: {reference: 'K7RW-4H2X'}};
const REFUSED = {status: 400, body: {error: {code: 'invalid', message: 'Check the fields'}}};
const RATE_LIMITED = {status: 429, body: {error: {code: 'rate_limited', message: 'Too many'}}};

async function startOutbox(handleRequest, options) {
  const {store, adapters, api} = await startTestRuntime({
    user: null,
    routes: {'POST /enquiries': handleRequest},
    ...options,
  });

  /** Resolves with the request after an attempt to send it. */
  async function submitForm(fields = FIELDS, queueOptions) {
    const requestId = await store.dispatch(queueRequest(fields, queueOptions));
    await store.dispatch(sendQueuedRequests());
    return selectRequest(store.getState(), requestId);
  }

  const listPosts = () => api.requests.filter(({path}) => path === '/enquiries');
  return {store, adapters, submitForm, listPosts};
}

test('stores the reference of an accepted request', async () => {
  const {submitForm} = await startOutbox(() => ACCEPTED);

  expect(await submitForm()).toMatchObject({status: 'sent', reference: 'K7RW-4H2X'});
});

test.each([
  ['a 429', RATE_LIMITED],
  ['a 503', {status: 503}],
  ["a captive portal's page", {body: '<html>Sign in to this network</html>'}],
  ['a 200 without a reference', {body: {status: 'maintenance'}}],
])('keeps a request queued after %s', async (_description, response) => {
  const {submitForm} = await startOutbox(() => response);

  expect((await submitForm()).status).toBe('queued');
});

test('resends a request with the same idempotency key', async () => {
  const responses = [{status: 503}, ACCEPTED];
  const {submitForm, listPosts} = await startOutbox(() => responses.shift());

  const {id} = await submitForm();

  expect(listPosts().map(({headers}) => headers['idempotency-key'])).toEqual([id, id]);
});

test('keeps a refused request without sending it again', async () => {
  const {submitForm, listPosts} = await startOutbox(() => REFUSED);

  expect(await submitForm()).toMatchObject({status: 'refused', fields: FIELDS});
  expect(listPosts()).toHaveLength(1);
});

test('a corrected request replaces the refused one', async () => {
  const responses = [REFUSED, ACCEPTED];
  const {store, submitForm} = await startOutbox(() => responses.shift());
  const refusedRequest = await submitForm();

  await submitForm({...FIELDS, name: 'Anne Park'}, {replacedRequestId: refusedRequest.id});

  expect(selectRequests(store.getState())).toMatchObject([
    {status: 'sent', fields: {name: 'Anne Park'}},
  ]);
});

test('a request that keeps failing does not block a later one', async () => {
  const {submitForm} = await startOutbox(({body}) =>
    body.name === 'Bo' ? ACCEPTED : {status: 500},
  );
  await submitForm();

  expect((await submitForm({...FIELDS, name: 'Bo'})).status).toBe('sent');
});

test('sends a request that was made offline when the network returns', async () => {
  const {store, adapters, submitForm} = await startOutbox(() => ACCEPTED, {isOffline: true});
  const {id, status} = await submitForm();
  expect(status).toBe('queued');

  adapters.network.setConnected(true);

  await waitFor(() => expect(selectRequest(store.getState(), id).status).toBe('sent'));
});

test("a user's request for a customer is hidden after sign-out", async () => {
  const {store, submitForm} = await startOutbox(() => ACCEPTED, {user: buildUser()});
  expect((await submitForm()).status).toBe('sent');

  await store.dispatch(closeSession());

  expect(selectRequests(store.getState())).toEqual([]);
});

test("a user's queued request is still sent after sign-out", async () => {
  const {store, adapters, submitForm, listPosts} = await startOutbox(() => ACCEPTED, {
    user: buildUser(),
    isOffline: true,
  });
  await submitForm();
  await store.dispatch(closeSession());

  adapters.network.setConnected(true);

  await waitFor(() => expect(listPosts()).toMatchObject([{body: FIELDS}]));
});

import {createSelector} from '@reduxjs/toolkit';
import {v4 as createUuid} from 'uuid';
import {ApiError, serializeError} from '../../api/ApiError';
import {selectIsConnected} from '../../sync/connectionSlice';
import {selectCurrentUser} from '../../sync/sessionSlice';
import {selectStoredValue, updateStoredValue} from '../../sync/storedValues';
import {createRetryingTask} from '../../utils/createRetryingTask';
import {logError} from '../../utils/logError';

/*
 * The enquiries made on this device, newest first, as
 * `{id, userId, fields, createdAt, status, reference, error}`.
 * `userId` is null for a visitor. `status` is 'queued', 'sent' or 'refused'.
 * `id` is the idempotency key, so `fields` never change: an edit is a new request.
 */

const VALUE_NAME = 'visitorRequests';
const NO_REQUESTS = [];

function selectDeviceRequests(state) {
  return selectStoredValue(state, 'device', VALUE_NAME) ?? NO_REQUESTS;
}

/** The requests to show. One that a user made holds a customer's details, so only they see it. */
export const selectRequests = createSelector(
  [selectDeviceRequests, selectCurrentUser],
  (requests, user) => requests.filter(({userId}) => userId === null || userId === user?.id),
);

export function selectRequest(state, requestId) {
  return selectRequests(state).find(request => request.id === requestId);
}

function updateRequests(getNextRequests) {
  return updateStoredValue('device', VALUE_NAME, (requests = []) => getNextRequests(requests));
}

function updateRequest(requestId, changes) {
  return updateRequests(requests =>
    requests.map(request => (request.id === requestId ? {...request, ...changes} : request)),
  );
}

export function removeRequest(requestId) {
  return updateRequests(requests => requests.filter(request => request.id !== requestId));
}

async function postEnquiry(http, {id, fields}) {
  const {data} = await http.post('/enquiries', fields, {headers: {'Idempotency-Key': id}});
  // Only a reference shows that our server, not a proxy, gave this answer.
  if (!data?.reference) throw new ApiError();
  return data.reference;
}

/** Sends one request and stores the outcome. It rejects when the request stays queued. */
function sendRequest(request) {
  return async (dispatch, _getState, {publicHttp}) => {
    let reference;
    try {
      reference = await postEnquiry(publicHttp, request);
    } catch (error) {
      const status = error.isTransient ? 'queued' : 'refused';
      await dispatch(updateRequest(request.id, {status, error: serializeError(error)}));
      if (error.isTransient) throw error;
      return;
    }
    await dispatch(updateRequest(request.id, {status: 'sent', reference, error: null}));
  };
}

/** Attempts every queued request, oldest first, so that one failure does not block the rest. */
async function attemptQueuedRequests(dispatch, getState) {
  if (!selectIsConnected(getState())) return;
  const queuedRequests = selectDeviceRequests(getState()).filter(({status}) => status === 'queued');
  let lastError = null;
  for (const request of queuedRequests.reverse()) {
    try {
      await dispatch(sendRequest(request));
    } catch (error) {
      if (!error.isTransient) logError('store the outcome of a request', error);
      lastError = error;
    }
  }
  if (lastError) throw lastError;
}

/** Sends the queued requests now, and retries with backoff while any remain. It never rejects. */
export function sendQueuedRequests() {
  return (dispatch, getState, {tasks}) => {
    tasks.visitorRequests ??= createRetryingTask(() => attemptQueuedRequests(dispatch, getState));
    return tasks.visitorRequests.run();
  };
}

/**
 * Stores a request with `fields`, in place of the refused `replacedRequestId` if given, and starts
 * to send it. Resolves with its id once it is on disk.
 */
export function queueRequest(fields, {replacedRequestId} = {}) {
  return async (dispatch, getState) => {
    const request = {
      id: createUuid(),
      userId: selectCurrentUser(getState())?.id ?? null,
      fields,
      createdAt: new Date().toISOString(),
      status: 'queued',
      reference: null,
      error: null,
    };
    await dispatch(
      updateRequests(requests => [request, ...requests.filter(({id}) => id !== replacedRequestId)]),
    );
    dispatch(sendQueuedRequests());
    return request.id;
  };
}

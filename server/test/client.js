import {createSession} from '../src/services/sessionService.js';
import {testServer} from './testServer.js';

function isRawBody(body) {
  return body === undefined || typeof body === 'string' || body instanceof FormData;
}

async function readBody(response) {
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/**
 * Returns an HTTP client signed in as `user`, or a visitor's without one. Each method resolves to
 * `{status, headers, body}`. A string or FormData body is sent as it is, any other as JSON.
 */
export function createClient(user, {url} = {}) {
  let sessionPromise;

  /** Resolves to this client's `{accessToken, refreshToken}`. */
  function getSession() {
    sessionPromise ??= createSession(user.id, testServer.configuration.jwtKey);
    return sessionPromise;
  }

  async function sendRequest(method, path, body, {headers} = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url ?? testServer.url}${path}`, {
      method,
      headers: {
        ...(user && {Authorization: `Bearer ${(await getSession()).accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
        ...headers,
      },
      body: isRawBody(body) ? body : JSON.stringify(body),
    });
    return {status: response.status, headers: response.headers, body: await readBody(response)};
  }

  return {
    getSession,
    sendRequest,
    get: (path, options) => sendRequest('GET', path, undefined, options),
    post: (path, body, options) => sendRequest('POST', path, body, options),
    put: (path, body, options) => sendRequest('PUT', path, body, options),
    patch: (path, body, options) => sendRequest('PATCH', path, body, options),
    delete: (path, options) => sendRequest('DELETE', path, undefined, options),
  };
}

/** Resolves to the body of GET /sync for `client`, from `cursor` or from the start. */
export async function pullChanges(client, cursor = '') {
  const response = await client.get(`/sync?cursor=${cursor}`);
  return response.body;
}

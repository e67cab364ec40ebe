import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import {testServer} from './testServer.js';

export function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

/** Returns a socket that connects with `accessToken` and closes when the test ends. */
export function openSocket(accessToken, {url = testServer.url} = {}) {
  const socket = io(url, {
    auth: {token: accessToken},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => socket.close());
  return socket;
}

/** Resolves to a connected socket of the session of `client`. */
export async function connectSocket(client, options) {
  const socket = openSocket((await client.getSession()).accessToken, options);
  await waitForEvent(socket, 'connect');
  return socket;
}

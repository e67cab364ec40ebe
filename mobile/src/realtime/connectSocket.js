import {io} from 'socket.io-client';

/**
 * Connects to the server's socket and calls `onHint` whenever there may be something to pull.
 * A socket that the server refuses or disconnects does not retry by itself. The next pull refreshes
 * the token or ends the session, and `reconnect` then opens the socket again.
 */
export function connectSocket({apiUrl, getAccessToken, onHint}) {
  const {origin, pathPrefix} = splitApiUrl(apiUrl);
  const socket = io(origin, {
    path: `${pathPrefix}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: 30_000,
    auth: sendCredentials => sendCredentials({token: getAccessToken()}),
  });
  socket.on('connect', onHint);
  socket.on('sync', onHint);
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') onHint();
  });

  return {
    reconnect() {
      if (!socket.active) socket.connect();
    },
    close: () => socket.disconnect(),
  };
}

/** socket.io reads a URL's path as a namespace, so a proxy's path prefix is passed apart. */
function splitApiUrl(apiUrl) {
  const [, origin, pathPrefix] = apiUrl.match(/^(https?:\/\/[^/]+)(.*?)\/?$/);
  return {origin, pathPrefix};
}

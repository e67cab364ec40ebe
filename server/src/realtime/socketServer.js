import {Server} from 'socket.io';
import {ApiError} from '../errors.js';
import {logError} from '../logger.js';
import {verifyAccessToken} from '../services/accessTokens.js';
import {loadSessionContext} from '../services/sessionService.js';
import {attachPublisher} from './publisher.js';
import {getSessionRoom, getUserRoom} from './rooms.js';

// Clients send nothing but their handshake.
const MAX_MESSAGE_BYTE_COUNT = 4096;

/** Returns the error for the client's `connect_error`, with the HTTP error code as its message. */
function createRefusal(error) {
  if (!(error instanceof ApiError)) logError('Socket authentication', error);
  const code = error instanceof ApiError ? error.code : 'unavailable';
  return Object.assign(new Error(code), {data: {code}});
}

async function authenticateSocket(socket, jwtKey) {
  const sessionId = verifyAccessToken(socket.handshake.auth.token, jwtKey);
  const {user} = await loadSessionContext(sessionId);
  socket.data = {userId: user.id, sessionId};
}

async function handleConnection(socket) {
  const {userId, sessionId} = socket.data;
  socket.join([getUserRoom(userId), getSessionRoom(sessionId)]);
  try {
    // A revocation between the handshake and the join reached no room, so it is checked again.
    await loadSessionContext(sessionId);
  } catch (error) {
    // Closing the transport makes the client reconnect, and the handshake then gives the reason.
    if (!(error instanceof ApiError)) logError('Socket session check', error);
    socket.conn.close();
  }
}

/** Serves socket.io on `httpServer`. Returns `{close}`, which also closes `httpServer`. */
export function startSocketServer(httpServer, {databaseUrl, jwtKey}) {
  const socketServer = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTE_COUNT,
  });
  socketServer.use((socket, next) => {
    authenticateSocket(socket, jwtKey).then(
      () => next(),
      error => next(createRefusal(error)),
    );
  });
  socketServer.on('connection', handleConnection);
  return attachPublisher(socketServer, databaseUrl);
}

import {once} from 'node:events';
import http from 'node:http';
import {
  CROSS_ORIGIN_HEADERS,
  createMediaAuthorizer,
  sendPreflightResponse,
} from './browserSupport.js';
import {createFaultRule} from './createFaultRule.js';
import {forwardRequest} from './forwardRequest.js';
import {forwardWebSocket} from './forwardWebSocket.js';
import {FAULT_BY_MODE, MODE_PATH_PREFIX} from './proxyModes.js';

const LOOPBACK_HOST = '127.0.0.1';

function describeRequest({method, url, headers}) {
  return {method, path: url.split('?')[0], url, headers};
}

/**
 * Starts a loopback proxy that stands for one device's connection to the API at `targetUrl`.
 * See docs/development.md for its modes and rules.
 */
export async function startFaultProxy({targetUrl, port = 0}) {
  const requests = [];
  const rules = [];
  const sockets = new Set();
  const authorizeMedia = createMediaAuthorizer();
  let modeRule = null;

  function closeSockets(exceptSocket) {
    [...sockets].filter(socket => socket !== exceptSocket).forEach(socket => socket.destroy());
  }

  function applyMode(mode, controlSocket) {
    const fault = FAULT_BY_MODE[mode];
    modeRule = fault === null ? null : createFaultRule({fault});
    if (mode === 'offline') closeSockets(controlSocket);
  }

  function findRule(description) {
    return modeRule ?? rules.find(rule => rule.claimRequest(description));
  }

  async function handleRequest(request, response) {
    if (request.method === 'OPTIONS') {
      sendPreflightResponse(request, response);
    } else if (request.method === 'PUT' && request.url.startsWith(MODE_PATH_PREFIX)) {
      applyMode(request.url.slice(MODE_PATH_PREFIX.length), request.socket);
      response.writeHead(204, CROSS_ORIGIN_HEADERS).end();
    } else {
      const description = describeRequest(request);
      requests.push(description);
      const headers = authorizeMedia(request);
      await forwardRequest({targetUrl, request, headers, response, rule: findRule(description)});
    }
  }

  function handleUpgrade(request, clientSocket, head) {
    const rule = findRule(describeRequest(request));
    if (rule && rule.fault !== 'slow') {
      rule.markApplied();
      clientSocket.destroy();
    } else {
      forwardWebSocket({targetUrl, request, clientSocket, head});
    }
  }

  const server = http
    .createServer((request, response) => {
      // Chromium silently resends a request dropped on a reused connection, which hides the fault.
      response.setHeader('connection', 'close');
      // An unreachable target reaches the device as a dropped connection.
      handleRequest(request, response).catch(error => response.destroy(error));
    })
    .on('upgrade', handleUpgrade)
    .on('connection', socket => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
    })
    .listen(port, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    /** Every HTTP request received, faulted or not, as `{method, path, url, headers}`. */
    requests,
    setMode(mode) {
      if (!(mode in FAULT_BY_MODE)) {
        throw new RangeError(
          `mode must be one of ${Object.keys(FAULT_BY_MODE).join(', ')}, received ${mode}`,
        );
      }
      applyMode(mode);
    },
    addRule(options) {
      const rule = createFaultRule(options);
      rules.push(rule);
      return rule;
    },
    releaseRules() {
      rules.splice(0).forEach(rule => rule.release());
    },
    async close() {
      server.close();
      closeSockets();
      await once(server, 'close');
    },
  };
}

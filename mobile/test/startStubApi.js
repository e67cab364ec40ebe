import {once} from 'node:events';
import http from 'node:http';
import {text} from 'node:stream/consumers';
import {addCleanup} from './cleanups';

async function readRequest(request) {
  const {pathname, searchParams} = new URL(request.url, 'http://127.0.0.1');
  const bodyText = await text(request);
  const isJson = bodyText && request.headers['content-type']?.includes('json');
  return {
    method: request.method,
    path: pathname,
    query: Object.fromEntries(searchParams),
    headers: request.headers,
    body: isJson ? JSON.parse(bodyText) : bodyText,
  };
}

/**
 * Starts a loopback server with canned answers. `routes` maps a key such as `'GET /products'` to
 * a JSON body, or to a function from the request to `{status, body}`; a test may change it later.
 * Any other request is dropped, so a write without a route stays in the outbox.
 */
export async function startStubApi(routes) {
  const requests = [];

  async function handleRequest(incomingRequest, response) {
    const request = await readRequest(incomingRequest);
    requests.push(request);
    const route = routes[`${request.method} ${request.path}`];
    if (route === undefined) {
      response.destroy();
      return;
    }
    const {status = 200, body} = typeof route === 'function' ? await route(request) : {body: route};
    response.writeHead(status, {'content-type': 'application/json', connection: 'close'});
    response.end(JSON.stringify(body));
  }

  const server = http
    .createServer(handleRequest)
    .on('upgrade', (_request, socket) => socket.destroy())
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(() => {
    server.close();
    server.closeAllConnections();
  });

  return {url: `http://127.0.0.1:${server.address().port}`, routes, requests};
}

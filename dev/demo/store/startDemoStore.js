import {once} from 'node:events';
import {createServer} from 'node:http';
import {renderStoreResponse} from './renderStoreResponse.js';
import {DEMO_STORE_PORT} from './storeAddress.js';

/** Serves the demo organisation's web store on loopback. Returns `{url, close}`. */
export async function startDemoStore(port = DEMO_STORE_PORT) {
  const server = createServer((request, response) => {
    const {status, headers, body} = renderStoreResponse(request.url.split('?')[0]);
    response.writeHead(status, headers).end(body);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

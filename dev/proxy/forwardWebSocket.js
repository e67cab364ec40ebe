import net from 'node:net';

/** Joins `clientSocket` to the target and replays its upgrade request. Either side closes both. */
export function forwardWebSocket({targetUrl, request, clientSocket, head}) {
  const {hostname, port} = new URL(targetUrl);
  const targetSocket = net.connect(Number(port), hostname);
  const headerLines = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}`);

  function closeSockets() {
    clientSocket.destroy();
    targetSocket.destroy();
  }

  for (const socket of [clientSocket, targetSocket]) {
    socket.on('error', closeSockets).on('close', closeSockets);
  }
  targetSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
  targetSocket.write(head);
  clientSocket.pipe(targetSocket).pipe(clientSocket);
}

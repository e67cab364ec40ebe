import {once} from 'node:events';
import http from 'node:http';
import {expect, onTestFinished, test} from 'vitest';
import {startFaultProxy} from './startFaultProxy.js';

async function startProxyWithTarget() {
  const targetRequests = [];
  const target = http
    .createServer((request, response) => {
      targetRequests.push(request);
      response.end('reply');
    })
    .on('upgrade', (_request, socket) => {
      socket.write('HTTP/1.1 101 OK\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n');
      socket.pipe(socket);
    })
    .listen(0, '127.0.0.1');
  await once(target, 'listening');
  const proxy = await startFaultProxy({targetUrl: `http://127.0.0.1:${target.address().port}`});
  onTestFinished(async () => {
    await proxy.close();
    target.close();
  });
  return {proxy, targetRequests};
}

async function openWebSocket(url) {
  const request = http.get(url, {headers: {connection: 'Upgrade', upgrade: 'websocket'}});
  const [, socket] = await once(request, 'upgrade');
  return socket;
}

test('forwards a request and returns the reply', async () => {
  const {proxy} = await startProxyWithTarget();

  const response = await fetch(`${proxy.url}/leads`);

  expect(await response.text()).toBe('reply');
});

test('offline mode drops a request before the target receives it', async () => {
  const {proxy, targetRequests} = await startProxyWithTarget();
  proxy.setMode('offline');

  await expect(fetch(`${proxy.url}/leads`)).rejects.toThrow('fetch failed');

  expect(targetRequests).toHaveLength(0);
});

test('dropReply drops the connection after the target has answered', async () => {
  const {proxy, targetRequests} = await startProxyWithTarget();
  proxy.addRule({fault: 'dropReply'});

  await expect(fetch(`${proxy.url}/leads`, {method: 'POST'})).rejects.toThrow('fetch failed');

  expect(targetRequests).toHaveLength(1);
});

test('holdReply lets a later request finish first', async () => {
  const {proxy} = await startProxyWithTarget();
  const rule = proxy.addRule({fault: 'holdReply', path: '/sync'});
  const finishedPaths = [];

  const heldRequest = fetch(`${proxy.url}/sync?cursor=1`).then(() => finishedPaths.push('/sync'));
  await rule.waitUntilApplied();
  await fetch(`${proxy.url}/leads`).then(() => finishedPaths.push('/leads'));
  rule.release();
  await heldRequest;

  expect(finishedPaths).toEqual(['/leads', '/sync']);
});

test('a rule applies only to the first count requests that match', async () => {
  const {proxy} = await startProxyWithTarget();
  proxy.addRule({fault: 'serverError', method: 'POST', path: /^\/leads/, count: 1});

  const statuses = [];
  for (const method of ['GET', 'POST', 'POST']) {
    statuses.push((await fetch(`${proxy.url}/leads`, {method})).status);
  }

  expect(statuses).toEqual([200, 503, 200]);
});

test('an image request carries the latest token of the device', async () => {
  const {proxy, targetRequests} = await startProxyWithTarget();

  await fetch(`${proxy.url}/sync`, {headers: {authorization: 'Bearer first'}});
  await fetch(`${proxy.url}/media/card.jpg`, {headers: {'sec-fetch-dest': 'image'}});

  expect(targetRequests[1].headers.authorization).toBe('Bearer first');
});

test('forwards WebSocket data in both directions', async () => {
  const {proxy} = await startProxyWithTarget();
  const socket = await openWebSocket(proxy.url);

  socket.write('ping');
  const [data] = await once(socket, 'data');

  expect(data.toString()).toBe('ping');
});

test('offline mode closes an open WebSocket', async () => {
  const {proxy} = await startProxyWithTarget();
  const socket = await openWebSocket(proxy.url);

  proxy.setMode('offline');
  await once(socket.resume(), 'close');

  expect(socket.destroyed).toBe(true);
});

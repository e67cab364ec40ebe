import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';
import {CROSS_ORIGIN_HEADERS} from './browserSupport.js';

async function fetchReply(targetUrl, {method, url, headers, body}) {
  const reply = await new Promise((resolve, reject) => {
    http
      .request(targetUrl, {method, path: url, headers, agent: false}, resolve)
      .on('error', reject)
      .end(body);
  });
  return {status: reply.statusCode, headers: reply.headers, body: await buffer(reply)};
}

function buildServerErrorReply(status) {
  return {
    status,
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({error: {code: 'simulated_failure', message: 'Simulated server error'}}),
  };
}

/** Returns the reply to send after applying `rule`, or null if the connection is to be dropped. */
async function resolveReply(targetUrl, request, rule) {
  switch (rule?.fault) {
    case 'dropRequest':
      rule.markApplied();
      return null;
    case 'serverError':
      rule.markApplied();
      return buildServerErrorReply(rule.status);
    case 'slow':
      rule.markApplied();
      await setTimeout(rule.delayMs, undefined, {ref: false});
      return fetchReply(targetUrl, request);
    case 'holdRequest':
      rule.markApplied();
      await rule.waitUntilReleased();
      return fetchReply(targetUrl, request);
    case 'dropReply':
      await fetchReply(targetUrl, request);
      rule.markApplied();
      return null;
    case 'holdReply': {
      const reply = await fetchReply(targetUrl, request);
      rule.markApplied();
      await rule.waitUntilReleased();
      return reply;
    }
    default:
      return fetchReply(targetUrl, request);
  }
}

/** Forwards one HTTP request to `targetUrl` under `rule`, which may be undefined. */
export async function forwardRequest({targetUrl, request, headers, response, rule}) {
  const {method, url} = request;
  const body = await buffer(request);
  const reply = await resolveReply(targetUrl, {method, url, headers, body}, rule);

  if (reply) {
    response.writeHead(reply.status, {
      ...reply.headers,
      ...CROSS_ORIGIN_HEADERS,
      connection: 'close',
    });
    response.end(reply.body);
  } else {
    response.destroy();
  }
}

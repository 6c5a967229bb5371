import { once } from 'node:events';
import http from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

/** The points at which a connection can be cut. After the last two, the server has committed. */
export const CUT_POINTS = ['before-request', 'mid-request', 'before-reply', 'mid-reply'];

function sendHalfAndCut(stream, body) {
  stream.write(body.subarray(0, body.length / 2), () => stream.destroy());
}

async function forwardRequest({ targetUrl, request, response, cutPoint, delayMs }) {
  const { method, headers, url } = request;
  const requestBody = await readBody(request);
  // A delayed request still arrives after its client has given up.
  await delay(delayMs);
  if (cutPoint === 'before-request') {
    response.destroy();
    return;
  }
  const upstream = http.request(targetUrl + url, { method, headers, agent: false });
  if (cutPoint === 'mid-request') {
    sendHalfAndCut(upstream, requestBody);
  } else {
    upstream.end(requestBody);
  }
  const [reply] = await once(upstream, 'response');
  const replyBody = await readBody(reply);
  response.writeHead(reply.statusCode, reply.headers);
  if (!cutPoint) {
    response.end(replyBody);
  } else if (cutPoint === 'mid-reply' && replyBody.length > 0) {
    sendHalfAndCut(response, replyBody);
  } else {
    response.destroy();
  }
}

/**
 * Starts a proxy to `targetUrl` that records each request in `requests`, as "POST /media". Each
 * request takes the next entry of `cutPoints` and of `delaysMs`. Without any, it passes untouched.
 */
export async function startFaultProxy(targetUrl) {
  const proxy = { requests: [], cutPoints: [], delaysMs: [] };
  const server = http.createServer((request, response) => {
    proxy.requests.push(`${request.method} ${request.url}`);
    const fault = { cutPoint: proxy.cutPoints.shift(), delayMs: proxy.delaysMs.shift() };
    forwardRequest({ targetUrl, request, response, ...fault }).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Lets `requestIndex` requests pass, then cuts one at `cutPoint`. */
    cutRequest(requestIndex, cutPoint) {
      proxy.cutPoints = [...Array(requestIndex).fill(null), cutPoint];
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  });
}

import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readStreamText } from 'node:stream/consumers';

/**
 * Starts a loopback HTTP server that closes with the test `t`, and records its requests.
 * `handleRequest` receives `{method, url, headers, body}` and the Node.js response.
 */
export async function startLocalServer(t, handleRequest) {
  const requests = [];
  const server = createServer(async (incomingMessage, response) => {
    const { method, headers } = incomingMessage;
    const url = new URL(incomingMessage.url, `http://${headers.host}`);
    // A client that times out aborts the request stream.
    const body = await readStreamText(incomingMessage).catch(() => '');
    const request = { method, url, headers, body };
    requests.push(request);
    handleRequest(request, response);
  });
  server.listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close();
    server.closeAllConnections();
  });
  return { origin: `http://127.0.0.1:${server.address().port}`, requests };
}

export function sendJson(response, body, statusCode = 200, headers = {}) {
  response.writeHead(statusCode, { 'content-type': 'application/json', ...headers });
  response.end(JSON.stringify(body));
}

export function createJsonHandler(body, statusCode, headers) {
  return (_request, response) => sendJson(response, body, statusCode, headers);
}

export function createRedirectHandler(location) {
  return (_request, response) => response.writeHead(303, { location }).end();
}

/** Uses each handler for one request, in order, and the last one for all further requests. */
export function createSequenceHandler(...handlers) {
  return (request, response) => {
    const handler = handlers.length > 1 ? handlers.shift() : handlers[0];
    handler(request, response);
  };
}

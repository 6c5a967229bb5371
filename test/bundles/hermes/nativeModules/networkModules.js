import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { WebSocket } from 'undici';
import { EVENT_EMITTER_METHODS, ignoreCalls } from './ignoreCalls.js';

async function buildRequestBody({ string, formData: parts }) {
  if (!parts) {
    return string;
  }
  const form = new FormData();
  for (const { fieldName, string: text, uri, name, type } of parts) {
    if (uri) {
      assert.ok(type, 'Android refuses a file part without a type');
      form.append(fieldName, new Blob([await readFile(new URL(uri))], { type }), name);
    } else {
      form.append(fieldName, text);
    }
  }
  return form;
}

/** Carries the app's requests for `apiUrl` to the test server at `serverUrl`, and no others. */
export function createNetworkModules({ platform, apiUrl, serverUrl, emitEvent }) {
  const sockets = new Map();
  let lastRequestId = 0;

  function getServerUrl(url) {
    const { host, pathname, search } = new URL(url);
    assert.equal(host, new URL(apiUrl).host);
    return serverUrl + pathname + search;
  }

  async function sendRequest(requestId, { method, url, headers, data, responseType }) {
    const body = await buildRequestBody(data);
    const requestHeaders = new Headers(headers);
    if (body instanceof FormData) {
      // The native code sets the type together with the boundary.
      requestHeaders.delete('content-type');
    }
    const response = await fetch(getServerUrl(url), { method, headers: requestHeaders, body });
    const bytes = Buffer.from(await response.arrayBuffer());
    const text = bytes.toString(responseType === 'base64' ? 'base64' : 'utf8');
    const responseHeaders = Object.fromEntries(response.headers);
    emitEvent('didReceiveNetworkResponse', [requestId, response.status, responseHeaders, url]);
    emitEvent('didReceiveNetworkData', [requestId, text]);
    await emitEvent('didCompleteNetworkResponse', [requestId, '', false]);
  }

  const sendRequestByPlatform = {
    ios(request, onRequestId) {
      lastRequestId += 1;
      onRequestId(lastRequestId);
      return sendRequest(lastRequestId, request);
    },
    android: (method, url, requestId, headers, data, responseType) =>
      sendRequest(requestId, { method, url, headers, data, responseType }),
  };

  function connectSocket(url, _protocols, _options, id) {
    const socket = new WebSocket(getServerUrl(url));
    socket.onopen = () => emitEvent('websocketOpen', { id, protocol: '' });
    socket.onmessage = ({ data }) => emitEvent('websocketMessage', { id, type: 'text', data });
    socket.onclose = ({ code, reason }) => emitEvent('websocketClosed', { id, code, reason });
    sockets.set(id, socket);
  }

  return {
    Networking: {
      ...EVENT_EMITTER_METHODS,
      ...ignoreCalls('abortRequest'),
      sendRequest: sendRequestByPlatform[platform],
    },
    WebSocketModule: {
      ...EVENT_EMITTER_METHODS,
      connect: connectSocket,
      send: (message, id) => sockets.get(id).send(message),
      close: (_code, _reason, id) => sockets.get(id).close(),
    },
  };
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import httpProxy from '@fastify/http-proxy';
import Fastify from 'fastify';
import { ASSET_PREFIX, PAGE_DIRECTORY, registerAssetRoutes } from './assets.js';
import { buildBundle, watchBundle } from './bundle.js';

// Paths that the server answers even when the browser navigates to them.
const SERVER_DOCUMENT_PATTERN =
  /^\/(s|media|dev|health|terms|privacy|delete-account(-code)?|\.well-known)(\/|$)/;

// A screen's link and an API route can share a path, such as /sets/12.
function isAppNavigation(request) {
  return (
    request.headers.accept?.startsWith('text/html') && !SERVER_DOCUMENT_PATTERN.test(request.url)
  );
}

function sendPage(_request, reply) {
  return reply.header('vary', 'accept').sendFile('index.html', PAGE_DIRECTORY);
}

/** Adds the event stream that open pages listen to. Returns a function that reloads them. */
function registerReloadRoute(app) {
  const responses = new Set();
  app.get(`${ASSET_PREFIX}reloads`, (_request, reply) => {
    const response = reply.hijack().raw;
    response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
    responses.add(response);
    response.on('close', () => responses.delete(response));
  });
  return () => responses.forEach((response) => response.write('data: reload\n\n'));
}

/**
 * Bundles the app into a temporary directory and serves it on localhost, proxying every other
 * request and the WebSocket to the API. `getApiUrl` is called per request, so the API can start
 * afterwards with the preview's origin in its passkey settings.
 */
export async function startPreview({ port = 0, getApiUrl, shouldWatch = false, mode }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-preview-'));
  const app = Fastify({ forceCloseConnections: true });
  let watcher = null;

  async function close() {
    await watcher?.close();
    await app.close();
    await rm(outputDirectory, { recursive: true, force: true });
  }

  registerAssetRoutes(app, outputDirectory);
  const reloadPages = registerReloadRoute(app);
  app.get('/', sendPage);
  app.register(httpProxy, {
    routes: ['/*'],
    websocket: true,
    replyOptions: { getUpstream: getApiUrl },
    preHandler: async (request, reply) =>
      isAppNavigation(request) ? sendPage(request, reply) : undefined,
  });

  try {
    if (shouldWatch) {
      const onError = (error) => console.error(error.message);
      watcher = await watchBundle({ outputDirectory, mode, onBuild: reloadPages, onError });
    } else {
      await buildBundle({ outputDirectory, mode });
    }
    await app.listen({ port, host: '127.0.0.1' });
  } catch (error) {
    await close();
    throw error;
  }
  return { url: `http://localhost:${app.server.address().port}`, close };
}

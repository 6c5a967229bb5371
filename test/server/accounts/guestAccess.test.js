import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const PUBLIC_ROUTES = [
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /brands',
  'GET /config',
  'GET /delete-account',
  'GET /health',
  'GET /map',
  'GET /media/:key',
  'GET /models',
  'GET /models/:id',
  'GET /models/:id/prices',
  'GET /models/:id/revisions',
  'GET /models/:id/sets',
  'GET /models/snapshot',
  'GET /models/snapshot/:id',
  'GET /ping',
  'GET /places',
  'GET /places/nearest',
  'GET /places/postal-code',
  'GET /places/town',
  'GET /privacy',
  'GET /s/:id',
  'GET /sets',
  'GET /sets/:id',
  'GET /sets/:id/comments',
  'GET /sets/:id/events',
  'GET /sets/arrivals',
  'GET /sets/current',
  'GET /terms',
  'GET /webhooks/:marketplace',
  'POST /auth/login',
  'POST /auth/passkey/options',
  'POST /auth/passkey/verify',
  'POST /auth/reset',
  'POST /auth/signup',
  'POST /delete-account',
  'POST /delete-account-code',
  'POST /webhooks/:marketplace',
];

const server = await startTestServer();
after(() => server.close());

// Fastify adds a HEAD route for each GET route.
const getRouteName = ({ method, url }) => `${method === 'HEAD' ? 'GET' : method} ${url}`;

/** Returns the names of the `routes` that answer with another status than `expectedStatus`. */
async function findMismatchedRoutes(routes, expectedStatus, headers) {
  assert.ok(routes.length > 0);
  const routeNames = [];
  for (const route of routes) {
    const url = route.url.replace(/:\w+/g, '1');
    const { statusCode } = await server.app.inject({ method: route.method, url, headers });
    if (statusCode !== expectedStatus) {
      routeNames.push(getRouteName(route));
    }
  }
  return routeNames;
}

const privateRoutes = server.app.routeTable.filter(
  (route) => !PUBLIC_ROUTES.includes(getRouteName(route)),
);

test('every route outside the public list refuses a guest', async () => {
  assert.deepEqual(await findMismatchedRoutes(privateRoutes, 401), []);
});

test('outside the public list, only a retried sign-out accepts a signed-out token', async () => {
  const user = await server.signUp();
  await user.post('/auth/logout');
  const headers = { authorization: `Bearer ${user.token}` };

  assert.deepEqual(await findMismatchedRoutes(privateRoutes, 401, headers), ['POST /auth/logout']);
});

test('every route in the public list is registered as public', () => {
  const registeredNames = server.app.routeTable
    .filter(({ access }) => access === 'public')
    .map(getRouteName);

  assert.deepEqual(
    PUBLIC_ROUTES.filter((name) => !registeredNames.includes(name)),
    [],
  );
});

test('every moderator route refuses a collector with a 403', async () => {
  const moderatorRoutes = privateRoutes.filter(({ access }) => access === 'moderator');
  const headers = { authorization: `Bearer ${(await server.signUp()).token}` };

  assert.deepEqual(await findMismatchedRoutes(moderatorRoutes, 403, headers), []);
});

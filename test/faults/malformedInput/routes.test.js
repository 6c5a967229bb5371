import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { updateRole } from '../../../server/src/accounts/userQueries.js';
import { ebayFixture } from '../../marketplaces/fixtures/ebay.js';
import { createJsonHandler, startLocalServer } from '../../marketplaces/support/localServer.js';
import { startTestServer } from '../../support/testServer.js';
import { createDeployment } from '../support/deployment.js';
import {
  assertCleanShutdown,
  assertEveryJobSucceeds,
  listLoggedErrors,
} from '../support/serverState.js';
import { PUBLIC_URL, PUSH_HOST, createUser } from './requests/fixtures.js';
import { VALID_REQUESTS } from './requests/validRequests.js';
import { ROLES, sendConcurrentCopies, sendMutations } from './sendMutations.js';
import { createSharedRows } from './sharedRows.js';

// Serves as both eBay's token and an empty search result.
const EBAY_REPLY = { access_token: 'token', expires_in: 7200, total: 0 };

async function listRoutes() {
  const server = await startTestServer();
  await server.close();
  // Fastify answers HEAD with the GET handler.
  return server.app.routeTable.filter(({ method }) => method !== 'HEAD');
}

/** Starts the outside services on loopback, and returns settings that turn every route on. */
async function startOutsideServices(context) {
  const ebay = await startLocalServer(context, createJsonHandler(EBAY_REPLY));
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  context.after(() => smtpServer.close());
  return {
    ...ebayFixture.buildEnvironment(ebay.origin),
    MARKETPLACES: 'ebay',
    EBAY_VERIFICATION_TOKEN: 'a'.repeat(32),
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'accounts@scout.example',
    PUBLIC_URL,
    TRUST_PROXY: '127.0.0.1',
    WEB_PUSH_HOSTS: PUSH_HOST,
    APPLE_TEAM_ID: 'TEAM123456',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  };
}

/** The limiter still runs its SQL, but no counter rises. */
async function disableRateLimits(database) {
  await database.query(`
    CREATE FUNCTION reset_points() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN NEW.points = 1; RETURN NEW; END';
    CREATE TRIGGER reset_points BEFORE UPDATE ON rate_limits
      FOR EACH ROW EXECUTE FUNCTION reset_points()`);
}

const routes = await listRoutes();
const formatRoute = ({ method, url }) => `${method} ${url}`;

test('every route has a valid request to mutate', () => {
  assert.deepEqual(Object.keys(VALID_REQUESTS).sort(), routes.map(formatRoute).sort());
});

test('on a production server', { concurrency: 3 }, async (context) => {
  const { database, startServer } = await createDeployment(context);
  const environment = await startOutsideServices(context);
  await disableRateLimits(database);
  const server = await startServer(environment);
  const sharedRows = await createSharedRows(server);

  async function collectFailures(route, role, sendRequests) {
    const user = await createUser({ database, server });
    if (role === 'moderator') {
      await updateRole(database, user.id, role);
    }
    const scenario = { ...sharedRows, database, server, role, user };
    const failures = [];
    for (const buildRequest of VALID_REQUESTS[formatRoute(route)]) {
      failures.push(...(await sendRequests(scenario, route, buildRequest)));
    }
    return failures;
  }

  async function testRoute(route) {
    await context.test(`${formatRoute(route)} tolerates malformed input`, async () => {
      for (const role of ROLES) {
        assert.deepEqual(await collectFailures(route, role, sendMutations), []);
      }
    });
    await context.test(`${formatRoute(route)} tolerates concurrent duplicates`, async () => {
      assert.deepEqual(await collectFailures(route, 'moderator', sendConcurrentCopies), []);
    });
  }
  await Promise.all(routes.map(testRoute));

  await context.test('the server logs no error', () => {
    // @fastify/multipart logs every malformed upload, although the route answers it with a 400.
    const errors = listLoggedErrors(server).filter((text) => !text.startsWith('save request file'));
    assert.deepEqual(errors, []);
  });

  await context.test('the server shuts down cleanly', () => assertCleanShutdown(server));

  await context.test('every job succeeds on the rows that were accepted', async () => {
    await assertEveryJobSucceeds(await startServer({ ...environment, LOG_LEVEL: 'debug' }));
  });
});

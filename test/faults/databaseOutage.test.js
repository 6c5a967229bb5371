import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFind, listLoggedSetIds, logFind } from '../support/finds.js';
import { signUpUser } from '../support/httpClient.js';
import { connectClient } from '../support/messaging.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  runWithTableLocked,
  terminateConnections,
  waitForBlockedWrite,
} from './support/backends.js';
import { createDeployment } from './support/deployment.js';
import { assertCleanShutdown, waitForLogEntry, waitUntilHealthy } from './support/serverState.js';

test('during a database outage', async (context) => {
  const deployment = await createDeployment(context);
  const server = await deployment.startRelayedServer();
  const user = await signUpUser(server.url);
  await waitForLogEntry(server, 'Scheduler started');
  server.relay.startOutage();

  await context.test('a write answers a 503 that says to try again', async () => {
    const { status, body } = await user.post('/sets', buildFind());
    assert.equal(status, 503);
    assert.deepEqual(body, {
      error: 'unavailable',
      message: 'The service is unavailable. Try again in a moment.',
    });
  });

  await context.test('the health check fails', async () => {
    assert.equal((await server.guest.get('/health')).status, 503);
  });

  await context.test('a socket is refused without ending its session', async () => {
    await assert.rejects(connectClient(server.url, user.token), { message: 'unavailable' });
  });

  await context.test('the server shuts down cleanly', () => assertCleanShutdown(server));
});

test('after a database outage', async (context) => {
  const deployment = await createDeployment(context);
  const server = await deployment.startRelayedServer();
  const user = await signUpUser(server.url);
  await waitForLogEntry(server, 'Scheduler started');
  server.relay.startOutage();
  await user.post('/sets', buildFind());
  server.relay.endOutage();
  await waitUntilHealthy(server);

  await context.test('a write succeeds', async () => {
    const set = await logFind(user);
    assert.deepEqual(await listLoggedSetIds(deployment, user), [set.id]);
  });

  await context.test('the server shuts down cleanly', () => assertCleanShutdown(server));
});

test('a write whose connection is terminated mid-transaction stores nothing', async (context) => {
  const deployment = await createDeployment(context);
  const { database } = deployment;
  const user = await signUpUser((await deployment.startServer()).url);

  const { status } = await runWithTableLocked(database, 'collection_items', async () => {
    const pendingReply = user.post('/sets', buildFind({ kind: 'bought' }));
    const { pid } = await waitForBlockedWrite(database, 'collection_items');
    await database.query('SELECT pg_terminate_backend($1)', [pid]);
    return pendingReply;
  });

  assert.equal(status, 503);
  assert.deepEqual(await listLoggedSetIds(deployment, user), []);
});

test('finds retried through repeated connection losses are each stored once', async (context) => {
  const deployment = await createDeployment(context);
  const user = await signUpUser((await deployment.startServer()).url);

  function submitWithRetry(find) {
    return waitUntil(async () => {
      const { status, body } = await user.post('/sets', find);
      assert.ok([201, 503].includes(status), `POST /sets answered ${status}`);
      return body.id;
    });
  }

  const acknowledgedIds = [];
  for (let round = 0; round < 12; round += 1) {
    const submissions = Array.from({ length: 4 }, () => submitWithRetry(buildFind()));
    // Once the first is acknowledged, the others are in progress.
    await Promise.race(submissions);
    await terminateConnections(deployment.database);
    acknowledgedIds.push(...(await Promise.all(submissions)));
  }

  const storedIds = await listLoggedSetIds(deployment, user);
  assert.deepEqual(storedIds.sort(), acknowledgedIds.sort());
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

test('while more queries wait for a connection than the limit', async (context) => {
  const server = await startTestServer();
  context.after(() => server.close());
  const { app, database } = server;
  const heldClients = await Promise.all(
    Array.from({ length: database.options.max }, () => database.connect()),
  );
  const waitingQueries = Array.from({ length: 150 }, () => database.query('SELECT'));
  await waitUntil(() => app.isUnderPressure());
  const pendingHealthReply = server.guest.get('/health');
  await waitUntil(() => database.waitingCount > waitingQueries.length);

  await context.test('a request is refused with 503 and Retry-After', async () => {
    const response = await fetch(`${server.url}/sets`);
    assert.deepEqual(
      [response.status, response.headers.get('retry-after'), (await response.json()).error],
      [503, '2', 'overloaded'],
    );
  });

  await context.test("the app's connectivity probe succeeds", async () => {
    assert.equal((await server.guest.get('/ping')).status, 204);
  });

  heldClients.forEach((client) => client.release());
  await Promise.all(waitingQueries);

  await context.test('the health check waits its turn', async () => {
    assert.equal((await pendingHealthReply).status, 200);
  });

  await context.test('requests succeed as soon as the queue has drained', async () => {
    assert.equal((await server.guest.get('/sets')).status, 200);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createJsonHandler,
  createSequenceHandler,
  sendJson,
} from '../marketplaces/support/localServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './support/deployment.js';
import {
  LOT_PAGE,
  assertEachLotStoredOnce,
  startMarketplace,
  waitForIngestion,
} from './support/marketplace.js';
import { waitForLogEntry } from './support/serverState.js';

test('a later tick repeats an ingestion that a database outage interrupted', async (context) => {
  const { database, startRelayedServer } = await createDeployment(context);
  const pendingResponses = [];
  const { environment } = await startMarketplace(
    context,
    createSequenceHandler(
      (_request, response) => pendingResponses.push(response),
      createJsonHandler(LOT_PAGE),
    ),
  );
  const server = await startRelayedServer(environment, { timing: { tickIntervalMs: 500 } });
  const response = await waitUntil(() => pendingResponses[0]);

  server.relay.startOutage();
  sendJson(response, LOT_PAGE);
  await waitForLogEntry(server, 'Claiming the tick failed');
  assert.equal((await server.guest.get('/health')).status, 503);
  server.relay.endOutage();

  await waitForIngestion(database);
  await assertEachLotStoredOnce(database);
});

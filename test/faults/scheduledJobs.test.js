import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { JOBS } from '../../server/src/jobs/jobList.js';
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
import { listFinishedJobs, waitForLogEntry } from './support/serverState.js';

// A tick that falls inside an outage is skipped, so the wait covers two.
const TICK_WAIT = { timeoutMs: 2.5 * MINUTE_MS };

// Both tests wait for the real clock's next minute, so they run concurrently.
describe("the scheduler's next tick", { concurrency: true }, () => {
  test('runs each job once across two servers', async (context) => {
    const { startServer } = await createDeployment(context);
    const environment = { LOG_LEVEL: 'debug' };
    const servers = await Promise.all([startServer(environment), startServer(environment)]);
    await Promise.all(servers.map((server) => waitForLogEntry(server, 'Scheduler started')));
    const nextTick = new Date(Math.ceil(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();

    function listTickJobNames() {
      const entries = servers.flatMap(listFinishedJobs);
      return entries.filter(({ scheduledAt }) => scheduledAt === nextTick).map(({ job }) => job);
    }
    await waitUntil(() => listTickJobNames().length >= JOBS.length, TICK_WAIT);
    await Promise.all(servers.map((server) => server.stop()));

    assert.deepEqual(listTickJobNames().sort(), JOBS.map(({ name }) => name).sort());
  });

  test('repeats an ingestion that a database outage interrupted', async (context) => {
    const { database, startRelayedServer } = await createDeployment(context);
    const pendingResponses = [];
    const { environment } = await startMarketplace(
      context,
      createSequenceHandler(
        (_request, response) => pendingResponses.push(response),
        createJsonHandler(LOT_PAGE),
      ),
    );
    const server = await startRelayedServer(environment);
    const response = await waitUntil(() => pendingResponses[0]);

    server.relay.startOutage();
    sendJson(response, LOT_PAGE);
    await waitForLogEntry(server, 'Ingestion failed');
    assert.equal((await server.guest.get('/health')).status, 503);
    server.relay.endOutage();

    await waitForIngestion(database, TICK_WAIT);
    await assertEachLotStoredOnce(database);
  });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPool } from '../../server/src/database/pool.js';
import { queryFirstRow } from '../../server/src/database/query.js';
import { runInTransaction } from '../../server/src/database/transaction.js';
import { createLogger } from '../../server/src/logger.js';
import { buildGsaLot, gsaFixture } from '../marketplaces/fixtures/gsa.js';
import { createJsonHandler, startLocalServer } from '../marketplaces/support/localServer.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

const LOT_COUNT = 500;

async function createDeployment(t, handleRequest) {
  const testDatabase = await createTestDatabase();
  const database = createPool({ databaseUrl: testDatabase.url, logger: createLogger('silent') });
  const { origin, requests } = await startLocalServer(t, handleRequest);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.end();
    await testDatabase.drop();
  });

  async function startServer() {
    const server = await startServerProcess({
      DATABASE_URL: testDatabase.url,
      MARKETPLACES: 'gsa',
      ...gsaFixture.buildEnvironment(origin),
    });
    servers.push(server);
    return server;
  }
  return { database, requests, startServer };
}

function findLock(database, condition) {
  return queryFirstRow(
    database,
    `SELECT pid FROM pg_locks JOIN pg_database ON pg_database.oid = database
     WHERE datname = current_database() AND ${condition}`,
  );
}

test('a server killed before its run commits stores each listing once after a restart', async (t) => {
  const lots = Array.from({ length: LOT_COUNT }, (_, index) =>
    buildGsaLot({ lotNo: String(index), aucEndDt: '2999-01-01' }),
  );
  const { database, startServer } = await createDeployment(
    t,
    createJsonHandler(gsaFixture.buildPage(lots)),
  );

  // The duplicate check follows the last batch, so this lock stops the run with all rows written.
  await runInTransaction(database, async (transaction) => {
    await transaction.query('LOCK TABLE reports');
    const server = await startServer();
    await waitUntil(() => findLock(database, "relation = 'reports'::regclass AND NOT granted"));
    await server.stop('SIGKILL');
  });
  await waitUntil(async () => !(await findLock(database, "locktype = 'advisory'")));
  await startServer();
  await waitUntil(() =>
    queryFirstRow(database, "SELECT id FROM ingestion_runs WHERE status = 'succeeded'"),
  );

  const counts = await queryFirstRow(
    database,
    `SELECT (SELECT count(*)::integer FROM sets) AS "setCount",
       (SELECT count(*)::integer FROM set_events) AS "eventCount"`,
  );
  assert.deepEqual(counts, { setCount: LOT_COUNT, eventCount: LOT_COUNT });
});

test('a hanging marketplace does not delay a graceful shutdown', async (t) => {
  const { requests, startServer } = await createDeployment(t, () => {});
  const server = await startServer();
  await waitUntil(() => requests.length > 0);
  assert.equal((await server.stop()).exitCode, 0);
});

import { test } from 'node:test';
import { createJsonHandler } from '../marketplaces/support/localServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { findLock, runWithTableLocked, waitForBlockedWrite } from './support/backends.js';
import { createDeployment } from './support/deployment.js';
import {
  LOT_PAGE,
  assertEachLotStoredOnce,
  startMarketplace,
  waitForIngestion,
} from './support/marketplace.js';
import { assertCleanShutdown } from './support/serverState.js';

test('a server killed in the middle of a batch stores each listing once after a restart', async (context) => {
  const { database, startServer } = await createDeployment(context);
  const { environment } = await startMarketplace(context, createJsonHandler(LOT_PAGE));

  // The duplicate check ends a batch, so this lock stops it with its rows written.
  await runWithTableLocked(database, 'reports', async () => {
    const server = await startServer(environment);
    await waitForBlockedWrite(database, 'reports');
    await server.stop('SIGKILL');
  });
  await waitUntil(async () => !(await findLock(database, "locktype = 'advisory'")));
  await startServer(environment);
  await waitForIngestion(database);

  await assertEachLotStoredOnce(database);
});

test('a hanging marketplace does not delay a graceful shutdown', async (context) => {
  const { startServer } = await createDeployment(context);
  const { environment, requests } = await startMarketplace(context, () => {});
  const server = await startServer(environment);
  await waitUntil(() => requests.length > 0);

  await assertCleanShutdown(server);
});

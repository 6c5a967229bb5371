import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { endAuctions } from '../../../server/src/listings/endAuctions.js';
import { lockAllSets, lockAllSetsShared } from '../../../server/src/sets/setLocks.js';
import { findLock } from '../../faults/support/backends.js';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const IS_EXCLUSIVE_LOCK = "locktype = 'advisory' AND mode = 'ExclusiveLock'";

let server;
beforeEach(async () => {
  server = await startTestServer({ frozenAt: '2027-01-08T12:00:00Z' });
});
afterEach(() => server.close());

/** Runs `operation` while `lockAllSets` waits for a transaction that holds the shared lock. */
async function runWithWaitingExclusiveLock(operation) {
  const { database } = server;
  let exclusiveRun;
  const result = await runInTransaction(database, async (transaction) => {
    await lockAllSetsShared(transaction);
    exclusiveRun = runInTransaction(database, lockAllSets);
    await waitUntil(() => findLock(database, `${IS_EXCLUSIVE_LOCK} AND NOT granted`));
    return operation();
  });
  await exclusiveRun;
  return result;
}

test('a find is logged while lockAllSets waits for a job', async () => {
  const find = await runWithWaitingExclusiveLock(async () =>
    logFind(await server.signUp(), { title: 'Sony by the curb' }),
  );
  assert.equal(find.title, 'Sony by the curb');
});

test('auctions end while lockAllSets waits for a job', async () => {
  await server.addListings([{ auctionEndsAt: '2027-01-08T14:00:00Z' }]);
  server.services.clock.advanceBy(DAY_MS);
  await runWithWaitingExclusiveLock(() => endAuctions(server.services, new AbortController()));
  const { rows } = await server.database.query('SELECT status FROM sets');
  assert.deepEqual(rows, [{ status: 'ended' }]);
});

test('lockAllSets holds its lock after it returns', async () => {
  const lock = await runInTransaction(server.database, async (transaction) => {
    await lockAllSets(transaction);
    return findLock(transaction, `${IS_EXCLUSIVE_LOCK} AND granted AND pid = pg_backend_pid()`);
  });
  assert.ok(lock);
});

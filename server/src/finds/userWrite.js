import { HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { runInTransaction } from '../database/transaction.js';
import { deleteReleasedPhotos } from '../media/attachments.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { lockAllSetsShared, lockSet, lockSets } from '../sets/setLocks.js';

const WRITE_RATE_LIMIT = { name: 'find-writes', limit: 600, windowMs: HOUR_MS };

/**
 * Runs `operation(context)`, where `context` is `{transaction, user, now}`. One user's writes run
 * one at a time on all servers, so neither a retry nor the daily point limit can race.
 */
export async function runUserWrite(services, user, operation) {
  await services.rateLimiter.countAttempt(WRITE_RATE_LIMIT, user.id);
  const result = await runInTransaction(services.database, async (transaction) => {
    await lockAllSetsShared(transaction);
    const lockName = `finds:${user.id}`;
    await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
    return operation({ transaction, user, now: services.clock.now() });
  });
  await deleteReleasedPhotos(services);
  return result;
}

/** Locks a set and returns its records, which are empty for a missing set. It checks no access. */
export async function lockRecords({ transaction }, setId) {
  await lockSets(transaction, [setId]);
  const [records] = await readSetRecords(transaction, [setId]);
  return records;
}

/** `lockRecords` that throws a 404 unless the user may open the set. */
export async function lockReadableRecords({ transaction, user }, setId) {
  await lockSet(transaction, setId, { viewerId: user.id });
  const [records] = await readSetRecords(transaction, [setId]);
  return records;
}

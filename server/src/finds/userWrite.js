import { HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { runInTransaction } from '../database/transaction.js';
import { deleteReleasedPhotos } from '../media/attachments.js';
import { readSetDetail } from '../setDetail/setDetail.js';

const WRITE_RATE_LIMIT = { name: 'find-writes', limit: 600, windowMs: HOUR_MS };

/**
 * Runs `operation({transaction, user, now})` in a transaction. One user's writes run one at a time
 * on all servers, so neither a retry nor the daily point limit can race.
 */
export async function runUserWrite(services, user, operation) {
  await services.rateLimiter.countAttempt(WRITE_RATE_LIMIT, user.id);
  const result = await runInTransaction(services.database, async (transaction) => {
    const lockName = `finds:${user.id}`;
    await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
    return operation({ transaction, user, now: services.clock.now() });
  });
  await deleteReleasedPhotos(services);
  return result;
}

/** `runUserWrite` for an `operation` that returns a set's id. Returns that set as `user` sees it. */
export async function writeAndReadSet(services, user, operation) {
  const setId = await runUserWrite(services, user, operation);
  return readSetDetail(services.database, { setId, viewerId: user.id, now: services.clock.now() });
}

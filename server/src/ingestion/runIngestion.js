import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { isTransientDatabaseError } from '../database/errors.js';
import { createPool } from '../database/pool.js';
import { runInTransaction } from '../database/transaction.js';
import { acquireRunLock } from '../listings/marketplaceQueries.js';
import { ingestListings } from './ingestListings.js';
import { parseText } from './listingFields.js';
import { countLastDayRequests, finishRun, listSlotStatuses, startRun } from './runQueries.js';
import { hasMassVanish } from './runSummary.js';
import { getRequestLimit, isRunDue } from './schedule.js';

const MAX_ERROR_LENGTH = 500;

async function runIfDue(services, { adapter, transaction, signal, isForced }) {
  const { database, clock } = services;
  const marketplace = adapter.name;
  if (!(await acquireRunLock(transaction, marketplace))) {
    return null;
  }
  const now = clock.now();
  const slotStatuses = await listSlotStatuses(transaction, marketplace, now);
  if (!isForced && !isRunDue(slotStatuses)) {
    return null;
  }

  const isRepeat = slotStatuses.includes('succeeded');
  const spentCount = await countLastDayRequests(transaction, marketplace, now);
  const requestLimit = getRequestLimit(adapter.dailyQuota, spentCount);
  const budget = createRequestBudget(requestLimit);
  // The start and a failure are recorded outside the transaction, so that they survive a rollback.
  const runId = await startRun(database, { marketplace, isRepeat, requestLimit, now });
  const recordOutcome = (connection, outcome) =>
    finishRun(connection, runId, {
      ...outcome,
      requestCount: budget.getSpentCount(),
      now: clock.now(),
    });

  try {
    const summary = await ingestListings(services, {
      adapter,
      transaction,
      budget,
      signal,
      isRepeat,
    });
    await recordOutcome(transaction, { status: 'succeeded', summary });
    return summary;
  } catch (error) {
    await recordOutcome(database, {
      status: signal?.aborted || isTransientDatabaseError(error) ? 'interrupted' : 'failed',
      error: parseText(error.message, MAX_ERROR_LENGTH),
    });
    throw error;
  }
}

/**
 * Runs the ingestion of `adapter` in one transaction and returns its summary. Returns null when
 * another run is in progress, or when the current slot needs none and `isForced` is not set.
 */
export async function runIngestion(services, adapter, { signal, isForced = false } = {}) {
  const { settings, logger } = services;
  const marketplace = adapter.name;
  // A connection of its own: a hanging marketplace must not hold one that requests need.
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger, maxConnections: 1 });
  const summary = await runInTransaction(pool, (transaction) =>
    runIfDue(services, { adapter, transaction, signal, isForced }),
  ).finally(() => pool.end());

  if (summary) {
    logger.info({ marketplace, ...summary }, 'Ingestion finished');
  }
  if (summary && hasMassVanish(summary)) {
    const { vanishedCount, liveCount } = summary;
    logger.warn(
      { marketplace, vanishedCount, liveCount },
      'More than half of the listings vanished at once',
    );
  }
  return summary;
}

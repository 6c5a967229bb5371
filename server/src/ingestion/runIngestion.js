import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { isTransientDatabaseError } from '../database/errors.js';
import { createPool } from '../database/pool.js';
import { registerMarketplace } from '../listings/marketplaceQueries.js';
import { ingestListings } from './ingestListings.js';
import { parseText } from './listingFields.js';
import {
  acquireRunLock,
  countLastDayRequests,
  finishRun,
  listSlotStatuses,
  releaseRunLock,
  startRun,
} from './runQueries.js';
import { hasMassVanish } from './runSummary.js';
import { getRequestLimit, isRunDue } from './schedule.js';

const MAX_ERROR_LENGTH = 500;

async function runIfDue(services, { adapter, connection, signal, isForced }) {
  const { database, clock } = services;
  const now = clock.now();
  const slotStatuses = await listSlotStatuses(connection, adapter, now);
  if (!isForced && !isRunDue(slotStatuses)) {
    return null;
  }

  const isRepeat = slotStatuses.includes('succeeded');
  const spentCount = await countLastDayRequests(connection, adapter.name, now);
  const requestLimit = getRequestLimit(adapter.dailyQuota, spentCount, adapter);
  const budget = createRequestBudget(requestLimit);
  await registerMarketplace(connection, adapter, now);
  const runId = await startRun(connection, adapter, { isRepeat, requestLimit, now });
  const getUsage = () => ({ requestCount: budget.getSpentCount(), now: clock.now() });

  try {
    const summary = await ingestListings(services, {
      adapter,
      connection,
      budget,
      signal,
      isRepeat,
    });
    await finishRun(connection, runId, { status: 'succeeded', summary, ...getUsage() });
    return summary;
  } catch (error) {
    // The run's own connection may be what failed.
    await finishRun(database, runId, {
      status: signal?.aborted || isTransientDatabaseError(error) ? 'interrupted' : 'failed',
      error: parseText(error.message, MAX_ERROR_LENGTH),
      ...getUsage(),
    });
    throw error;
  }
}

/**
 * Runs `operation(connection)` under the marketplace's run lock, or returns null if another run has
 * it. The connection is not from the requests' pool, which a hanging marketplace must not drain.
 * Every write goes through it, so a run that has lost its lock writes nothing more.
 */
async function runWithLock({ settings, logger }, marketplace, operation) {
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger, maxConnections: 1 });
  const connection = await pool.connect();
  try {
    return (await acquireRunLock(connection, marketplace)) ? await operation(connection) : null;
  } finally {
    await releaseRunLock(connection);
    connection.release();
    await pool.end();
  }
}

function logSummary(logger, marketplace, summary) {
  const { vanishedCount, liveCount, refutedMissCount, failedSearchCount } = summary;
  logger.info({ marketplace, ...summary }, 'Ingestion finished');
  if (failedSearchCount > 0) {
    logger.warn({ marketplace, failedSearchCount }, 'Some searches failed');
  }
  if (hasMassVanish(summary) || refutedMissCount > 0) {
    logger.warn(
      { marketplace, vanishedCount, liveCount, refutedMissCount },
      'Many listings vanished at once',
    );
  }
}

/**
 * Runs one cycle of `adapter` and returns its summary. Returns null when another run is in progress,
 * or when the current slot needs none and `isForced` is not set.
 */
export async function runIngestion(services, adapter, { signal, isForced = false } = {}) {
  const summary = await runWithLock(services, adapter.name, (connection) =>
    runIfDue(services, { adapter, connection, signal, isForced }),
  );
  if (summary) {
    logSummary(services.logger, adapter.name, summary);
  }
  return summary;
}

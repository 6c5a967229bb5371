import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { createPool } from '../database/pool.js';
import { JOBS } from './jobList.js';

const QUERY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Returns true on the one server that inserts the row of `scheduledAt`. */
async function claimTick(database, scheduledAt) {
  const { rowCount } = await database.query(sql`
    WITH deleted_ticks AS (
      DELETE FROM job_ticks WHERE scheduled_at < ${scheduledAt}::timestamptz - interval '1 hour'
    )
    INSERT INTO job_ticks (scheduled_at) VALUES (${scheduledAt}) ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

/** The jobs run concurrently, so that a slow one delays no other. The next tick is the retry. */
async function runJobs(services, { signal, scheduledAt }) {
  const { logger } = services;
  await Promise.all(
    JOBS.map(async (job) => {
      try {
        await job.run(services, { signal });
        logger.debug({ job: job.name, scheduledAt }, 'Job finished');
      } catch (error) {
        logger.error({ err: error, job: job.name }, 'Job failed');
      }
    }),
  );
}

async function runTick(services, { signal, scheduledAt }) {
  try {
    if (await claimTick(services.database, scheduledAt)) {
      await runJobs(services, { signal, scheduledAt });
    }
  } catch (error) {
    services.logger.error({ err: error, scheduledAt }, 'Claiming the tick failed');
  }
}

/** Runs every job now and then each minute. One server runs each minute's jobs. */
export function startScheduler(services) {
  const { settings, logger } = services;
  const shutdownController = new AbortController();
  const { signal } = shutdownController;
  // A pool of their own, so that jobs never hold the connections that requests need.
  const database = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    maxConnections: 5,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const jobServices = { ...services, database };
  const pendingRuns = new Set();
  let timeoutId;

  function trackRun(run) {
    pendingRuns.add(run);
    run.then(() => pendingRuns.delete(run));
  }

  function scheduleNextTick() {
    const scheduledAt = new Date((Math.floor(Date.now() / MINUTE_MS) + 1) * MINUTE_MS);
    timeoutId = setTimeout(() => {
      trackRun(runTick(jobServices, { signal, scheduledAt }));
      scheduleNextTick();
    }, scheduledAt - Date.now());
  }

  trackRun(runJobs(jobServices, { signal }));
  scheduleNextTick();
  logger.info('Scheduler started');

  return {
    async stop() {
      clearTimeout(timeoutId);
      shutdownController.abort();
      await Promise.all(pendingRuns);
      await database.end();
    },
  };
}

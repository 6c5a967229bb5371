import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { Logger, parseCronItems, run as runWorker } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { JOBS } from './jobList.js';

const EVERY_MINUTE = '* * * * *';
const RESTART_DELAY_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 10 * MINUTE_MS;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'debug',
  info: 'debug',
  debug: 'trace',
};

function createTask(job, services, signal) {
  const { logger } = services;
  return async (payload) => {
    try {
      await job.run(services, { signal });
      logger.debug({ job: job.name, scheduledAt: payload._cron?.ts }, 'Job finished');
    } catch (error) {
      // The next tick is the retry, so the queue keeps no failed entry.
      logger.error({ err: error, job: job.name }, 'Job failed');
    }
  };
}

function startWorker(services, signal) {
  const { database, adapters, logger } = services;
  return runWorker({
    pgPool: database,
    // A slow job must not delay the others.
    concurrency: JOBS.length + adapters.length,
    noHandleSignals: true,
    // Without batching, a job that ends during a database outage causes an unhandled rejection.
    // With it, the worker stops instead.
    preset: { worker: { completeJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message)),
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, createTask(job, services, signal)])),
    parsedCronItems: parseCronItems(JOBS.map(({ name }) => ({ task: name, match: EVERY_MINUTE }))),
  });
}

async function triggerJobs(worker, logger) {
  try {
    for (const { name } of JOBS) {
      await worker.addJob(name);
    }
  } catch (error) {
    logger.warn({ err: error }, 'Triggering jobs failed; they run at the next tick');
  }
}

/** Keeps a worker running until `signal` aborts. A database outage can stop one, or fail its start. */
async function superviseWorker(services, signal) {
  const { logger } = services;
  const abortEvent = once(signal, 'abort');
  while (!signal.aborted) {
    try {
      const worker = await startWorker(services, signal);
      worker.events.once('cron:started', () => logger.info('Scheduler started'));
      await triggerJobs(worker, logger);
      await Promise.race([worker.promise, abortEvent]);
      if (signal.aborted) {
        await worker.stop();
      }
    } catch (error) {
      logger.error({ err: error }, 'Scheduler failed');
    }
    await Promise.race([sleep(RESTART_DELAY_MS, null, { ref: false }), abortEvent]);
  }
}

/** Triggers every job now and then each minute. One server runs each trigger. */
export function startScheduler(services) {
  const { settings, logger } = services;
  const shutdownController = new AbortController();
  // A pool of their own, so that jobs never hold the connections that requests need.
  const database = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    maxConnections: 5,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const supervision = superviseWorker({ ...services, database }, shutdownController.signal);

  return {
    async stop() {
      shutdownController.abort();
      await supervision;
      await database.end();
    },
  };
}

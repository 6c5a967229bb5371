import { Logger, parseCronItems, run as runWorker } from 'graphile-worker';
import { createPool } from '../database/pool.js';
import { JOBS } from './jobList.js';

const EVERY_MINUTE = '* * * * *';
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'debug',
  info: 'debug',
  debug: 'trace',
};

function createTask(job, services, signal) {
  return async () => {
    try {
      await job.run(services, { signal });
    } catch (error) {
      // The next tick is the retry, so the queue keeps no failed entry.
      services.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  };
}

/** Triggers every job now and then each minute. One server runs each trigger. */
export async function startScheduler(services) {
  const { settings, logger } = services;
  const shutdownController = new AbortController();
  const pool = createPool({ databaseUrl: settings.databaseUrl, logger, maxConnections: 3 });

  const worker = await runWorker({
    pgPool: pool,
    // A slow job must not delay the others.
    concurrency: JOBS.length + services.adapters.length,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message)),
    taskList: Object.fromEntries(
      JOBS.map((job) => [job.name, createTask(job, services, shutdownController.signal)]),
    ),
    parsedCronItems: parseCronItems(JOBS.map(({ name }) => ({ task: name, match: EVERY_MINUTE }))),
  });
  for (const { name } of JOBS) {
    await worker.addJob(name);
  }

  return {
    async stop() {
      shutdownController.abort();
      await worker.stop();
      await pool.end();
    },
  };
}

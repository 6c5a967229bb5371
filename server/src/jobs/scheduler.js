import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { createPool } from '../database/pool.js';
import { createJobSession } from './jobSession.js';

const QUERY_TIMEOUT_MS = 10 * MINUTE_MS;
// Every tick uses the session, so only a dead connection is silent this much longer than a tick.
const SESSION_TIMEOUT_MARGIN_MS = 10 * SECOND_MS;
// A tick starts its next job when the last has finished, or after this time. Idle jobs so share
// one connection, and a slow job holds up no other.
const START_INTERVAL_MS = 100;

/**
 * Runs each of `jobs` now, on each tick that this server claims, and when its `channel` is notified.
 * A job that is running on any server is not started again.
 */
export function startScheduler(services, { jobs, tickIntervalMs }) {
  const { settings, logger, adapters } = services;
  const shutdownController = new AbortController();
  const shutdownSignal = shutdownController.signal;
  // Apart from the requests' pool, and large enough for every job and marketplace at once.
  const database = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    maxConnections: 2 * (jobs.length + adapters.length),
    queryTimeoutMs: QUERY_TIMEOUT_MS,
  });
  const session = createJobSession(services, {
    channels: jobs.flatMap((job) => job.channel ?? []),
    onNotification: (channel) => wakeJob(jobs.find((job) => job.channel === channel)),
    timeoutMs: tickIntervalMs + SESSION_TIMEOUT_MARGIN_MS,
  });
  const runsByJob = new Map();
  const wakeTimersByJob = new Map();
  const jobsToRepeat = new Set();

  async function runJob(job, { signal, scheduledAt }) {
    const result = await job.run({ ...services, database }, { signal });
    logger.debug({ job: job.name, scheduledAt }, 'Job finished');
    clearTimeout(wakeTimersByJob.get(job));
    if (result?.nextRunDelayMs < tickIntervalMs) {
      wakeTimersByJob.set(job, setTimeout(wakeJob, result.nextRunDelayMs, job).unref());
    }
  }

  function runJobUnlessLocked(job, scheduledAt) {
    if (job.runsOnEveryServer) {
      return runJob(job, { signal: shutdownSignal, scheduledAt });
    }
    return session.runExclusively(job.name, (lossSignal) =>
      runJob(job, { signal: AbortSignal.any([shutdownSignal, lossSignal]), scheduledAt }),
    );
  }

  /** Resolves when the run has ended, or at once if the job is already running. */
  async function startJob(job, scheduledAt) {
    if (shutdownSignal.aborted || runsByJob.has(job)) {
      return;
    }
    const run = runJobUnlessLocked(job, scheduledAt).catch((error) => {
      logger.error({ err: error, job: job.name }, 'Job failed');
    });
    runsByJob.set(job, run);
    await run;
    runsByJob.delete(job);
    if (jobsToRepeat.delete(job)) {
      startJob(job);
    }
  }

  /** A running job may already have looked for work, so it runs once more. */
  function wakeJob(job) {
    if (runsByJob.has(job)) {
      jobsToRepeat.add(job);
    } else {
      startJob(job);
    }
  }

  async function startJobs(dueJobs, scheduledAt) {
    for (const job of dueJobs) {
      await Promise.race([startJob(job, scheduledAt), sleep(START_INTERVAL_MS)]);
    }
  }

  async function runTicks() {
    await startJobs(jobs);
    while (!shutdownSignal.aborted) {
      const scheduledAt = new Date((Math.floor(Date.now() / tickIntervalMs) + 1) * tickIntervalMs);
      try {
        await sleep(Math.max(0, scheduledAt - Date.now()), null, { signal: shutdownSignal });
        const isClaimed = await session.claimTick(scheduledAt);
        const dueJobs = jobs.filter((job) => isClaimed || job.runsOnEveryServer);
        await startJobs(dueJobs, scheduledAt);
      } catch (error) {
        if (!shutdownSignal.aborted) {
          logger.error({ err: error, scheduledAt }, 'Claiming the tick failed');
        }
      }
    }
  }

  const tickLoop = runTicks();
  logger.info('Scheduler started');

  return {
    async stop() {
      shutdownController.abort();
      await tickLoop;
      await Promise.all(runsByJob.values());
      await Promise.all([session.close(), database.end()]);
    },
  };
}

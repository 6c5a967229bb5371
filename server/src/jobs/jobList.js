import { accountJobs } from '../accounts/jobs.js';
import { alertJobs } from '../alerts/jobs.js';
import { ingestionJobs } from '../ingestion/jobs.js';
import { mediaJobs } from '../media/jobs.js';
import { modelJobs } from '../models/jobs.js';
import { notificationJobs } from '../notifications/jobs.js';
import { savedSearchJobs } from '../savedSearches/jobs.js';
import { setJobs } from '../sets/jobs.js';

/**
 * A job is `{name, run(services, {signal})}`: an idempotent function of the clock that finds its
 * due work in tables. The scheduler runs them concurrently. Jobs that queue work come first, so
 * that one sequential pass also completes it.
 *
 * - A NOTIFY on its `channel` starts a job without waiting for a tick, and so does the
 *   `{nextRunDelayMs}` that `run` may return.
 * - With `runsOnEveryServer`, each server runs the job, which then takes its own locks.
 */
export const JOBS = [
  ...ingestionJobs,
  ...setJobs,
  ...modelJobs,
  ...alertJobs,
  ...savedSearchJobs,
  ...notificationJobs,
  ...mediaJobs,
  ...accountJobs,
];

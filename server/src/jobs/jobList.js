import { accountJobs } from '../accounts/jobs.js';
import { ingestionJobs } from '../ingestion/jobs.js';
import { mediaJobs } from '../media/jobs.js';
import { modelJobs } from '../models/jobs.js';
import { savedSearchJobs } from '../savedSearches/jobs.js';
import { setJobs } from '../sets/jobs.js';

/**
 * A job is `{name, run(services, {signal})}`: an idempotent function of the clock that finds its
 * due work in tables. The scheduler runs them concurrently. Jobs that queue work come first, so
 * that one sequential pass also completes it.
 */
export const JOBS = [
  ...ingestionJobs,
  ...setJobs,
  ...modelJobs,
  ...savedSearchJobs,
  ...mediaJobs,
  ...accountJobs,
];

import { JOBS } from '../server/src/jobs/jobList.js';

/** Runs every job once, in order, in place of the production scheduler. */
export async function runAllJobs(services) {
  const { signal } = new AbortController();
  for (const job of JOBS) {
    await job.run(services, { signal });
  }
}

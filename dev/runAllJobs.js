import { JOBS } from '../server/src/jobs/jobList.js';

export async function runJobs(services, jobs, signal = new AbortController().signal) {
  for (const job of jobs) {
    await job.run(services, { signal });
  }
}

/** Runs every job once, in order, in place of the production scheduler. */
export function runAllJobs(services) {
  return runJobs(services, JOBS);
}

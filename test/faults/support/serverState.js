import assert from 'node:assert/strict';
import { JOBS } from '../../../server/src/jobs/jobList.js';
import { waitUntil } from '../../support/waitUntil.js';

const PINO_ERROR_LEVEL = 50;

export function waitUntilHealthy(server) {
  return waitUntil(async () => (await server.guest.get('/health')).status === 200);
}

export function waitForLogEntry(server, message) {
  return waitUntil(() => server.listLogEntries().find((entry) => entry.msg === message));
}

/** Returns `{job, scheduledAt}` per finished job of a server with LOG_LEVEL=debug. */
export function listFinishedJobs(server) {
  return server.listLogEntries().filter((entry) => entry.msg === 'Job finished');
}

export async function assertCleanShutdown(server) {
  const { exitCode, stderr } = await server.stop('SIGTERM');
  assert.deepEqual({ exitCode, stderr }, { exitCode: 0, stderr: '' });
}

/** Returns each distinct entry of level `error` or above, as text. */
export function listLoggedErrors(server) {
  const entries = server.listLogEntries().filter(({ level }) => level >= PINO_ERROR_LEVEL);
  return [...new Set(entries.map(({ msg, err }) => `${msg}: ${err?.stack}`))];
}

/** Waits for the start-up jobs of a server with LOG_LEVEL=debug. */
export async function assertEveryJobSucceeds(server) {
  await waitUntil(() => {
    assert.deepEqual(listLoggedErrors(server), []);
    return new Set(listFinishedJobs(server).map(({ job }) => job)).size === JOBS.length;
  });
}

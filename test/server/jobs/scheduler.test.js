import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { createPool } from '../../../server/src/database/pool.js';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { startScheduler } from '../../../server/src/jobs/scheduler.js';
import { createLogger } from '../../../server/src/logger.js';
import { terminateConnections } from '../../faults/support/backends.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { waitUntil } from '../../support/waitUntil.js';

const WITHOUT_TICKS = { tickIntervalMs: 24 * HOUR_MS };
const silentLogger = createLogger('silent');

let testDatabase;
let database;
before(async () => {
  testDatabase = await createTestDatabase();
  database = createPool({ databaseUrl: testDatabase.url, logger: silentLogger, maxConnections: 1 });
});
after(async () => {
  await database.end();
  await testDatabase.drop();
});

function startServer(context, jobs, { tickIntervalMs = 50, logger = silentLogger } = {}) {
  const services = { settings: { databaseUrl: testDatabase.url }, logger, adapters: [] };
  const scheduler = startScheduler(services, { jobs, tickIntervalMs });
  context.after(() => scheduler.stop());
}

function createJob(context, name, run = async () => {}) {
  const job = { name, run: context.mock.fn(run) };
  return { ...job, countRuns: () => job.run.mock.callCount() };
}

function holdConnectionUntilAborted(services, { signal }) {
  return runInTransaction(services.database, () => signal.aborted || once(signal, 'abort'));
}

test('a running job starts again on no server, and holds up no other job', async (context) => {
  const slowJob = createJob(context, 'slow', holdConnectionUntilAborted);
  const fastJob = createJob(context, 'fast', (services) => services.database.query('SELECT'));
  startServer(context, [slowJob, fastJob]);
  startServer(context, [slowJob, fastJob]);

  await waitUntil(() => fastJob.countRuns() >= 10);

  assert.equal(slowJob.countRuns(), 1);
});

test('one of two servers runs each tick', async (context) => {
  const ticks = [];
  const logger = Object.assign(createLogger('silent'), {
    debug: ({ scheduledAt }) => scheduledAt && ticks.push(scheduledAt.getTime()),
  });
  const job = createJob(context, 'ticking');
  startServer(context, [job], { logger });
  startServer(context, [job], { logger });

  await waitUntil(() => ticks.length >= 10);

  assert.deepEqual(ticks, [...new Set(ticks)]);
});

test('a failed job runs again on a later tick', async (context) => {
  const job = createJob(context, 'failing', () => Promise.reject(new Error('Expected failure')));
  startServer(context, [job]);

  assert.ok(await waitUntil(() => job.countRuns() >= 3));
});

test('a notification that arrives during a run repeats the job without a tick', async (context) => {
  const job = { ...createJob(context, 'listening'), channel: 'test_work' };
  job.run.mock.mockImplementationOnce(() => database.query('NOTIFY test_work'));
  startServer(context, [job], WITHOUT_TICKS);

  assert.ok(await waitUntil(() => job.countRuns() === 2));
});

test('a job runs again after the delay that it returns', async (context) => {
  const job = createJob(context, 'delayed');
  job.run.mock.mockImplementationOnce(async () => ({ nextRunDelayMs: 10 }));
  startServer(context, [job], WITHOUT_TICKS);

  assert.ok(await waitUntil(() => job.countRuns() === 2));
});

test('a job is aborted when the connection that holds its lock is lost', async (context) => {
  const job = createJob(context, 'locked', (_services, { signal }) => once(signal, 'abort'));
  startServer(context, [job], WITHOUT_TICKS);
  const { signal } = await waitUntil(() => job.run.mock.calls[0]?.arguments[1]);

  await terminateConnections(database);

  assert.ok(await waitUntil(() => signal.aborted));
});

test('a job that runs on every server starts once on each', async (context) => {
  const localJob = createJob(context, 'local', holdConnectionUntilAborted);
  const fastJob = createJob(context, 'fast');
  const jobs = [{ ...localJob, runsOnEveryServer: true }, fastJob];
  startServer(context, jobs);
  startServer(context, jobs);

  await waitUntil(() => fastJob.countRuns() >= 5);

  assert.equal(localJob.countRuns(), 2);
});

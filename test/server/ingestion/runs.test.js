import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { queryRows } from '../../../server/src/database/query.js';
import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { RUN_RETENTION_MS } from '../../../server/src/ingestion/runQueries.js';
import { runWithTimeout } from '../../../server/src/ingestion/runWithTimeout.js';
import {
  MAX_ATTEMPTS_PER_SLOT,
  SLOT_MS,
  getRequestLimit,
  isRunDue,
} from '../../../server/src/ingestion/schedule.js';
import { BATCH_SIZE } from '../../../server/src/listings/batches.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createUniqueMarketplace, runLifecycleJobs, setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

/** Starts the jobs, and returns once the fetch is pending. `finishFetch(listings)` answers it. */
async function startPendingRun({ adapter, services }, signal) {
  const { fetchListings } = adapter;
  let finishFetch;
  adapter.fetchListings = () => new Promise((resolve) => (finishFetch = resolve));
  const pendingJobs = runLifecycleJobs(services, signal);
  await waitUntil(() => finishFetch);
  adapter.fetchListings = fetchListings;
  return { pendingJobs, finishFetch };
}

test('a marketplace runs once per slot', async () => {
  const scenario = createScenario();
  await scenario.runCycle([]);
  await scenario.advanceTo(scenario.getTime(SLOT_MS), -1);
  assert.deepEqual(await scenario.readRunStatuses(), ['succeeded']);
});

test('a failed fetch is recorded, and is not retried in its slot', async () => {
  const scenario = createScenario();
  await scenario.runFailedCycle();
  await runLifecycleJobs(scenario.services);
  assert.deepEqual(await scenario.readRunStatuses(), ['failed']);
});

test('an answer without listings is a failure, not an empty marketplace', async () => {
  const scenario = createScenario();
  await scenario.runCycle(undefined);
  const [{ error }] = await scenario.readRuns();
  assert.match(error, /neither an array nor/);
});

test('a run records its counts', async () => {
  const scenario = createScenario();
  const [unchanged, repriced, sold] = [buildListing(), buildListing(), buildListing()];
  await scenario.runCycle([unchanged, repriced, sold]);
  await scenario.runCycle([
    unchanged,
    { ...repriced, priceCents: 1 },
    { ...sold, state: 'sold' },
    buildListing(),
  ]);
  const { fetchedCount, newCount, changedCount, endedCount } = await scenario.readSummary();
  assert.deepEqual(
    { fetchedCount, newCount, changedCount, endedCount },
    { fetchedCount: 4, newCount: 1, changedCount: 1, endedCount: 1 },
  );
});

test('run records are deleted after the retention period', async () => {
  const scenario = createScenario();
  await scenario.runCycle([]);
  await scenario.advanceTo(scenario.getTime(RUN_RETENTION_MS), 1);
  assert.equal((await scenario.readRuns()).length, 1);
});

test('an unchanged cycle neither writes nor locks a listing or a set', async () => {
  const scenario = createScenario();
  const listing = buildListing();
  const readRowVersions = () =>
    queryRows(
      scenario.database,
      sql`
        SELECT ARRAY[listings.xmin, listings.xmax, sets.xmin, sets.xmax] AS versions
        FROM listings JOIN sets ON sets.id = set_id WHERE external_id = ${listing.externalId}`,
    );
  await scenario.runCycle([listing]);
  const [rowVersions] = await readRowVersions();
  await scenario.runCycle([listing]);
  assert.deepEqual(await readRowVersions(), [rowVersions]);
});

test('two servers in turn count one miss', async () => {
  const scenario = createScenario();
  const listing = buildListing();
  await scenario.runCycle([listing]);
  await scenario.runCycle([]);
  await runIngestion(scenario.services, scenario.adapter);
  assert.equal(await scenario.readStatus(listing), 'active');
});

test('two servers at once make one run', async () => {
  const scenario = createScenario();
  const { pendingJobs, finishFetch } = await startPendingRun(scenario);
  await runLifecycleJobs(scenario.services);
  finishFetch([buildListing()]);
  await pendingJobs;
  assert.deepEqual(await scenario.readRunStatuses(), ['succeeded']);
});

test('a forced run in a finished slot adds listings and counts no miss', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing()]);
  await scenario.runCycle([]);
  scenario.adapter.answer = { listings: [buildListing()] };
  await runIngestion(scenario.services, scenario.adapter, { isForced: true });
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => set.status),
    ['active', 'active'],
  );
});

test('a hanging marketplace does not delay the cycles of another', async () => {
  const scenario = createScenario();
  const { pendingJobs, finishFetch } = await startPendingRun(scenario);
  const otherMarketplace = createUniqueMarketplace();
  otherMarketplace.answer = { listings: [buildListing()] };
  scenario.services.adapters = [scenario.adapter, otherMarketplace];
  await scenario.runCycle([]);
  const feed = await scenario.readFeed();
  finishFetch([]);
  await pendingJobs;
  assert.equal(feed.length, 1);
});

test("a slow shop cannot hold up the marketplaces' job", async () => {
  const scenario = createScenario();
  scenario.adapter.intervalMinutes = 60;
  await ingestionJobs.find(({ name }) => name === 'ingest-marketplaces').run(scenario.services);
  assert.deepEqual(await scenario.readRuns(), []);
});

test('marketplaces in one tick run concurrently', async () => {
  const scenario = createScenario();
  const otherMarketplace = createUniqueMarketplace();
  const listing = buildListing();
  otherMarketplace.answer = { listings: [listing] };
  scenario.services.adapters.push(otherMarketplace);
  const { pendingJobs, finishFetch } = await startPendingRun(scenario);
  await assert.doesNotReject(
    waitUntil(() => scenario.findSetId(listing)).finally(() => finishFetch([])),
  );
  await pendingJobs;
});

test('a timeout rejects an operation that ignores its signal', async () => {
  await assert.rejects(
    runWithTimeout(() => new Promise(() => {}), { timeoutMs: 1 }),
    /Timed out/,
  );
});

test('a run aborted by shutdown is retried by the next tick', async () => {
  const scenario = createScenario();
  const shutdownController = new AbortController();
  const { pendingJobs } = await startPendingRun(scenario, shutdownController.signal);
  shutdownController.abort();
  await pendingJobs;
  await runLifecycleJobs(scenario.services);
  assert.deepEqual(await scenario.readRunStatuses(), ['interrupted', 'succeeded']);
});

/** Drops the connection of a pending run, which is all that PostgreSQL sees of a crash. */
async function startCrashedRun(scenario) {
  const pendingRun = await startPendingRun(scenario);
  await scenario.database.query(`
    SELECT pg_terminate_backend(pid, 30000) FROM pg_locks JOIN pg_database ON oid = database
    WHERE datname = current_database() AND locktype = 'advisory'`);
  return pendingRun;
}

test('a crashed run is retried by the next tick, and applies nothing itself', async () => {
  const scenario = createScenario();
  const listing = buildListing();
  scenario.adapter.answer = { listings: [listing] };
  const { pendingJobs, finishFetch } = await startCrashedRun(scenario);
  await runLifecycleJobs(scenario.services);
  finishFetch([buildListing()]);
  await pendingJobs;
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => set.externalId),
    [listing.externalId],
  );
});

test('a crashed run is charged its whole budget', async () => {
  const scenario = createScenario({ requestLimit: 7 });
  const { pendingJobs, finishFetch } = await startCrashedRun(scenario);
  await runLifecycleJobs(scenario.services);
  const [{ status, requestCount }] = await scenario.readRuns();
  finishFetch([]);
  await pendingJobs;
  assert.deepEqual({ status, requestCount }, { status: 'interrupted', requestCount: 7 });
});

test('a crash loop stops at the attempt limit', () => {
  assert.equal(isRunDue(Array(MAX_ATTEMPTS_PER_SLOT).fill('interrupted')), false);
});

test("a budget is one slot's share of the quota, or what remains of it", () => {
  assert.deepEqual(
    [0, 4990, 5100].map((spentCount) => getRequestLimit(5000, spentCount)),
    [52, 10, 0],
  );
});

test('the run after a failed batch stores the rest, each listing once', async () => {
  const scenario = createScenario();
  await scenario.database.query('ALTER TABLE listings ADD CHECK (price_cents <> 666)');
  const listings = Array.from({ length: 3 * BATCH_SIZE }, () => buildListing());
  await scenario.runCycle(listings.with(BATCH_SIZE, { ...listings[BATCH_SIZE], priceCents: 666 }));
  await scenario.runCycle(listings);
  const { liveCount, newCount } = await scenario.readSummary();
  assert.deepEqual(await scenario.readRunStatuses(), ['failed', 'succeeded']);
  assert.deepEqual([liveCount, newCount], [BATCH_SIZE, 2 * BATCH_SIZE]);
});

test('the retry of a run that crashed after its last batch counts no second miss', async () => {
  const scenario = createScenario();
  const listing = buildListing();
  await scenario.runCycle([listing]);
  await scenario.runCycle([]);
  await scenario.database.query(
    sql`UPDATE ingestion_runs SET status = 'running' WHERE started_at = ${scenario.getTime()}`,
  );
  await scenario.advanceTo(scenario.getTime(SLOT_MS / 2));
  assert.deepEqual(await scenario.readRunStatuses(), ['succeeded', 'interrupted', 'succeeded']);
  assert.equal(await scenario.readStatus(listing), 'active');
});

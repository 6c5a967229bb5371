import { after, before } from 'node:test';
import sql from 'sql-template-tag';
import { runJobs } from '../../../../dev/runAllJobs.js';
import { queryFirstRow, queryRows } from '../../../../server/src/database/query.js';
import { ingestionJobs } from '../../../../server/src/ingestion/jobs.js';
import { SLOT_MS, getSlotStart } from '../../../../server/src/ingestion/schedule.js';
import { createLogger } from '../../../../server/src/logger.js';
import { setJobs } from '../../../../server/src/sets/jobs.js';
import { createFixedMarketplace } from '../../../support/fixedMarketplace.js';
import { startTestServer } from '../../../support/testServer.js';

const SLOTS_PER_DAY = 96;

let marketplaceCount = 0;

export function createUniqueMarketplace() {
  marketplaceCount += 1;
  return createFixedMarketplace(`market-${marketplaceCount}`);
}

/** Runs the life cycle's jobs once. The alert job is left out, so that its queue can be read. */
export function runLifecycleJobs(services, signal) {
  return runJobs(services, [...ingestionJobs, ...setJobs], signal);
}

function createReaders({ database, guest }, marketplace) {
  async function findSetId({ externalId }) {
    const row = await queryFirstRow(
      database,
      sql`SELECT set_id AS "setId" FROM listings WHERE external_id = ${externalId}`,
    );
    return row?.setId ?? null;
  }

  async function readSet(listing) {
    const { body } = await guest.get(`/sets/${await findSetId(listing)}`);
    return body;
  }

  /** Oldest first. */
  async function readEventKinds(listing) {
    const { events } = await readSet(listing);
    return events.map((event) => event.kind).reverse();
  }

  async function readFeed(query) {
    const { body } = await guest.get('/sets', query);
    return body.items;
  }

  async function readMapClusters() {
    const { body } = await guest.get('/map', { west: -180, south: -80, east: 180, north: 80 });
    return body.clusters;
  }

  function readRuns() {
    return queryRows(
      database,
      sql`
        SELECT status, summary, error, request_count AS "requestCount" FROM ingestion_runs
        WHERE marketplace = ${marketplace} ORDER BY id`,
    );
  }

  /** Returns, for each queued change of the set, its earlier price or 'new'. */
  async function readQueuedChanges(listing) {
    const rows = await queryRows(
      database,
      sql`SELECT previous FROM set_changes WHERE set_id = ${await findSetId(listing)} ORDER BY id`,
    );
    return rows.map(({ previous }) => (previous ? previous.price_cents : 'new'));
  }

  return {
    findSetId,
    readSet,
    readStatus: async (listing) => (await readSet(listing)).status,
    readEventKinds,
    readFeed,
    readMapClusters,
    readRuns,
    readRunStatuses: async () => (await readRuns()).map((run) => run.status),
    readSummary: async () => (await readRuns()).at(-1).summary,
    readQueuedChanges,
  };
}

/**
 * Creates a marketplace that is the only one in settings, so the Feed holds only its sets.
 * With `getDetail(externalId, context)`, it answers up to `requestLimit` lookups per cycle.
 */
function createScenario(server, { getDetail, requestLimit = 50 } = {}) {
  const { clock, database } = server;
  const adapter = createUniqueMarketplace();
  const lookedUpIds = [];
  const logEntries = [];
  const logger = createLogger('warn', { write: (line) => logEntries.push(JSON.parse(line)) });
  const services = { ...server.services, logger, adapters: [adapter] };

  if (getDetail) {
    adapter.fetchDetail = async (externalId, context) => {
      context.budget.spendRequest();
      lookedUpIds.push(externalId);
      return getDetail(externalId, context);
    };
  }

  function setRequestLimit(limit) {
    adapter.dailyQuota = limit * SLOTS_PER_DAY;
  }

  function moveToNextSlot() {
    clock.advanceBy(SLOT_MS - (clock.now() - getSlotStart(clock.now())));
  }

  async function runNextSlot(answer) {
    adapter.answer = answer;
    moveToNextSlot();
    await runLifecycleJobs(services);
  }

  setRequestLimit(requestLimit);
  moveToNextSlot();
  return {
    adapter,
    services,
    clock,
    database,
    lookedUpIds,
    logEntries,
    setRequestLimit,
    runCycle: (listings) => runNextSlot({ listings }),
    runCappedCycle: (listings) => runNextSlot({ listings, complete: false }),
    runFailedCycle: () => runNextSlot({ fail: true }),
    /** Returns the ISO time `offsetMs` from now. */
    getTime: (offsetMs = 0) => new Date(clock.now().getTime() + offsetMs).toISOString(),
    /** Moves the clock to `offsetMs` after the ISO time `time`, then runs the jobs. */
    async advanceTo(time, offsetMs = 0) {
      clock.advanceBy(Date.parse(time) + offsetMs - clock.now());
      await runLifecycleJobs(services);
    },
    ...createReaders(server, adapter.name),
  };
}

/** Starts one server with a frozen clock for the test file, and returns a scenario factory. */
export function setUpScenarios(frozenAt = '2030-01-07T12:00:00Z') {
  let server;
  before(async () => {
    server = await startTestServer({ frozenAt });
  });
  after(() => server.close());
  return (options) => createScenario(server, options);
}

import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { runJobs } from '../../../dev/runAllJobs.js';
import { queryRows } from '../../../server/src/database/query.js';
import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { SLOT_MS } from '../../../server/src/ingestion/schedule.js';
import { ebayFixture } from '../../marketplaces/fixtures/ebay.js';
import { startLocalServer } from '../../marketplaces/support/localServer.js';
import { startTestServer } from '../testServer.js';
import { createBrowseApi } from './browseApi.js';
import { createMarket } from './market.js';

const START_TIME = '2030-01-07T00:00:00Z';
const COVERAGE_INTERVAL_MS = 3 * HOUR_MS;

/** Maps the id of each stored one of `items` to `{setId, isShownLive}`. */
async function readStoredItems(database, items) {
  const rows = await queryRows(
    database,
    sql`
      SELECT external_id AS id, set_id AS "setId", sets.status = 'active' AS "isShownLive"
      FROM listings JOIN sets ON sets.id = listings.set_id
      WHERE marketplace = 'ebay' AND external_id = ANY(${items.map((item) => item.id)})`,
  );
  return new Map(rows.map((row) => [row.id, row]));
}

async function measureCoverage(database, market) {
  const liveSets = [...market.liveItems].filter((item) => item.isSet);
  const storedItems = await readStoredItems(database, liveSets);
  return liveSets.filter(({ id }) => storedItems.get(id)?.isShownLive).length / liveSets.length;
}

async function listFalselyEndedIds(database, market) {
  const rows = await queryRows(
    database,
    sql`SELECT external_id AS id FROM listings WHERE marketplace = 'ebay' AND ended_at IS NOT NULL`,
  );
  return rows.map((row) => row.id).filter((id) => market.itemsById.get(id).endedAtMs === null);
}

/** Counts the stored relists of stored items, and those of them that became a set of their own. */
async function countRelists(database, market) {
  const relists = [...market.itemsById.values()].filter((item) => item.predecessor);
  const storedItems = await readStoredItems(
    database,
    relists.flatMap((item) => [item, item.predecessor]),
  );
  const setIdPairs = relists
    .map((item) => [item, item.predecessor].map(({ id }) => storedItems.get(id)?.setId))
    .filter((setIds) => setIds.every(Boolean));
  return {
    relistCount: setIdPairs.length,
    splitRelistCount: setIdPairs.filter(([first, second]) => first !== second).length,
  };
}

async function runCycles({ database, clock, services }, market, durationMs) {
  const figures = { coverages: [], saleLagMinutes: [], newCount: 0, lateNewCount: 0 };
  const falselyEndedIds = new Set();
  let soldSets = [];
  const getLagMinutes = (item) => (market.getNowMs() - item.endedAtMs) / MINUTE_MS;

  await runJobs(services, ingestionJobs);
  for (let elapsedMs = SLOT_MS; elapsedMs <= durationMs; elapsedMs += SLOT_MS) {
    const { listedItems, soldItems } = market.advanceBy(SLOT_MS);
    clock.advanceBy(SLOT_MS);
    await runJobs(services, ingestionJobs);

    const newSets = listedItems.filter((item) => item.isSet && !item.predecessor);
    // Auctions end by the clock, and would flatter the figures.
    soldSets.push(...soldItems.filter((item) => item.isSet && !item.isAuction));
    const storedItems = await readStoredItems(database, [...newSets, ...soldSets]);
    const endedSets = soldSets.filter(({ id }) => storedItems.get(id)?.isShownLive === false);
    soldSets = soldSets.filter(({ id }) => storedItems.get(id)?.isShownLive);
    figures.saleLagMinutes.push(...endedSets.map(getLagMinutes));
    figures.newCount += newSets.length;
    figures.lateNewCount += newSets.filter(({ id }) => !storedItems.has(id)).length;
    (await listFalselyEndedIds(database, market)).forEach((id) => falselyEndedIds.add(id));
    if (elapsedMs % COVERAGE_INTERVAL_MS === 0) {
      figures.coverages.push(await measureCoverage(database, market));
    }
  }
  return {
    ...figures,
    // Includes the sold sets that are still shown as live.
    maxSaleLagMinutes: Math.max(...figures.saleLagMinutes, ...soldSets.map(getLagMinutes)),
    falseEndingCount: falselyEndedIds.size,
    ...(await countRelists(database, market)),
  };
}

/**
 * Runs the real eBay adapter and the ingestion jobs against a simulated market over loopback, on a
 * database of their own. `searches` is a value of EBAY_SEARCHES, and '' gives the default searches.
 */
export async function simulateIngestion({ matchCount, durationMs, seed, searches = '' }) {
  const market = createMarket({ matchCount, seed, startMs: Date.parse(START_TIME) });
  const browseApi = createBrowseApi(market);
  let closeApi;
  const { origin } = await startLocalServer(
    { after: (close) => (closeApi = close) },
    browseApi.handleRequest,
  );
  const adapter = ebayFixture.createAdapter({
    ...ebayFixture.buildEnvironment(origin),
    EBAY_SEARCHES: searches,
  });
  const server = await startTestServer({ frozenAt: START_TIME, adapters: [adapter] });
  try {
    const figures = await runCycles(server, market, durationMs);
    return { ...figures, peakDailyRequestCount: browseApi.getPeakDailyRequestCount() };
  } finally {
    closeApi();
    await server.close();
  }
}

import assert from 'node:assert/strict';
import { queryFirstRow } from '../../../server/src/database/query.js';
import { buildGsaLot, gsaFixture } from '../../marketplaces/fixtures/gsa.js';
import { startLocalServer } from '../../marketplaces/support/localServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const LOT_COUNT = 500;

export const LOT_PAGE = gsaFixture.buildPage(
  Array.from({ length: LOT_COUNT }, (_, index) =>
    buildGsaLot({ lotNo: String(index), aucEndDt: '2999-01-01' }),
  ),
);

/** Starts a GSA API on loopback. Returns its `requests` and the `environment` that enables it. */
export async function startMarketplace(context, handleRequest) {
  const { origin, requests } = await startLocalServer(context, handleRequest);
  return { requests, environment: { MARKETPLACES: 'gsa', ...gsaFixture.buildEnvironment(origin) } };
}

export function waitForIngestion(database, waitOptions) {
  return waitUntil(
    () => queryFirstRow(database, "SELECT id FROM ingestion_runs WHERE status = 'succeeded'"),
    waitOptions,
  );
}

export async function assertEachLotStoredOnce(database) {
  const counts = await queryFirstRow(
    database,
    `SELECT (SELECT count(*)::integer FROM sets) AS "setCount",
       (SELECT count(*)::integer FROM listings) AS "listingCount"`,
  );
  assert.deepEqual(counts, { setCount: LOT_COUNT, listingCount: LOT_COUNT });
}

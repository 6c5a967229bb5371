import assert from 'node:assert/strict';
import { test } from 'node:test';
import { queryFirstRow } from '../../../server/src/database/query.js';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { SLOT_MS } from '../../../server/src/ingestion/schedule.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { flagDuplicate, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const CHANGE_COUNT = 5000;

test('a merge during an ingestion of 5,000 changes succeeds, and so does the run', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const { database, services, marketplaces } = server;
  const listings = Array.from({ length: CHANGE_COUNT }, () => buildListing());
  marketplaces.ebay.answer = { listings };
  await runIngestion(services, marketplaces.ebay);
  const { firstId, lastId } = await queryFirstRow(
    database,
    'SELECT min(id) AS "firstId", max(id) AS "lastId" FROM sets',
  );
  const moderator = await server.signUpModerator();
  const report = await flagDuplicate(await server.signUp(), lastId, firstId);

  marketplaces.ebay.answer = {
    listings: listings.map((listing) => ({ ...listing, priceCents: 9000 })),
  };
  server.clock.advanceBy(SLOT_MS);
  const pendingRun = runIngestion(services, marketplaces.ebay);
  await waitUntil(() => queryFirstRow(database, 'SELECT FROM price_changes LIMIT 1'));
  await resolveReport(moderator, report, 'merge');

  assert.equal((await pendingRun).changedCount, CHANGE_COUNT);
  const { body: mergedSet } = await server.guest.get(`/sets/${lastId}`);
  assert.deepEqual(
    mergedSet.listings.map((listing) => listing.priceCents),
    [9000, 9000],
  );
});

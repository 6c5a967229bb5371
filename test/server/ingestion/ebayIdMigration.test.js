import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

const MIGRATION_URL = new URL(
  '../../../server/migrations/021_ebay_listing_ids.sql',
  import.meta.url,
);

test('listings that were stored under variation ids keep their sets', async (t) => {
  const server = await startTestServer();
  t.after(() => server.close());
  const addListings = (externalIds) =>
    server.addListings(externalIds.map((externalId) => ({ externalId })));
  const [firstId, duplicateId, otherId] = await addListings(['v1|7|51', 'v1|7|52', 'v1|8|0']);

  await server.database.query(await readFile(MIGRATION_URL, 'utf8'));
  // An upgrade reads every listing again, which refreshes its set.
  await server.database.query('DELETE FROM listing_rereads');
  server.marketplaces.ebay.answer = { listings: [] };

  assert.deepEqual(await addListings(['v1|7|0', 'v1|8|0']), [firstId, otherId]);
  assert.equal((await server.guest.get(`/sets/${duplicateId}`)).body.status, 'ended');
});

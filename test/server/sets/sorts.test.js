import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { startTestServer } from '../../support/testServer.js';
import { fetchWholeFeed } from './feedPages.js';

const START_MS = Date.parse('2027-01-08T12:00:00Z');
const PRICES = [0, 10000, null].flatMap((priceCents) => Array(40).fill(priceCents));

let server;

before(async () => {
  server = await startTestServer({ frozenAt: new Date(START_MS).toISOString() });
  await server.addListings(PRICES.map((priceCents) => ({ priceCents })));
});
after(() => server.close());

function countDistinctIds(items) {
  return new Set(items.map((set) => set.id)).size;
}

test('cheapest first gives 40 free, 40 at $100 and 40 unpriced sets once each', async () => {
  const { items } = await fetchWholeFeed(server.guest, { sort: 'cheapest' });
  assert.deepEqual(
    items.map((set) => set.priceCents),
    PRICES,
  );
  assert.equal(countDistinctIds(items), PRICES.length);
});

test('a page number selects the same sets as the cursors', async () => {
  const { items } = await fetchWholeFeed(server.guest, { sort: 'cheapest' });
  const fromThirdPage = await fetchWholeFeed(server.guest, { sort: 'cheapest', page: 3 });
  assert.deepEqual(fromThirdPage.items, items.slice(60));
});

test('nearest first without a place names the cause', async () => {
  const { status, body } = await server.guest.get('/sets', { sort: 'nearest' });
  assert.deepEqual([status, body.fields], [400, { sort: 'Choose a place to sort by distance.' }]);
});

for (const sort of ['newest', 'nearest', 'cheapest', 'ending']) {
  test(`the cursor of another order does not fail ${sort}`, async () => {
    for (const page of ['1_1', '1_1_1', '1_1_1_-0.99', '1_1_1_999999999999999', '1_1_1_1e-99']) {
      const { status } = await server.guest.get('/sets', { sort, page, postalCode: '60614' });
      assert.equal(status, 200, page);
    }
  });
}

test('auctions that end between two pages are not listed again', async () => {
  const auctions = Array.from({ length: 45 }, (_, index) => ({
    auctionEndsAt: new Date(START_MS + HOUR_MS + index * MINUTE_MS).toISOString(),
  }));
  const setIds = await server.addListings(auctions, 'gsa');
  const query = { sort: 'ending', marketplaces: 'gsa' };
  const { body: firstPage } = await server.guest.get('/sets', query);

  await server.advanceClock(HOUR_MS);
  const { items } = await fetchWholeFeed(server.guest, { ...query, page: firstPage.nextPage });

  assert.deepEqual(
    [...firstPage.items, ...items].map((set) => set.id),
    setIds,
  );
});

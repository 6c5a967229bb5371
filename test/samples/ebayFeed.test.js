import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { queryRows } from '../../server/src/database/query.js';
import { ebayFixture } from '../marketplaces/fixtures/ebay.js';
import { sendJson } from '../marketplaces/support/localServer.js';
import { startAdapter } from '../marketplaces/support/startAdapter.js';
import { startTestServer } from '../support/testServer.js';
import { listSamplePaths, readCrtTitles, readSample } from './support/marketplaceSamples.js';

// No recording is of a CRT, so the replay gives each listing a real CRT title. It serves the
// recordings as the pages of one search.

const CRT_TITLES = readCrtTitles();
const RECORDED_PAGES = listSamplePaths('ebay', /^(search|summaries)-/).map((samplePath) =>
  readSample(samplePath).itemSummaries.map(replaceTitle),
);

function getItemNumber(item) {
  return item.itemId.split('|')[1];
}

function replaceTitle(item) {
  return { ...item, title: CRT_TITLES[getItemNumber(item) % CRT_TITLES.length] };
}

function createReplayHandler(pages, detail) {
  return ({ url }, response) => {
    if (!url.pathname.endsWith('/search')) {
      return sendJson(response, detail);
    }
    const pageIndex = Number(url.searchParams.get('page'));
    return sendJson(response, {
      total: pages.flat().length,
      offset: pages.slice(0, pageIndex).flat().length,
      itemSummaries: pages[pageIndex],
      ...(pageIndex + 1 < pages.length && { next: `${url.pathname}?page=${pageIndex + 1}` }),
    });
  };
}

/** Runs two cycles of the real adapter against the replay, and returns the stored sets. */
async function ingestReplay(t, pages, detail = {}) {
  const fixture = { ...ebayFixture, tokenBody: readSample('ebay/recorded/token-200.json') };
  const { adapter } = await startAdapter(t, fixture, createReplayHandler(pages, detail));
  const server = await startTestServer({ adapters: [adapter] });
  t.after(() => server.close());
  await server.advanceClock(0);
  await server.advanceClock(15 * MINUTE_MS);
  return queryRows(
    server.database,
    `SELECT external_id AS "externalId", sets.price_cents AS "priceCents", sets.currency,
       sets.shipping_cents AS "shippingCents", sets.ships_to AS "shipsTo", sets.country, sets.lat
     FROM sets JOIN listings ON listings.id = sets.listing_id`,
  );
}

test('recorded eBay searches reach PostgreSQL through the adapter', async (t) => {
  const summaries = RECORDED_PAGES.flat();
  const sets = await ingestReplay(t, RECORDED_PAGES);
  const findSummary = (set) =>
    summaries.find((item) => set.externalId === `v1|${getItemNumber(item)}|0`);

  await t.test('each listing is one set', () => {
    assert.equal(sets.length, new Set(summaries.map(getItemNumber)).size);
  });

  await t.test("each set has the seller's own price", () => {
    for (const set of sets) {
      const { currentBidPrice, price } = findSummary(set);
      const { value, currency, convertedFromValue, convertedFromCurrency } =
        currentBidPrice ?? price;
      assert.deepEqual(
        [set.priceCents, set.currency],
        [Math.round((convertedFromValue ?? value) * 100), convertedFromCurrency ?? currency],
      );
    }
  });

  await t.test('each set that is sold in dollars from the US has its stated shipping cost', () => {
    const domesticSets = sets.filter((set) => set.country === 'US' && set.currency === 'USD');
    assert.ok(domesticSets.some((set) => set.shippingCents !== null));
    for (const set of domesticSets) {
      const cost = findSummary(set).shippingOptions?.[0].shippingCost;
      assert.equal(set.shippingCents, cost ? Math.round(cost.value * 100) : null);
    }
  });

  await t.test('each set with a US postal prefix has a position', () => {
    const prefixedSets = sets.filter(
      (set) => set.country === 'US' && /^\d{3}/.test(findSummary(set).itemLocation.postalCode),
    );
    assert.ok(prefixedSets.length > 0 && prefixedSets.every((set) => set.lat !== null));
  });
});

test('a recorded eBay item gives its set the countries that it ships to', async (t) => {
  const detail = replaceTitle(readSample('ebay/recorded/item-us-ships-2020.json'));
  const summary = { ...detail, estimatedAvailabilities: undefined, shipToLocations: undefined };
  const [set] = await ingestReplay(t, [[summary]], detail);
  assert.ok(set.shipsTo.includes('GB'));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { US_SEARCHES } from '../../marketplaces/ebay/searches.js';
import { ebayFixture } from '../marketplaces/fixtures/ebay.js';
import { assertListingShape } from '../marketplaces/support/listingSchema.js';
import { createJsonHandler } from '../marketplaces/support/localServer.js';
import { createContext, startAdapter } from '../marketplaces/support/startAdapter.js';
import {
  fetchSampleDetail,
  fetchSampleListings,
  listSamplePaths,
  readSample,
} from './support/marketplaceSamples.js';

function getPictureId(imageUrl) {
  return imageUrl.split('/').at(-2);
}

function getExpectedShipsTo(summary, siteCountry) {
  if (summary.shippingOptions) {
    return [siteCountry];
  }
  return summary.pickupOptions ? [] : null;
}

function assertMatchesItem(listing, item) {
  const amount = item.currentBidPrice ?? item.price;
  assertListingShape(listing);
  assert.equal(listing.title, item.title.trim().replace(/\s+/g, ' '));
  assert.equal(listing.externalUrl, item.itemWebUrl.split('?')[0]);
  assert.equal(listing.priceCents, Math.round((amount.convertedFromValue ?? amount.value) * 100));
  assert.equal(listing.currency, amount.convertedFromCurrency ?? amount.currency);
  assert.equal(listing.auctionEndsAt, item.itemEndDate ?? null);
  assert.equal(listing.bidCount, item.bidCount ?? null);

  const imageUrls = [item.image, ...(item.additionalImages ?? [])].map((image) => image.imageUrl);
  assert.equal(getPictureId(listing.thumbnailUrl), getPictureId(imageUrls[0]));
  assert.deepEqual(new Set(listing.photos.map(getPictureId)), new Set(imageUrls.map(getPictureId)));

  const { country, city = null, postalCode = '' } = item.itemLocation;
  assert.equal(listing.location.country, country);
  assert.equal(listing.location.city, city);
  assert.equal(
    listing.location.postalCode,
    /\w/.test(postalCode) ? postalCode.replace(' ', '') : null,
  );
}

for (const samplePath of listSamplePaths('ebay', /^(search|summaries)-/)) {
  test(`${samplePath} parses to the fields of each summary`, async (t) => {
    const body = { ...readSample(samplePath), next: undefined };
    const siteCountry = samplePath.includes('-gb-') ? 'GB' : 'US';
    const environment = { EBAY_MARKETPLACE_ID: `EBAY_${siteCountry}` };

    const { listings } = await fetchSampleListings(t, ebayFixture, body, environment);

    assert.equal(listings.length, body.itemSummaries.length);
    body.itemSummaries.forEach((summary, index) => {
      assert.equal(listings[index].externalId, summary.itemId.replace(/\d+$/, '0'));
      assertMatchesItem(listings[index], summary);
      assert.deepEqual(listings[index].shipsTo, getExpectedShipsTo(summary, siteCountry));
    });
  });
}

for (const samplePath of listSamplePaths('ebay', /^item-/)) {
  test(`${samplePath} parses to the fields of a live item`, async (t) => {
    const detail = await fetchSampleDetail(t, ebayFixture, samplePath);
    assertMatchesItem(detail, readSample(samplePath));
    assert.equal(detail.state, 'live');
  });
}

for (const fileName of ['item-gb-ships-and-pickup', 'item-us-ships-2020']) {
  test(`${fileName} ships to its included countries only`, async (t) => {
    const { shipsTo } = await fetchSampleDetail(t, ebayFixture, `ebay/recorded/${fileName}.json`);
    const reachedCountries = ['GB', 'IR', 'US'].filter((country) => shipsTo.includes(country));
    assert.deepEqual(reachedCountries, ['GB', 'US']);
  });
}

test('the recorded pickup-only item ships nowhere despite its shipToLocations', async (t) => {
  const samplePath = 'ebay/excerpts/item-gb-2026-pickup-only.json';
  assert.deepEqual((await fetchSampleDetail(t, ebayFixture, samplePath)).shipsTo, []);
});

test('the recorded token authorizes a search', async (t) => {
  const tokenBody = readSample('ebay/recorded/token-200.json');
  const handler = createJsonHandler(ebayFixture.buildPage([]));
  const { adapter, requests } = await startAdapter(t, { ...ebayFixture, tokenBody }, handler);
  await adapter.fetchListings(createContext());
  assert.equal(requests[0].headers.authorization, `Bearer ${tokenBody.access_token}`);
});

test('the recorded token refusal fails with its reason', async (t) => {
  const handler = createJsonHandler(readSample('ebay/recorded/token-401.json'), 401);
  const { adapter } = await startAdapter(t, { ...ebayFixture, tokenPath: null }, handler);
  await assert.rejects(adapter.fetchListings(createContext()), /HTTP 401: invalid_client/);
});

for (const statusCode of [429, 200]) {
  test(`the recorded quota error fails the fetch under HTTP ${statusCode}`, async (t) => {
    const handler = createJsonHandler(readSample('ebay/excerpts/error-429.json'), statusCode);
    const { adapter } = await startAdapter(t, ebayFixture, handler);
    await assert.rejects(adapter.fetchListings(createContext()), { apiCode: '2001' });
  });
}

test('every default search uses a recorded leaf category', () => {
  const { leaves } = readSample('ebay/excerpts/categories-us-tree-134.json');
  const leafIds = leaves.map((leaf) => leaf.id);
  assert.ok(US_SEARCHES.every(({ categoryId }) => leafIds.includes(categoryId)));
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeListing } from '../../marketplaces/reverb/normalize.js';
import { reverbFixture } from '../marketplaces/fixtures/reverb.js';
import { assertListingShape } from '../marketplaces/support/listingSchema.js';
import {
  fetchSampleDetail,
  fetchSampleListings,
  listSamplePaths,
  readSample,
} from './support/marketplaceSamples.js';

function assertMatchesItem(listing, item) {
  assertListingShape(listing);
  assert.equal(listing.title, item.title.trim().replace(/\s+/g, ' '));
  assert.equal(listing.externalUrl, item._links.web.href);
  assert.equal(listing.priceCents, Math.round(item.buyer_price.amount * 100));
  assert.equal(listing.currency, 'CAD');
  assert.equal(
    listing.sellerCurrency,
    item.listing_currency === 'CAD' ? undefined : item.listing_currency,
  );
  assert.deepEqual(
    listing.photos,
    item.photos.map((photo) => photo._links.full.href),
  );
  assert.equal(listing.listedAt, new Date(item.published_at).toISOString());

  const regionCodes = item.shipping.rates.map((rate) => rate.region_code);
  assert.equal(listing.shipsTo.length === 0, regionCodes.length === 0);
  assert.equal(listing.shipsTo.includes('*'), regionCodes.includes('XX'));
  assert.equal(
    listing.shipsTo.some((code) => code === 'US' || code === '*'),
    regionCodes.some((code) => /^(US|US_CON|US_AK|US_HI|NORTH_AMERICA|XX)$/.test(code)),
  );
}

for (const samplePath of listSamplePaths('reverb', /^search-/)) {
  const body = { ...readSample(samplePath), _links: {} };

  test(`${samplePath} parses to the fields of each result`, async (t) => {
    const { listings } = await fetchSampleListings(t, reverbFixture, body);
    assert.deepEqual(
      listings.map((listing) => listing.externalId),
      body.listings.map((item) => String(item.id)),
    );
    listings.forEach((listing, index) => assertMatchesItem(listing, body.listings[index]));
  });

  test(`${samplePath} alone is complete only if it holds every match`, async (t) => {
    const { complete } = await fetchSampleListings(t, reverbFixture, body);
    assert.equal(complete, body.total === body.listings.length);
  });
}

for (const [fileName, expectedState, expectedLocation] of [
  ['listing-live-us', 'live', { country: 'US', city: 'Spring Hill', region: 'TN' }],
  ['listing-live-us-ships-and-pickup', 'live', { country: 'US', city: 'Woodmere', region: 'NY' }],
  ['listing-live-fr', 'live', { country: 'FR', city: 'Palaiseau', region: 'J' }],
  ['listing-sold', 'sold', { country: 'US', city: 'Camarillo', region: 'CA' }],
  ['listing-ended', 'ended', { country: 'CA', city: 'Mont St-Hilaire', region: 'QC' }],
]) {
  const samplePath = `reverb/recorded/${fileName}.json`;

  test(`${samplePath} parses to its fields, location and state`, async (t) => {
    const detail = await fetchSampleDetail(t, reverbFixture, samplePath);
    assertMatchesItem(detail, readSample(samplePath));
    assert.deepEqual(detail.location, expectedLocation);
    assert.equal(detail.state, expectedState);
  });
}

test('the recorded listing on sale has its sale price and its domestic shipping cost', () => {
  const item = listSamplePaths('reverb', /^search-/)
    .flatMap((samplePath) => readSample(samplePath).listings)
    .find(({ id }) => id === 94389752);
  const { priceCents, shippingCents } = normalizeListing(item);
  assert.deepEqual([priceCents, shippingCents], [454597, 9944]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gsaFixture } from '../marketplaces/fixtures/gsa.js';
import { assertListingShape } from '../marketplaces/support/listingSchema.js';
import { fetchSampleListings, readSample } from './support/marketplaceSamples.js';

const body = readSample('gsa/excerpts/active-auctions-2026-10.json');

test('the recorded GSA lots parse to their fields', async (t) => {
  const { listings } = await fetchSampleListings(t, gsaFixture, body);

  assert.equal(listings.length, body.Results.length);
  body.Results.forEach((lot, index) => {
    const listing = listings[index];
    assertListingShape(listing);
    assert.equal(listing.externalId, `${lot.saleNo}-${lot.lotNo}`);
    assert.equal(listing.externalUrl, lot.itemDescURL);
    assert.equal(listing.title, lot.itemName.replace(/\s+/g, ' '));
    assert.equal(listing.priceCents, lot.highBidAmount && lot.highBidAmount * 100);
    assert.deepEqual(listing.photos, [lot.imageURL]);
    assert.equal(listing.location.postalCode, lot.propertyZip);
    assert.equal(listing.location.region, lot.propertyState);
    // Every recorded lot ends in October, when Pacific time is UTC-7.
    assert.equal(
      listing.auctionEndsAt,
      new Date(`${lot.aucEndDt}T23:59:59.999-07:00`).toISOString(),
    );
  });
});

test('the contact details in the recorded GSA lots are dropped', async (t) => {
  const contactPattern = /@|\d{3}-\d{3}-\d{4}/;
  assert.match(JSON.stringify(body), contactPattern);
  assert.doesNotMatch(
    JSON.stringify(await fetchSampleListings(t, gsaFixture, body)),
    contactPattern,
  );
});

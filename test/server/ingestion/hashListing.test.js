import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hashListing } from '../../../server/src/ingestion/hashListing.js';
import { buildListing } from '../../support/fixedMarketplace.js';

test('equal listings have the same hash', () => {
  const listing = buildListing();
  assert.equal(hashListing(structuredClone(listing)), hashListing(listing));
});

for (const [description, first, second] of [
  ['a nested value', { location: { city: 'Salem' } }, { location: { city: 'Bend' } }],
  ['a nested key', { location: { city: 'Berlin' } }, { location: { region: 'Berlin' } }],
  ['unknown and pickup-only shipping', { shipsTo: null }, { shipsTo: [] }],
  ['the order of photos', { photos: ['a', 'b'] }, { photos: ['b', 'a'] }],
  ['the boundary of two values', { photos: ['ab', 'c'] }, { photos: ['a', 'bc'] }],
  ['Date values', { auctionEndsAt: new Date(1) }, { auctionEndsAt: new Date(2) }],
]) {
  test(`the hash distinguishes ${description}`, () => {
    assert.notEqual(hashListing(first), hashListing(second));
  });
}

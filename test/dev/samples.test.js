import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import sharp from 'sharp';
import { listSampleListings } from '../../dev/samples/listings.js';
import { DESIGNS } from '../../dev/samples/photos/designs.js';
import { renderPhoto } from '../../dev/samples/photos/renderPhoto.js';
import { ROOMS } from '../../dev/samples/photos/rooms.js';
import { STAND_IN_NAMES } from '../../dev/standInMarketplace.js';

const DATES = ['2027-01-08', '2027-02-08', '2031-07-19'];

function listAllListings(now) {
  return STAND_IN_NAMES.flatMap((name) => listSampleListings(name, now, JSON.stringify));
}

for (const date of DATES) {
  const now = new Date(date);

  test(`on ${date} there are a few hundred distinct listings`, () => {
    assert.ok(new Set(listAllListings(now).map((listing) => listing.externalId)).size >= 300);
  });

  test(`on ${date} some listings are less than a day old`, () => {
    const ages = listAllListings(now).map((listing) => now - new Date(listing.listedAt));
    assert.ok(ages.filter((ageMs) => ageMs >= 0 && ageMs < DAY_MS).length >= 10);
  });

  test(`on ${date} a date-only auction ends with the Pacific day`, () => {
    const [{ auctionEndsAt }] = listSampleListings('gsa', now, JSON.stringify);
    const time = new Date(auctionEndsAt).toLocaleTimeString('en-GB', {
      timeZone: 'America/Los_Angeles',
    });
    assert.equal(time, '23:59:59');
  });
}

test('only the price and bids of a listing change over time', () => {
  const now = new Date(DATES[0]);
  const omitPrice = ({ priceCents, bidCount, ...fields }) => fields;
  const [listing] = listAllListings(now).sort((a, b) => b.listedAt.localeCompare(a.listedAt));
  const laterListing = listAllListings(new Date(now.getTime() + 60 * HOUR_MS)).find(
    ({ externalId }) => externalId === listing.externalId,
  );
  assert.deepEqual(omitPrice(laterListing), omitPrice(listing));
});

const designNames = Object.keys(DESIGNS);

Object.keys(ROOMS).forEach((room, index) => {
  const design = designNames[index % designNames.length];

  test(`a photo of design "${design}" in room "${room}" is not blank`, async () => {
    const { entropy } = await sharp(
      await renderPhoto({ design, room, brand: 'Sony', seed: index }, 160),
    ).stats();
    assert.ok(entropy > 5, `entropy=${entropy}`);
  });
});

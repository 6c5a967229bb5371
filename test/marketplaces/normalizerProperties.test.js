import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COUNTRY_CODES } from '@scanline-scout/common/countries.js';
import fc from 'fast-check';
import { normalizeItem } from '../../marketplaces/ebay/normalize.js';
import { normalizeLot } from '../../marketplaces/gsa/normalize.js';
import { normalizeListing } from '../../marketplaces/reverb/normalize.js';
import { findCrossPostIds } from '../../marketplaces/trashnothing/crossPosts.js';
import { normalizePost } from '../../marketplaces/trashnothing/normalize.js';
import { buildEbayAuction, buildEbayItem } from './fixtures/ebay.js';
import { buildGsaLot } from './fixtures/gsa.js';
import { buildReverbItem } from './fixtures/reverb.js';
import { buildTrashNothingPost } from './fixtures/trashNothing.js';
import { assertListingShape } from './support/listingSchema.js';

const RUN_OPTIONS = { seed: 1, numRuns: 500 };
const jsonValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, null, '', ' ', 0, -1, 1e21, [null], { toString: 0, valueOf: 0 }),
);

function listPaths(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

function replaceAtPath(item, path, replacement) {
  const copy = structuredClone(item);
  const parent = path.slice(0, -1).reduce((value, key) => value[key], copy);
  parent[path.at(-1)] = replacement;
  return copy;
}

function buildEbayDetail(includedCodes, excludedCodes) {
  const buildRegion = (regionId) => ({ regionType: 'COUNTRY', regionId, regionName: 'Country' });
  return buildEbayItem({
    estimatedAvailabilities: [{ deliveryOptions: ['SHIP_TO_HOME'] }],
    shipToLocations: {
      regionIncluded: includedCodes.map(buildRegion),
      regionExcluded: excludedCodes.map(buildRegion),
    },
  });
}

const normalizeEbayItem = (item) => normalizeItem(item, 'US');
const reverbLocation = { locality: 'Austin', region: 'TX', country_code: 'US' };

for (const [description, normalize, validItem] of [
  ['a Reverb listing', normalizeListing, buildReverbItem({ location: reverbLocation })],
  ['an eBay auction', normalizeEbayItem, buildEbayAuction()],
  ['an eBay detail', normalizeEbayItem, buildEbayDetail(['US', undefined], ['CA'])],
  ['a GSA lot', normalizeLot, buildGsaLot()],
  ['a Trash Nothing post', (post) => normalizePost(post, 'US', 0), buildTrashNothingPost()],
]) {
  test(`${description} with any value in any field normalizes to the listing shape`, () => {
    const paths = fc.constantFrom(...listPaths(validItem));
    const property = fc.property(paths, jsonValues, (path, value) => {
      assertListingShape(normalize(replaceAtPath(validItem, path, value)));
    });
    fc.assert(property, { ...RUN_OPTIONS, numRuns: 1500 });
  });

  test(`${description} keeps its id whichever other field is malformed`, () => {
    const idKeys = ['id', 'itemId', 'saleNo', 'lotNo', 'post_id'];
    const paths = fc.constantFrom(...listPaths(validItem).filter(([key]) => !idKeys.includes(key)));
    const expectedId = normalize(validItem).externalId;
    const property = fc.property(paths, jsonValues, (path, value) => {
      assert.equal(normalize(replaceAtPath(validItem, path, value)).externalId, expectedId);
    });
    fc.assert(property, RUN_OPTIONS);
  });
}

const centAmounts = fc.integer({ min: 1, max: 100_000_000 });

test('an eBay decimal string converts to exact cents', () => {
  const property = fc.property(centAmounts, (cents) => {
    const price = { value: (cents / 100).toFixed(2), currency: 'USD' };
    assert.equal(normalizeEbayItem(buildEbayItem({ price })).priceCents, cents);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a GSA dollar number converts to exact cents', () => {
  const property = fc.property(centAmounts, (cents) => {
    assert.equal(normalizeLot(buildGsaLot({ highBidAmount: cents / 100 })).priceCents, cents);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('a GSA lot ends on the last millisecond of its date in Pacific time', () => {
  const dayFormatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Los_Angeles',
    day: 'numeric',
  });
  const dates = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
  const property = fc.property(dates, (date) => {
    const lot = buildGsaLot({ aucEndDt: date.toISOString().slice(0, 10) });
    const endMs = Date.parse(normalizeLot(lot).auctionEndsAt);
    assert.equal(Number(dayFormatter.format(endMs)), date.getUTCDate());
    assert.notEqual(Number(dayFormatter.format(endMs + 1)), date.getUTCDate());
  });
  fc.assert(property, RUN_OPTIONS);
});

test('an eBay item that ships is never pickup only and reaches no excluded country', () => {
  const countryLists = fc.subarray(COUNTRY_CODES.slice(0, 6));
  const property = fc.property(countryLists, countryLists, (includedCodes, excludedCodes) => {
    const { shipsTo } = normalizeEbayItem(buildEbayDetail(includedCodes, excludedCodes));
    assert.notDeepEqual(shipsTo, []);
    assert.ok(excludedCodes.every((code) => !shipsTo?.includes(code)));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('the kept copy of a cross-posted offer does not depend on result order', () => {
  const postIdLists = fc.array(fc.integer({ min: 1, max: 1000 }), { minLength: 1 });
  const property = fc.property(postIdLists, (postIds) => {
    const crossPostIds = findCrossPostIds(
      postIds.map((postId) => buildTrashNothingPost({ post_id: postId })),
    );
    const keptIds = [...new Set(postIds)].filter((postId) => !crossPostIds.has(String(postId)));
    assert.deepEqual(keptIds, [Math.min(...postIds)]);
  });
  fc.assert(property, RUN_OPTIONS);
});

import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { calculateDistanceMi, wrapLongitude } from '@scanline-scout/common/distance.js';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { SCAN_TYPES } from '@scanline-scout/common/enums.js';
import { convertToUsdCents } from '@scanline-scout/common/exchangeRates.js';
import { FILTERS, MAX_RESULT_COUNT, SORTS } from '@scanline-scout/common/schemas/filters.js';
import fc from 'fast-check';
import { logFind } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';
import { fetchWholeFeed } from './feedPages.js';

// The reference filters and sorts the sets of the unfiltered Feed. There are more of them than the
// Feed counts, so each of its ways to find a page is used.

const START_MS = Date.parse('2027-01-08T12:00:00Z');
const LISTING_COUNT_PER_MARKETPLACE = 650;
const FIND_COUNT = 5;
// Adak, Alaska lies 140 miles from the antimeridian.
const POSTAL_CODES = ['60614', '99546'];
const BERLIN = { country: 'DE', lat: 52.52, lng: 13.41 };
const MARKETPLACES = ['ebay', 'reverb'];
const TITLES = [
  'Sony Trinitron CRT TV',
  'Sony KV-27S42 CRT TV',
  'Sony KV-32HS510 CRT TV for parts',
  'Sony PVM-20M2U broadcast CRT monitor',
  'Sony PVM-14L5 broadcast CRT monitor, not working',
  'Dell 17" VGA CRT computer monitor',
  'Zenith 20 inch CRT TV, tested',
  'Zenith CRT TV with component input',
];

const valueArbitraries = {
  query: fc.constantFrom('crt', 'moni', '-sony'),
  radiusMi: fc.oneof(fc.noBias(fc.integer({ min: 5, max: 500 })), fc.constant('any')),
  shipsToMe: fc.boolean(),
  sizeMin: fc.constantFrom(14, 17, 20),
  sizeMax: fc.constantFrom(20, 27),
  inputs: fc.subarray(['component', 'S-VIDEO', 'VGA']),
  scanTypes: fc.subarray(SCAN_TYPES),
  includeUnknown: fc.constant(true),
  priceMin: fc.constantFrom(0, 50, 100),
  priceMax: fc.constantFrom(100, 150, 300),
  currency: fc.constantFrom('USD', 'CAD', 'EUR'),
  types: fc.subarray(['tv', 'broadcast', 'computer']),
  brands: fc.subarray(['Sony', 'Dell', 'Zenith']),
  modelId: fc.nat(2).map((index) => modelIds[index]),
  source: fc.constantFrom('marketplace', 'marketplace', 'community'),
  marketplaces: fc.subarray(MARKETPLACES),
  availableOnly: fc.constant(true),
  excludeForParts: fc.constant(true),
};
const originArbitrary = fc.constantFrom(
  ...POSTAL_CODES.map((postalCode) => ({ country: 'US', postalCode })),
  BERLIN,
);
const filtersArbitrary = fc
  .tuple(
    originArbitrary,
    fc.record(valueArbitraries),
    fc.shuffledSubarray(Object.keys(valueArbitraries), { minLength: 1, maxLength: 6 }),
    fc.constantFrom(...Object.keys(SORTS)),
  )
  .map(([origin, values, names, sort]) => ({
    ...origin,
    radiusMi: 500,
    ...Object.fromEntries(names.map((name) => [name, values[name]])),
    sort,
  }));
const viewportArbitrary = fc.constantFrom(
  { west: -180, south: -85, east: 180, north: 85 },
  { west: 176, south: 48, east: -174, north: 56 },
  { west: -91, south: 39, east: -84, north: 44 },
);

let server;
let sets;
let modelIds;
const centroids = {};

function generateListings(seed) {
  // Coarse values make many sets tie in each order.
  const offset = fc.noBias(fc.integer({ min: -14, max: 14 })).map((value) => value / 2 + 0.013);
  const hoursFromStart = (min, max) =>
    fc
      .noBias(fc.integer({ min, max }))
      .map((hours) => new Date(START_MS + hours * HOUR_MS).toISOString());
  const listingArbitrary = fc.record({
    center: fc.constantFrom(...Object.values(centroids), BERLIN),
    latOffset: offset,
    lngOffset: offset,
    title: fc.constantFrom(...TITLES),
    priceCents: fc.option(fc.noBias(fc.nat(16)).map((step) => step * 2500)),
    currency: fc.constantFrom('USD', 'USD', 'CAD', 'EUR', 'JPY'),
    shipsTo: fc.constantFrom(null, [], ['US'], ['DE'], ['*']),
    listedAt: hoursFromStart(-100, -1),
    auctionEndsAt: fc.option(hoursFromStart(1, 30), { freq: 2 }),
  });
  return fc
    .sample(listingArbitrary, { seed, numRuns: LISTING_COUNT_PER_MARKETPLACE })
    .map(({ center: { country, lat, lng }, latOffset, lngOffset, ...listing }, index) => ({
      ...listing,
      location:
        index % 25 === 0
          ? { country }
          : { country, lat: lat + latOffset, lng: wrapLongitude(lng + lngOffset) },
    }));
}

before(async () => {
  server = await startTestServer({ frozenAt: new Date(START_MS).toISOString() });
  for (const postalCode of POSTAL_CODES) {
    centroids[postalCode] = (await server.guest.get('/places/postal-code', { postalCode })).body;
  }
  for (const [seed, marketplace] of MARKETPLACES.entries()) {
    await server.addListings(generateListings(seed), marketplace);
  }
  const user = await server.signUp();
  for (const title of TITLES.slice(0, FIND_COUNT)) {
    await logFind(user, { title });
  }
  await server.advanceClock(5 * HOUR_MS);

  sets = (await fetchWholeFeed(server.guest, {})).items;
  assert.equal(sets.length, LISTING_COUNT_PER_MARKETPLACE * MARKETPLACES.length + FIND_COUNT);
  modelIds = [...new Set(sets.map((set) => set.modelId).filter(Boolean))].toSorted();
});
after(() => server.close());

function isAvailable(set) {
  return set.endedAt === null;
}

function getDistanceMi(set, filters) {
  return set.lat === null
    ? null
    : calculateDistanceMi(centroids[filters.postalCode] ?? filters, set);
}

function isInRange(value, min = 0, max = Infinity) {
  return value !== null && value >= min && value <= max;
}

function isAllowedBy(list = [], ...values) {
  const lowercaseValues = values.map((value) => value?.toLowerCase());
  return list.length === 0 || list.some((item) => lowercaseValues.includes(item.toLowerCase()));
}

function matchesPrice(set, { priceMin, priceMax, country, currency }) {
  const convertBound = (units) =>
    units && convertToUsdCents(units * 100, currency ?? { US: 'USD', DE: 'EUR' }[country]);
  const usdCents = convertToUsdCents(set.priceCents, set.currency);
  return (
    (priceMin ?? priceMax) === undefined ||
    isInRange(usdCents, convertBound(priceMin), convertBound(priceMax))
  );
}

function matchesFacts(set, { sizeMin, sizeMax, inputs, scanTypes, includeUnknown }) {
  const hasSize = !(sizeMin ?? sizeMax) || isInRange(set.screenSizeIn, sizeMin, sizeMax);
  return [
    [hasSize, set.screenSizeIn],
    [isAllowedBy(inputs, ...(set.inputs ?? [])), set.inputs],
    [isAllowedBy(scanTypes, set.scanType), set.scanType],
  ].every(([isMatch, fact]) => isMatch || (includeUnknown && fact === null));
}

function matchesFilters(set, filters) {
  const { query = '', radiusMi, shipsToMe, country } = filters;
  const isShipped = shipsToMe && [country, '*'].includes(set.shipsTo?.[0]);
  return (
    (radiusMi === 'any' || isInRange(getDistanceMi(set, filters), 0, radiusMi) || isShipped) &&
    matchesPrice(set, filters) &&
    matchesFacts(set, filters) &&
    isAllowedBy(filters.brands, set.brand) &&
    isAllowedBy(filters.types, set.type) &&
    isAllowedBy(filters.marketplaces, set.marketplace) &&
    [undefined, set.modelId].includes(filters.modelId) &&
    [undefined, set.source].includes(filters.source) &&
    (!filters.availableOnly || isAvailable(set)) &&
    (!filters.excludeForParts || set.condition !== 'for_parts') &&
    set.title.toLowerCase().includes(query.replace('-', '')) !== query.startsWith('-')
  );
}

const SORT_VALUE_GETTERS = {
  newest: () => null,
  nearest: getDistanceMi,
  cheapest: (set) => convertToUsdCents(set.priceCents, set.currency),
  ending: (set) => set.auctionEndsAt && Date.parse(set.auctionEndsAt),
};

function listExpectedSets(filters) {
  const getSortValue = (set) =>
    (isAvailable(set) ? SORT_VALUE_GETTERS[filters.sort](set, filters) : null) ?? Number.MAX_VALUE;
  return sets
    .filter((set) => matchesFilters(set, filters))
    .sort(
      (first, second) =>
        getSortValue(first) - getSortValue(second) ||
        Date.parse(second.listedAt) - Date.parse(first.listedAt) ||
        second.id - first.id,
    );
}

function getIds(items) {
  return items.map((item) => item.id);
}

async function assertFeedEqualsReference(filters) {
  const expectedSets = listExpectedSets(filters);
  const possibleCount = listExpectedSets({ ...filters, includeUnknown: true }).length;
  const { items, totalCount, unknownCount } = await fetchWholeFeed(server.guest, filters);
  assert.deepEqual(getIds(items), getIds(expectedSets));
  assert.equal(totalCount, Math.min(expectedSets.length, MAX_RESULT_COUNT));
  assert.equal(unknownCount, Math.min(possibleCount - expectedSets.length, MAX_RESULT_COUNT));
}

test('every declared filter is generated here', () => {
  const missingFilters = Object.keys(FILTERS).filter(
    (name) => !Object.keys(FILTERS[name].fields).some((field) => field in valueArbitraries),
  );
  assert.deepEqual(missingFilters, []);
});

test('all pages and both counts of the Feed equal the reference, for any filters', async () => {
  await fc.assert(fc.asyncProperty(filtersArbitrary, assertFeedEqualsReference), {
    seed: 11,
    numRuns: 120,
  });
});

for (const sort of Object.keys(SORTS)) {
  test(`all pages of every set equal the reference, ${sort} first`, () =>
    assertFeedEqualsReference({ ...BERLIN, radiusMi: 'any', sort }));

  test(`all pages of a common word equal the reference, ${sort} first`, () =>
    assertFeedEqualsReference({ ...BERLIN, radiusMi: 'any', query: 'crt', sort }));

  test(`all pages of a common word and another filter equal the reference, ${sort} first`, () =>
    assertFeedEqualsReference({
      ...BERLIN,
      radiusMi: 'any',
      query: '-dell',
      source: 'marketplace',
      sort,
    }));
}

test('nearest first works from a place that is far from every set', () =>
  assertFeedEqualsReference({ lat: -41.29, lng: 174.78, radiusMi: 'any', sort: 'nearest' }));

test('a radius reaches across the antimeridian', async () => {
  const { items } = await fetchWholeFeed(server.guest, { postalCode: '99546', radiusMi: 400 });
  assert.deepEqual(new Set(items.map((set) => Math.sign(set.lng))), new Set([-1, 1]));
});

function isInViewport({ lat, lng }, { west, south, east, north }) {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && isInRange(lat, south, north);
}

test('the clusters of the Map hold exactly the sets that the reference finds', async () => {
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, viewportArbitrary, async (filters, viewport) => {
      const { body } = await server.guest.get('/map', { ...filters, ...viewport });
      const clusteredSets = [];
      for (const cluster of body.clusters) {
        const { items } = await fetchWholeFeed(server.guest, { ...filters, cluster: cluster.id });
        const visibleSets = items.filter((set) => isInViewport(set, viewport));
        assert.equal(cluster.count, visibleSets.length);
        clusteredSets.push(...visibleSets);
      }
      const expectedSets = listExpectedSets(filters).filter((set) => isInViewport(set, viewport));
      assert.deepEqual(getIds(clusteredSets).toSorted(), getIds(expectedSets).toSorted());
    }),
    { seed: 12, numRuns: 40 },
  );
});

test('ending soonest equals the reference when few auctions are left among many sets', async () => {
  await server.advanceClock(19 * HOUR_MS);
  sets = (await fetchWholeFeed(server.guest, {})).items;

  await assertFeedEqualsReference({ radiusMi: 'any', sort: 'ending' });
});

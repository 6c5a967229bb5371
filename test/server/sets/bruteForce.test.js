import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { calculateDistanceMi, wrapLongitude } from '@scanline-scout/common/distance.js';
import fc from 'fast-check';
import { startTestServer } from '../../support/testServer.js';

// Adak, Alaska lies 140 miles from the antimeridian.
const POSTAL_CODES = ['60614', '99546'];
const MARKETPLACES = ['ebay', 'reverb'];
const PRODUCTS = [
  { title: 'Sony Trinitron CRT TV', brand: 'Sony', type: 'tv' },
  { title: 'Sony PVM broadcast CRT monitor', brand: 'Sony', type: 'broadcast' },
  { title: 'Dell VGA CRT computer monitor', brand: 'Dell', type: 'computer' },
];

const filtersArbitrary = fc.record(
  {
    postalCode: fc.constantFrom(...POSTAL_CODES),
    radiusMi: fc.noBias(fc.integer({ min: 5, max: 500 })),
    shipsToMe: fc.boolean(),
    brands: fc.subarray(['Sony', 'Dell']),
    types: fc.subarray(['tv', 'broadcast', 'computer']),
    marketplaces: fc.subarray(MARKETPLACES),
    priceMax: fc.constantFrom('', 150, 300),
    query: fc.constantFrom('', 'crt', 'moni'),
  },
  { noNullPrototype: true },
);
const viewportArbitrary = fc.constantFrom(
  { west: -180, south: -85, east: 180, north: 85 },
  { west: 176, south: 48, east: -174, north: 56 },
  { west: -91, south: 39, east: -84, north: 44 },
);

let server;
const origins = {};
const sets = [];

function generateListings(marketplace, seed) {
  const offset = fc.noBias(fc.integer({ min: -7000, max: 7000 })).map((value) => value / 1000);
  const listingArbitrary = fc.record({
    origin: fc.constantFrom(...Object.values(origins)),
    latOffset: offset,
    lngOffset: offset,
    product: fc.constantFrom(...PRODUCTS),
    priceCents: fc.option(fc.nat(40000)),
    shipsTo: fc.constantFrom(null, [], ['US'], ['DE'], ['*']),
  });
  return fc
    .sample(listingArbitrary, { seed, numRuns: 300 })
    .map(({ origin, latOffset, lngOffset, product, ...listing }) => ({
      ...listing,
      ...product,
      marketplace,
      location: {
        country: 'US',
        lat: origin.lat + latOffset,
        lng: wrapLongitude(origin.lng + lngOffset),
      },
    }));
}

before(async () => {
  server = await startTestServer();
  for (const postalCode of POSTAL_CODES) {
    origins[postalCode] = (await server.guest.get('/places/postal-code', { postalCode })).body;
  }
  for (const [seed, marketplace] of MARKETPLACES.entries()) {
    const listings = generateListings(marketplace, seed);
    const setIds = await server.addListings(listings, marketplace);
    sets.push(...listings.map((listing, index) => ({ ...listing, id: setIds[index] })));
  }
});
after(() => server.close());

function matchesFilters(set, filters) {
  const isAllowedBy = (list, value) => list.length === 0 || list.includes(value);
  const isInRadius =
    calculateDistanceMi(origins[filters.postalCode], set.location) <= filters.radiusMi;
  const isShipped = filters.shipsToMe && ['US', '*'].includes(set.shipsTo?.[0]);
  return (
    (isInRadius || isShipped) &&
    isAllowedBy(filters.brands, set.brand) &&
    isAllowedBy(filters.types, set.type) &&
    isAllowedBy(filters.marketplaces, set.marketplace) &&
    (filters.priceMax === '' ||
      (set.priceCents !== null && set.priceCents <= filters.priceMax * 100)) &&
    set.title.toLowerCase().includes(filters.query)
  );
}

function isInViewport({ location: { lat, lng } }, { west, south, east, north }) {
  const isInLongitudeRange = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInLongitudeRange && lat >= south && lat <= north;
}

function getSortedIds(items) {
  return items.map((item) => item.id).toSorted();
}

async function fetchAllPages(query) {
  const items = [];
  let page = '';
  while (page !== null) {
    const { body } = await server.guest.get('/sets', { ...query, page });
    items.push(...body.items);
    page = body.nextPage;
  }
  return items;
}

test('paging through the Feed gives each set that brute force finds, once', async () => {
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, async (filters) => {
      const expectedSets = sets.filter((set) => matchesFilters(set, filters));
      assert.deepEqual(getSortedIds(await fetchAllPages(filters)), getSortedIds(expectedSets));
    }),
    { seed: 11, numRuns: 120 },
  );
});

test('a radius reaches across the antimeridian', async () => {
  const items = await fetchAllPages({ postalCode: '99546', radiusMi: 400 });
  assert.deepEqual(new Set(items.map((set) => Math.sign(set.lng))), new Set([-1, 1]));
});

test('the clusters of the Map hold exactly the sets that brute force finds', async () => {
  await fc.assert(
    fc.asyncProperty(filtersArbitrary, viewportArbitrary, async (filters, viewport) => {
      const { body } = await server.guest.get('/map', { ...filters, ...viewport });
      const clusteredSets = [];
      for (const cluster of body.clusters) {
        const cellSets = await fetchAllPages({ ...filters, cluster: cluster.id });
        const visibleSets = cellSets.filter((set) => isInViewport({ location: set }, viewport));
        assert.equal(cluster.count, visibleSets.length);
        clusteredSets.push(...visibleSets);
      }
      const expectedSets = sets.filter(
        (set) => matchesFilters(set, filters) && isInViewport(set, viewport),
      );
      assert.deepEqual(getSortedIds(clusteredSets), getSortedIds(expectedSets));
    }),
    { seed: 12, numRuns: 50 },
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeLot } from '../../marketplaces/gsa/normalize.js';
import { buildGsaLot, gsaFixture } from './fixtures/gsa.js';
import {
  createJsonHandler,
  createRedirectHandler,
  startLocalServer,
} from './support/localServer.js';
import { createContext, startAdapter } from './support/startAdapter.js';

async function fetchListingsFromBody(t, body) {
  const { adapter } = await startAdapter(t, gsaFixture, createJsonHandler(body));
  return adapter.fetchListings(createContext());
}

test('a lot normalizes to a listing at the property address', () => {
  assert.deepEqual(normalizeLot(buildGsaLot()), {
    externalId: '9-9-TEST-26-001-001',
    externalUrl: 'https://gsa.example/auctions/preview/1',
    title: 'Sony PVM-20L5 monitor',
    priceCents: 8010,
    currency: 'USD',
    photos: ['https://images.example/lot.jpg'],
    location: { country: 'US', postalCode: '04106', city: 'South Portland', region: 'ME' },
    shipsTo: [],
    auctionEndsAt: '2026-07-16T06:59:59.999Z',
    endsOnDateOnly: true,
    bidCount: null,
  });
});

test('the redirect to the download host is followed without the key', async (t) => {
  const fileServer = await startLocalServer(t, createJsonHandler({ Results: [buildGsaLot()] }));
  const fileUrl = `${fileServer.origin}/lots.json?signature=a%2Fb`;
  const { adapter, requests } = await startAdapter(t, gsaFixture, createRedirectHandler(fileUrl));

  const { listings } = await adapter.fetchListings(createContext());

  assert.equal(listings.length, 1);
  assert.equal(requests[0].headers['x-api-key'], 'gsa-test-key');
  assert.equal(fileServer.requests[0].headers['x-api-key'], undefined);
  assert.equal(fileServer.requests[0].url.href, fileUrl);
});

test('an empty Results array fails the fetch', async (t) => {
  await assert.rejects(fetchListingsFromBody(t, { Results: [] }), { code: 'invalid_response' });
});

test('a lot in preview is omitted', async (t) => {
  const Results = [buildGsaLot({ auctionStatus: 'Preview' })];
  assert.deepEqual((await fetchListingsFromBody(t, { Results })).listings, []);
});

for (const highBidAmount of [null, 0]) {
  test(`a highBidAmount of ${highBidAmount} is no price and no bids`, () => {
    const { priceCents, bidCount } = normalizeLot(buildGsaLot({ highBidAmount }));
    assert.deepEqual({ priceCents, bidCount }, { priceCents: null, bidCount: 0 });
  });
}

for (const [description, aucEndDt, expectedEnd] of [
  ['before daylight saving time starts', '2026-03-07', '2026-03-08T07:59:59.999Z'],
  ['that daylight saving time starts', '2026-03-08', '2026-03-09T06:59:59.999Z'],
  ['before daylight saving time ends', '2026-10-31', '2026-11-01T06:59:59.999Z'],
  ['that daylight saving time ends', '2026-11-01', '2026-11-02T07:59:59.999Z'],
]) {
  test(`a lot ends at Pacific midnight on the day ${description}`, () => {
    assert.equal(normalizeLot(buildGsaLot({ aucEndDt })).auctionEndsAt, expectedEnd);
  });
}

test('a lot with a malformed end date keeps only its id', () => {
  const listing = normalizeLot(buildGsaLot({ aucEndDt: 'TBD' }));
  assert.deepEqual(listing, { externalId: '9-9-TEST-26-001-001' });
});

for (const propertyZip of ['04106null', '04106-1234', '041061234']) {
  test(`the ZIP code ${propertyZip} becomes 04106`, () => {
    assert.equal(normalizeLot(buildGsaLot({ propertyZip })).location.postalCode, '04106');
  });
}

test('a CRT that only lotInfo mentions is named in the title', () => {
  const lot = buildGsaLot({ itemName: 'Monitors', lotInfo: '<li>Type:&nbsp;<b>CRT</b></li>' });
  assert.equal(normalizeLot(lot).title, 'Monitors (CRT)');
});

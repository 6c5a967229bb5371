import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const NEW_SET_CANDIDATE = { previousPriceCents: null };

/** Runs one cycle per entry of `versions`, each of which overrides the same listing. */
async function ingestVersions(scenario, versions) {
  const listing = buildListing();
  for (const overrides of versions) {
    await scenario.runCycle([{ ...listing, ...overrides }]);
  }
  return listing;
}

test('a price difference adds a price_changed event', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [
    { priceCents: 30000, currency: 'JPY' },
    { priceCents: 25000, currency: 'JPY' },
  ]);
  assert.deepEqual((await scenario.readSet(listing)).events[0].data, {
    marketplace: scenario.adapter.name,
    fromCents: 30000,
    toCents: 25000,
    currency: 'JPY',
    isBid: false,
  });
});

test('a change of another field adds no event', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [{}, { shipsTo: ['US'] }]);
  assert.deepEqual(await scenario.readEventKinds(listing), ['listed']);
});

for (const [description, versions, expectedCents] of [
  ['a drop is marked', [{}, { priceCents: 9000 }], 12000],
  [
    'a drop stays marked after another change',
    [{}, { priceCents: 9000 }, { priceCents: 9000, shipsTo: ['US'] }],
    12000,
  ],
  ['a rise clears the drop', [{}, { priceCents: 9000 }, { priceCents: 9500 }], null],
  ['a removed price is no drop', [{}, { priceCents: null }], null],
  [
    'a lower amount in another currency is no drop',
    [{}, { priceCents: 9000, currency: 'GBP' }],
    null,
  ],
]) {
  test(description, async () => {
    const scenario = createScenario();
    const listing = await ingestVersions(scenario, versions);
    assert.equal((await scenario.readSet(listing)).previousPriceCents, expectedCents);
  });
}

const CONVERTED_VERSIONS = [
  { priceCents: 11000, sellerCurrency: 'EUR' },
  { priceCents: 10800, sellerCurrency: 'EUR' },
];

function createConvertingScenario(detailPrices) {
  return createScenario({
    getDetail: (_externalId, { sellerCurrency }) => ({
      state: 'live',
      priceCents: detailPrices.shift(),
      currency: sellerCurrency,
    }),
  });
}

test('an exchange rate move is no price change', async () => {
  const scenario = createConvertingScenario([10000, 10000]);
  const listing = await ingestVersions(scenario, CONVERTED_VERSIONS);
  assert.deepEqual(await scenario.readEventKinds(listing), ['listed']);
});

test("a change behind a conversion is recorded in the seller's currency", async () => {
  const scenario = createConvertingScenario([10000, 9800]);
  const listing = await ingestVersions(scenario, CONVERTED_VERSIONS);
  const { fromCents, toCents, currency } = (await scenario.readSet(listing)).events[0].data;
  assert.deepEqual([fromCents, toCents, currency], [10000, 9800, 'EUR']);
});

test("a conversion does not replace the seller's amount", async () => {
  const scenario = createConvertingScenario([10000, null]);
  const listing = await ingestVersions(scenario, CONVERTED_VERSIONS);
  const { priceCents, currency } = await scenario.readSet(listing);
  assert.deepEqual([priceCents, currency], [10000, 'EUR']);
});

test("a conversion is shown until the seller's amount is known", async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, CONVERTED_VERSIONS);
  const { priceCents, previousPriceCents } = await scenario.readSet(listing);
  assert.deepEqual([priceCents, previousPriceCents], [10800, null]);
});

test("learning the seller's amount late is no price change", async () => {
  const scenario = createConvertingScenario([null, 10000]);
  const listing = await ingestVersions(scenario, CONVERTED_VERSIONS);
  assert.deepEqual(await scenario.readEventKinds(listing), ['listed']);
});

test('a new listing and each drop are queued for alerts once', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [
    {},
    { priceCents: 9000 },
    { priceCents: 9000, title: 'Sony CRT TV' },
    { priceCents: 9500 },
  ]);
  assert.deepEqual(await scenario.readAlertCandidates(listing), [
    NEW_SET_CANDIDATE,
    { previousPriceCents: 12000 },
  ]);
});

test('a retracted bid is not queued for alerts', async () => {
  const scenario = createScenario();
  const auctionEndsAt = scenario.getTime(DAY_MS);
  const listing = await ingestVersions(scenario, [
    { auctionEndsAt },
    { auctionEndsAt, priceCents: 9000 },
  ]);
  assert.deepEqual(await scenario.readAlertCandidates(listing), [NEW_SET_CANDIDATE]);
});

test('a listing that arrives ended is not queued for alerts', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [{ auctionEndsAt: scenario.getTime(-HOUR_MS) }]);
  assert.deepEqual(await scenario.readAlertCandidates(listing), []);
});

test('a revival is not queued for alerts, even at a lower price', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [{}, { state: 'ended' }, { priceCents: 9000 }]);
  assert.deepEqual(await scenario.readAlertCandidates(listing), [NEW_SET_CANDIDATE]);
});

test('a listing whose place arrives a cycle later is queued for alerts again', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [{ location: null }, {}]);
  assert.deepEqual(await scenario.readAlertCandidates(listing), [
    NEW_SET_CANDIDATE,
    NEW_SET_CANDIDATE,
  ]);
});

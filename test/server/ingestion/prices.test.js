import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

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
  const { listingId, ...data } = (await scenario.readSet(listing)).events[0].data;
  assert.deepEqual(data, {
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

test('a new listing and each price change are queued once', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [
    {},
    {},
    { priceCents: 9000 },
    { priceCents: 9000 },
  ]);
  assert.deepEqual(await scenario.readQueuedChanges(listing), ['new', 12000]);
});

test("a converted shipping cost is not shown beside the seller's own price", async () => {
  const scenario = createConvertingScenario([10000]);
  const listing = await ingestVersions(scenario, [
    { ...CONVERTED_VERSIONS[0], shipsTo: ['*'], shippingCents: 5500 },
  ]);
  assert.equal((await scenario.readSet(listing)).shippingCents, null);
});

test('a shipping cost that the seller removes becomes unknown', async () => {
  const scenario = createScenario();
  const listing = await ingestVersions(scenario, [
    { shipsTo: ['US'], shippingCents: 14500 },
    { shipsTo: ['US'] },
  ]);
  assert.equal((await scenario.readSet(listing)).shippingCents, null);
});

test('a detail that does not give the shipping cost keeps that of the search', async () => {
  const scenario = createScenario({ getDetail: () => ({ state: 'live', currency: 'USD' }) });
  const listing = await ingestVersions(scenario, [{ shipsTo: ['US'], shippingCents: 14500 }]);
  assert.equal((await scenario.readSet(listing)).shippingCents, 14500);
});

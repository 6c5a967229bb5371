import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import fc from 'fast-check';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

async function ingestSet(overrides) {
  const scenario = createScenario();
  const listing = buildListing(overrides);
  await scenario.runCycle([listing]);
  return scenario.readSet(listing);
}

test('a listing with only the required fields reaches the Feed', async () => {
  const scenario = createScenario();
  const { externalUrl, shipsTo, ...listing } = buildListing();
  await scenario.runCycle([listing]);
  const [set] = await scenario.readFeed();
  assert.deepEqual(
    [set.title, set.priceCents, set.locality, set.externalUrl, set.shipsTo],
    [listing.title, 12000, 'Chicago, IL', null, null],
  );
});

test('a title gives the brand, type and model', async () => {
  const { brand, type, modelNumber } = await ingestSet({ title: 'Sony PVM-20M2U monitor' });
  assert.deepEqual([brand, type, modelNumber], ['Sony', 'broadcast', 'PVM-20M2U']);
});

for (const [description, overrides, expectedReason] of [
  ['no id', { externalId: null }, 'invalid_id'],
  ['an oversized id', { externalId: 'x'.repeat(5000) }, 'invalid_id'],
  ['no title', { title: ' ' }, 'unreadable'],
  ['a price above the limit', { priceCents: 100_000_001 }, 'invalid_price'],
  ['a negative price', { priceCents: -1 }, 'invalid_price'],
  ['a fractional price', { priceCents: 19.99 }, 'invalid_price'],
  ['a price with no currency', { currency: 'dollars' }, 'invalid_currency'],
  ['a script link', { externalUrl: 'javascript:alert(1)' }, 'invalid_url'],
  ['an unreadable end time', { auctionEndsAt: 'soon' }, 'invalid_end_time'],
  ['the title of a remote', { title: 'Remote for Sony KV-27FS120' }, 'part_or_accessory'],
]) {
  test(`a listing with ${description} is rejected, and the rest go in`, async () => {
    const scenario = createScenario();
    await scenario.runCycle([buildListing(overrides), buildListing()]);
    const { newCount, rejections } = await scenario.readSummary();
    assert.deepEqual(
      { newCount, rejections },
      { newCount: 1, rejections: { [expectedReason]: 1 } },
    );
  });
}

test('a repeated id is stored once and counted', async () => {
  const scenario = createScenario();
  const listing = buildListing();
  await scenario.runCycle([listing, { ...listing, priceCents: 1 }]);
  assert.equal((await scenario.readSet(listing)).priceCents, listing.priceCents);
  assert.deepEqual((await scenario.readSummary()).rejections, { duplicate_id: 1 });
});

const HTTP_PHOTO = 'http://photos.example/1.jpg';
const HTTPS_PHOTO = 'https://photos.example/2.jpg';

for (const [description, fieldName, value, expectedValue] of [
  ['NUL is removed from a title', 'title', 'Sony\0 CRT TV', 'Sony CRT TV'],
  ['half an emoji is removed from a title', 'title', 'Sony CRT TV 📺\ud83d', 'Sony CRT TV 📺'],
  [
    'a long title is cut between characters',
    'title',
    `CRT TV ${'📺'.repeat(200)}`,
    `CRT TV ${'📺'.repeat(96)}`,
  ],
  ['an http link is kept', 'externalUrl', 'http://shop.example/1', 'http://shop.example/1'],
  [
    'only http and https photos are kept',
    'photos',
    [HTTP_PHOTO, 'data:,x', 7, HTTPS_PHOTO],
    [HTTP_PHOTO, HTTPS_PHOTO],
  ],
  ['the highest price is kept', 'priceCents', 100_000_000, 100_000_000],
  ['a free listing has the price 0', 'priceCents', 0, 0],
  ['a missing price stays unknown', 'priceCents', undefined, null],
  ['a shipping cost is kept', 'shippingCents', 14500, 14500],
  ['free shipping is kept', 'shippingCents', 0, 0],
  ['a missing shipping cost is unknown, not free', 'shippingCents', undefined, null],
  ['an invalid shipping cost is unknown', 'shippingCents', '0', null],
  ['a condition is kept', 'condition', 'for_parts', 'for_parts'],
  ['an unknown condition is dropped', 'condition', 'mint', null],
  ['a currency is uppercased', 'currency', 'eur', 'EUR'],
  ['unreadable shipping is unknown, not pickup only', 'shipsTo', ['Mars'], null],
  ['worldwide shipping is kept', 'shipsTo', ['us', '*'], ['*']],
]) {
  test(description, async () => {
    const set = await ingestSet({ shipsTo: ['US'], [fieldName]: value });
    assert.deepEqual(set[fieldName], expectedValue);
  });
}

test('cleaned fields are counted by name', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing({ title: 'CRT\0 TV', photos: ['file:///photo.jpg'] })]);
  assert.deepEqual((await scenario.readSummary()).cleanings, { title: 1, photos: 1 });
});

test('a listing time in the future becomes the time of the run', async () => {
  const scenario = createScenario();
  const listing = buildListing({ listedAt: scenario.getTime(DAY_MS) });
  await scenario.runCycle([listing]);
  assert.equal((await scenario.readSet(listing)).listedAt, scenario.getTime());
});

test('a postal code places an ambiguous town', async () => {
  const set = await ingestSet({
    location: { country: 'US', city: 'Portland', postalCode: '04101' },
  });
  assert.equal(set.locality, 'Portland, ME');
});

test('a masked postal code gives an approximate place', async () => {
  const set = await ingestSet({ location: { country: 'US', postalCode: '956**' } });
  assert.equal(set.isLocationApproximate, true);
});

for (const location of [
  null,
  { country: 'US', city: 'Portland' },
  { country: 'US', lat: 0, lng: 0 },
]) {
  test(`the location ${JSON.stringify(location)} gives no position`, async () => {
    const { lat, lng } = await ingestSet({ location });
    assert.deepEqual([lat, lng], [null, null]);
  });
}

test('no value in any field fails a run', async () => {
  const scenario = createScenario();
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.string({ unit: 'binary' }),
    fc.double(),
    fc.constantFrom(undefined, '\0', '\ud83d', "'\\:*", '0000-01-01', '+275760-09-13', 2 ** 31),
  );
  const buildRecordArbitrary = (names) =>
    fc.dictionary(fc.constantFrom(...names), valueArbitrary, { maxKeys: 2 });
  const optionalNames = [
    'thumbnailUrl',
    'bidCount',
    'listedAt',
    'state',
    'sellerCurrency',
    'shippingCents',
    'condition',
    'variationId',
    'originListedAt',
    'isRepost',
  ];
  const overridesArbitrary = fc
    .tuple(
      fc.string({ unit: 'binary' }),
      buildRecordArbitrary(['country', 'postalCode', 'city', 'region', 'lat', 'lng']),
      buildRecordArbitrary([...Object.keys(buildListing()), ...optionalNames]),
    )
    .map(([text, location, fields]) => ({
      title: `CRT TV ${text}`,
      location: { country: 'US', ...location },
      ...fields,
    }));
  const listings = Array.from({ length: 600 }, () => buildListing());

  for (const seed of [1, 2, 3]) {
    const samples = fc.sample(overridesArbitrary, { seed, numRuns: listings.length });
    await scenario.runCycle([
      null,
      7,
      ...listings.map((listing, index) => ({ ...listing, ...samples[index] })),
    ]);
  }
  const runs = await scenario.readRuns();
  assert.deepEqual(
    runs.map((run) => run.error),
    [null, null, null],
  );
});

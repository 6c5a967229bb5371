import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const PHOTOS = ['https://photos.example/front.jpg'];
const OTHER_PHOTOS = ['https://photos.example/other.jpg'];

async function ingestOriginal(scenarioOptions) {
  const scenario = createScenario(scenarioOptions);
  const original = buildListing({ photos: PHOTOS, listedAt: scenario.getTime(-DAY_MS) });
  await scenario.runCycle([original]);
  return { scenario, original, relist: buildListing({ photos: PHOTOS }) };
}

async function isSameSet(scenario, first, second) {
  return (await scenario.findSetId(first)) === (await scenario.findSetId(second));
}

test('a relist continues the history of its ended listing', async () => {
  const { scenario, original, relist } = await ingestOriginal();
  await scenario.runCycle([{ ...original, state: 'ended' }]);
  await scenario.runCycle([relist]);
  assert.deepEqual(await scenario.readEventKinds(original), ['listed', 'ended', 'listed']);
});

test('a relist of an absent listing replaces it in the Feed', async () => {
  const { scenario, relist } = await ingestOriginal();
  await scenario.runCycle([{ ...relist, priceCents: 15000 }]);
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => [set.status, set.externalUrl, set.priceCents]),
    [['active', relist.externalUrl, 15000]],
  );
});

test('a relist follows the ending in the history, whatever time the marketplace gives it', async () => {
  const { scenario, original, relist } = await ingestOriginal();
  await scenario.runCycle([{ ...relist, listedAt: scenario.getTime(MINUTE_MS) }]);
  assert.deepEqual(await scenario.readEventKinds(original), ['listed', 'ended', 'listed']);
});

test('a relist is not queued as a new set', async () => {
  const { scenario, relist } = await ingestOriginal();
  await scenario.runCycle([relist]);
  assert.deepEqual(await scenario.readQueuedChanges(relist), ['new', relist.priceCents]);
});

for (const [description, overrides] of [
  ['another photo', { photos: OTHER_PHOTOS }],
  ['no photo', { photos: [] }],
  ['another title', { title: 'Sony Trinitron 20" CRT TV' }],
  ['another place', { location: { country: 'US', postalCode: '10009' } }],
]) {
  test(`a look-alike with ${description} is a new set`, async () => {
    const { scenario, original, relist } = await ingestOriginal();
    await scenario.runCycle([{ ...relist, ...overrides }]);
    assert.equal(await isSameSet(scenario, original, relist), false);
  });
}

for (const [dayCount, isContinued] of [
  [59, true],
  [61, false],
]) {
  test(`${dayCount} days after an ending, a relist continues the set: ${isContinued}`, async () => {
    const { scenario, original, relist } = await ingestOriginal();
    await scenario.runCycle([{ ...original, state: 'ended' }]);
    scenario.clock.advanceBy(dayCount * DAY_MS);
    await scenario.runCycle([relist]);
    assert.equal(await isSameSet(scenario, original, relist), isContinued);
  });
}

test('two listings that are live at once stay two sets', async () => {
  const { scenario, original, relist } = await ingestOriginal();
  await scenario.runCycle([original, relist]);
  assert.equal(await isSameSet(scenario, original, relist), false);
});

test('two copies of an ended listing are two sets', async () => {
  const { scenario, relist } = await ingestOriginal();
  const twin = buildListing({ photos: PHOTOS });
  await scenario.runCycle([relist, twin]);
  assert.equal(await isSameSet(scenario, relist, twin), false);
});

test('a copy of a live relist is a new set', async () => {
  const { scenario, relist } = await ingestOriginal();
  const twin = buildListing({ photos: PHOTOS });
  await scenario.runCycle([relist]);
  await scenario.runCycle([relist, twin]);
  assert.equal(await isSameSet(scenario, relist, twin), false);
});

test('a relist gets its own set when the original turns out to be live', async () => {
  const { scenario, original, relist } = await ingestOriginal();
  await scenario.runCycle([relist]);
  await scenario.runCycle([original, relist]);
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => [set.externalId, set.status]),
    [relist, original].map((listing) => [listing.externalId, 'active']),
  );
});

for (const [description, overrides] of [
  ['a new photo', { photos: OTHER_PHOTOS }],
  ['a new title', { title: 'Sony Trinitron CRT TV, price lowered' }],
]) {
  test(`a relist with ${description} continues the set by its origin time`, async () => {
    const { scenario, original, relist } = await ingestOriginal();
    await scenario.runCappedCycle([{ ...relist, ...overrides, originListedAt: original.listedAt }]);
    assert.equal(await isSameSet(scenario, original, relist), true);
  });
}

test('a repost continues the set without a photo', async () => {
  const { scenario, original, relist } = await ingestOriginal();
  await scenario.runCycle([{ ...relist, photos: [], isRepost: true }]);
  assert.equal(await isSameSet(scenario, original, relist), true);
});

for (const [state, isContinued] of [
  ['ended', true],
  ['live', false],
]) {
  test(`before a sweep has missed the original, a lookup that finds it ${state} decides`, async () => {
    let originalState = 'live';
    const { scenario, original, relist } = await ingestOriginal({
      getDetail: () => ({ state: originalState }),
    });
    originalState = state;
    await scenario.runCappedCycle([relist]);
    assert.equal(await isSameSet(scenario, original, relist), isContinued);
  });
}

test('a relist follows an ending that a lookup reports in the same cycle', async () => {
  const { scenario, original, relist } = await ingestOriginal({
    getDetail: () => ({ state: 'ended' }),
  });
  await scenario.runCycle([relist]);
  assert.deepEqual(await scenario.readEventKinds(original), ['listed', 'ended', 'listed']);
});

/** Stores a dealer's two sets, which were listed at one time under one title. */
async function ingestBulkListings(scenarioOptions) {
  const scenario = createScenario(scenarioOptions);
  const listedAt = scenario.getTime(-DAY_MS);
  const originals = [PHOTOS, OTHER_PHOTOS].map((photos) => buildListing({ photos, listedAt }));
  await scenario.runCycle(originals);
  const buildRelist = (photos) => buildListing({ photos, originListedAt: listedAt });
  return { scenario, originals, buildRelist };
}

test('relists with one title and origin time each continue the set with their photo', async () => {
  const { scenario, originals, buildRelist } = await ingestBulkListings();
  const relists = originals.map(({ photos }) => buildRelist(photos));
  await scenario.runCycle(relists);
  assert.deepEqual(
    await Promise.all(relists.map(scenario.findSetId)),
    await Promise.all(originals.map(scenario.findSetId)),
  );
});

test('a relist does not end a live set that shares only its title and origin time', async () => {
  const { scenario, buildRelist } = await ingestBulkListings({
    getDetail: () => ({ state: 'live' }),
  });
  scenario.setRequestLimit(2);
  await scenario.runCappedCycle([buildRelist(['https://photos.example/third.jpg'])]);
  assert.equal((await scenario.readFeed()).length, 3);
});

test('a relist continues a finished auction that a lagging search returns beside it', async () => {
  const scenario = createScenario();
  const auction = buildListing({ photos: PHOTOS, auctionEndsAt: scenario.getTime(44 * MINUTE_MS) });
  const relist = buildListing({ photos: PHOTOS });
  await scenario.runCycle([auction]);
  await scenario.runCappedCycle([]);
  await scenario.advanceTo(auction.auctionEndsAt);
  await scenario.runCycle([auction, relist]);
  assert.equal(await isSameSet(scenario, auction, relist), true);
});

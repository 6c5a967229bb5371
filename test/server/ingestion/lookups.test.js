import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const LIVE_DETAIL = {
  state: 'live',
  photos: ['https://photos.example/1.jpg', 'https://photos.example/2.jpg'],
  location: { country: 'US', city: 'Portland', region: 'ME' },
  shipsTo: ['CA', 'US'],
};

/** Ingests `listingCount` listings. Every lookup answers with the current `answer.detail`. */
async function ingestListings({ listingCount = 1, requestLimit, auctionDurationMs } = {}) {
  const answer = { detail: LIVE_DETAIL };
  const scenario = createScenario({ requestLimit, getDetail: () => answer.detail });
  const auctionEndsAt = auctionDurationMs ? scenario.getTime(auctionDurationMs) : null;
  const listings = Array.from({ length: listingCount }, () => buildListing({ auctionEndsAt }));
  await scenario.runCycle(listings);
  return { scenario, answer, listings, listing: listings[0] };
}

function listExternalIds(listings) {
  return listings.map((listing) => listing.externalId);
}

function throwError(properties) {
  throw Object.assign(new Error('Lookup failed'), properties);
}

test('only CRT sets are looked up', async () => {
  const scenario = createScenario({ getDetail: () => LIVE_DETAIL });
  const listing = buildListing();
  await scenario.runCycle([buildListing({ title: 'Remote for Sony KV-27FS120' }), listing]);
  assert.deepEqual(scenario.lookedUpIds, [listing.externalId]);
});

test('of stored listings, only the changed one is looked up again', async () => {
  const { scenario, listings } = await ingestListings({ listingCount: 2 });
  await scenario.runCycle([listings[0], { ...listings[1], priceCents: 1 }]);
  assert.deepEqual(scenario.lookedUpIds.slice(2), [listings[1].externalId]);
});

test('a cycle makes no more lookups than its budget', async () => {
  const { scenario } = await ingestListings({ listingCount: 5, requestLimit: 2 });
  assert.equal((await scenario.readSummary()).lookupCount, 2);
});

test('later cycles look up the backlog, each listing once', async () => {
  const { scenario, listings } = await ingestListings({ listingCount: 5, requestLimit: 2 });
  await scenario.runCycle(listings);
  await scenario.runCycle(listings);
  await scenario.runCycle(listings);
  assert.deepEqual(scenario.lookedUpIds, listExternalIds(listings));
});

test('a detail from the backlog updates its set', async () => {
  const { scenario, listings } = await ingestListings({ listingCount: 2, requestLimit: 1 });
  await scenario.runCycle(listings);
  const { photos, locality, shipsTo } = await scenario.readSet(listings[1]);
  assert.deepEqual(
    [photos, locality, shipsTo],
    [LIVE_DETAIL.photos, 'Portland, ME', LIVE_DETAIL.shipsTo],
  );
});

test('a later search does not overwrite the fields of a detail', async () => {
  const { scenario, listing } = await ingestListings();
  scenario.adapter.fetchDetail = () => throwError();
  await scenario.runCycle([{ ...listing, priceCents: 1, photos: [LIVE_DETAIL.photos[0]] }]);
  const { priceCents, photos, locality, shipsTo } = await scenario.readSet(listing);
  assert.deepEqual(
    [priceCents, photos, locality, shipsTo],
    [1, LIVE_DETAIL.photos, 'Portland, ME', LIVE_DETAIL.shipsTo],
  );
});

test('a search updates the fields that no detail has given', async () => {
  const scenario = createScenario({ getDetail: () => ({ state: 'live' }) });
  const listing = buildListing();
  await scenario.runCycle([listing]);
  await scenario.runCycle([{ ...listing, photos: LIVE_DETAIL.photos }]);
  assert.deepEqual((await scenario.readSet(listing)).photos, LIVE_DETAIL.photos);
});

test('an invalid price in a detail is ignored', async () => {
  const scenario = createScenario({
    getDetail: () => ({ state: 'live', priceCents: 1e12, currency: 'USD' }),
  });
  const listing = buildListing();
  await scenario.runCycle([listing]);
  assert.equal((await scenario.readSet(listing)).priceCents, listing.priceCents);
});

test('a failed lookup moves to the end of the backlog', async () => {
  const scenario = createScenario({ requestLimit: 1, getDetail: () => throwError() });
  const listings = [buildListing(), buildListing()];
  await scenario.runCycle(listings);
  await scenario.runCycle(listings);
  await scenario.runCycle(listings);
  assert.deepEqual(scenario.lookedUpIds, listExternalIds([...listings, listings[0]]));
});

test('a 429 stops the lookups of the cycle', async () => {
  const scenario = createScenario({ getDetail: () => throwError({ statusCode: 429 }) });
  await scenario.runCycle([buildListing(), buildListing()]);
  const { lookupCount, newCount } = await scenario.readSummary();
  assert.deepEqual({ lookupCount, newCount }, { lookupCount: 1, newCount: 2 });
});

test('a detail that is not found does not end a listing that the search returns', async () => {
  const scenario = createScenario({ getDetail: () => ({ state: 'ended' }) });
  const listing = buildListing();
  await scenario.runCycle([listing]);
  await scenario.runCycle([listing]);
  assert.equal(await scenario.readStatus(listing), 'active');
});

test('a sold listing that a lagging search still returns stays sold', async () => {
  const scenario = createScenario({ getDetail: () => ({ state: 'sold' }) });
  const listing = buildListing();
  await scenario.runCycle([listing]);
  await scenario.runCycle([listing]);
  assert.equal(await scenario.readStatus(listing), 'sold');
});

for (const [state, expectedEventKinds] of [
  ['sold', ['listed', 'sold']],
  ['ended', ['listed', 'ended']],
  ['live', ['listed']],
]) {
  test(`the answer "${state}" for an absent listing gives the events ${expectedEventKinds}`, async () => {
    const { scenario, answer, listing } = await ingestListings();
    answer.detail = { state };
    await scenario.runCycle([]);
    await scenario.runCycle([]);
    assert.deepEqual(await scenario.readEventKinds(listing), expectedEventKinds);
  });
}

for (const state of ['ended', 'sold']) {
  test(`a listing that a lookup found ${state} is active again when it returns unchanged`, async () => {
    const { scenario, answer, listing } = await ingestListings();
    answer.detail = { state };
    await scenario.runCycle([]);
    answer.detail = LIVE_DETAIL;
    await scenario.runCycle([listing]);
    assert.deepEqual(await scenario.readEventKinds(listing), ['listed']);
  });
}

test('a listing that left the searches takes its new title from a lookup', async () => {
  const { scenario, answer, listing } = await ingestListings();
  answer.detail = { state: 'live', title: 'Toshiba 14AF43 Tube TV' };
  await scenario.runCycle([]);
  assert.equal((await scenario.readSet(listing)).title, answer.detail.title);
});

test('an ending is looked up once, at the first miss', async () => {
  const { scenario, answer } = await ingestListings();
  answer.detail = { state: 'ended' };
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  const runs = await scenario.readRuns();
  assert.deepEqual(
    runs.slice(1).map((run) => run.summary.lookupCount),
    [1, 0, 0],
  );
});

test('an absent listing is looked up before new ones', async () => {
  const { scenario, listing } = await ingestListings({ requestLimit: 1 });
  await scenario.runCycle([buildListing(), buildListing()]);
  assert.deepEqual(scenario.lookedUpIds.slice(1), [listing.externalId]);
});

test('a listing ends at its second miss when the lookup fails', async () => {
  const { scenario, listing } = await ingestListings();
  scenario.adapter.fetchDetail = () => throwError();
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  assert.equal(await scenario.readStatus(listing), 'ended');
});

test('an ending beyond the budget is looked up in the next cycle', async () => {
  const { scenario, answer } = await ingestListings({ listingCount: 2, requestLimit: 2 });
  answer.detail = { state: 'sold' };
  scenario.setRequestLimit(1);
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => set.status),
    ['sold', 'sold'],
  );
});

test('an auction that turns out sold has its final bid and one ending event', async () => {
  const { scenario, answer, listing } = await ingestListings({ auctionDurationMs: 20 * MINUTE_MS });
  await scenario.advanceTo(listing.auctionEndsAt);
  answer.detail = { state: 'sold', priceCents: 21000, currency: 'USD' };
  await scenario.runCycle([]);
  assert.deepEqual(await scenario.readEventKinds(listing), ['listed', 'price_changed', 'sold']);
});

test('a lookup that reports a later end time revives the auction', async () => {
  const { scenario, answer, listing } = await ingestListings({ auctionDurationMs: 20 * MINUTE_MS });
  await scenario.advanceTo(listing.auctionEndsAt);
  answer.detail = { state: 'live', auctionEndsAt: scenario.getTime(HOUR_MS) };
  await scenario.runCycle([]);
  assert.equal(await scenario.readStatus(listing), 'active');
});

test('under a cap, omitted listings are looked up in rotation, longest unseen first', async () => {
  const { scenario, listings } = await ingestListings({ listingCount: 2 });
  const [recentlySeen, longUnseen] = listings;
  scenario.setRequestLimit(0);
  await scenario.runCappedCycle([recentlySeen]);
  scenario.setRequestLimit(1);
  await scenario.runCappedCycle([]);
  await scenario.runCappedCycle([]);
  await scenario.runCappedCycle([]);
  assert.deepEqual(
    scenario.lookedUpIds.slice(listings.length),
    listExternalIds([longUnseen, recentlySeen, longUnseen]),
  );
});

test('listings end under a permanent cap', async () => {
  const { scenario, answer } = await ingestListings({ listingCount: 2, requestLimit: 1 });
  answer.detail = { state: 'ended' };
  await scenario.runCappedCycle([]);
  await scenario.runCappedCycle([]);
  assert.deepEqual(
    (await scenario.readFeed()).map((set) => set.status),
    ['ended', 'ended'],
  );
});

test('new listings do not starve the lookups of omitted ones', async () => {
  const { scenario, answer, listing } = await ingestListings({ requestLimit: 4 });
  answer.detail = { state: 'ended' };
  await scenario.runCappedCycle(Array.from({ length: 10 }, () => buildListing()));
  assert.equal(await scenario.readStatus(listing), 'ended');
});

test('a lookup that finds an omitted listing live advances lastSeenAt', async () => {
  const { scenario, listing } = await ingestListings();
  await scenario.runCappedCycle([]);
  assert.equal((await scenario.readSet(listing)).lastSeenAt, scenario.getTime());
});

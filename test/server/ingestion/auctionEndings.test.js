import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { runLifecycleJobs, setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

/** Ingests an auction that ends 5 minutes after the cycle, before the next one. */
async function ingestAuction() {
  const scenario = createScenario();
  const auction = buildListing({ auctionEndsAt: scenario.getTime(20 * MINUTE_MS) });
  await scenario.runCycle([auction]);
  return { scenario, auction };
}

test('an auction is live 1 ms before its end time', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt, -1);
  assert.equal(await scenario.readStatus(auction), 'active');
});

test('an auction ends at its end time, between two fetches', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an auction ends while its marketplace fails', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.runFailedCycle();
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an ended auction is in the Feed and on the Map until 1 ms before 24 h have passed', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt, DAY_MS - 1);
  assert.equal((await scenario.readFeed())[0].status, 'ended');
  assert.equal((await scenario.readMapClusters()).length, 1);
});

test('an ended auction leaves the Feed and the Map after exactly 24 h', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt, DAY_MS);
  assert.deepEqual(await scenario.readFeed(), []);
  assert.deepEqual(await scenario.readMapClusters(), []);
});

test('after downtime, the ending and its event have the end time of the auction', async () => {
  const { scenario, auction } = await ingestAuction();
  scenario.adapter.answer = { listings: [] };
  await scenario.advanceTo(auction.auctionEndsAt, 3 * DAY_MS);
  const { endedAt, events } = await scenario.readSet(auction);
  assert.equal(endedAt, auction.auctionEndsAt);
  assert.equal(events[0].at, auction.auctionEndsAt);
});

test('a second miss before the end time is when the auction ended', async () => {
  const scenario = createScenario();
  const auction = buildListing({ auctionEndsAt: scenario.getTime(5 * HOUR_MS) });
  await scenario.runCycle([auction]);
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  const secondMissTime = scenario.getTime();
  await scenario.advanceTo(auction.auctionEndsAt);
  assert.equal((await scenario.readSet(auction)).endedAt, secondMissTime);
});

test('an ended auction that then leaves the search has one ending', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt);
  await scenario.runCycle([]);
  await scenario.runCycle([]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an auction that is returned again with a past end time stays ended', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.runCycle([]);
  await scenario.runCycle([{ ...auction, bidCount: 3 }]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an auction that late bids extend is the same set, active again', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt);
  const setId = await scenario.findSetId(auction);
  await scenario.runCycle([{ ...auction, auctionEndsAt: scenario.getTime(HOUR_MS) }]);
  const feed = await scenario.readFeed();
  assert.deepEqual(
    feed.map(({ id, status, endedAt }) => ({ id, status, endedAt })),
    [{ id: setId, status: 'active', endedAt: null }],
  );
});

test('an extended auction ends once', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt);
  const auctionEndsAt = scenario.getTime(HOUR_MS);
  await scenario.runCycle([{ ...auction, auctionEndsAt }]);
  await scenario.advanceTo(auctionEndsAt);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an extension that is over before the next fetch moves the one ending to its time', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.advanceTo(auction.auctionEndsAt);
  const auctionEndsAt = scenario.getTime(5 * MINUTE_MS);
  await scenario.runCycle([{ ...auction, auctionEndsAt }]);
  const { endedAt, events } = await scenario.readSet(auction);
  const endingTimes = events.filter(({ kind }) => kind === 'ended').map(({ at }) => at);
  assert.equal(endedAt, auctionEndsAt);
  assert.deepEqual(endingTimes, [auctionEndsAt]);
});

test('an auction first seen after its end time is stored as ended', async () => {
  const scenario = createScenario();
  const auction = buildListing({ auctionEndsAt: scenario.getTime(-HOUR_MS) });
  await scenario.runCycle([auction]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an end time before the listing time keeps the history in order', async () => {
  const { scenario, auction } = await ingestAuction();
  await scenario.runCycle([{ ...auction, auctionEndsAt: scenario.getTime(-HOUR_MS) }]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('two servers write one ending', async () => {
  const { scenario, auction } = await ingestAuction();
  scenario.clock.advanceBy(5 * MINUTE_MS);
  await Promise.all([runLifecycleJobs(scenario.services), runLifecycleJobs(scenario.services)]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('an auction that ends while a run is in progress is not revived by it', async () => {
  const { scenario, auction } = await ingestAuction();
  const extendedAuction = { ...auction, auctionEndsAt: scenario.getTime(31 * MINUTE_MS) };
  await scenario.runCycle([extendedAuction]);
  scenario.adapter.fetchDetail = async () => {
    await scenario.advanceTo(extendedAuction.auctionEndsAt);
    return { state: 'live' };
  };
  await scenario.runCycle([{ ...extendedAuction, bidCount: 4 }]);
  assert.deepEqual(await scenario.readEventKinds(auction), ['listed', 'ended']);
});

test('one tick ends more auctions than fit in a batch', async () => {
  const scenario = createScenario();
  const auctionEndsAt = scenario.getTime(20 * MINUTE_MS);
  const auctions = Array.from({ length: 450 }, () => buildListing({ auctionEndsAt }));
  await scenario.runCycle(auctions);
  await scenario.advanceTo(auctionEndsAt);
  await scenario.runCycle(auctions);
  assert.equal((await scenario.readSummary()).liveCount, 0);
});

import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { setUpAlerts } from '../../support/alerts.js';
import { fileReport, flagDuplicate, resolveReport } from '../../support/moderation.js';

// The first ingestion is at 12:15.
const AUCTION = { priceCents: 4500, auctionEndsAt: '2027-01-08T15:15:00Z' };

const alerts = setUpAlerts();
const { changeFirstListing, listPushes } = alerts;
let server;
let user;
beforeEach(() => ({ server, user } = alerts));

async function addFavorite(listing = {}) {
  const [setId] = await server.addListings([listing]);
  await user.put(`/favorites/${setId}`);
  return setId;
}

test("a favorite's price drop is pushed with a link to the set", async () => {
  const setId = await addFavorite();
  await changeFirstListing({ priceCents: 11000 });
  const [{ body, url }] = server.outbox.pushes;
  assert.deepEqual(
    [body, url],
    ['$110 (was $120) · Sony Trinitron CRT TV', `scanlinescout://s/${setId}`],
  );
});

for (const [description, listing, changes] of [
  ['a higher price', {}, { priceCents: 13000 }],
  ['a removed price', {}, { priceCents: null }],
  ['a smaller amount in another currency', {}, { priceCents: 11000, currency: 'GBP' }],
  ['a retracted bid', AUCTION, { priceCents: 1000 }],
]) {
  test(`${description} is no price drop`, async () => {
    await addFavorite(listing);
    await changeFirstListing(changes);
    assert.deepEqual(await alerts.listActivity(), []);
  });
}

test('a drop that also brings a favorite into a search is pushed once', async () => {
  await addFavorite();
  const search = await alerts.saveSearch({ priceMax: 100 });
  await changeFirstListing({ priceCents: 5000 });
  assert.deepEqual(listPushes('title'), ['Price drop on a favorite']);
  assert.equal((await alerts.readSearch(search)).newMatchCount, 1);
});

test('a search pushes the drop of a favorite when price drops are switched off', async () => {
  await addFavorite();
  await alerts.saveSearch({ priceMax: 100 });
  await user.patch('/notifications/settings', { price_drop: false });
  await changeFirstListing({ priceCents: 5000 });
  assert.deepEqual(listPushes('title'), ['Sony: 1 new match']);
});

test('a favorite auction is pushed exactly an hour before it ends', async () => {
  await addFavorite(AUCTION);
  await server.advanceClock(2 * HOUR_MS - 1);
  assert.deepEqual(listPushes('body'), []);
  await server.advanceClock(1);
  assert.deepEqual(listPushes('body'), ['Bid $45, ends in 1h 0m · Sony Trinitron CRT TV']);
});

test('an auction that is extended is pushed once', async () => {
  await addFavorite(AUCTION);
  await server.advanceClock(2 * HOUR_MS);
  await changeFirstListing({ auctionEndsAt: '2027-01-08T16:00:00Z' });
  await server.advanceClock(45 * MINUTE_MS);
  assert.equal(server.outbox.pushes.length, 1);
});

test('an auction with only an end date is pushed on the morning of that day', async () => {
  await addFavorite({ auctionEndsAt: '2027-01-09T07:59:59.999Z', endsOnDateOnly: true });
  await server.advanceClock(HOUR_MS);
  assert.deepEqual(listPushes('body'), []);
  await server.advanceClock(HOUR_MS);
  assert.deepEqual(listPushes('body'), ['Bid $120, ends Jan 8 · Sony Trinitron CRT TV']);
});

test('an auction that ended while no job ran is not pushed', async () => {
  await addFavorite(AUCTION);
  await server.advanceClock(3 * HOUR_MS);
  assert.deepEqual(await alerts.listActivity(), []);
});

test('a hidden favorite notifies nobody', async () => {
  const setId = await addFavorite(AUCTION);
  await resolveReport(await server.signUpModerator(), await fileReport(user, 'set', setId), 'hide');
  await server.advanceClock(2 * HOUR_MS);
  assert.deepEqual(listPushes('body'), []);
});

test('a favorite that was merged into another set still tells of a drop', async () => {
  const [survivingSetId] = await server.addListings([{ title: 'Sony KV CRT TV' }], 'reverb');
  const report = await flagDuplicate(user, await addFavorite(), survivingSetId);
  await resolveReport(await server.signUpModerator(), report, 'merge');
  await changeFirstListing({ priceCents: 9000 });
  assert.deepEqual(listPushes('url'), [`scanlinescout://s/${survivingSetId}`]);
});

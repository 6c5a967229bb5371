import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { runJobs } from '../../../dev/runAllJobs.js';
import { createRandom } from '../../../dev/samples/random.js';
import { alertJobs } from '../../../server/src/alerts/jobs.js';
import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { runWithTableLocked, waitForBlockedWrite } from '../../faults/support/backends.js';
import { setUpAlerts } from '../../support/alerts.js';
import { logFind } from '../../support/finds.js';
import { buildListing } from '../../support/fixedMarketplace.js';

const alerts = setUpAlerts();
const { saveSearch, readSearch, changeFirstListing, listPushes, listActivity } = alerts;
let server;
let user;
beforeEach(() => ({ server, user } = alerts));

async function ingestWithoutMatching() {
  server.marketplaces.ebay.answer.listings.push(buildListing());
  await runJobs(server.services, ingestionJobs);
}

async function listPushedOffers(prices) {
  for (const price of prices) {
    await changeFirstListing({ priceCents: price * 100 });
    await server.advanceClock(6 * HOUR_MS);
  }
  return listPushes('body').map((body) => body.split(' · ')[0]);
}

test('a listing outside the radius is no match', async () => {
  await saveSearch({ postalCode: '80202' });
  await server.addListings([{}]);
  assert.deepEqual(await listActivity(), []);
});

test('a search with alerts off matches nothing', async () => {
  await saveSearch({}, { alertsOn: false });
  await server.addListings([{}]);
  assert.deepEqual(await listActivity(), []);
});

for (const priceCents of [100, null, 50000]) {
  test(`a price that changes from ${priceCents} cents into the range is a match`, async () => {
    await saveSearch({ priceMin: 50, priceMax: 400 });
    await server.addListings([{ priceCents }]);
    assert.deepEqual(await listPushedOffers([250]), ['$250']);
  });
}

test('an offer to ship that brings a set into a search is a match', async () => {
  await saveSearch({ postalCode: '80202', shipsToMe: true });
  await server.addListings([{ shipsTo: [] }]);
  await changeFirstListing({ shipsTo: ['US'] });
  assert.deepEqual(listPushes('title'), ['Sony: 1 new match']);
});

test('a model link that brings a set into a search is a match', async () => {
  const [{ id: modelId }] = (await user.get('/models', { query: 'PVM-20M2U' })).body.items;
  await saveSearch({ modelId });
  const [setId] = await server.addListings([{}]);
  assert.deepEqual(listPushes('title'), []);

  await (await server.signUp()).put(`/sets/${setId}/model`, { modelId });
  await server.advanceClock(0);

  assert.deepEqual(listPushes('title'), ['Sony: 1 new match']);
});

test('a set is pushed again at each fall of a fifth', async () => {
  await saveSearch({ priceMax: 400 });
  await server.addListings([{ priceCents: 55000 }]);
  assert.deepEqual(await listPushedOffers([390, 150, 0]), [
    '$390',
    '$150 (was $390)',
    'Free (was $150)',
  ]);
});

test('a fall counts from the price last told, not from the last price', async () => {
  await saveSearch();
  await server.addListings([{ priceCents: 10000 }]);
  assert.deepEqual(await listPushedOffers([200, 90, 81, 80]), ['$100', '$80 (was $100)']);
});

test('a set that leaves a search and returns at its price is not pushed again', async () => {
  await saveSearch({ priceMax: 400 });
  await server.addListings([{ priceCents: 39900 }]);
  assert.deepEqual(await listPushedOffers([401, 399]), ['$399']);
});

test('a set that met the search before it was saved is no match when its price drops', async () => {
  await server.addListings([{ priceCents: 20000 }]);
  await saveSearch({ priceMax: 200 });
  assert.deepEqual(await listPushedOffers([150]), []);
});

test('a listing that ends and returns is no match, even with availableOnly', async () => {
  await server.addListings([{}, { title: 'JVC CRT TV' }, { title: 'RCA CRT TV' }]);
  await saveSearch({ query: 'sony', availableOnly: true });
  const { listings } = server.marketplaces.ebay.answer;
  const listing = listings.shift();
  await server.advanceClock(15 * MINUTE_MS);
  await server.advanceClock(15 * MINUTE_MS);
  listings.push(listing);
  await server.advanceClock(15 * MINUTE_MS);
  assert.deepEqual(await listActivity(), []);
});

test('a set that was still queued when the search was saved is no match', async () => {
  await ingestWithoutMatching();
  await saveSearch();
  await server.advanceClock(0);
  assert.deepEqual(await listActivity(), []);
});

test("a stranger's find is a match, and one's own and a blocked collector's are not", async () => {
  const [stranger, blockedUser] = [await server.signUp(), await server.signUp()];
  await user.put(`/blocks/${blockedUser.id}`);
  await saveSearch();
  await logFind(user, { title: 'Sony of my own' });
  await logFind(blockedUser, { title: 'Sony of a blocked collector' });
  await logFind(stranger, { title: 'Sony of a stranger' });
  await server.advanceClock(0);
  assert.deepEqual(listPushes('body'), ['Sony of a stranger']);
});

test('a bought set is no match, whether public or private', async () => {
  const owner = await server.signUp();
  await saveSearch({});
  await logFind(owner, { kind: 'bought' });
  await logFind(owner, { kind: 'bought', isPrivate: true });
  await server.advanceClock(0);
  assert.deepEqual(await listActivity(), []);
});

test('a search whose stored values are of another version still matches', async () => {
  await saveSearch();
  await server.database.query(
    "UPDATE saved_searches SET filter_values = NULL, filter_values_version = 'earlier'",
  );
  await server.addListings([{}, { title: 'JVC CRT TV' }]);
  assert.deepEqual(listPushes('title'), ['Sony: 1 new match']);
});

test('a batch that is repeated after a crash records each match once', async () => {
  await saveSearch();
  await ingestWithoutMatching();
  await runWithTableLocked(server.database, 'set_changes', async () => {
    const failure = assert.rejects(runJobs(server.services, alertJobs));
    const { pid } = await waitForBlockedWrite(server.database, 'set_changes');
    await server.database.query('SELECT pg_terminate_backend($1)', [pid]);
    await failure;
  });
  await server.advanceClock(0);
  assert.equal((await listActivity()).length, 1);
});

test('a set that was told and then enters a second search is new in both', async () => {
  const searches = [await saveSearch(), await saveSearch({ priceMax: 110 })];
  await server.addListings([{ priceCents: 12000 }]);
  assert.deepEqual(await listPushedOffers([110]), ['$120']);
  for (const search of searches) {
    assert.equal((await readSearch(search)).newMatchCount, 1);
  }
});

test('a set that leaves one of two searches stays new in the other', async () => {
  const [querySearch, priceSearch] = [await saveSearch(), await saveSearch({ priceMax: 150 })];
  await server.addListings([{ priceCents: 12000 }]);
  await changeFirstListing({ priceCents: 20000 });
  assert.equal((await readSearch(querySearch)).newMatchCount, 1);
  assert.equal((await readSearch(priceSearch)).newMatchCount, 0);
});

test("each of 40 seeded searches matches exactly the Feed's results for its filters", async () => {
  const random = createRandom(20);
  const pickFields = (valuesByName) =>
    Object.fromEntries(
      Object.entries(valuesByName).map(([name, values]) => [name, random.pickItem(values)]),
    );
  const withGaps = (...values) => [...values, ...Array(2 * values.length)];
  const postalCodes = ['60614', '53202', '80202'];
  const searches = [];
  while (searches.length < 40) {
    const filters = pickFields({
      query: withGaps('sony', 'jvc', 'crt -broken'),
      postalCode: withGaps(...postalCodes),
      radiusMi: [25, 100],
      shipsToMe: [true, false],
      priceMax: withGaps(50, 200),
      sizeMin: withGaps(20),
      inputs: withGaps(['S-Video']),
      includeUnknown: [true, false],
      excludeForParts: [true, false],
    });
    searches.push(await saveSearch(filters));
  }
  const listings = Array.from({ length: 30 }, () =>
    pickFields({
      title: ['Sony 27" CRT TV', 'JVC 13" CRT TV S-Video', 'Sony CRT TV broken', 'RCA CRT TV'],
      priceCents: [null, 0, 5000, 15000, 40000],
      currency: ['USD', 'CAD'],
      location: postalCodes.map((postalCode) => ({ postalCode, country: 'US' })),
      shipsTo: [[], ['US']],
    }),
  );
  await server.addListings(listings);

  for (const search of searches) {
    const { newMatchCount } = await readSearch(search);
    const { items } = (await user.get('/sets', search.filters)).body;
    assert.equal(newMatchCount, items.length, JSON.stringify(search.filters));
  }
});

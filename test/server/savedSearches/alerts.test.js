import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { setUpAlerts } from '../../support/alerts.js';
import { fileReport, flagDuplicate, resolveReport } from '../../support/moderation.js';

const alerts = setUpAlerts();
const { saveSearch, readSearch, changeFirstListing, listPushes } = alerts;
let server;
let user;
beforeEach(() => ({ server, user } = alerts));

/** Returns a search whose second match waits for the 6 hours after its first push. */
async function createWaitingMatch(listing = { title: 'Sony WEGA CRT TV' }, filters = undefined) {
  const search = await saveSearch(filters);
  await server.addListings([{}], 'reverb');
  const [setId] = await server.addListings([listing]);
  return { search, setId, searchPath: `/saved-searches/${search.id}` };
}

async function listLaterPushBodies() {
  await server.advanceClock(6 * HOUR_MS);
  return listPushes('body').slice(1);
}

test('a matching listing sends one push that links to the search', async () => {
  const search = await saveSearch();
  await server.addListings([{}, { title: 'JVC CRT TV' }]);
  assert.deepEqual(
    server.outbox.pushes.map(({ title, body, url }) => ({ title, body, url })),
    [
      {
        title: 'Sony: 1 new match',
        body: '$120 · Sony Trinitron CRT TV',
        url: `scanlinescout://saved-searches/${search.id}`,
      },
    ],
  );
});

test('a push lists three matches and counts the rest', async () => {
  await saveSearch();
  await server.addListings([{}, {}, {}, {}, {}]);
  assert.deepEqual(listPushes('body')[0].split('\n').slice(3), ['and 2 more']);
});

for (const [listing, expectedOffer] of [
  [{ priceCents: 99, auctionEndsAt: '2027-01-10T15:15:00Z' }, 'Bid $0.99, ends in 2d 3h'],
  [{ priceCents: 0, auctionEndsAt: '2027-01-08T13:00:00Z' }, 'Open for bids, ends in 45m'],
  [{ auctionEndsAt: '2027-01-13T07:59:59.999Z', endsOnDateOnly: true }, 'Bid $120, ends Jan 12'],
  [{ priceCents: 0 }, 'Free'],
]) {
  test(`a push words an offer as "${expectedOffer}"`, async () => {
    await saveSearch();
    await server.addListings([listing]);
    assert.deepEqual(listPushes('body'), [`${expectedOffer} · Sony Trinitron CRT TV`]);
  });
}

test('a set that matches two searches is pushed once, and is new in both', async () => {
  const searches = [await saveSearch(), await saveSearch({ priceMax: 200 })];
  await server.addListings([{}]);
  assert.deepEqual(await listLaterPushBodies(), []);
  for (const search of searches) {
    assert.equal((await readSearch(search)).newMatchCount, 1);
  }
});

test('a search that is saved twice with one clientId is stored and pushed once', async () => {
  const saveAttempt = () => saveSearch({ query: 'sony' }, { clientId: 'first-search' });
  await Promise.all([saveAttempt(), saveAttempt()]);
  await server.addListings([{}]);
  assert.equal((await user.get('/saved-searches')).body.items.length, 1);
  assert.equal(server.outbox.pushes.length, 1);
});

test('a second match waits until exactly 6 hours after the first push', async () => {
  await createWaitingMatch();
  await server.advanceClock(6 * HOUR_MS - 15 * MINUTE_MS - 1);
  assert.equal(server.outbox.pushes.length, 1);
  await server.advanceClock(1);
  assert.deepEqual(listPushes('body').slice(1), ['$120 · Sony WEGA CRT TV']);
});

test('a waiting match is in Activity at once', async () => {
  const { setId } = await createWaitingMatch();
  const [{ kind, title, setId: notifiedSetId }] = await alerts.listActivity();
  assert.deepEqual([kind, title, notifiedSetId], ['search_match', 'Match for Sony', setId]);
});

test('a waiting match that ends is never pushed', async () => {
  await createWaitingMatch({ title: 'Sony WEGA CRT TV', auctionEndsAt: '2027-01-08T14:00:00Z' });
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('a waiting match whose search was run is never pushed', async () => {
  const { searchPath } = await createWaitingMatch();
  await user.post(`${searchPath}/seen`);
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('a waiting match whose set was opened is neither new nor pushed', async () => {
  const { search, setId } = await createWaitingMatch();
  await user.post('/notifications/read', { setId });
  assert.equal((await readSearch(search)).newMatchCount, 1);
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('a waiting match that a moderator hides is never pushed', async () => {
  const { setId } = await createWaitingMatch();
  await resolveReport(await server.signUpModerator(), await fileReport(user, 'set', setId), 'hide');
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('a waiting match of a deleted search is never pushed', async () => {
  const { searchPath } = await createWaitingMatch();
  await user.delete(searchPath);
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('a waiting match that rises above the range is pushed only once it drops back', async () => {
  await createWaitingMatch({ title: 'Sony WEGA CRT TV', priceCents: 15000 }, { priceMax: 200 });
  await changeFirstListing({ priceCents: 90000 });
  assert.deepEqual(await listLaterPushBodies(), []);
  await changeFirstListing({ priceCents: 18000 });
  assert.deepEqual(listPushes('body').slice(1), ['$180 · Sony WEGA CRT TV']);
});

test('a waiting match follows its set into a merge', async () => {
  const [survivingSetId] = await server.addListings([{ title: 'Sony KV CRT TV' }], 'gsa');
  const { setId } = await createWaitingMatch();
  const report = await flagDuplicate(user, setId, survivingSetId);
  await resolveReport(await server.signUpModerator(), report, 'merge');
  assert.equal((await listLaterPushBodies()).length, 1);
});

test('editing the filters drops the waiting matches that no longer meet them', async () => {
  const { searchPath } = await createWaitingMatch();
  await user.patch(searchPath, { filters: { query: 'jvc' } });
  assert.deepEqual(await listLaterPushBodies(), []);
});

test('editing the name and filters keeps the waiting matches that still meet them', async () => {
  const { searchPath } = await createWaitingMatch();
  await user.patch(searchPath, { name: 'Tubes', filters: { query: 'wega' } });
  await server.advanceClock(6 * HOUR_MS);
  assert.deepEqual(listPushes('title').slice(1), ['Tubes: 1 new match']);
});

test('switching an alert off holds its unseen matches until it is on again', async () => {
  const { searchPath } = await createWaitingMatch();
  await user.patch(searchPath, { alertsOn: false });
  assert.deepEqual(await listLaterPushBodies(), []);

  const { body: search } = await user.patch(searchPath, { alertsOn: true });

  assert.equal(search.newMatchCount, 2);
  assert.deepEqual(await listLaterPushBodies(), ['$120 · Sony WEGA CRT TV']);
});

import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { runJobs } from '../../../dev/runAllJobs.js';
import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { savedSearchJobs } from '../../../server/src/savedSearches/jobs.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { createHttpClient } from '../../support/httpClient.js';
import { flagDuplicate, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

const FIRST_TOKEN = 'a1'.repeat(32);
const SECOND_TOKEN = 'b2'.repeat(32);

let server;
let user;

beforeEach(async () => {
  server = await startTestServer({ frozenAt: '2027-01-08T12:00:00Z' });
  user = await server.signUp();
  await user.post('/devices', { platform: 'ios', token: FIRST_TOKEN });
});
afterEach(() => server.close());

async function saveSearch(filters = { query: 'sony' }, alertsOn = true) {
  return (await user.post('/saved-searches', { name: 'Sony', filters, alertsOn })).body;
}

async function ingestWithoutMatching() {
  server.marketplaces.ebay.answer.listings.push(buildListing());
  await runJobs(server.services, ingestionJobs);
}

async function changeFirstListing(changes) {
  const { listings } = server.marketplaces.ebay.answer;
  listings[0] = { ...listings[0], ...changes };
  await server.advanceClock(15 * MINUTE_MS);
}

function failPushesTo(context, failingToken) {
  const { sendPush } = server.outbox.pushSender;
  return context.mock.method(server.outbox.pushSender, 'sendPush', async (device, notification) => {
    if (device.token === failingToken) {
      throw new Error('Gateway unavailable');
    }
    return sendPush(device, notification);
  }).mock;
}

function getPushBodies() {
  return server.outbox.pushes.map((push) => push.body);
}

function getPushTokens() {
  return server.outbox.pushes.map((push) => push.device.token);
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

test('a listing outside the radius sends no push', async () => {
  await saveSearch({ postalCode: '80202' });
  await server.addListings([{}]);
  assert.deepEqual(getPushBodies(), []);
});

test('a search with alerts off sends no push', async () => {
  await saveSearch({}, false);
  await server.addListings([{}]);
  assert.deepEqual(getPushBodies(), []);
});

test('a second match waits until exactly 6 hours after the first push', async () => {
  await saveSearch();
  await server.addListings([{}]);
  await server.addListings([{ title: 'Sony WEGA CRT TV' }]);
  await server.advanceClock(6 * HOUR_MS - 15 * MINUTE_MS - 1);
  assert.equal(getPushBodies().length, 1);
  await server.advanceClock(1);
  assert.deepEqual(getPushBodies().slice(1), ['$120 · Sony WEGA CRT TV']);
});

test('a match that ends while it waits is never pushed', async () => {
  await saveSearch();
  await server.addListings([{}]);
  await server.addListings([{ auctionEndsAt: '2027-01-08T14:00:00Z' }]);
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(getPushBodies().length, 1);
});

async function raiseWaitingMatchAboveRange() {
  await saveSearch({ priceMax: 200 });
  await server.addListings([{}], 'reverb');
  await server.addListings([{ priceCents: 15000 }]);
  await changeFirstListing({ priceCents: 90000 });
  await server.advanceClock(6 * HOUR_MS);
}

test('a match whose price rises above the range while it waits is not pushed', async () => {
  await raiseWaitingMatchAboveRange();
  assert.deepEqual(getPushBodies(), ['$120 · Sony Trinitron CRT TV']);
});

test('a match that rose above the range is pushed once it drops back', async () => {
  await raiseWaitingMatchAboveRange();
  await changeFirstListing({ priceCents: 18000 });
  assert.deepEqual(getPushBodies().slice(1), ['$180 · Sony Trinitron CRT TV']);
});

test('a price drop into the range is a new match', async () => {
  await server.addListings([{ priceCents: 30000 }]);
  await saveSearch({ priceMax: 200 });
  await changeFirstListing({ priceCents: 20000 });
  assert.deepEqual(getPushBodies(), ['$200 · Sony Trinitron CRT TV']);
});

test('a price drop within the range is no new match', async () => {
  await server.addListings([{ priceCents: 20000 }]);
  await saveSearch({ priceMax: 200 });
  await changeFirstListing({ priceCents: 15000 });
  assert.deepEqual(getPushBodies(), []);
});

test('a set that was still queued when the search was saved is no new match', async () => {
  await ingestWithoutMatching();
  await saveSearch();
  await server.advanceClock(MINUTE_MS);
  assert.deepEqual(getPushBodies(), []);
});

test('editing the filters drops waiting matches of the old filters', async () => {
  const search = await saveSearch();
  await server.addListings([{}]);
  await server.addListings([{}]);
  await user.patch(`/saved-searches/${search.id}`, { filters: { query: 'jvc' } });
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(getPushBodies().length, 1);
});

test('renaming a search keeps its waiting matches', async () => {
  const search = await saveSearch();
  await server.addListings([{}]);
  await server.addListings([{}]);
  await user.patch(`/saved-searches/${search.id}`, { name: 'Tubes', filters: search.filters });
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(server.outbox.pushes[1].title, 'Tubes: 1 new match');
});

test('a push lists three matches and counts the rest', async () => {
  await saveSearch();
  await server.addListings([{}, {}, {}, {}, {}]);
  assert.deepEqual(getPushBodies()[0].split('\n').slice(3), ['and 2 more']);
});

test('a failed push is delivered once after the gateway recovers', async (context) => {
  await saveSearch();
  const failure = failPushesTo(context, FIRST_TOKEN);
  await server.addListings([{}]);
  failure.restore();
  await server.advanceClock(MINUTE_MS);
  await server.advanceClock(7 * HOUR_MS);
  assert.deepEqual(getPushTokens(), [FIRST_TOKEN]);
});

test('a retry for one device does not repeat the push on another', async (context) => {
  const { body } = await server.guest.post('/auth/login', {
    login: user.username,
    password: user.password,
  });
  await createHttpClient(server.url, body.token).post('/devices', {
    platform: 'ios',
    token: SECOND_TOKEN,
  });
  await saveSearch();
  const failure = failPushesTo(context, SECOND_TOKEN);
  await server.addListings([{}]);
  failure.restore();
  await server.advanceClock(MINUTE_MS);
  assert.deepEqual(getPushTokens(), [FIRST_TOKEN, SECOND_TOKEN]);
});

test('an unregistered token is not used again', async (context) => {
  await saveSearch();
  const sendPush = context.mock.method(
    server.outbox.pushSender,
    'sendPush',
    async () => 'unregistered',
  );
  await server.addListings([{}]);
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(sendPush.mock.callCount(), 1);
});

test('concurrent jobs send one push', async () => {
  await saveSearch();
  await ingestWithoutMatching();
  await Promise.all([
    runJobs(server.services, savedSearchJobs),
    runJobs(server.services, savedSearchJobs),
    runJobs(server.services, savedSearchJobs),
  ]);
  assert.deepEqual(getPushTokens(), [FIRST_TOKEN]);
});

test("a phone that another account registers gets none of the first account's alerts", async () => {
  await saveSearch();
  await server.advanceClock(MINUTE_MS);
  const otherUser = await server.signUp();
  await otherUser.post('/devices', { platform: 'ios', token: FIRST_TOKEN });
  await server.addListings([{}]);
  assert.deepEqual(getPushTokens(), []);
});

test('signing out stops the alerts of that phone', async () => {
  await saveSearch();
  await user.post('/auth/logout');
  await server.addListings([{}]);
  assert.deepEqual(getPushTokens(), []);
});

test('a waiting match follows its set into a merge', async () => {
  const [survivingSetId] = await server.addListings([{}]);
  await saveSearch();
  await server.addListings([{}]);
  const [mergedSetId] = await server.addListings([{}], 'reverb');
  const report = await flagDuplicate(user, mergedSetId, survivingSetId);
  await resolveReport(await server.signUpModerator(), report, 'merge');
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(getPushBodies().length, 2);
});

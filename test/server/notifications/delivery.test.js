import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { JOBS } from '../../../server/src/jobs/jobList.js';
import { startScheduler } from '../../../server/src/jobs/scheduler.js';
import { FIRST_TOKEN, SECOND_TOKEN, setUpAlerts } from '../../support/alerts.js';
import { logFind } from '../../support/finds.js';
import { waitUntil } from '../../support/waitUntil.js';

const alerts = setUpAlerts();
let server;
let user;
beforeEach(async () => {
  ({ server, user } = alerts);
  await alerts.saveSearch();
});

/** Runs `beforePush` ahead of each push to `token`. Returns the mock. */
function interceptPushes(context, token, beforePush) {
  const { sendPush } = server.outbox.pushSender;
  return context.mock.method(server.outbox.pushSender, 'sendPush', async (device, notification) => {
    const outcome = device.token === token && (await beforePush());
    return outcome || sendPush(device, notification);
  }).mock;
}

function failPushesTo(context, token) {
  return interceptPushes(context, token, () => Promise.reject(new Error('Gateway unavailable')));
}

function listPushTokens() {
  return alerts.listPushes('device').map((device) => device.token);
}

test('a failed push is delivered once after the gateway recovers', async (context) => {
  const failure = failPushesTo(context, FIRST_TOKEN);
  await server.addListings([{}]);
  failure.restore();
  await server.advanceClock(MINUTE_MS);
  await server.advanceClock(7 * HOUR_MS);
  assert.deepEqual(listPushTokens(), [FIRST_TOKEN]);
});

test('a retry for one device does not repeat the push on another', async (context) => {
  await alerts.registerSecondPhone();
  const failure = failPushesTo(context, SECOND_TOKEN);
  await server.addListings([{}]);
  failure.restore();
  await server.advanceClock(MINUTE_MS);
  assert.deepEqual(listPushTokens(), [FIRST_TOKEN, SECOND_TOKEN]);
});

test("a search's 6 hours count from the delivery of a late retry", async (context) => {
  const failure = failPushesTo(context, FIRST_TOKEN);
  await server.addListings([{}]);
  await server.addListings([{}]);
  await server.advanceClock(7 * HOUR_MS);
  failure.restore();
  await server.advanceClock(HOUR_MS);
  await server.advanceClock(6 * HOUR_MS - 1);
  assert.equal(listPushTokens().length, 1);
  await server.advanceClock(1);
  assert.equal(listPushTokens().length, 2);
});

test('a push is given up after a day', async (context) => {
  const failure = failPushesTo(context, FIRST_TOKEN);
  await server.addListings([{}]);
  await server.advanceClock(DAY_MS);
  await server.advanceClock(HOUR_MS);
  assert.equal(failure.callCount(), 1);
});

test('an unregistered token is not used again', async (context) => {
  const gateway = interceptPushes(context, FIRST_TOKEN, () => 'unregistered');
  await server.addListings([{}]);
  await server.addListings([{}]);
  await server.advanceClock(7 * HOUR_MS);
  assert.equal(gateway.callCount(), 1);
});

test("a phone that another account registers gets none of the first account's alerts", async () => {
  await (await server.signUp()).post('/devices', { platform: 'ios', token: FIRST_TOKEN });
  await server.addListings([{}]);
  assert.deepEqual(listPushTokens(), []);
});

test('signing out stops the alerts of that phone', async () => {
  await user.post('/auth/logout');
  await server.addListings([{}]);
  assert.deepEqual(listPushTokens(), []);
});

test('a kind that is switched off appears in Activity only', async () => {
  await user.patch('/notifications/settings', { search_match: false });
  await server.addListings([{}]);
  assert.deepEqual([listPushTokens(), await alerts.readUnreadCount()], [[], 1]);
});

test('a kind that is switched on again is pushed', async () => {
  await user.patch('/notifications/settings', { search_match: false, comment: false });
  const { body } = await user.patch('/notifications/settings', { search_match: true });
  await server.addListings([{}]);
  assert.deepEqual([listPushTokens(), body.switches.comment], [[FIRST_TOKEN], false]);
});

test('a device of a platform that has no key is refused', async () => {
  server.outbox.pushSender.platforms = ['android'];
  const { status, body } = await user.post('/devices', { platform: 'ios', token: FIRST_TOKEN });
  assert.deepEqual([status, body.error], [409, 'push_unavailable']);
});

test('a stored device of a platform that has no key is not retried', async () => {
  server.outbox.pushSender.platforms = [];
  await server.addListings([{}]);
  const { rowCount } = await server.database.query('SELECT FROM push_deliveries');
  assert.deepEqual([listPushTokens(), rowCount], [[], 0]);
});

test('pushes go out with no tick, also while an earlier gateway call hangs', async (context) => {
  await alerts.registerSecondPhone();
  await alerts.saveSearch({ query: 'jvc' }, { name: 'JVC' });
  const logger = await server.signUp();
  const hangController = new AbortController();
  const hangEnd = once(hangController.signal, 'abort');
  interceptPushes(context, FIRST_TOKEN, () => hangEnd);
  const scheduler = startScheduler(server.services, { jobs: JOBS, tickIntervalMs: DAY_MS });

  try {
    await logFind(logger, { title: 'Sony on the curb' });
    await waitUntil(() => listPushTokens().length === 1);
    await logFind(logger, { title: 'JVC on the curb' });
    await waitUntil(() => listPushTokens().length === 2);
  } finally {
    hangController.abort();
    await scheduler.stop();
  }

  assert.deepEqual(listPushTokens(), [SECOND_TOKEN, SECOND_TOKEN]);
});

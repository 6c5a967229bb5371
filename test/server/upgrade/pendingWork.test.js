import assert from 'node:assert/strict';
import { afterEach, beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { buildFind, readPoints } from '../../support/finds.js';
import { RECORDED_STATE, startUpgradedServer } from './upgradedServer.js';

let server;

beforeEach(async () => {
  server = await startUpgradedServer();
});
afterEach(() => server.close());

async function readListingHistories() {
  const { body } = await server.guest.get('/sets', { source: 'marketplace' });
  const replies = await Promise.all(body.items.map(({ id }) => server.guest.get(`/sets/${id}`)));
  return replies.map(({ body: { id, status, events } }) => ({ id, status, events }));
}

test('the upgrade sends no push', () => {
  assert.deepEqual(server.outbox.pushes, []);
});

test('the next push names the waiting matches, and not the one that was already sent', async () => {
  await server.advanceClock(6 * HOUR_MS);

  const pushText = server.outbox.pushes.map(({ title, body }) => `${title} ${body}`).join('\n');
  assert.match(pushText, /Mitsubishi CRT TV, silver/);
  assert.match(pushText, /Mitsubishi TV on the curb/);
  assert.doesNotMatch(pushText, /Mitsubishi CRT TV, black/);
});

test('fetching the stored listings again adds no set and no event', async () => {
  const histories = await readListingHistories();
  await server.advanceClock(15 * MINUTE_MS);

  assert.deepEqual(await readListingHistories(), histories);
});

test('a find that is retried after the upgrade answers with its set', async () => {
  const { body } = await server.getClient('ana').post('/sets', buildFind({ clientId: 'find-1' }));

  assert.equal(body.id, RECORDED_STATE.setIds.spottedFind);
});

test('a deleted find that is retried after the upgrade stays deleted', async () => {
  const find = buildFind({ clientId: 'deleted-find' });

  assert.equal((await server.getClient('cleo').post('/sets', find)).status, 410);
});

test('a model edit from before the upgrade earns its points when they are due', async () => {
  const editor = server.getClient('dev');
  const points = await readPoints(editor);
  await server.advanceClock(48 * HOUR_MS);

  assert.equal(await readPoints(editor), points + 5);
});

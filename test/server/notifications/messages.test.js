import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { setUpAlerts } from '../../support/alerts.js';
import { sendMessage } from '../../support/messaging.js';

const PUSH_DELAY_MS = 3 * SECOND_MS;

const alerts = setUpAlerts();
const { listPushes } = alerts;
let server;
let user;
let sender;
beforeEach(async () => {
  ({ server, user } = alerts);
  sender = await server.signUp();
});

async function receiveMessage(body, elapsedMs = PUSH_DELAY_MS) {
  const message = await sendMessage(server.url, { sender, recipient: user, body });
  await server.advanceClock(elapsedMs);
  return message;
}

test('a message is pushed with its sender, its text and a link to its thread', async () => {
  const { conversationId } = await receiveMessage('Which corner?');
  const [{ title, body, url }] = server.outbox.pushes;
  assert.deepEqual(
    [title, body, url],
    [sender.username, 'Which corner?', `scanlinescout://conversations/${conversationId}`],
  );
});

test('a message is not repeated in Activity', async () => {
  await receiveMessage('Which corner?');
  assert.deepEqual([await alerts.listActivity(), await alerts.readUnreadCount()], [[], 0]);
});

test('a message that an open thread reads is not pushed', async () => {
  const { conversationId } = await receiveMessage('Which corner?', SECOND_MS);
  await user.post(`/conversations/${conversationId}/read`);
  await server.advanceClock(MINUTE_MS);
  assert.deepEqual(listPushes('body'), []);
});

test('a burst is pushed once, and a message after 15 minutes again', async () => {
  await receiveMessage('Hello');
  await receiveMessage('Which corner?', 15 * MINUTE_MS);
  await receiveMessage('Still there?');
  assert.deepEqual(listPushes('body'), ['Hello', 'Still there?']);
});

test('a message after the thread was read is pushed', async () => {
  const { conversationId } = await receiveMessage('Hello');
  await user.post(`/conversations/${conversationId}/read`);
  await receiveMessage('Which corner?');
  assert.deepEqual(listPushes('body'), ['Hello', 'Which corner?']);
});

test('a message that follows one read in the open thread is pushed in its stead', async () => {
  const { id: lastMessageId, conversationId } = await receiveMessage('Hello', 0);
  await receiveMessage('Which corner?', 0);
  await user.post(`/conversations/${conversationId}/read`, { lastMessageId });
  await server.advanceClock(PUSH_DELAY_MS);
  assert.deepEqual(listPushes('body'), ['Which corner?']);
});

test("the longest message fits the gateways' 4 KB", async () => {
  await receiveMessage('📺'.repeat(1000));
  assert.ok(Buffer.byteLength(JSON.stringify(server.outbox.pushes[0])) < 4000);
});

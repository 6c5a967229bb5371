import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { MAX_BODY_LENGTH } from '@scanline-scout/common/limits.js';
import fc from 'fast-check';
import { MESSAGE_RATE_LIMIT } from '../../../server/src/conversations/sendMessage.js';
import { createServer } from '../../../server/src/createServer.js';
import { connectClient, listMessageBodies } from '../../support/messaging.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpConversation } from './support.js';

const chat = setUpConversation();

test('a message with only conversationId and body reaches the recipient', async () => {
  const ack = await chat.send(' Is it still there? ');

  const message = await waitUntil(() => chat.recipient.listEvents('message:new')[0]);

  assert.deepEqual(message, ack);
  assert.equal(message.body, 'Is it still there?');
  assert.equal(message.senderId, chat.sender.id);
});

test('the recipient gets the new unread count', async () => {
  await chat.send('Hello');

  const update = await waitUntil(() => chat.recipient.listEvents('unread:update')[0]);

  assert.deepEqual(update, { unreadCount: 1 });
});

test("the sender's other devices get the message", async () => {
  const otherDevice = await connectClient(chat.server.url, chat.sender.token);

  const ack = await chat.send('Hello');

  assert.deepEqual(await waitUntil(() => otherDevice.listEvents('message:new')[0]), ack);
});

test('a message sent through one server arrives through another', async (context) => {
  const otherServer = await createServer(chat.server.services);
  context.after(() => otherServer.close());
  const otherUrl = await otherServer.listen({ host: '127.0.0.1', port: 0 });
  const remoteSender = await connectClient(otherUrl, chat.sender.token);
  const body = '管'.repeat(MAX_BODY_LENGTH);

  await remoteSender.send({ conversationId: chat.conversationId, body });

  assert.equal((await waitUntil(() => chat.recipient.listEvents('message:new')[0])).body, body);
});

test('concurrent sends with one clientId store one message', async () => {
  const otherDevice = await connectClient(chat.server.url, chat.sender.token);
  const payload = { conversationId: chat.conversationId, body: 'Hello', clientId: 'abc' };

  const acks = await Promise.all([chat.sender.send(payload), otherDevice.send(payload)]);

  assert.deepEqual(acks[0], acks[1]);
  assert.deepEqual(await listMessageBodies(chat.recipient, chat.conversationId), ['Hello']);
});

test('equal messages without a clientId are both stored', async () => {
  await chat.send('Yes');
  await chat.send('Yes');

  assert.deepEqual(await listMessageBodies(chat.recipient, chat.conversationId), ['Yes', 'Yes']);
});

test('messages sent without waiting for acks keep their order', async () => {
  const bodies = Array.from({ length: 20 }, (_, index) => `Part ${index}`);

  await Promise.all(bodies.map((body) => chat.send(body)));

  assert.deepEqual(await listMessageBodies(chat.recipient, chat.conversationId), bodies);
});

test('the body must have 1 to MAX_BODY_LENGTH characters', async () => {
  assert.equal((await chat.send(' \0 ')).message, 'Message is required.');
  assert.equal((await chat.send('x'.repeat(MAX_BODY_LENGTH + 1))).error, 'invalid_input');
});

test('sending is rate limited', async () => {
  await Promise.all(Array.from({ length: MESSAGE_RATE_LIMIT.limit }, () => chat.send('Hello')));

  assert.equal((await chat.send('One more')).error, 'rate_limited');
});

test('a malformed payload gets a client error in its ack', async () => {
  const anyValue = fc.oneof(fc.jsonValue(), fc.uint8Array(), fc.constantFrom('\0', '9'.repeat(30)));
  const anyPayload = fc.oneof(
    anyValue,
    fc.record({ conversationId: anyValue, body: anyValue, clientId: anyValue }),
  );
  const outsider = await chat.signUpAndConnect();

  await fc.assert(
    fc.asyncProperty(anyPayload, async (payload) => {
      assert.match((await outsider.send(payload)).error, /^(invalid_input|not_found)$/);
    }),
    { seed: 8, numRuns: 200 },
  );
});

test('a socket keeps working after events with missing or extra arguments', async () => {
  const { socket } = chat.sender;

  socket.emit('message:send');
  socket.emit('message:send', {}, 'not a callback');
  socket.emit('unknown:event', {});
  socket.emit('error', 'not an error');
  await socket.emitWithAck('message:send');

  assert.equal((await chat.send('Hello')).body, 'Hello');
});

test('the server keeps working after invalid and oversized packets', async () => {
  const packets = [
    'not a packet',
    '2[',
    '2{}',
    '2[{}]',
    `2["message:send","${'x'.repeat(100_000)}"]`,
  ];
  for (const packet of packets) {
    const { socket } = await connectClient(chat.server.url, chat.sender.token);
    socket.io.engine.write(packet);
    await waitUntil(() => socket.disconnected);
  }

  assert.equal((await chat.send('Hello')).body, 'Hello');
});

test('a socket keeps working after a deeply nested payload', async () => {
  const nestedArray = '['.repeat(20_000) + ']'.repeat(20_000);

  chat.sender.socket.io.engine.write(`2["message:send",{"body":${nestedArray}}]`);

  assert.equal((await chat.send('Hello')).body, 'Hello');
});

test('a connection without a valid token is refused', async () => {
  for (const token of [undefined, 'wrong', { token: 1 }]) {
    await assert.rejects(connectClient(chat.server.url, token), { message: 'unauthorized' });
  }
});

test('a socket cannot send after its session has expired', async () => {
  chat.server.clock.advanceBy(91 * DAY_MS);

  assert.equal((await chat.send('Hello')).error, 'unauthorized');
});

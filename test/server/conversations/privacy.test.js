import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMessageBodies } from '../../support/messaging.js';
import { waitUntil } from '../../support/waitUntil.js';
import { readInbox, readUnreadCount, setUpConversation } from './support.js';

const BLOCKED_ACK = { error: 'blocked', message: "You can't message this user." };

const chat = setUpConversation();

test('a non-member, even a moderator, gets a 404 from every conversation route', async () => {
  await chat.send('Private');

  for (const outsider of [await chat.server.signUp(), await chat.server.signUpModerator()]) {
    assert.equal((await outsider.get(chat.path)).status, 404);
    assert.equal((await outsider.get(`${chat.path}/messages`)).status, 404);
    assert.equal((await outsider.post(`${chat.path}/read`)).status, 404);
  }
});

test("a conversation is not in a non-member's inbox", async () => {
  await chat.send('Private');

  assert.deepEqual(await readInbox(await chat.server.signUp()), []);
});

test('a non-member cannot send to a conversation', async () => {
  const outsider = await chat.signUpAndConnect();

  const ack = await outsider.send({ conversationId: chat.conversationId, body: 'Hello' });

  assert.equal(ack.error, 'not_found');
});

test("a non-member's socket receives no message", async () => {
  const outsider = await chat.signUpAndConnect();

  await chat.send('Private');
  // Packets arrive in order, so this ack follows any event that the message caused.
  await outsider.send({});

  assert.deepEqual(outsider.listEvents('message:new'), []);
});

test('a payload cannot set the sender', async () => {
  const ack = await chat.send('Hello', { senderId: chat.recipient.id });

  assert.equal(ack.senderId, chat.sender.id);
});

test('a blocked sender gets the error "blocked", and nothing is stored', async () => {
  await chat.recipient.put(`/blocks/${chat.sender.id}`);

  assert.deepEqual(await chat.send('Hello'), BLOCKED_ACK);
  assert.deepEqual(await listMessageBodies(chat.recipient, chat.conversationId), []);
});

test('a user cannot message someone whom they blocked', async () => {
  await chat.sender.put(`/blocks/${chat.recipient.id}`);

  assert.deepEqual(await chat.send('Hello'), BLOCKED_ACK);
});

test('unblocking allows messages again', async () => {
  await chat.recipient.put(`/blocks/${chat.sender.id}`);

  await chat.recipient.delete(`/blocks/${chat.sender.id}`);

  assert.equal((await chat.send('Hello')).body, 'Hello');
});

test('a blocked user cannot remove the block', async () => {
  await chat.recipient.put(`/blocks/${chat.sender.id}`);

  await chat.sender.delete(`/blocks/${chat.recipient.id}`);
  await chat.sender.delete(`/blocks/${chat.sender.id}`);

  assert.deepEqual(await chat.send('Hello'), BLOCKED_ACK);
});

test('only the blocker sees a block', async () => {
  const { sender, recipient } = chat;

  await recipient.put(`/blocks/${sender.id}`);

  assert.equal((await recipient.get('/blocks')).body.items[0].username, sender.username);
  assert.equal((await recipient.get(chat.path)).body.isOtherUserBlocked, true);
  assert.deepEqual((await sender.get('/blocks')).body.items, []);
  assert.equal((await sender.get(chat.path)).body.isOtherUserBlocked, false);
});

test('a block needs another existing user', async () => {
  assert.equal((await chat.sender.put(`/blocks/${chat.sender.id}`)).status, 400);
  assert.equal((await chat.sender.put('/blocks/999999')).status, 404);
});

test('deleting an account removes its messages', async () => {
  const message = await chat.send('Hello');

  await chat.sender.delete('/me');

  const { rowCount } = await chat.server.database.query('SELECT FROM messages WHERE id = $1', [
    message.id,
  ]);
  assert.equal(rowCount, 0);
  assert.deepEqual(await readInbox(chat.recipient), []);
  assert.equal(await readUnreadCount(chat.recipient), 0);
});

test('deleting an account tells the other member of each conversation', async () => {
  await chat.sender.delete('/me');

  const event = await waitUntil(() => chat.recipient.listEvents('conversation:delete')[0]);
  assert.deepEqual(event, { conversationId: chat.conversationId });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { insertMessages, sendMessage, startConversation } from '../../support/messaging.js';
import { waitUntil } from '../../support/waitUntil.js';
import { readInbox, readUnreadCount, setUpConversation } from './support.js';

const chat = setUpConversation();

test('two users share one conversation, whoever starts it', async () => {
  assert.equal(await startConversation(chat.recipient, chat.sender), chat.conversationId);
});

test('a conversation needs another existing user', async () => {
  const { sender } = chat;

  assert.equal((await sender.post('/conversations', { userId: sender.id })).status, 400);
  assert.equal((await sender.post('/conversations', { userId: '999999' })).status, 404);
});

test('a conversation without messages is not in the inbox', async () => {
  assert.deepEqual(await readInbox(chat.recipient), []);
});

test('an inbox row has the other user, the last message and the unread count', async () => {
  await chat.send('First');
  const { set, ...lastMessage } = await chat.send('Second');

  assert.deepEqual(await readInbox(chat.recipient), [
    {
      id: chat.conversationId,
      memberIds: [chat.sender.id, chat.recipient.id],
      otherUser: { id: chat.sender.id, username: chat.sender.username },
      isOtherUserBlocked: false,
      hasOtherUserLeft: false,
      unreadCount: 2,
      lastMessageAt: lastMessage.createdAt,
      lastMessage,
    },
  ]);
});

test('the inbox lists the most recently active conversation first', async () => {
  const { server, recipient } = chat;
  await chat.send('Oldest');
  await sendMessage(server.url, { sender: await server.signUp(), recipient, body: 'Older' });
  server.clock.advanceBy(1);
  await chat.send('Newest');

  const inbox = await readInbox(recipient);

  assert.deepEqual(
    inbox.map(({ lastMessage }) => lastMessage.body),
    ['Newest', 'Older'],
  );
});

test('a read receipt leaves later messages unread', async () => {
  const firstMessage = await chat.send('First');
  await chat.send('Second');

  await chat.recipient.post(`${chat.path}/read`, { lastMessageId: firstMessage.id });

  assert.equal(await readUnreadCount(chat.recipient), 1);
});

test('the sender is told which message was read last', async () => {
  await chat.send('First');
  const lastMessage = await chat.send('Second');

  await chat.recipient.post(`${chat.path}/read`);

  const update = await waitUntil(() => chat.sender.listEvents('message:update')[0]);
  assert.equal(update.id, lastMessage.id);
  assert.notEqual(update.readAt, null);
});

test('a sender cannot mark their own messages as read', async () => {
  await chat.send('Hello');

  await chat.sender.post(`${chat.path}/read`);

  assert.equal(await readUnreadCount(chat.recipient), 1);
});

test('paging a thread continues exactly after messages with an equal time', async () => {
  const { server, sender, recipient } = chat;
  await insertMessages(server, { sender, recipient, count: 10_000 });
  const path = `${chat.path}/messages`;

  const { body: firstPage } = await recipient.get(path);
  const { body: secondPage } = await recipient.get(path, { page: firstPage.nextPage });

  assert.deepEqual(
    [...firstPage.items, ...secondPage.items].map((message) => message.body),
    Array.from({ length: 2 * PAGE_SIZE }, (_, index) => `Message ${10_000 - index}`),
  );
});

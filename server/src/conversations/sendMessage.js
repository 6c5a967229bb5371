import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { isMessagingBlocked } from './blockQueries.js';
import { lockConversation } from './conversationQueries.js';
import { publishMessage } from './messageEvents.js';
import { findMessageByClientId, insertMessage } from './messageQueries.js';

export const MESSAGE_RATE_LIMIT = { name: 'messages', limit: 120, windowMs: 5 * MINUTE_MS };

async function storeMessage(transaction, input, now) {
  const { conversationId, senderId, clientId } = input;
  const conversation = await lockConversation(transaction, { conversationId, userId: senderId });
  const recipientId = conversation.otherUser.id;

  const existingMessage = clientId && (await findMessageByClientId(transaction, input));
  if (existingMessage) {
    return { message: existingMessage, isNew: false };
  }
  if (await isMessagingBlocked(transaction, { senderId, recipientId })) {
    throw new ApiError(403, 'blocked', "You can't message this user.");
  }
  return { message: await insertMessage(transaction, { ...input, recipientId, now }), isNew: true };
}

/**
 * Stores and delivers `input`: `{conversationId, senderId, body, clientId?}`. A repeated `clientId`
 * returns the stored message without delivering it again.
 */
export async function sendMessage(services, input) {
  const { database, clock, rateLimiter } = services;
  await rateLimiter.countAttempt(MESSAGE_RATE_LIMIT, input.senderId);
  const { message, isNew } = await runInTransaction(database, (transaction) =>
    storeMessage(transaction, input, clock.now()),
  );
  if (isNew) {
    await publishMessage(services, SOCKET_EVENTS.messageNew, message);
  }
  return message;
}

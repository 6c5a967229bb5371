import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { attachSets } from '../notifications/referencedSets.js';
import { isMessagingBlocked } from './blockQueries.js';
import { lockConversation } from './conversationQueries.js';
import { findExactSpot } from './exactSpotQueries.js';
import { publishMessage } from './messageEvents.js';
import {
  findMessageByClientId,
  findPublicSetId,
  hasNotifiedUnreadMessage,
  insertMessage,
} from './messageQueries.js';

export const MESSAGE_RATE_LIMIT = { name: 'messages', limit: 120, windowMs: 5 * MINUTE_MS };

// Further messages share the push of an unread one for this long.
const BURST_MS = 15 * MINUTE_MS;

/** A set that is no longer public is left out, so that the text is still sent. */
async function resolveAttachment(transaction, { senderId, setId: requestedId, isExactSpot }) {
  const setId = requestedId && (await findPublicSetId(transaction, requestedId));
  if (!isExactSpot) {
    return { setId };
  }
  const spot = await findExactSpot(transaction, { userId: senderId, setId });
  if (!spot) {
    const message = 'You can only send the spot of a find that you spotted with your position.';
    throw new ApiError(403, 'no_exact_spot', message);
  }
  return { setId, spot };
}

async function notifyRecipient(transaction, message, now) {
  const { id: messageId, conversationId, senderId, recipientId } = message;
  const since = new Date(now - BURST_MS);
  if (!(await hasNotifiedUnreadMessage(transaction, { conversationId, recipientId, since }))) {
    const notification = { userId: recipientId, kind: 'message', actorId: senderId, messageId };
    await recordNotifications(transaction, [notification], now);
  }
}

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
  const attachment = await resolveAttachment(transaction, input);
  const message = await insertMessage(transaction, { ...input, ...attachment, recipientId, now });
  await notifyRecipient(transaction, message, now);
  return { message, isNew: true };
}

/**
 * Stores and delivers `input`: `{conversationId, senderId, body, clientId?, setId?, isExactSpot?}`.
 * A repeated `clientId` returns the stored message without delivering it again.
 */
export async function sendMessage(services, input) {
  const { database, clock, rateLimiter } = services;
  await rateLimiter.countAttempt(MESSAGE_RATE_LIMIT, input.senderId);
  const { message, isNew } = await runInTransaction(database, async (transaction) => {
    const stored = await storeMessage(transaction, input, clock.now());
    const [messageWithSet] = await attachSets(transaction, [stored.message], clock.now());
    return { ...stored, message: messageWithSet };
  });
  if (isNew) {
    await publishMessage(services, SOCKET_EVENTS.messageNew, message);
  }
  return message;
}

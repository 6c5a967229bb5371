import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { listConversations } from './conversationQueries.js';
import { countUnreadMessages } from './messageQueries.js';

/**
 * Emits `event` with `message` to both members, then the recipient's unread count. It logs a
 * failure instead of throwing, because the caller's change is already committed.
 */
export async function publishMessage({ database, realtime, logger }, event, message) {
  const { senderId, recipientId } = message;
  realtime.emitToUser(senderId, event, message);
  realtime.emitToUser(recipientId, event, message);
  try {
    const unreadCount = await countUnreadMessages(database, recipientId);
    realtime.emitToUser(recipientId, SOCKET_EVENTS.unreadUpdate, { unreadCount });
  } catch (error) {
    logger.error({ err: error, recipientId }, 'Publishing the unread count failed');
  }
}

/**
 * Call before `userId` is deleted, which also deletes their conversations. Returns the function that
 * tells the other members, to call after the commit.
 */
export async function prepareDepartureEvents({ database, realtime }, userId) {
  const conversations = await listConversations(database, userId);
  return () => {
    for (const { id, otherUser } of conversations) {
      realtime.emitToUser(otherUser.id, SOCKET_EVENTS.conversationDelete, { conversationId: id });
    }
  };
}

import sql, { empty } from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildUnreadCondition, readLastMessages } from './messageQueries.js';

/** Selects the conversations of the member `userId`. Every read starts here, to enforce access. */
function buildConversationSelect(userId) {
  const otherUserId = sql`
    CASE lower_user_id WHEN ${userId} THEN higher_user_id ELSE lower_user_id END`;
  return sql`
    SELECT id, ARRAY[lower_user_id, higher_user_id] AS "memberIds",
      last_message_at AS "lastMessageAt", ${buildUserSummary(otherUserId)} AS "otherUser",
      EXISTS (
        SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${otherUserId}
      ) AS "isOtherUserBlocked",
      (SELECT banned_at IS NOT NULL FROM users WHERE users.id = ${otherUserId}) AS "hasOtherUserLeft",
      (
        SELECT count(*)::integer FROM messages
        WHERE conversation_id = conversations.id AND ${buildUnreadCondition(userId)}
      ) AS "unreadCount"
    FROM conversations
    WHERE (lower_user_id = ${userId} OR higher_user_id = ${userId})`;
}

async function selectConversation(database, { conversationId, userId }, lockClause) {
  const conversation = await queryFirstRow(
    database,
    sql`${buildConversationSelect(userId)} AND id = ${conversationId} ${lockClause}`,
  );
  if (!conversation) {
    throw createNotFoundError('conversation');
  }
  return conversation;
}

/** Reads `conversationId` as `userId` sees it. Throws a 404 unless that user is a member. */
export function readConversation(database, { conversationId, userId }) {
  return selectConversation(database, { conversationId, userId }, empty);
}

/** `readConversation` for a write: other senders wait until `transaction` ends. */
export function lockConversation(transaction, { conversationId, userId }) {
  return selectConversation(transaction, { conversationId, userId }, sql`FOR NO KEY UPDATE`);
}

/** Returns one page of the user's conversations, most recently active first. */
export async function readInboxPage(database, { userId, cursor }) {
  const rows = await queryRows(
    database,
    sql`
      ${buildConversationSelect(userId)} AND last_message_at IS NOT NULL
        ${buildCursorClause(cursor, sql`last_message_at`, sql`id`)}
      ORDER BY last_message_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  const { items, nextPage } = buildPage(rows, 'lastMessageAt');
  const conversationIds = items.map((conversation) => conversation.id);
  const lastMessages = await readLastMessages(database, conversationIds);
  return {
    items: items.map((conversation) => ({
      ...conversation,
      lastMessage: lastMessages.find((message) => message.conversationId === conversation.id),
    })),
    nextPage,
  };
}

/** Returns every conversation of `userId`, with or without messages. */
export function listConversations(database, userId) {
  return queryRows(database, buildConversationSelect(userId));
}

/** Returns the id of the conversation between two users, which it creates if necessary. */
export async function upsertConversation(database, { userId, otherUserId }) {
  const row = await queryFirstRow(
    database,
    sql`
      INSERT INTO conversations (lower_user_id, higher_user_id)
      SELECT least(id, ${userId}), greatest(id, ${userId}) FROM users WHERE id = ${otherUserId}
      -- DO NOTHING would return no row.
      ON CONFLICT (lower_user_id, higher_user_id)
        DO UPDATE SET last_message_at = conversations.last_message_at
      RETURNING id`,
  );
  if (!row) {
    throw createNotFoundError('user');
  }
  return row.id;
}

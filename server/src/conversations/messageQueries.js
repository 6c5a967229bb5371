import sql, { empty } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { attachSets } from '../notifications/referencedSets.js';
import { IS_SET_VISIBLE } from '../sets/setQueries.js';

// A hidden message stays in its thread with a null body and no attachment.
const MESSAGE_COLUMNS = sql`
  id, conversation_id AS "conversationId", sender_id AS "senderId", recipient_id AS "recipientId",
  client_id AS "clientId", CASE WHEN hidden_at IS NULL THEN body END AS body,
  created_at AS "createdAt", read_at AS "readAt",
  (
    SELECT coalesce(merged_into, sets.id) FROM sets
    WHERE sets.id = messages.set_id AND messages.hidden_at IS NULL
  ) AS "setId",
  CASE WHEN hidden_at IS NULL AND spot_lat IS NOT NULL
    THEN json_build_object('lat', spot_lat, 'lng', spot_lng)
  END AS spot`;

const NEWEST_FIRST = sql`ORDER BY created_at DESC, id DESC`;

export function buildUnreadCondition(recipientId) {
  return sql`recipient_id = ${recipientId} AND read_at IS NULL AND hidden_at IS NULL`;
}

/** Returns the id that `setId` has after any merges, or undefined unless that set is public. */
export async function findPublicSetId(database, setId) {
  const set = await queryFirstRow(
    database,
    sql`
      SELECT id FROM sets
      WHERE id = (SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setId})
        AND ${IS_SET_VISIBLE}`,
  );
  return set?.id;
}

/** Returns one page of a conversation's messages, newest first. */
export async function readMessagePage(database, { conversationId, cursor, now }) {
  const messages = await queryRows(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS} FROM messages
      WHERE conversation_id = ${conversationId} ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(await attachSets(database, messages, now), 'createdAt');
}

/** Reads the newest message of each of `conversationIds`. */
export function readLastMessages(database, conversationIds) {
  return queryRows(
    database,
    sql`
      SELECT newest.* FROM unnest(${conversationIds}::bigint[]) AS requested_id, LATERAL (
        SELECT ${MESSAGE_COLUMNS} FROM messages WHERE conversation_id = requested_id
        ${NEWEST_FIRST} LIMIT 1
      ) AS newest`,
  );
}

export function findMessageByClientId(database, { conversationId, senderId, clientId }) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${MESSAGE_COLUMNS} FROM messages
      WHERE client_id = ${clientId} AND sender_id = ${senderId}
        AND conversation_id = ${conversationId}`,
  );
}

/** Inserts a message. Its time is never before the previous one's, even if server clocks differ. */
export function insertMessage(
  transaction,
  { conversationId, senderId, recipientId, clientId, body, setId, spot, now },
) {
  return queryFirstRow(
    transaction,
    sql`
      WITH conversation AS (
        UPDATE conversations SET last_message_at = greatest(last_message_at, ${now})
        WHERE id = ${conversationId} RETURNING last_message_at
      )
      INSERT INTO messages (conversation_id, sender_id, recipient_id, client_id, body, set_id,
        spot_lat, spot_lng, created_at)
      SELECT ${conversationId}, ${senderId}, ${recipientId}, ${clientId}, ${body}, ${setId},
        ${spot?.lat}, ${spot?.lng}, last_message_at
      FROM conversation
      RETURNING ${MESSAGE_COLUMNS}`,
  );
}

/**
 * Marks the messages to `recipientId` as read, up to `lastMessageId` if given. Returns the newest
 * message that changed, or null.
 */
export function markMessagesRead(database, { conversationId, recipientId, lastMessageId, now }) {
  return queryFirstRow(
    database,
    sql`
      WITH updated AS (
        UPDATE messages SET read_at = ${now}
        WHERE conversation_id = ${conversationId} AND ${buildUnreadCondition(recipientId)}
          ${lastMessageId ? sql`AND id <= ${lastMessageId}` : empty}
        RETURNING *
      )
      SELECT ${MESSAGE_COLUMNS} FROM updated AS messages ${NEWEST_FIRST} LIMIT 1`,
  );
}

/** A null `hiddenAt` shows the message again. Returns it, or null when it no longer exists. */
export function updateMessageVisibility(database, messageId, { hiddenAt }) {
  return queryFirstRow(
    database,
    sql`UPDATE messages SET hidden_at = ${hiddenAt} WHERE id = ${messageId} RETURNING ${MESSAGE_COLUMNS}`,
  );
}

/** True when a message to `recipientId` that was notified after `since` is still unread. */
export async function hasNotifiedUnreadMessage(database, { conversationId, recipientId, since }) {
  const { rowCount } = await database.query(sql`
    SELECT FROM messages
    WHERE conversation_id = ${conversationId} AND created_at > ${since}
      AND ${buildUnreadCondition(recipientId)}
      AND EXISTS (SELECT FROM notifications WHERE message_id = messages.id)
    LIMIT 1`);
  return rowCount === 1;
}

export async function countUnreadMessages(database, recipientId) {
  const { count } = await queryFirstRow(
    database,
    sql`SELECT count(*)::integer FROM messages WHERE ${buildUnreadCondition(recipientId)}`,
  );
  return count;
}

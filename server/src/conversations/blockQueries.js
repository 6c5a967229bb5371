import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';

/** True when either user has blocked the other, or when `recipientId` is banned. */
export async function isMessagingBlocked(database, { senderId, recipientId }) {
  const { isBlocked } = await queryFirstRow(
    database,
    sql`
      SELECT EXISTS (
        SELECT FROM blocks
        WHERE (blocker_id = ${senderId} AND blocked_id = ${recipientId})
          OR (blocker_id = ${recipientId} AND blocked_id = ${senderId})
      ) OR EXISTS (
        SELECT FROM users WHERE id = ${recipientId} AND banned_at IS NOT NULL
      ) AS "isBlocked"`,
  );
  return isBlocked;
}

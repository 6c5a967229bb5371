import sql from 'sql-template-tag';

/**
 * Returns a SQL condition that is false when `viewerId` (a value, a column, or null for a guest) has
 * blocked the user in `authorColumn`. It is true for a NULL author.
 */
export function buildNotBlockedCondition(viewerId, authorColumn) {
  if (!viewerId) {
    return sql`TRUE`;
  }
  return sql`NOT EXISTS (
    SELECT FROM blocks AS viewer_blocks
    WHERE viewer_blocks.blocker_id = ${viewerId} AND viewer_blocks.blocked_id = ${authorColumn}
  )`;
}

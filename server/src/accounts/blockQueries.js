import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';

export async function insertBlock(database, { blockerId, blockedId, now }) {
  await database.query(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at)
    VALUES (${blockerId}, ${blockedId}, ${now})
    ON CONFLICT DO NOTHING`);
}

export async function deleteBlock(database, { blockerId, blockedId }) {
  await database.query(
    sql`DELETE FROM blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}`,
  );
}

/** Returns one page of the users whom `blockerId` has blocked, newest first. */
export async function readBlockedUserPage(database, { blockerId, cursor }) {
  const users = await queryRows(
    database,
    sql`
      SELECT users.id, users.username, blocks.created_at AS "blockedAt"
      FROM blocks JOIN users ON users.id = blocks.blocked_id
      WHERE blocker_id = ${blockerId}
        ${buildCursorClause(cursor, sql`blocks.created_at`, sql`blocked_id`)}
      ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(users, 'blockedAt');
}

export async function listBlockedUserIds(database, blockerId) {
  const rows = await queryRows(
    database,
    sql`SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${blockerId}`,
  );
  return rows.map((row) => row.id);
}

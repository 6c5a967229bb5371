import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

export async function listBlockedUserIds(database, blockerId) {
  const rows = await queryRows(
    database,
    sql`SELECT blocked_id AS id FROM blocks WHERE blocker_id = ${blockerId}`,
  );
  return rows.map((row) => row.id);
}

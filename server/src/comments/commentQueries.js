import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildMemberSetIds } from '../sets/setQueries.js';

const COMMENT_COLUMNS = sql`
  id, set_id AS "setId", user_id AS "userId", ${buildUserSummary(sql`comments.user_id`)} AS "user",
  body, created_at AS "createdAt"`;

/** Returns one page of a set's comments as `viewerId` may see them, newest first. */
export async function readCommentPage(database, { setId, viewerId, cursor }) {
  const comments = await queryRows(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS} FROM comments
      WHERE set_id = ANY(${buildMemberSetIds(setId)}) AND hidden_at IS NULL
        AND ${buildNotBlockedCondition(viewerId, sql`comments.user_id`)}
        ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(
    comments.map((comment) => ({ ...comment, setId })),
    'createdAt',
  );
}

/** Reads the visible comments among `commentIds`, in no particular order. */
export function readComments(database, commentIds) {
  return queryRows(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS} FROM comments
      WHERE id = ANY(${commentIds}::bigint[]) AND hidden_at IS NULL`,
  );
}

/** Returns null when the user already has a comment with `clientId`. */
export function insertComment(transaction, { setId, userId, body, clientId, now }) {
  return queryFirstRow(
    transaction,
    sql`
      INSERT INTO comments (set_id, user_id, body, client_id, created_at)
      VALUES (${setId}, ${userId}, ${body}, ${clientId}, ${now})
      ON CONFLICT (user_id, client_id) DO NOTHING
      RETURNING ${COMMENT_COLUMNS}`,
  );
}

export function findCommentByClientId(database, { setId, userId, clientId }) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS} FROM comments
      WHERE user_id = ${userId} AND client_id = ${clientId}
        AND set_id = ANY(${buildMemberSetIds(setId)})`,
  );
}

/** Returns the users who logged a find of the surviving set `setId`. */
export async function listLoggerIds(database, setId) {
  const rows = await queryRows(
    database,
    sql`
      SELECT DISTINCT user_id AS "userId" FROM finds
      WHERE set_id = ANY(${buildMemberSetIds(setId)}) AND deleted_at IS NULL`,
  );
  return rows.map((row) => row.userId);
}

export async function deleteUserComments(transaction, userId) {
  await transaction.query(sql`DELETE FROM comments WHERE user_id = ${userId}`);
}

export async function deleteComment(database, { commentId, userId }) {
  await database.query(sql`DELETE FROM comments WHERE id = ${commentId} AND user_id = ${userId}`);
}

/** A null `hiddenAt` shows the comment again. */
export async function updateCommentVisibility(database, commentId, { hiddenAt }) {
  await database.query(sql`UPDATE comments SET hidden_at = ${hiddenAt} WHERE id = ${commentId}`);
}

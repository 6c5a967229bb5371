import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildMemberSetIds } from '../sets/setQueries.js';

const COMMENT_COLUMNS = sql`
  id, set_id AS "setId", user_id AS "userId", ${buildUserSummary(sql`comments.user_id`)} AS "user",
  body, created_at AS "createdAt"`;

/** Returns one page of a set's visible comments, newest first. */
export async function readCommentPage(database, { setId, cursor }) {
  const comments = await queryRows(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS} FROM comments
      WHERE set_id = ANY(${buildMemberSetIds(setId)}) AND hidden_at IS NULL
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

/** The set `setId` must be locked. */
export function insertComment(transaction, { setId, userId, body, now }) {
  return queryFirstRow(
    transaction,
    sql`
      INSERT INTO comments (set_id, user_id, body, created_at)
      VALUES (${setId}, ${userId}, ${body}, ${now})
      RETURNING ${COMMENT_COLUMNS}`,
  );
}

export async function deleteComment(database, commentId) {
  await database.query(sql`DELETE FROM comments WHERE id = ${commentId}`);
}

/** A null `hiddenAt` shows the comment again. */
export async function updateCommentVisibility(database, commentId, { hiddenAt }) {
  await database.query(sql`UPDATE comments SET hidden_at = ${hiddenAt} WHERE id = ${commentId}`);
}

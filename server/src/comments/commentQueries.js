import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { insertSetEvent } from '../sets/eventQueries.js';

const COMMENT_COLUMNS = sql`
  id, set_id AS "setId", user_id AS "userId", ${buildUserSummary(sql`comments.user_id`)} AS "user",
  body, created_at AS "createdAt"`;

/** Returns one page of a set's visible comments, newest first. */
export async function readCommentPage(database, { setId, cursor }) {
  const comments = await queryRows(
    database,
    sql`
      SELECT ${COMMENT_COLUMNS} FROM comments
      WHERE set_id = ${setId} AND hidden_at IS NULL
        ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(comments, 'createdAt');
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

/** Inserts a comment and its history event. The set `setId` must be locked. */
export async function insertComment(transaction, { setId, userId, body, now }) {
  const comment = await queryFirstRow(
    transaction,
    sql`
      INSERT INTO comments (set_id, user_id, body, created_at)
      VALUES (${setId}, ${userId}, ${body}, ${now})
      RETURNING ${COMMENT_COLUMNS}`,
  );
  const data = { commentId: comment.id };
  await insertSetEvent(transaction, { setId, kind: 'comment', data, userId, at: now });
  return comment;
}

/** Deletes a comment and its history event. */
export async function deleteComment(database, commentId) {
  await database.query(sql`
    WITH deleted AS (DELETE FROM comments WHERE id = ${commentId} RETURNING id, set_id, created_at)
    DELETE FROM set_events AS events USING deleted
    WHERE events.set_id = deleted.set_id AND events.at = deleted.created_at
      AND events.data ->> 'commentId' = deleted.id::text`);
}

export async function hideComment(database, { commentId, now }) {
  await database.query(sql`UPDATE comments SET hidden_at = ${now} WHERE id = ${commentId}`);
}

export async function moveComments(transaction, { fromSetId, toSetId }) {
  await transaction.query(sql`UPDATE comments SET set_id = ${toSetId} WHERE set_id = ${fromSetId}`);
}

import { HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';

const POINTS_DELAY_MS = 48 * HOUR_MS;

const REVISION_COLUMNS = sql`
  id, model_id AS "modelId", user_id AS "userId", kind, diff, status, created_at AS "createdAt"`;

/** Records a revision. Repeating one's own live edit (A to B, back to A, again to B) earns nothing. */
export async function insertRevision(transaction, { modelId, userId, kind, diff, now }) {
  await transaction.query(sql`
    INSERT INTO model_revisions (model_id, user_id, kind, diff, created_at, points_due_at)
    VALUES (${modelId}, ${userId}, ${kind}, ${diff}, ${now}, (
      SELECT ${new Date(now.getTime() + POINTS_DELAY_MS)}::timestamptz
      WHERE NOT EXISTS (
        SELECT FROM model_revisions
        WHERE model_id = ${modelId} AND user_id = ${userId} AND diff = ${diff} AND status = 'live'
      )
    ))`);
}

export function findRevision(database, revisionId) {
  return queryFirstRow(
    database,
    sql`SELECT ${REVISION_COLUMNS} FROM model_revisions WHERE id = ${revisionId}`,
  );
}

/** Lists all revisions of a model, hidden ones included, in reverse order of application. */
export function listRevisionHistory(database, modelId) {
  return queryRows(
    database,
    sql`SELECT ${REVISION_COLUMNS} FROM model_revisions WHERE model_id = ${modelId} ORDER BY id DESC`,
  );
}

/** Returns one page of a model's public revisions, newest first. */
export async function readRevisionPage(database, { modelId, cursor }) {
  const revisions = await queryRows(
    database,
    sql`
      SELECT ${REVISION_COLUMNS}, ${buildUserSummary(sql`model_revisions.user_id`)} AS "user"
      FROM model_revisions
      WHERE model_id = ${modelId} AND hidden_at IS NULL
        ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(revisions, 'createdAt');
}

export async function markRevisionReverted(transaction, revisionId) {
  await transaction.query(
    sql`UPDATE model_revisions SET status = 'reverted', points_due_at = NULL WHERE id = ${revisionId}`,
  );
}

export async function markRevisionHidden(transaction, revisionId, now) {
  await transaction.query(
    sql`UPDATE model_revisions SET hidden_at = coalesce(hidden_at, ${now}) WHERE id = ${revisionId}`,
  );
}

export async function updateRevisionDiffs(transaction, revisions) {
  await transaction.query(sql`
    UPDATE model_revisions SET diff = input.diff
    FROM json_to_recordset(${JSON.stringify(revisions)}) AS input(id bigint, diff jsonb)
    WHERE model_revisions.id = input.id AND model_revisions.diff <> input.diff`);
}

export async function cancelPendingPoints(transaction, modelId) {
  await transaction.query(
    sql`UPDATE model_revisions SET points_due_at = NULL WHERE model_id = ${modelId}`,
  );
}

/** Marks the due revisions as settled, and returns `{userId, refId}` for those that earn points. */
export function claimDueAwards(transaction, now) {
  return queryRows(
    transaction,
    sql`
      WITH settled AS (
        UPDATE model_revisions SET points_due_at = NULL
        WHERE id IN (
          SELECT id FROM model_revisions WHERE points_due_at <= ${now} FOR NO KEY UPDATE SKIP LOCKED
        )
        RETURNING id, user_id
      )
      SELECT settled.id AS "refId", users.id AS "userId"
      FROM settled JOIN users ON users.id = settled.user_id AND users.banned_at IS NULL`,
  );
}

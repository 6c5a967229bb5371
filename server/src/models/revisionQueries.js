import { HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';

export const POINTS_DELAY_MS = 48 * HOUR_MS;

const PUBLIC_COLUMNS = sql`
  id, model_id AS "modelId", user_id AS "userId", kind, diff, status, created_at AS "createdAt"`;

const ALL_COLUMNS = sql`
  ${PUBLIC_COLUMNS}, original_diff AS "originalDiff", merged_model_id AS "mergedModelId",
  hidden_at IS NOT NULL AS "isHidden", is_reverted_by_hide AS "isRevertedByHide",
  struck_through_id AS "struckThroughId",
  EXISTS (SELECT FROM users WHERE id = user_id AND banned_at IS NULL) AS "hasActiveAuthor"`;

export async function insertRevision(
  transaction,
  { modelId, userId, kind, diff, mergedModelId = null, now },
) {
  await transaction.query(sql`
    INSERT INTO model_revisions
      (model_id, user_id, kind, diff, original_diff, merged_model_id, created_at, points_due_at)
    VALUES (${modelId}, ${userId}, ${kind}, ${diff}, ${diff}, ${mergedModelId}, ${now},
      ${new Date(now.getTime() + POINTS_DELAY_MS)})`);
}

/** Throws a 404 for a missing revision. */
export async function readRevision(database, revisionId) {
  const revision = await queryFirstRow(
    database,
    sql`SELECT ${ALL_COLUMNS} FROM model_revisions WHERE id = ${revisionId}`,
  );
  if (!revision) {
    throw createNotFoundError('edit');
  }
  return revision;
}

/** Lists all revisions of a model, hidden ones included, in reverse order of application. */
export function listRevisionHistory(database, modelId) {
  return queryRows(
    database,
    sql`SELECT ${ALL_COLUMNS} FROM model_revisions WHERE model_id = ${modelId} ORDER BY id DESC`,
  );
}

/** Lists the live revisions that merged `modelId` into another model, or another into it. */
export function listLiveMerges(database, modelId) {
  return queryRows(
    database,
    sql`
      SELECT ${ALL_COLUMNS} FROM model_revisions
      WHERE kind = 'merge' AND status = 'live' AND ${modelId} IN (model_id, merged_model_id)
      ORDER BY id DESC`,
  );
}

/** Returns one page of a model's public revisions, newest first. */
export async function readRevisionPage(database, { modelId, cursor }) {
  const revisions = await queryRows(
    database,
    sql`
      SELECT ${PUBLIC_COLUMNS}, ${buildUserSummary(sql`model_revisions.user_id`)} AS "user",
        (
          SELECT brand || ' ' || model_number FROM models
          WHERE id = merged_model_id AND removed_at IS NULL
        ) AS "mergedModelName"
      FROM model_revisions
      WHERE model_id = ${modelId} AND hidden_at IS NULL
        ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(revisions, 'createdAt');
}

export async function updateRevisionStatus(transaction, revisionId, status) {
  await transaction.query(
    sql`UPDATE model_revisions SET status = ${status} WHERE id = ${revisionId}`,
  );
}

export async function markRevisionHidden(transaction, revisionId, { isRevertedByHide, now }) {
  await transaction.query(sql`
    UPDATE model_revisions SET hidden_at = ${now}, is_reverted_by_hide = ${isRevertedByHide}
    WHERE id = ${revisionId}`);
}

export async function markRevisionVisible(transaction, revisionId) {
  await transaction.query(sql`
    UPDATE model_revisions
    SET hidden_at = NULL, is_reverted_by_hide = false, struck_through_id = NULL
    WHERE id = ${revisionId}`);
}

export async function markRevisionStruck(transaction, { id, modelId }) {
  await transaction.query(sql`
    UPDATE model_revisions
    SET struck_through_id = (SELECT max(id) FROM model_revisions WHERE model_id = ${modelId})
    WHERE id = ${id}`);
}

export async function updateRevisionDiffs(transaction, revisions) {
  const records = revisions.map(({ id, diff }) => ({ id, diff }));
  await transaction.query(sql`
    UPDATE model_revisions SET diff = input.diff
    FROM json_to_recordset(${JSON.stringify(records)}) AS input(id bigint, diff jsonb)
    WHERE model_revisions.id = input.id AND model_revisions.diff <> input.diff`);
}

export async function listModelIdsWithDuePoints(database, now) {
  const rows = await queryRows(
    database,
    sql`SELECT DISTINCT model_id AS id FROM model_revisions WHERE points_due_at <= ${now}`,
  );
  return rows.map((row) => row.id);
}

export async function clearDuePoints(transaction, modelId, now) {
  await transaction.query(sql`
    UPDATE model_revisions SET points_due_at = NULL
    WHERE model_id = ${modelId} AND points_due_at <= ${now}`);
}

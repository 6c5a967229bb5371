import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { getTargetText, loadTargets } from '../reports/reportTargets.js';
import { ACTIONS } from './actions.js';

const LOG_COLUMNS = sql`
  id, action, target_type AS "targetType", target_id AS "targetId", reason,
  hides_target AS "hidesTarget", ${buildUserSummary(sql`moderator_id`)} AS moderator,
  ${buildUserSummary(sql`author_id`)} AS author, created_at AS "createdAt", undone_at AS "undoneAt",
  ${buildUserSummary(sql`undone_by`)} AS "undoneBy"`;

/** Logs `action` on a queue item, and returns the action's id. */
export async function insertLogItem({ transaction, moderator, now }, queueItem, action) {
  const { targetType, targetId, author, reason, actions } = queueItem;
  const hidesTarget = ['hide', 'ban'].includes(action) && actions.includes('hide');
  const { id } = await queryFirstRow(
    transaction,
    sql`
      INSERT INTO moderation_actions
        (action, moderator_id, target_type, target_id, author_id, reason, hides_target, created_at)
      VALUES (${action}, ${moderator.id}, ${targetType}, ${targetId}, ${author?.id}, ${reason},
        ${hidesTarget}, ${now})
      RETURNING id`,
  );
  return id;
}

export function findLogItem(database, actionId) {
  return queryFirstRow(
    database,
    sql`SELECT ${LOG_COLUMNS} FROM moderation_actions WHERE id = ${actionId}`,
  );
}

export async function markActionUndone({ transaction, moderator, actionId, now }) {
  await transaction.query(sql`
    UPDATE moderation_actions SET undone_at = ${now}, undone_by = ${moderator.id} WHERE id = ${actionId}`);
}

/** Returns one page of the log, newest first. `targetText` is null once its author has deleted it. */
export async function readLogPage(database, { cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT ${LOG_COLUMNS} FROM moderation_actions
      WHERE TRUE ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  const getTarget = await loadTargets(database, rows, { now, includeHidden: true });
  const items = rows.map((row) => {
    const target = getTarget(row.targetType, row.targetId);
    return {
      ...row,
      targetText: target && getTargetText(row.targetType, target),
      canUndo: row.undoneAt === null && 'undo' in ACTIONS[row.action],
    };
  });
  return buildPage(items, 'createdAt');
}

import sql from 'sql-template-tag';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildMemberSetIds } from '../sets/setQueries.js';

const REPORT_COLUMNS = sql`
  id, target_type AS "targetType", target_id AS "targetId",
  duplicate_of_set_id AS "duplicateOfSetId", reporter_id AS "reporterId", reason, note, status,
  created_at AS "createdAt"`;

const MODERATOR_COLUMNS = sql`
  ${REPORT_COLUMNS}, is_automatic AS "isAutomatic", reported_text AS "reportedText",
  action_id AS "actionId",
  ${buildUserSummary(sql`reporter_id`)} AS reporter, ${buildUserSummary(sql`author_id`)} AS author,
  EXISTS (
    SELECT FROM users WHERE users.id = author_id AND role = 'user' AND banned_at IS NULL
  ) AS "canBanAuthor"`;

/** Inserts a report, or updates the text of the reporter's open report on the same target. */
export function upsertReport(
  database,
  { targetType, targetId, duplicateOfSetId, authorId, reporterId, reason, note, reportedText, now },
) {
  return queryFirstRow(
    database,
    sql`
      INSERT INTO reports (
        target_type, target_id, duplicate_of_set_id, author_id, reporter_id, reason, note,
        reported_text, created_at
      ) VALUES (
        ${targetType}, ${targetId}, ${duplicateOfSetId}, ${authorId}, ${reporterId}, ${reason},
        ${note}, ${reportedText}, ${now}
      )
      ON CONFLICT (target_type, target_id, reporter_id, coalesce(duplicate_of_set_id, 0))
        WHERE status = 'open'
        DO UPDATE SET reason = excluded.reason,
          reported_text = coalesce(excluded.reported_text, reports.reported_text),
          note = coalesce(nullif(excluded.note, ''), reports.note)
      RETURNING ${REPORT_COLUMNS}`,
  );
}

export function findReport(database, reportId) {
  return queryFirstRow(
    database,
    sql`SELECT ${MODERATOR_COLUMNS} FROM reports WHERE id = ${reportId}`,
  );
}

/** Returns one page of open reports, newest first. */
export async function readOpenReportPage(database, cursor) {
  const reports = await queryRows(
    database,
    sql`
      SELECT ${MODERATOR_COLUMNS} FROM reports
      WHERE status = 'open' ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(reports, 'createdAt');
}

/** Closes the open reports that match `condition`, and returns their `{id, reporterId}`. */
function closeReports({ transaction, moderator, actionId, now }, condition, status = 'actioned') {
  return queryRows(
    transaction,
    sql`
      UPDATE reports SET status = ${status}, resolved_by = ${moderator.id}, resolved_at = ${now},
        action_id = ${actionId}, reported_text = NULL
      WHERE status = 'open' AND (${condition})
      RETURNING id, reporter_id AS "reporterId"`,
  );
}

export function closeReport(context, reportId, status) {
  return closeReports(context, sql`id = ${reportId}`, status);
}

export function closeTargetReports(context, targetType, targetId) {
  return closeReports(context, sql`target_type = ${targetType} AND target_id = ${targetId}`);
}

/** Closes the reports that name the set `setId`, as their target or as the other set. */
export function closeSetReports(context, setId) {
  const setIds = buildMemberSetIds(setId);
  return closeReports(
    context,
    sql`(target_type = 'set' AND target_id = ANY(${setIds})) OR duplicate_of_set_id = ANY(${setIds})`,
  );
}

/** Closes the duplicate reports whose two sets are now both part of the set `setId`. */
export function closeConfirmedDuplicateReports(context, setId) {
  const setIds = buildMemberSetIds(setId);
  return closeReports(
    context,
    sql`target_id = ANY(${setIds}) AND duplicate_of_set_id = ANY(${setIds})`,
  );
}

/** Marks the reports that the undone action `actionId` closed as dismissed, and returns their `{id}`. */
export function dismissActionReports({ transaction, actionId }) {
  return queryRows(
    transaction,
    sql`UPDATE reports SET status = 'dismissed' WHERE action_id = ${actionId} RETURNING id`,
  );
}

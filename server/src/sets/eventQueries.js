import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildUserSummary } from '../accounts/userSummary.js';

/** Appends an event to a set's public history and returns its id. */
export async function insertSetEvent(database, { setId, kind, data = {}, userId = null, at }) {
  const { id } = await queryFirstRow(
    database,
    sql`
      INSERT INTO set_events (set_id, kind, data, user_id, at)
      VALUES (${setId}, ${kind}, ${data}, ${userId}, ${at})
      RETURNING id`,
  );
  return id;
}

/** Returns one page of a set's history, newest first, without hidden entries and comments. */
export async function readEventPage(database, { setId, cursor }) {
  const events = await queryRows(
    database,
    sql`
      SELECT events.id, events.set_id AS "setId", kind, at, events.user_id AS "userId",
        ${buildUserSummary(sql`events.user_id`)} AS "user",
        data || jsonb_strip_nulls(jsonb_build_object('body', comments.body)) AS data
      FROM set_events AS events
      LEFT JOIN comments ON comments.id = (data ->> 'commentId')::bigint AND comments.hidden_at IS NULL
      WHERE events.set_id = ${setId} AND events.hidden_at IS NULL
        AND (kind <> 'comment' OR comments.id IS NOT NULL)
        ${buildCursorClause(cursor, sql`at`, sql`events.id`)}
      ORDER BY at DESC, events.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(events, 'at');
}

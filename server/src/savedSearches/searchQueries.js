import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createNotFoundError } from '../http/apiError.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { buildLiveMatchesSource } from './liveMatches.js';

function buildSearchColumns(now) {
  const unseenMatches = buildLiveMatchesSource({
    searchId: sql`searches.id`,
    afterMatchId: sql`searches.seen_match_id`,
    now,
  });
  return sql`
    id, user_id AS "userId", name, filters, alerts_on AS "alertsOn", created_at AS "createdAt",
    last_notified_at AS "lastNotifiedAt", (SELECT count(*)::integer ${unseenMatches}) AS "newMatchCount"`;
}

export async function readSearchPage(database, { userId, cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT ${buildSearchColumns(now)} FROM saved_searches AS searches
      WHERE user_id = ${userId} ${buildCursorClause(cursor, sql`created_at`, sql`id`)}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return buildPage(rows, 'createdAt');
}

/** Throws a 404 unless the search belongs to `userId`. */
export async function readOwnSearch(database, { searchId, userId, now }) {
  const search = await queryFirstRow(
    database,
    sql`
      SELECT ${buildSearchColumns(now)} FROM saved_searches AS searches
      WHERE id = ${searchId} AND user_id = ${userId}`,
  );
  if (!search) {
    throw createNotFoundError('saved search');
  }
  return search;
}

export async function countSearches(database, userId) {
  const row = await queryFirstRow(
    database,
    sql`SELECT count(*)::integer FROM saved_searches WHERE user_id = ${userId}`,
  );
  return row.count;
}

export async function insertSearch(database, { userId, name, filters, origin, alertsOn, now }) {
  const row = await queryFirstRow(
    database,
    sql`
      INSERT INTO saved_searches (user_id, name, filters, origin, alerts_on, created_at)
      VALUES (${userId}, ${name}, ${filters}, ${origin}, ${alertsOn}, ${now})
      RETURNING id`,
  );
  return row.id;
}

export async function updateSearch(database, { id, name, filters, origin, alertsOn }) {
  await database.query(sql`
    UPDATE saved_searches
    SET name = ${name}, filters = ${filters}, origin = ${origin}, alerts_on = ${alertsOn}
    WHERE id = ${id}`);
}

export async function markMatchesSeen(database, { searchId, userId }) {
  await database.query(sql`
    UPDATE saved_searches
    SET seen_match_id = (
      SELECT coalesce(max(id), 0) FROM saved_search_matches WHERE search_id = ${searchId}
    )
    WHERE id = ${searchId} AND user_id = ${userId}`);
}

export async function deleteOwnSearch(database, { searchId, userId }) {
  const { rowCount } = await database.query(
    sql`DELETE FROM saved_searches WHERE id = ${searchId} AND user_id = ${userId}`,
  );
  if (rowCount === 0) {
    throw createNotFoundError('saved search');
  }
}

import sql, { empty } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { FILTER_VALUES_VERSION } from '../feed/filterConditions.js';
import { createNotFoundError } from '../http/apiError.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { readSets } from '../sets/setQueries.js';
import { buildLastPushTime } from './digests.js';
import { getAlertFilterValues } from './filterValues.js';
import { buildNewMatchesSource } from './matchQueries.js';

const PREVIEW_MATCH_COUNT = 4;
const LAST_CHANGE_ID = sql`(SELECT coalesce(max(id), 0) FROM set_changes)`;

/** Reads the user's searches that meet `condition`, newest first, with their unopened matches. */
async function readSearches(database, { userId, condition, now }) {
  const rows = await queryRows(
    database,
    sql`
      WITH new_matches AS MATERIALIZED (
        SELECT notifications.id, notifications.search_ids, sets.id AS set_id
        ${buildNewMatchesSource(userId, now)}
      )
      SELECT id, user_id AS "userId", name, filters, alerts_on AS "alertsOn",
        created_at AS "createdAt", ${buildLastPushTime(sql`searches.id`)} AS "lastNotifiedAt",
        ARRAY(
          SELECT set_id FROM new_matches WHERE searches.id = ANY(search_ids)
          GROUP BY set_id ORDER BY max(new_matches.id) DESC
        ) AS "newSetIds"
      FROM saved_searches AS searches WHERE user_id = ${userId} AND ${condition}
      ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  const previewIds = rows.flatMap(({ newSetIds }) => newSetIds.slice(0, PREVIEW_MATCH_COUNT));
  const sets = await readSets(database, previewIds, { now, photoCount: 1 });
  const setsById = new Map(sets.map((set) => [set.id, set]));
  return rows.map(({ newSetIds, ...search }) => ({
    ...search,
    newMatchCount: newSetIds.length,
    newMatches: newSetIds.slice(0, PREVIEW_MATCH_COUNT).flatMap((id) => setsById.get(id) ?? []),
  }));
}

export async function readSearchPage(database, { userId, cursor, now }) {
  const condition = sql`deleted_at IS NULL ${buildCursorClause(cursor, sql`created_at`, sql`id`)}`;
  return buildPage(await readSearches(database, { userId, condition, now }), 'createdAt');
}

/** Throws a 404 unless the search belongs to `userId`. */
export async function readOwnSearch(database, { searchId, userId, now }) {
  const condition = sql`id = ${searchId} AND deleted_at IS NULL`;
  const [search] = await readSearches(database, { userId, condition, now });
  if (!search) {
    throw createNotFoundError('saved search');
  }
  return search;
}

/** Finds a deleted search too, so that a late retry does not bring it back. */
export async function findSearchByClientId(database, { userId, clientId, now }) {
  const condition = sql`client_id = ${clientId}`;
  const [search] = await readSearches(database, { userId, condition, now });
  return search;
}

/** Makes one user's writes to their searches take turns. No job takes this lock. */
export async function lockUserSearches(transaction, userId) {
  await transaction.query(
    sql`SELECT pg_advisory_xact_lock(hashtext('saved-searches'), hashtext(${userId}))`,
  );
}

export async function countSearches(database, userId) {
  const row = await queryFirstRow(
    database,
    sql`SELECT count(*)::integer FROM saved_searches WHERE user_id = ${userId} AND deleted_at IS NULL`,
  );
  return row.count;
}

export async function insertSearch(database, search) {
  const { userId, clientId, name, filters, origin, alertsOn, now } = search;
  const row = await queryFirstRow(
    database,
    sql`
      INSERT INTO saved_searches (user_id, client_id, name, filters, origin, alerts_on, created_at,
        filter_values, filter_values_version, last_known_change_id)
      VALUES (${userId}, ${clientId}, ${name}, ${filters}, ${origin}, ${alertsOn}, ${now},
        ${getAlertFilterValues(filters, origin)}, ${FILTER_VALUES_VERSION}, ${LAST_CHANGE_ID})
      RETURNING id`,
  );
  return row.id;
}

/** With `isRestarted`, the changes that are still queued are not new to the search. */
export async function updateSearch(database, { id, name, filters, origin, alertsOn, isRestarted }) {
  await database.query(sql`
    UPDATE saved_searches
    SET name = ${name}, filters = ${filters}, origin = ${origin}, alerts_on = ${alertsOn},
      filter_values = ${getAlertFilterValues(filters, origin)},
      filter_values_version = ${FILTER_VALUES_VERSION}
      ${isRestarted ? sql`, last_known_change_id = ${LAST_CHANGE_ID}` : empty}
    WHERE id = ${id}`);
}

export async function markSearchDeleted(database, { searchId, userId, now }) {
  const { rowCount } = await database.query(sql`
    UPDATE saved_searches SET deleted_at = coalesce(deleted_at, ${now}), alerts_on = false
    WHERE id = ${searchId} AND user_id = ${userId}`);
  if (rowCount === 0) {
    throw createNotFoundError('saved search');
  }
}

import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { IS_SET_VISIBLE, buildMemberSetIds, readListedSets } from '../sets/setQueries.js';

// The same for a hidden, a private and a deleted set.
const REMOVED_SET = { isRemoved: true, status: 'hidden', title: 'Removed set', photos: [] };

// Pages run from the latest time to the earliest. Subtracting an ending from this epoch second, in
// the year 2255, puts the soonest ending first and every ending ahead of the other favorites.
const ENDING_SORT_BASE = 9_000_000_000;

/** Each order's sort time, given `now`. */
export const FAVORITE_SORTS = {
  newest: () => sql`favorites.created_at`,
  // A subquery, because a join of thousands of favorites scans every set.
  ending: (now) => sql`coalesce(
    (
      SELECT to_timestamp(${ENDING_SORT_BASE} - extract(epoch FROM ends_at))::timestamptz(3) FROM sets
      WHERE id = favorites.set_id AND ${IS_SET_VISIBLE} AND available_until > ${now} AND isfinite(ends_at)
    ),
    favorites.created_at
  )`,
};

/** A favorite keeps the id that it was made with. This follows merges, with one row per set. */
function buildFavoritesRelation(userId) {
  return sql`(
    SELECT coalesce(merged_into, set_id) AS set_id, min(created_at) AS created_at
    FROM favorites LEFT JOIN sets ON sets.id = set_id AND merged_into IS NOT NULL
    WHERE user_id = ${userId} GROUP BY 1
  ) AS favorites`;
}

/** Reads a page of the user's favorites. Ended, sold and removed sets stay in it. */
export async function readFavoritePage(database, { userId, sort, cursor, now, origin }) {
  const sortTime = FAVORITE_SORTS[sort](now);
  const rows = await queryRows(
    database,
    sql`
      WITH timed_favorites AS MATERIALIZED (
        SELECT set_id AS id, favorites.created_at AS "favoritedAt", ${sortTime} AS "sortTime"
        FROM ${buildFavoritesRelation(userId)}
      )
      SELECT * FROM timed_favorites
      WHERE TRUE ${buildCursorClause(cursor, sql`"sortTime"`, sql`id`)}
      ORDER BY "sortTime" DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  const { items, nextPage } = buildPage(rows, 'sortTime');
  const favorites = items.map(({ id, favoritedAt }) => ({ id, favoritedAt }));
  const sets = await readListedSets(database, favorites, { now, origin });
  const findPublicSet = (id) => sets.find((set) => set.id === id && set.visibility === 'public');
  return {
    items: favorites.map(
      (favorite) => findPublicSet(favorite.id) ?? { ...favorite, ...REMOVED_SET },
    ),
    nextPage,
  };
}

export async function listFavoriteIds(database, userId) {
  const rows = await queryRows(
    database,
    sql`SELECT set_id AS "setId" FROM ${buildFavoritesRelation(userId)} ORDER BY set_id`,
  );
  return rows.map((row) => row.setId);
}

export async function countFavorites(database, userId) {
  const { count } = await queryFirstRow(
    database,
    sql`SELECT count(*)::integer FROM favorites WHERE user_id = ${userId}`,
  );
  return count;
}

/** Returns `{id, favoritedAt}`. A favorite of the set, or of one merged into it, stays as it is. */
export function upsertFavorite(transaction, { userId, setId, now }) {
  return queryFirstRow(
    transaction,
    sql`
      WITH existing AS (
        SELECT min(created_at) AS created_at FROM favorites
        WHERE user_id = ${userId} AND set_id = ANY(${buildMemberSetIds(setId)})
      ), inserted AS (
        INSERT INTO favorites (user_id, set_id, created_at)
        SELECT ${userId}, ${setId}, ${now} FROM existing WHERE created_at IS NULL
      )
      SELECT ${setId}::bigint AS id, coalesce(created_at, ${now}) AS "favoritedAt" FROM existing`,
  );
}

/** Follows merges like `lockSet`, but a hidden or deleted set is no error. */
export async function deleteFavorite(database, { userId, setId }) {
  const survivorId = sql`(SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setId})`;
  await database.query(sql`
    DELETE FROM favorites
    WHERE user_id = ${userId} AND set_id = ANY(${buildMemberSetIds(survivorId)} || ${setId}::bigint)`);
}

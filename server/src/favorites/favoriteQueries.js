import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { IS_SET_VISIBLE, buildMemberSetIds, readSetPage } from '../sets/setQueries.js';

/** A favorite keeps the id that it was made with. This follows merges, with one row per set. */
function buildFavoritesRelation(userId) {
  return sql`(
    SELECT coalesce(merged_into, id) AS set_id, min(created_at) AS created_at
    FROM favorites JOIN sets ON sets.id = set_id WHERE user_id = ${userId} GROUP BY 1
  ) AS favorites`;
}

/** Reads a page of the user's favorites, newest first. Ended and sold sets stay in it. */
export async function readFavoritePage(database, { userId, cursor, now, origin }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT set_id AS id, favorites.created_at AS "favoritedAt"
      FROM ${buildFavoritesRelation(userId)} JOIN sets ON sets.id = favorites.set_id
      WHERE ${IS_SET_VISIBLE}
        ${buildCursorClause(cursor, sql`favorites.created_at`, sql`set_id`)}
      ORDER BY favorites.created_at DESC, set_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readSetPage(database, rows, { timeKey: 'favoritedAt', now, origin });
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

/** Returns `{id, favoritedAt}`. An existing favorite keeps its time, and so its list position. */
export function upsertFavorite(database, { userId, setId, now }) {
  return queryFirstRow(
    database,
    sql`
      INSERT INTO favorites (user_id, set_id, created_at) VALUES (${userId}, ${setId}, ${now})
      ON CONFLICT (user_id, set_id) DO UPDATE SET created_at = favorites.created_at
      RETURNING set_id AS id, created_at AS "favoritedAt"`,
  );
}

/** Follows merges like `lockSet`, but a hidden or deleted set is no error. */
export async function deleteFavorite(database, { userId, setId }) {
  const survivorId = sql`(SELECT coalesce(merged_into, id) FROM sets WHERE id = ${setId})`;
  await database.query(sql`
    DELETE FROM favorites
    WHERE user_id = ${userId}
      AND set_id = ANY(${buildMemberSetIds(survivorId)})`);
}

import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { IS_SET_VISIBLE, readSetPage } from '../sets/setQueries.js';

/** Reads a page of the user's favorites, newest first. Ended and sold sets stay in it. */
export async function readFavoritePage(database, { userId, cursor, now, origin }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT set_id AS id, favorites.created_at AS "favoritedAt"
      FROM favorites JOIN sets ON sets.id = favorites.set_id
      WHERE user_id = ${userId} AND ${IS_SET_VISIBLE}
        ${buildCursorClause(cursor, sql`favorites.created_at`, sql`set_id`)}
      ORDER BY favorites.created_at DESC, set_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readSetPage(database, rows, { timeKey: 'favoritedAt', now, origin });
}

export async function listFavoriteIds(database, userId) {
  const rows = await queryRows(
    database,
    sql`SELECT set_id AS "setId" FROM favorites WHERE user_id = ${userId} ORDER BY set_id`,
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
  await database.query(sql`
    DELETE FROM favorites
    WHERE user_id = ${userId}
      AND set_id IN (${setId}, (SELECT merged_into FROM sets WHERE id = ${setId}))`);
}

export async function moveFavorites(transaction, { fromSetId, toSetId }) {
  await transaction.query(sql`
    WITH moved AS (DELETE FROM favorites WHERE set_id = ${fromSetId} RETURNING user_id, created_at)
    INSERT INTO favorites (user_id, set_id, created_at)
    SELECT user_id, ${toSetId}, created_at FROM moved
    ON CONFLICT DO NOTHING`);
}

import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { LIST_PHOTO_COUNT, readSetPage } from '../sets/setQueries.js';

/** `readSetPage` for a user's own list: a row's `ownTitle` and `ownPhotos` come before the set's. */
export async function readOwnSetPage(database, rows, { timeKey, userId, now }) {
  const { items, nextPage } = await readSetPage(database, rows, { timeKey, viewerId: userId, now });
  return {
    items: items.map(({ ownTitle, ownPhotos, ...set }) => ({
      ...set,
      title: ownTitle ?? set.title,
      photos: [...new Set([...ownPhotos, ...set.photos])].slice(0, LIST_PHOTO_COUNT),
      thumbnailUrl: ownPhotos.length > 0 ? null : set.thumbnailUrl,
    })),
    nextPage,
  };
}

/** Returns one page of the sets that a user logged, or sighted with a note or photo. */
export async function readLoggedSetPage(database, { userId, cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      WITH entries AS (
        SELECT 'find' AS type, set_id, title, photos, created_at AS at FROM finds
        WHERE user_id = ${userId} AND deleted_at IS NULL
        UNION ALL
        SELECT 'sighting', set_id, NULL, photos, logged_at FROM sightings
        WHERE user_id = ${userId} AND hidden_at IS NULL AND (photos <> '{}' OR notes IS NOT NULL)
      ), logged AS (
        SELECT DISTINCT ON (1) coalesce(merged_into, id) AS id, entries.type AS "entryType",
          entries.title AS "ownTitle", entries.photos AS "ownPhotos", at AS "loggedAt"
        FROM entries JOIN sets ON sets.id = set_id
        WHERE entries.type = 'find' OR visibility IN ('public', 'unlisted')
        ORDER BY 1, entries.type, at
      )
      SELECT * FROM logged WHERE TRUE ${buildCursorClause(cursor, sql`"loggedAt"`, sql`id`)}
      ORDER BY "loggedAt" DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readOwnSetPage(database, rows, { timeKey: 'loggedAt', userId, now });
}

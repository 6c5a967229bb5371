import sql, { join } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { buildMemberSetIds } from '../sets/setQueries.js';
import { readOwnSetPage } from './loggedSets.js';

/** An item as the API gives it. It needs the relations of `buildHeldItemsClause`. */
export const ITEM_COLUMNS = sql`
  price_paid_cents AS "pricePaidCents", items.currency AS "pricePaidCurrency",
  purchases.date AS "acquiredOn", purchases.is_private AS "isPrivate",
  serial_number AS "serialNumber", manufactured_on AS "manufacturedOn",
  item_condition AS "itemCondition", hours, repair_notes AS "repairNotes"`;

/** `FROM … WHERE …` for a user's unsold `purchases`, with their `items` and surviving `sets`. */
export function buildHeldItemsClause(userId) {
  return sql`
    FROM purchases
    JOIN collection_items AS items ON items.purchase_id = purchases.id
    JOIN sets AS members ON members.id = purchases.set_id
    JOIN sets ON sets.id = coalesce(members.merged_into, members.id)
    WHERE purchases.user_id = ${userId} AND sale_id IS NULL AND NOT is_dormant`;
}

/** Returns the user's items on the sets `memberIds`, oldest first. */
export function readHeldItems(database, { userId, memberIds }) {
  return queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}, purchases.id AS "eventId", notes, purchases.photos,
        is_rejected AS "isRejected"
      ${buildHeldItemsClause(userId)} AND purchases.set_id = ANY(${memberIds}::bigint[])
      ORDER BY purchases.id`,
  );
}

/** Drops case, accents, spaces and punctuation. */
function buildFoldedText(text) {
  return sql`regexp_replace(lower(normalize(${text}, NFD)), '[\\u0300-\\u036f[:space:][:punct:]]', '', 'g')`;
}

function buildSearchCondition(query) {
  const searchedText = buildFoldedText(sql`concat(
    sets.title, sets.brand, (SELECT model_number FROM models WHERE id = sets.model_id),
    serial_number, item_condition, repair_notes, notes, (
      SELECT string_agg(concat(finds.title, finds.notes), '') FROM finds
      WHERE finds.set_id = purchases.set_id AND finds.user_id = purchases.user_id
        AND finds.deleted_at IS NULL
    )
  )`);
  const words = query.split(/\s+/);
  return join(
    words.map((word) => sql`strpos(${searchedText}, ${buildFoldedText(word)}) > 0`),
    ' AND ',
  );
}

/** Returns one page of a user's sets, most recently added first. */
export async function readCollectionPage(database, { userId, cursor, query, now }) {
  const rows = await queryRows(
    database,
    sql`
      WITH held AS (
        SELECT DISTINCT ON (sets.id) sets.id, ${ITEM_COLUMNS}, logged_at AS "addedAt",
          purchases.photos AS "ownPhotos"
        ${buildHeldItemsClause(userId)} AND ${query ? buildSearchCondition(query) : true}
        ORDER BY sets.id, purchases.id
      ), page AS (
        SELECT * FROM held WHERE TRUE ${buildCursorClause(cursor, sql`"addedAt"`, sql`id`)}
        ORDER BY "addedAt" DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}
      )
      SELECT page.*, find.title AS "ownTitle", find.photos AS "findPhotos"
      FROM page LEFT JOIN LATERAL (
        SELECT title, photos FROM finds
        WHERE set_id = ANY(${buildMemberSetIds(sql`page.id`)}) AND user_id = ${userId}
          AND deleted_at IS NULL
        ORDER BY photos = '{}', id LIMIT 1
      ) AS find ON TRUE
      ORDER BY "addedAt" DESC, id DESC`,
  );
  const items = rows.map(({ findPhotos, ownPhotos, ...row }) => ({
    ...row,
    ownPhotos: [...ownPhotos, ...(findPhotos ?? [])],
  }));
  return readOwnSetPage(database, items, { timeKey: 'addedAt', userId, now });
}

/** Returns `{count, totals: [{currency, totalCents}]}`, with the most used currency first. */
export async function readCollectionSummary(database, userId) {
  const [summary, ...groups] = await queryRows(
    database,
    sql`
      SELECT items.currency, count(DISTINCT sets.id)::integer AS count,
        sum(price_paid_cents)::float8 AS "totalCents"
      ${buildHeldItemsClause(userId)}
      GROUP BY ROLLUP (items.currency)
      ORDER BY grouping(items.currency) DESC, count DESC, items.currency`,
  );
  return {
    count: summary.count,
    totals: groups
      .filter((group) => group.currency !== null)
      .map(({ currency, totalCents }) => ({ currency, totalCents })),
  };
}

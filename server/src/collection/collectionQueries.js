import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { IS_SET_VISIBLE, readSetPage } from '../sets/setQueries.js';

const ITEM_COLUMNS = sql`
  price_paid_cents AS "pricePaidCents", items.currency AS "pricePaidCurrency",
  acquired_on AS "acquiredOn"`;

function buildVisibleItemsClause(userId) {
  return sql`
    FROM collection_items AS items JOIN sets ON sets.id = items.set_id
    WHERE items.user_id = ${userId} AND ${IS_SET_VISIBLE}`;
}

/** Returns the item with the `eventId`, `notes` and `photos` of its `acquired` event, or null. */
export function findCollectionItem(database, { setId, userId }) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${ITEM_COLUMNS}, acquired_event_id AS "eventId", data ->> 'notes' AS notes,
        coalesce(data -> 'photos', '[]') AS photos
      FROM collection_items AS items JOIN set_events ON set_events.id = acquired_event_id
      WHERE items.user_id = ${userId} AND items.set_id = ${setId}`,
  );
}

export async function upsertCollectionItem(
  transaction,
  { userId, setId, eventId, date, pricePaidCents, currency, now },
) {
  await transaction.query(sql`
    INSERT INTO collection_items
      (user_id, set_id, price_paid_cents, currency, acquired_on, acquired_event_id, added_at)
    VALUES (${userId}, ${setId}, ${pricePaidCents}, ${currency}, ${date}, ${eventId}, ${now})
    ON CONFLICT (user_id, set_id) DO UPDATE
    SET price_paid_cents = excluded.price_paid_cents, currency = excluded.currency,
      acquired_on = excluded.acquired_on`);
}

/** Returns the deleted item's `eventId` and whether a bought find wrote that event, or null. */
export function deleteCollectionItem(transaction, { setId, userId }) {
  return queryFirstRow(
    transaction,
    sql`
      DELETE FROM collection_items AS items WHERE user_id = ${userId} AND set_id = ${setId}
      RETURNING acquired_event_id AS "eventId", EXISTS (
        SELECT FROM finds WHERE finds.acquired_event_id = items.acquired_event_id
      ) AS "isFromFind"`,
  );
}

/** Returns one page of a user's sets, most recently added first. */
export async function readCollectionPage(database, { userId, cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT set_id AS id, ${ITEM_COLUMNS}, added_at AS "addedAt"
      ${buildVisibleItemsClause(userId)} ${buildCursorClause(cursor, sql`added_at`, sql`set_id`)}
      ORDER BY added_at DESC, set_id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readSetPage(database, rows, { timeKey: 'addedAt', now });
}

/** Returns `{count, totals: [{currency, totalCents}]}`, with the most used currency first. */
export async function readCollectionSummary(database, userId) {
  const groups = await queryRows(
    database,
    sql`
      SELECT items.currency, count(*)::integer AS count,
        sum(price_paid_cents)::float8 AS "totalCents"
      ${buildVisibleItemsClause(userId)}
      GROUP BY items.currency ORDER BY count DESC, items.currency`,
  );
  return {
    count: groups.reduce((sum, group) => sum + group.count, 0),
    totals: groups
      .filter((group) => group.currency !== null)
      .map(({ currency, totalCents }) => ({ currency, totalCents })),
  };
}

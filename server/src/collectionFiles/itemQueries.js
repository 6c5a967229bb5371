import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

/** Returns all of a user's items, oldest first. `isHeld` is false for those that they no longer own. */
export function readAllItems(database, userId) {
  return queryRows(
    database,
    sql`
      SELECT purchases.id AS "itemId", coalesce(finds.title, sets.title) AS title, sets.brand,
        sets.model_id AS "modelId", models.model_number AS "modelNumber",
        serial_number AS "serialNumber", manufactured_on AS "manufacturedOn",
        item_condition AS "itemCondition", hours, purchases.date AS "acquiredOn",
        price_paid_cents AS "pricePaidCents", items.currency, repair_notes AS "repairNotes",
        concat_ws(E'\\n', finds.notes, purchases.notes) AS notes,
        sale_id IS NULL AND NOT is_dormant AS "isHeld",
        cells_hash AS "cellsHash", identity_hash AS "identityHash"
      FROM purchases
      JOIN collection_items AS items ON items.purchase_id = purchases.id
      JOIN sets AS members ON members.id = purchases.set_id
      JOIN sets ON sets.id = coalesce(members.merged_into, members.id)
      LEFT JOIN finds ON finds.set_id = purchases.set_id AND finds.user_id = purchases.user_id
        AND finds.deleted_at IS NULL
      LEFT JOIN models ON models.id = sets.model_id
      LEFT JOIN imported_rows ON imported_rows.purchase_id = purchases.id
      WHERE purchases.user_id = ${userId}
      ORDER BY purchases.id`,
  );
}

export async function saveImportedRows(transaction, rows) {
  const listValues = (key) => rows.map((row) => row[key]);
  await transaction.query(sql`
    INSERT INTO imported_rows (purchase_id, cells_hash, identity_hash)
    SELECT * FROM unnest(
      ${listValues('purchaseId')}::bigint[], ${listValues('cellsHash')}::text[],
      ${listValues('identityHash')}::text[]
    )`);
}

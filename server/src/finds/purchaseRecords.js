import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryRows } from '../database/query.js';
import { releasePhotos } from '../media/photoQueries.js';

const PURCHASE_COLUMNS = defineColumns({
  id: 'bigint',
  setId: 'bigint',
  userId: 'bigint',
  findId: 'bigint',
  date: 'date',
  notes: 'text',
  photos: 'text[]',
  isPrivate: 'boolean',
  isDormant: 'boolean',
  isRejected: 'boolean',
  loggedAt: 'timestamptz',
});

const ITEM_COLUMNS = defineColumns({
  purchaseId: 'bigint',
  userId: 'bigint',
  pricePaidCents: 'integer',
  currency: 'text',
  serialNumber: 'text',
  manufacturedOn: 'text',
  itemCondition: 'text',
  hours: 'integer',
  repairNotes: 'text',
});

/** Writes the public side of `purchases`. */
export async function savePurchases(transaction, purchases) {
  await transaction.query(sql`
    INSERT INTO purchases (${PURCHASE_COLUMNS.names}) ${PURCHASE_COLUMNS.selectRows(purchases)}
    ON CONFLICT (id) DO UPDATE SET ${PURCHASE_COLUMNS.conflictAssignments}`);
}

/** Writes both sides of `items`. An item is a purchase together with its private fields. */
export async function saveItems(transaction, items) {
  await savePurchases(transaction, items);
  const rows = items.map((item) => ({ ...item, purchaseId: item.id }));
  await transaction.query(sql`
    INSERT INTO collection_items (${ITEM_COLUMNS.names}) ${ITEM_COLUMNS.selectRows(rows)}
    ON CONFLICT (purchase_id) DO UPDATE SET ${ITEM_COLUMNS.conflictAssignments}`);
}

/** Returns `purchases` as items. Only their buyer may see the result. */
export async function readItems(database, purchases) {
  if (purchases.length === 0) {
    return [];
  }
  const rows = await queryRows(
    database,
    sql`
      SELECT ${ITEM_COLUMNS.selectList} FROM collection_items
      WHERE purchase_id = ANY(${purchases.map(({ id }) => id)}::bigint[])`,
  );
  return purchases.map((purchase) => ({
    ...purchase,
    ...rows.find((row) => row.purchaseId === purchase.id),
  }));
}

/** Deletes `purchases` with their photos, and each sale that ends no other purchase. */
export async function deletePurchases(transaction, purchases) {
  await transaction.query(
    sql`DELETE FROM purchases WHERE id = ANY(${purchases.map(({ id }) => id)}::bigint[])`,
  );
  await transaction.query(sql`
    DELETE FROM sales WHERE id = ANY(${purchases.map(({ saleId }) => saleId)}::bigint[])
      AND NOT EXISTS (SELECT FROM purchases WHERE sale_id = sales.id)`);
  await releasePhotos(
    transaction,
    purchases.flatMap((purchase) => purchase.photos),
  );
}

export async function insertSale(transaction, { purchaseIds, date, now }) {
  await transaction.query(sql`
    WITH sale AS (INSERT INTO sales (date, logged_at) VALUES (${date}, ${now}) RETURNING id)
    UPDATE purchases SET sale_id = sale.id FROM sale WHERE purchases.id = ANY(${purchaseIds}::bigint[])`);
}

export async function updateSaleDate(transaction, id, date) {
  await transaction.query(sql`UPDATE sales SET date = ${date} WHERE id = ${id}`);
}

export async function deleteSale(transaction, id) {
  await transaction.query(sql`DELETE FROM sales WHERE id = ${id}`);
}

export async function updatePurchaseVisibility(transaction, id, { hiddenAt }) {
  await transaction.query(sql`UPDATE purchases SET hidden_at = ${hiddenAt} WHERE id = ${id}`);
}

export async function updateSaleVisibility(transaction, id, { hiddenAt }) {
  await transaction.query(sql`UPDATE sales SET hidden_at = ${hiddenAt} WHERE id = ${id}`);
}

import sql, { raw } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { DERIVATION_VERSION } from '../sets/derivationVersion.js';
import { REFRESH_BATCH_SIZE } from '../sets/refreshInBatches.js';

/**
 * Defines a scan of `table`, newest row first, that runs once per `DERIVATION_VERSION`. Servers
 * share it through the next id to read, which is `cursorColumn` of `progressTable`.
 */
export function defineVersionScan({ table, columns, progressTable, cursorColumn }) {
  const [rows, progress, cursor] = [table, progressTable, cursorColumn].map((name) => raw(name));

  /** Does nothing when the scan has started before. */
  async function startScan(database) {
    await database.query(sql`
      INSERT INTO ${progress} SELECT ${DERIVATION_VERSION}, coalesce(max(id), 0) FROM ${rows}
      ON CONFLICT DO NOTHING`);
  }

  /** Returns `columns` of the next rows, and moves the cursor past them. */
  async function claimRows(transaction) {
    const state = await queryFirstRow(
      transaction,
      sql`
        SELECT ${cursor} AS "nextId" FROM ${progress}
        WHERE version = ${DERIVATION_VERSION} AND ${cursor} > 0 FOR UPDATE SKIP LOCKED`,
    );
    if (!state) {
      return [];
    }
    const batch = await queryRows(
      transaction,
      sql`
        SELECT ${columns} FROM ${rows}
        WHERE id <= ${state.nextId} ORDER BY id DESC LIMIT ${REFRESH_BATCH_SIZE}`,
    );
    const nextId = batch.length === REFRESH_BATCH_SIZE ? batch.at(-1).id - 1 : 0;
    await transaction.query(
      sql`UPDATE ${progress} SET ${cursor} = ${nextId} WHERE version = ${DERIVATION_VERSION}`,
    );
    return batch;
  }

  return { startScan, claimRows };
}

import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { createTitleReader } from './titleReader.js';

let cache = { version: null, reader: null };

/** Returns a title reader for the current catalog. It is rebuilt only after the catalog changed. */
export async function loadTitleReader(database) {
  const { version } = await queryFirstRow(database, sql`SELECT version FROM catalog_state`);
  if (cache.version !== version) {
    const models = await queryRows(
      database,
      sql`SELECT id, brand, model_number AS "modelNumber", type FROM models WHERE removed_at IS NULL`,
    );
    cache = { version, reader: createTitleReader(models) };
  }
  return cache.reader;
}

/** Call in every transaction that changes a model's brand, number, type or existence. */
export async function invalidateTitleReader(transaction) {
  await transaction.query(sql`UPDATE catalog_state SET version = DEFAULT`);
}

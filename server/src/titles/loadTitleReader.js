import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { createTitleReader } from './titleReader.js';

/** Returns a title reader for the current catalog. */
export async function loadTitleReader(database) {
  const models = await queryRows(
    database,
    sql`SELECT id, brand, model_number AS "modelNumber", type FROM models`,
  );
  return createTitleReader(models);
}

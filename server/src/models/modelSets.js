import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { IS_SET_VISIBLE, readSetPage } from '../sets/setQueries.js';

/** Returns one page of a model's sets, live and past. */
export async function readModelSetsPage(database, { modelId, cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT id, listed_at AS "listedAt" FROM sets
      WHERE model_id = ${modelId} AND ${IS_SET_VISIBLE}
        ${buildCursorClause(cursor, sql`listed_at`, sql`id`)}
      ORDER BY listed_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readSetPage(database, rows, { timeKey: 'listedAt', now });
}

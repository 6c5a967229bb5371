import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import {
  FILTER_VALUES_VERSION,
  FILTER_VALUE_COLUMNS,
  getFilterValues,
} from '../feed/filterConditions.js';

const REFRESH_BATCH_SIZE = 500;

/** Selects every search with its filters as columns, for `buildColumnFilterCondition`. */
export const SEARCHES_WITH_FILTER_COLUMNS = sql`
  SELECT id, user_id, alerts_on, last_known_change_id, operands.*
  FROM saved_searches, jsonb_to_record(filter_values) AS operands(${FILTER_VALUE_COLUMNS})`;

/** Only available sets match anyway, and with `availableOnly` a relist would enter the search anew. */
export function getAlertFilterValues({ availableOnly, ...filters }, origin) {
  return getFilterValues(filters, origin);
}

/** Computes again the stored values that another tokenizer or table of rates produced. */
export async function refreshFilterValues(database) {
  const isOutdated = sql`filter_values_version <> ${FILTER_VALUES_VERSION}`;
  const readBatch = (afterId) =>
    queryRows(
      database,
      sql`
        SELECT id, filters, origin FROM saved_searches WHERE ${isOutdated} AND id > ${afterId}
        ORDER BY id LIMIT ${REFRESH_BATCH_SIZE}`,
    );

  let searches = await readBatch(0);
  while (searches.length > 0) {
    const updates = searches.map(({ id, filters, origin }) => ({
      id,
      operands: getAlertFilterValues(filters, origin),
    }));
    await database.query(sql`
      UPDATE saved_searches
      SET filter_values = operands, filter_values_version = ${FILTER_VALUES_VERSION}
      FROM json_to_recordset(${JSON.stringify(updates)}) AS updates(id bigint, operands jsonb)
      WHERE saved_searches.id = updates.id AND ${isOutdated}`);
    searches = await readBatch(searches.at(-1).id);
  }
}

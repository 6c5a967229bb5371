import sql from 'sql-template-tag';
import { defineColumns } from '../database/columns.js';
import { queryRows } from '../database/query.js';

const SEARCH_COLUMNS = defineColumns({
  key: 'text',
  sweep: 'jsonb',
  matchCount: 'bigint',
  readCount: 'integer',
  isTruncated: 'boolean',
  sweptAt: 'timestamptz',
  error: 'text',
  createdAt: 'timestamptz',
});

export function listSearches(database, marketplace) {
  return queryRows(
    database,
    sql`
      SELECT ${SEARCH_COLUMNS.selectList} FROM marketplace_searches
      WHERE marketplace = ${marketplace} ORDER BY key`,
  );
}

export async function saveSearches(transaction, marketplace, searches) {
  await transaction.query(sql`DELETE FROM marketplace_searches WHERE marketplace = ${marketplace}`);
  await transaction.query(sql`
    INSERT INTO marketplace_searches (marketplace, ${SEARCH_COLUMNS.names})
    SELECT ${marketplace}, * FROM (${SEARCH_COLUMNS.selectRows(searches)}) AS searches`);
}

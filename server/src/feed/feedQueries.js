import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { buildFilterCondition, buildInFeedCondition } from './filterConditions.js';
import { buildCellCondition } from './mapCells.js';
import { readSetPage } from '../sets/setQueries.js';

const RECENT_SCAN_ROW_COUNT = 3000;

const SORT_COLUMNS = sql`sets.id, sets.listed_at AS "listedAt"`;
const NEWEST_FIRST = sql`ORDER BY sets.listed_at DESC, sets.id DESC`;

function buildAfterCursorClause(cursor) {
  return buildCursorClause(cursor, sql`sets.listed_at`, sql`sets.id`);
}

/** Every committed set is within the returned id, so a scan may skip what lies above it. */
async function readSetIdWatermark(database) {
  // As a subquery, the value would be unknown to the planner, which then misjudges the row count.
  const row = await queryFirstRow(
    database,
    sql`SELECT max(set_id) AS "setId" FROM set_id_watermarks`,
  );
  return row.setId;
}

/**
 * The planner cannot tell common words from words that never occur together. Common words fill a
 * page from the newest sets alone. Rare ones are faster to find by index and then sort.
 */
async function findRowsByText(database, { feedCondition, filterCondition, pageClause }) {
  const recentRows = await queryRows(
    database,
    sql`
      SELECT ${SORT_COLUMNS} FROM (
        SELECT * FROM sets WHERE ${feedCondition} ${NEWEST_FIRST} LIMIT ${RECENT_SCAN_ROW_COUNT}
      ) AS sets
      WHERE ${filterCondition} ${pageClause}`,
  );
  if (recentRows.length === PAGE_QUERY_LIMIT) {
    return recentRows;
  }
  return queryRows(
    database,
    sql`
      WITH matches AS MATERIALIZED (
        SELECT id, listed_at FROM sets WHERE ${feedCondition} AND ${filterCondition}
      )
      SELECT ${SORT_COLUMNS} FROM matches AS sets ${pageClause}`,
  );
}

function findRowsByColumns(database, { feedCondition, filterCondition, pageClause }) {
  return queryRows(
    database,
    sql`SELECT ${SORT_COLUMNS} FROM sets WHERE ${filterCondition} AND ${feedCondition} ${pageClause}`,
  );
}

/** Returns one page of the Feed. `page` is a cursor or a page number, and `cell` a map cell. */
export async function readFeedPage(database, { filters, origin, page = 1, cell, now }) {
  const isPageNumber = typeof page === 'number';
  const cursor = isPageNumber ? null : page;
  const offset = isPageNumber ? (page - 1) * PAGE_SIZE : 0;
  const filterCondition = buildFilterCondition(filters, origin);
  const maxSetId = await readSetIdWatermark(database);

  const findRows = filters.query ? findRowsByText : findRowsByColumns;
  const rows = await findRows(database, {
    feedCondition: sql`${buildInFeedCondition(now)} AND sets.id <= ${maxSetId}
      ${buildAfterCursorClause(cursor)}`,
    filterCondition: cell
      ? sql`${filterCondition} AND ${buildCellCondition(cell)}`
      : filterCondition,
    pageClause: sql`${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${offset}`,
  });
  return readSetPage(database, rows, { timeKey: 'listedAt', now, origin });
}

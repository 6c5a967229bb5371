import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { FACT_PARAMETERS, MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/pagination.js';
import { readListedSets } from '../sets/setQueries.js';
import { buildFilterCondition, buildInFeedCondition } from './filterConditions.js';
import { buildCellCondition } from './mapCells.js';
import { NEWEST_FIRST, createOrder } from './sortOrders.js';
import { suggestQuery } from './spelling.js';

// A word is common while one of this many sets matches. The token index costs more as the table
// grows and a scan does not, so the two break even at 6 for 100,000 sets and at 17 for a million.
const MAX_SETS_PER_COMMON_MATCH = sql`(SELECT greatest(6, sqrt(max(id)) / 60) FROM sets)`;
const MIN_SAMPLED_SET_COUNT = 100;
const MAX_SAMPLED_SET_COUNT = 20_000;

const ROW_COLUMNS = sql`sets.id, sets.listed_at AS "listedAt"`;

/** Selects the sets that the Feed and the Map show to `viewerId`, who is null for a guest. */
export function buildFeedCondition({ filters, origin, viewerId, now }) {
  return sql`${buildFilterCondition(filters, origin, now)} AND ${buildInFeedCondition(now)}
    AND ${buildNotBlockedCondition(viewerId, sql`sets.logged_by`)}`;
}

/**
 * Selects up to `MAX_RESULT_COUNT` matches. A materialized query is planned as if all of its rows
 * were needed, yet read only up to the limit. Under a plain LIMIT, the planner scans the whole
 * table for words or filters that are common but never occur together.
 */
function buildLimitedMatches(columns, condition) {
  return sql`(
    WITH matches AS MATERIALIZED (SELECT ${columns} FROM sets WHERE ${condition})
    SELECT * FROM matches LIMIT ${MAX_RESULT_COUNT}
  )`;
}

function buildSortValue({ value, hasValue }) {
  return value ? sql`CASE WHEN ${hasValue} THEN ${value} END` : sql`NULL`;
}

/** Returns `{matchCount, rows}`. The rows are the page only if the count is below the limit. */
async function countAndSortMatches(database, condition, order) {
  const columns = sql`sets.id, sets.listed_at, ${buildSortValue(order)} AS "sortValue"`;
  const rows = await queryRows(
    database,
    sql`
      SELECT ${ROW_COLUMNS}, "sortValue", count(*) OVER ()::integer AS "matchCount"
      FROM ${buildLimitedMatches(columns, sql`${condition} AND ${order.isAfterCursor}`)} AS sets
      ORDER BY "sortValue", ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return { matchCount: rows[0]?.matchCount ?? 0, rows };
}

function findSortedRows(database, { condition, sortValue = sql`NULL`, offset = 0 }) {
  return queryRows(
    database,
    sql`
      SELECT ${ROW_COLUMNS}, ${sortValue} AS "sortValue" FROM sets WHERE ${condition}
      ORDER BY "sortValue", ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${offset}`,
  );
}

/** A page in the order's approximation, if it has one, limits the range that must be sorted. */
async function findRowsWithValue(database, feedCondition, order) {
  let condition = sql`${feedCondition} AND ${order.remainsWithValue}`;
  if (order.approximateValue) {
    const { maxValue } = await queryFirstRow(
      database,
      sql`
        SELECT max(value) AS "maxValue" FROM (
          SELECT ${order.value} AS value FROM sets WHERE ${condition}
          ORDER BY ${order.approximateValue} LIMIT ${PAGE_QUERY_LIMIT}
        ) AS sample`,
    );
    if (maxValue === null) {
      return [];
    }
    condition = sql`${order.buildRange(maxValue)} AND ${condition}`;
  }
  return findSortedRows(database, { condition, sortValue: order.value });
}

/** Reads the sets with a sort value and those without one apart, so that each can use an index. */
async function findRowsByIndex(database, condition, order) {
  if (!order.value) {
    return findSortedRows(database, { condition: sql`${condition} AND ${order.isAfterCursor}` });
  }
  const rowsWithValue = order.isPastValues
    ? []
    : await findRowsWithValue(database, condition, order);
  if (rowsWithValue.length === PAGE_QUERY_LIMIT) {
    return rowsWithValue;
  }
  const rowsWithoutValue = await findSortedRows(database, {
    condition: sql`${condition} AND ${order.remainsWithoutValue}`,
  });
  return [...rowsWithValue, ...rowsWithoutValue];
}

/**
 * True when the newest sets soon give `MAX_RESULT_COUNT` matches. The scan stops once matches are
 * rare. It spares a common word the token index, which lists all of its sets before the first.
 */
async function hasCommonMatches(database, condition) {
  const row = await queryFirstRow(
    database,
    sql`
      SELECT "matchCount" FROM (
        SELECT row_number() OVER scanned AS set_count,
          (count(*) FILTER (WHERE is_match) OVER scanned)::integer AS "matchCount"
        FROM (
          SELECT ${condition} AS is_match FROM sets WHERE sets.in_feed
          ORDER BY ${NEWEST_FIRST} LIMIT ${MAX_SAMPLED_SET_COUNT}
        ) AS newest
        WINDOW scanned AS (ROWS UNBOUNDED PRECEDING)
      ) AS counts
      WHERE "matchCount" = ${MAX_RESULT_COUNT}
        OR set_count > ${MIN_SAMPLED_SET_COUNT} + "matchCount" * ${MAX_SETS_PER_COMMON_MATCH}
      LIMIT 1`,
  );
  return row?.matchCount === MAX_RESULT_COUNT;
}

/**
 * The count decides how a page is found. Few matches are sorted as they are counted. With many, a
 * scan in the Feed's order soon fills the page.
 */
async function findPageRows(database, condition, order, { query }) {
  if (query && (await hasCommonMatches(database, condition))) {
    return {
      matchCount: MAX_RESULT_COUNT,
      rows: await findRowsByIndex(database, condition, order),
    };
  }
  const { matchCount, rows } = await countAndSortMatches(database, condition, order);
  const isComplete = matchCount < MAX_RESULT_COUNT;
  return {
    matchCount,
    rows: isComplete ? rows : await findRowsByIndex(database, condition, order),
  };
}

/** Counts the sets that `includeUnknown` would add. */
async function countUnknownSets(database, search, cellCondition) {
  const { filters } = search;
  const factFilters = Object.fromEntries(FACT_PARAMETERS.map((name) => [name, filters[name]]));
  if (filters.includeUnknown || Object.values(factFilters).every((value) => value === undefined)) {
    return 0;
  }
  // The fact filters alone give NULL for a set that fails none of them and lacks a fact.
  const condition = sql`
    ${buildFeedCondition({ ...search, filters: { ...filters, includeUnknown: true } })}
    AND ${cellCondition} AND (${buildFilterCondition(factFilters, null)}) IS NULL`;
  const row = await queryFirstRow(
    database,
    sql`SELECT count(*)::integer FROM ${buildLimitedMatches(sql`1`, condition)} AS matches`,
  );
  return row.count;
}

async function readPage(database, rows, order, { origin, viewerId, now }) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const idRows = pageRows.map(({ id }) => ({ id }));
  const items = await readListedSets(database, idRows, { now, origin, viewerId });
  return { items, nextPage: rows.length > PAGE_SIZE ? order.formatCursor(pageRows.at(-1)) : null };
}

/**
 * Returns one page of the Feed. `page` is a cursor or a page number, `cell` a map cell, and `search`
 * the argument of `buildFeedCondition`.
 */
export async function readFeedPage(database, { page = 1, cell, ...search }) {
  const { filters, origin, now } = search;
  const cursor = typeof page === 'number' ? null : page;
  const order = createOrder({ sort: filters.sort, origin, cursor, now });
  const cellCondition = cell ? buildCellCondition(cell) : sql`TRUE`;
  const condition = sql`${buildFeedCondition(search)} AND ${cellCondition}`;

  if (!cursor && page > 1) {
    const offset = (page - 1) * PAGE_SIZE;
    const sortValue = buildSortValue(order);
    const rows = await findSortedRows(database, { condition, sortValue, offset });
    return readPage(database, rows, order, search);
  }

  if (cursor) {
    const { rows } = await findPageRows(database, condition, order, filters);
    return readPage(database, rows, order, search);
  }

  const [{ matchCount, rows }, unknownCount] = await Promise.all([
    findPageRows(database, condition, order, filters),
    countUnknownSets(database, search, cellCondition),
  ]);
  return {
    ...(await readPage(database, rows, order, search)),
    totalCount: matchCount,
    unknownCount,
    suggestedQuery: matchCount === 0 ? await suggestQuery(database, filters.query) : null,
  };
}

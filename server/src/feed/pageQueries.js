import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/pagination.js';
import { hideFromPlanner } from './feedConditions.js';
import { NEWEST_FIRST } from './sortOrders.js';

// Finds the rows `{id, listedAt, sortValue}` of a page. `plan` is a `SearchPlan`, and `order` a
// result of `createOrder`.

export function findSortedRows(database, { condition, sortValue = sql`NULL`, offset = 0 }) {
  return queryRows(
    database,
    sql`
      SELECT sets.id, sets.listed_at AS "listedAt", ${sortValue} AS "sortValue"
      FROM sets WHERE in_feed AND ${condition}
      ORDER BY "sortValue", ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT} OFFSET ${offset}`,
  );
}

/** A page in the order's approximation, which has an index, limits the range that must be sorted. */
async function findRowsInPageRange(database, condition, order) {
  const { maxValue } = await queryFirstRow(
    database,
    sql`
      SELECT max(value) AS "maxValue" FROM (
        SELECT ${order.value} AS value FROM sets WHERE in_feed AND ${hideFromPlanner(condition)}
        ORDER BY ${order.approximateValue} LIMIT ${PAGE_QUERY_LIMIT}
      ) AS sample`,
  );
  if (maxValue === null) {
    return [];
  }
  return findSortedRows(database, {
    condition: sql`${order.buildRange(maxValue)} AND ${hideFromPlanner(condition)}`,
    sortValue: order.value,
  });
}

async function findRowsWithValue(database, { plan, order, hasFewValues }) {
  const condition = sql`${order.remainsWithValue} AND ${plan.condition}`;
  const sortValue = order.value;
  if (hasFewValues) {
    return findSortedRows(database, { condition, sortValue });
  }
  if (order.approximateValue) {
    const rows = await findRowsInPageRange(database, condition, order);
    // A range also falls short when one of its sets has just left the Feed.
    return rows.length === PAGE_QUERY_LIMIT
      ? rows
      : findSortedRows(database, { condition, sortValue });
  }
  // Without text, sorting all matches in a covering index can be the cheaper plan.
  const scanCondition = sql`${order.remainsWithValue} AND ${hideFromPlanner(plan.condition)}`;
  return findSortedRows(database, {
    condition: plan.hasText ? scanCondition : condition,
    sortValue,
  });
}

/**
 * Scans in the Feed's order, which soon fills a page when there are many matches. `hasFewValues`
 * tells that hardly any of them has a sort value, so that such a scan would read a whole index.
 */
export async function scanPageRows(database, { plan, order, hasFewValues = false }) {
  if (!order.value) {
    return findSortedRows(database, {
      condition: sql`${hideFromPlanner(plan.condition)} AND ${order.isAfterCursor}`,
    });
  }

  // The sets with a sort value and those without one are read apart, so that each can use an index.
  const rowsWithValue = await findRowsWithValue(database, { plan, order, hasFewValues });
  if (rowsWithValue.length === PAGE_QUERY_LIMIT) {
    return rowsWithValue;
  }
  const rowsWithoutValue = await findSortedRows(database, {
    condition: sql`${order.remainsWithoutValue} AND ${plan.condition}`,
  });
  return [...rowsWithValue, ...rowsWithoutValue];
}

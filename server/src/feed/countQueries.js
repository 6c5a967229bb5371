import { FACT_PARAMETERS, MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT } from '../http/pagination.js';
import { buildFilterCondition } from './filterConditions.js';
import { NEWEST_FIRST } from './sortOrders.js';

// Counts up to `MAX_RESULT_COUNT`. `plan` is a `SearchPlan`.

/**
 * The subquery hides the limit from the planner, which would otherwise scan the whole table for
 * filters that are common but never occur together.
 */
function buildCountLimit({ countsNewestFirst }) {
  return countsNewestFirst
    ? sql`ORDER BY ${NEWEST_FIRST} LIMIT ${MAX_RESULT_COUNT}`
    : sql`LIMIT (SELECT ${MAX_RESULT_COUNT}::integer)`;
}

export async function countMatches(database, plan, condition = plan.buildCountCondition()) {
  const { count } = await queryFirstRow(
    database,
    sql`
      SELECT count(*)::integer
      FROM (SELECT FROM sets WHERE in_feed AND ${condition} ${buildCountLimit(plan)}) AS matches`,
  );
  return count;
}

/** Counts the sets that `includeUnknown` would add. */
export async function countUnknownSets(database, plan, filters) {
  const factFilters = Object.fromEntries(FACT_PARAMETERS.map((name) => [name, filters[name]]));
  if (filters.includeUnknown || Object.values(factFilters).every((value) => value === undefined)) {
    return 0;
  }
  // The fact filters alone give NULL for a set that fails none of them and lacks a fact.
  const condition = sql`${plan.buildCountCondition({ includeUnknown: true })}
    AND (${buildFilterCondition(factFilters, null)}) IS NULL`;
  return countMatches(database, plan, condition);
}

/**
 * Returns the `matchCount` from the order's cursor on, and the first `rows` of those matches. The
 * count stops at its limit, so the rows may not be the page.
 */
export async function countAndSortMatches(database, plan, order) {
  const rows = await queryRows(
    database,
    sql`
      SELECT id, listed_at AS "listedAt", "sortValue", count(*) OVER ()::integer AS "matchCount"
      FROM (
        SELECT id, listed_at, ${order.valueOrNull} AS "sortValue" FROM sets
        WHERE in_feed AND ${order.isAfterCursor} AND ${plan.buildCountCondition()}
        ${buildCountLimit(plan)}
      ) AS sets
      ORDER BY "sortValue", ${NEWEST_FIRST} LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return { matchCount: rows[0]?.matchCount ?? 0, rows };
}

import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import sql, { join } from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { buildSearchQuery } from '../sets/searchText.js';
import { buildFilterCondition, buildIndexCondition } from './filterConditions.js';
import { buildCellCondition } from './mapCells.js';

/**
 * @typedef {object} Search
 * @property {object} filters As validated by `filtersSchema`.
 * @property {{lat: number, lng: number} | null} origin
 * @property {string} [viewerId] Missing for a guest.
 * @property {Date} now
 * @property {object} [cell] A map cell.
 */

/**
 * No index can serve the result, so the planner scans the index of the order. It would otherwise
 * sort all matches of a dense place or a common phrase, whose number it underestimates.
 */
export function hideFromPlanner(condition) {
  return sql`coalesce(${condition}, false)`;
}

export function buildTokenScanCondition(searchQuery) {
  return hideFromPlanner(sql`sets.search_tokens @@ ${searchQuery}::tsquery`);
}

/**
 * The subquery hides the words from the planner, which then takes them to be rare and uses the token
 * index. It would scan the whole table for words that are common but never occur together.
 */
export function buildTokenIndexCondition(searchQuery) {
  return sql`sets.search_tokens @@ (SELECT ${searchQuery}::tsquery) AND NOT sets.is_expired`;
}

/** Reads the tokens of only those sets that pass the other filters in a covering index. */
export function buildTokenLookupCondition(searchQuery) {
  return sql`(
    SELECT search_tokens FROM sets AS candidates WHERE candidates.id = sets.id
  ) @@ ${searchQuery}::tsquery`;
}

/**
 * `buildFeedCondition` without `in_feed`, which must stay visible to the planner.
 * `buildTextCondition` is one of the three above, for a statement that needs that plan.
 */
export function buildSearchCondition(search, buildTextCondition) {
  const { origin, viewerId, now, cell } = search;
  const searchQuery = buildTextCondition && buildSearchQuery(search.filters.query ?? '');
  const filters = searchQuery ? { ...search.filters, query: '' } : search.filters;
  const conditions = [
    buildFilterCondition(filters, origin, now),
    buildIndexCondition(filters, origin),
    cell && buildCellCondition(cell),
    sql`sets.ends_at > ${getFeedCutoff(now)}`,
    buildNotBlockedCondition(viewerId, sql`sets.logged_by`),
    searchQuery && buildTextCondition(searchQuery),
  ];
  return join(conditions.filter(Boolean), ' AND ');
}

/** Selects the sets that the Feed and the Map show for a `Search`. */
export function buildFeedCondition(search, buildTextCondition) {
  return sql`sets.in_feed AND ${buildSearchCondition(search, buildTextCondition)}`;
}

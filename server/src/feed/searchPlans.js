import { MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';
import { queryFirstRow } from '../database/query.js';
import { buildSearchQuery } from '../sets/searchText.js';
import {
  buildSearchCondition,
  buildTokenIndexCondition,
  buildTokenLookupCondition,
} from './feedConditions.js';
import { hasOnlyBroadFilters } from './filterConditions.js';

// PostgreSQL misjudges words that always or never occur together, so a sample of the sets decides
// how a search is counted. Every plan gives the same result.

/**
 * @typedef {object} SearchPlan
 * @property {object} condition The result of `buildSearchCondition`.
 * @property {Function} buildCountCondition The same in the form for a count. It takes filters to override.
 * @property {boolean} hasText True when testing a set takes a read of its row.
 * @property {boolean} expectsManyMatches True when the count will most likely reach its limit.
 * @property {boolean} isTextCommon True when reading sets is cheaper than the token index.
 */

const IS_SAMPLED = sql`in_feed AND id % 100 = 0`;
// A few matches in the sample can be the only ones, and a scan for a page would then read every set.
const MIN_RELIABLE_MATCH_SHARE = 0.05;
// Reading a set takes as long as listing this many entries of the token index.
const ROW_COST = 5;

/** Tests `searchQuery` on a random sample of the Feed, which `sets_in_feed_sample` holds. */
async function estimateFrequency(database, searchQuery) {
  const { matchShare, feedSetCount } = await queryFirstRow(
    database,
    prepareStatement(sql`
      SELECT avg((search_tokens @@ ${searchQuery}::tsquery)::integer)::float8 AS "matchShare",
        (SELECT count(*)::integer * 100 FROM sets WHERE ${IS_SAMPLED}) AS "feedSetCount"
      FROM (
        SELECT search_tokens FROM sets WHERE ${IS_SAMPLED} ORDER BY hashint8(id) LIMIT 100
      ) AS sample`),
  );
  const matchCount = matchShare * feedSetCount;
  const rejectedSetCount = MAX_RESULT_COUNT / matchShare - MAX_RESULT_COUNT;
  return {
    hasManyMatches: matchShare >= MIN_RELIABLE_MATCH_SHARE && matchCount > MAX_RESULT_COUNT,
    // The token index lists all matches before it returns the first. A scan stops at the limit.
    isTextCommon: rejectedSetCount * ROW_COST < matchCount,
  };
}

/** @returns {Promise<SearchPlan>} */
export async function planSearch(database, search) {
  const { query = '', ...filters } = search.filters;
  const searchQuery = buildSearchQuery(query);
  const isBroad = !search.cell && hasOnlyBroadFilters(filters, search.origin);
  const { hasManyMatches, isTextCommon } = searchQuery
    ? await estimateFrequency(database, searchQuery)
    : { hasManyMatches: true, isTextCommon: false };
  const buildTextCondition = isTextCommon ? buildTokenLookupCondition : buildTokenIndexCondition;
  return {
    condition: buildSearchCondition(search),
    buildCountCondition: (overrides) =>
      buildSearchCondition(
        { ...search, filters: { ...search.filters, ...overrides } },
        buildTextCondition,
      ),
    hasText: searchQuery !== null,
    expectsManyMatches: isBroad && hasManyMatches,
    isTextCommon,
  };
}

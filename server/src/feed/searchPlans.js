import { MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';
import { queryFirstRow } from '../database/query.js';
import { buildSearchQuery } from '../sets/searchText.js';
import {
  buildSearchCondition,
  buildTokenIndexCondition,
  buildTokenLookupCondition,
  buildTokenScanCondition,
} from './feedConditions.js';
import { hasOnlyBroadFilters, isLimitedToRadius } from './filterConditions.js';

// PostgreSQL misjudges words that always or never occur together, so a sample of the sets decides
// how a search is counted. Every plan gives the same result.

/**
 * @typedef {object} SearchPlan
 * @property {object} condition The result of `buildSearchCondition`.
 * @property {Function} buildCountCondition The same in the form for a count. It takes filters to override.
 * @property {boolean} hasText True when testing a set takes a read of its row.
 * @property {boolean} expectsManyMatches True when the count will most likely reach its limit.
 * @property {boolean} isTextCommon True when reading sets is cheaper than the token index.
 * @property {boolean} countsNewestFirst True when the count reads the sets in that order.
 */

const IS_SAMPLED = sql`in_feed AND id % 100 = 0`;
// A few matches in the sample can be the only ones, and a scan for a page would then read every set.
const MIN_RELIABLE_MATCH_SHARE = 0.05;
// The time to reject one set, in entries of the token index. Other filters add reads to each.
const BROAD_ROW_COST = 5;
const FILTERED_ROW_COST = 12;

/** Tests `searchQuery` on a random sample of the Feed, which `sets_in_feed_sample` holds. */
function sampleFeed(database, searchQuery) {
  return queryFirstRow(
    database,
    prepareStatement(sql`
      SELECT avg((search_tokens @@ ${searchQuery}::tsquery)::integer)::float8 AS "matchShare",
        (SELECT count(*)::integer * 100 FROM sets WHERE ${IS_SAMPLED}) AS "feedSetCount"
      FROM (
        SELECT search_tokens FROM sets WHERE ${IS_SAMPLED} ORDER BY hashint8(id) LIMIT 100
      ) AS sample`),
  );
}

async function estimateFrequency(database, searchQuery, rowCost) {
  const { matchShare, feedSetCount } = await sampleFeed(database, searchQuery);
  const matchCount = matchShare * feedSetCount;
  const rejectedSetCount = MAX_RESULT_COUNT / matchShare - MAX_RESULT_COUNT;
  return {
    hasManyMatches: matchShare >= MIN_RELIABLE_MATCH_SHARE && matchCount > MAX_RESULT_COUNT,
    // The token index lists all matches before it returns the first. A scan stops at the limit.
    isTextCommon: rejectedSetCount * rowCost < matchCount,
  };
}

/** @returns {Promise<SearchPlan>} */
export async function planSearch(database, search) {
  const { query = '', ...filters } = search.filters;
  const searchQuery = buildSearchQuery(query);
  const isLocal = Boolean(search.cell) || isLimitedToRadius(filters, search.origin);
  const isBroad = !isLocal && hasOnlyBroadFilters(filters, search.origin);
  const { hasManyMatches, isTextCommon } = searchQuery
    ? await estimateFrequency(database, searchQuery, isBroad ? BROAD_ROW_COST : FILTERED_ROW_COST)
    : { hasManyMatches: true, isTextCommon: false };
  // Common text is counted in the order of position or time. In that of another index, such as by
  // type, all of its matches can come last.
  const buildCommonTextCondition = isLocal ? buildTokenLookupCondition : buildTokenScanCondition;
  const buildTextCondition = isTextCommon ? buildCommonTextCondition : buildTokenIndexCondition;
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
    countsNewestFirst: isTextCommon && !isLocal,
  };
}

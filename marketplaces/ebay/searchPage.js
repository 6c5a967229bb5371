import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { readArray, readNonNegativeInteger } from '../core/fields.js';
import { createInvalidResponseError } from '../core/marketplaceError.js';
import { normalizeItem } from './normalize.js';

export const MAX_RESULT_COUNT = 10_000;
const PAGE_SIZE = 200;
// `total` is an estimate, so a search can end this far short of it.
const TOTAL_TOLERANCE_FRACTION = 0.05;
const MIN_TOTAL_TOLERANCE = 5;
// With these warnings, eBay answers 200 to a search whose parameter it ignored.
const INVALID_PARAMETERS_BY_WARNING_ID = new Map([
  [12002, 'filter'],
  [12008, 'sort'],
  [12009, 'category_ids'],
]);

function buildSearchQuery({ categoryId, query }, priceBand, siteCountry) {
  // Auctions are omitted without `buyingOptions`. `deliveryCountry` can drop pickup-only items.
  const filters = ['buyingOptions:{FIXED_PRICE|AUCTION}', `itemLocationCountry:${siteCountry}`];
  if (priceBand) {
    const range = priceBand.max === null ? priceBand.min : `${priceBand.min}..${priceBand.max}`;
    filters.push(`price:[${range}]`, `priceCurrency:${getCountryCurrency(siteCountry)}`);
  }
  return {
    ...(query && { q: query }),
    category_ids: categoryId,
    filter: filters.join(','),
    // EXTENDED adds `itemLocation.city`.
    fieldgroups: 'EXTENDED',
    sort: 'newlyListed',
    limit: PAGE_SIZE,
    offset: 0,
  };
}

function validateSearchResponse(body) {
  for (const { errorId } of readArray(body.warnings)) {
    const parameter = INVALID_PARAMETERS_BY_WARNING_ID.get(errorId);
    if (parameter) {
      throw createInvalidResponseError(
        `eBay ignored the search parameter ${parameter} (warning ${errorId})`,
      );
    }
  }
  // An empty page has a `total` and no `itemSummaries` key.
  const { itemSummaries = [], total } = body;
  if (!Array.isArray(itemSummaries) || (itemSummaries.length === 0 && !Number.isInteger(total))) {
    throw createInvalidResponseError('eBay search response has neither itemSummaries nor a total');
  }
}

/** True when the last page of a search leaves more of `total` unread than an estimate explains. */
function endsEarly({ total, offset = 0 }, itemCount) {
  const isPartlyFilled = itemCount > 0 && itemCount < PAGE_SIZE;
  const tolerance = Math.max(MIN_TOTAL_TOLERANCE, total * TOTAL_TOLERANCE_FRACTION);
  return total - offset - itemCount > (isPartlyFilled ? tolerance : 0);
}

/** Returns the `fetchPage` function of `sweepSearches`. */
export function createPageFetcher(apiClient, siteCountry, context) {
  return async function fetchPage(search, { priceBand, cursor }) {
    const query = buildSearchQuery(search, priceBand, siteCountry);
    const url =
      apiClient.resolveLink(cursor) ??
      apiClient.buildUrl('/buy/browse/v1/item_summary/search', query);
    const body = await apiClient.getJson(url, context);
    validateSearchResponse(body);

    const items = body.itemSummaries ?? [];
    const matchCount = readNonNegativeInteger(body.total);
    const isAtResultCap = body.offset + body.limit >= MAX_RESULT_COUNT;
    const nextCursor = isAtResultCap ? null : apiClient.readLinkPath(body.next);
    const hasUnreachablePages =
      nextCursor === null && (isAtResultCap || Boolean(body.next) || endsEarly(body, items.length));
    const hasUnknownWarning = readArray(body.warnings).length > 0;
    return {
      listings: items.map((item) => normalizeItem(item, siteCountry)),
      matchCount,
      nextCursor,
      isTruncated: matchCount === null || hasUnreachablePages || hasUnknownWarning,
    };
  };
}

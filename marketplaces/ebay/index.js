import { readArray } from '../core/fields.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { fetchSearchPages, removeDuplicateListings } from '../core/pagination.js';
import { createApiClient } from './apiClient.js';
import { normalizeItem, readState } from './normalize.js';
import { readSettings } from './settings.js';
import { createWebhookHandler } from './webhook.js';

const BROWSE_PATH = '/buy/browse/v1';
const PAGE_SIZE = 200;
const MAX_RESULT_COUNT = 10_000;
const ITEM_NOT_FOUND_API_CODE = '11001';
// With these warnings, eBay answers 200 to a search whose parameter it ignored.
const INVALID_PARAMETERS_BY_WARNING_ID = new Map([
  [12002, 'filter'],
  [12008, 'sort'],
  [12009, 'category_ids'],
]);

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
  const isEmptyPage = body.itemSummaries === undefined && Number.isInteger(body.total);
  if (!isEmptyPage && !Array.isArray(body.itemSummaries)) {
    throw createInvalidResponseError('eBay search response has no itemSummaries array');
  }
}

export function createAdapter(environment, httpOptions = {}) {
  const settings = readSettings(environment);
  const { searches, siteCountry, webhook } = settings;
  const apiClient = createApiClient(settings, httpOptions);

  function buildSearchUrl({ categoryId, query }) {
    return apiClient.buildUrl(`${BROWSE_PATH}/item_summary/search`, {
      q: query,
      category_ids: categoryId,
      // Auctions are omitted without `buyingOptions`. `deliveryCountry` can drop pickup-only items.
      filter: `buyingOptions:{FIXED_PRICE|AUCTION},itemLocationCountry:${siteCountry}`,
      // EXTENDED adds `itemLocation.city`.
      fieldgroups: 'EXTENDED',
      sort: 'newlyListed',
      limit: PAGE_SIZE,
      offset: 0,
    });
  }

  async function fetchPage(url, context) {
    const body = await apiClient.getJson(url, context);
    validateSearchResponse(body);
    const items = body.itemSummaries ?? [];
    const isAtResultCap = body.offset + body.limit >= MAX_RESULT_COUNT;
    const nextCursor = body.next && !isAtResultCap ? apiClient.resolveLink(body.next) : null;
    const hasUnreachablePages = body.total > MAX_RESULT_COUNT || Boolean(body.next && !nextCursor);
    // `total` is an estimate, so only an empty first page contradicts it.
    const isUnexpectedlyEmpty = items.length === 0 && body.total > 0 && !body.offset;
    const hasUnknownWarning = readArray(body.warnings).length > 0;
    return {
      items,
      nextCursor,
      isTruncated: isAtResultCap || hasUnreachablePages || isUnexpectedlyEmpty || hasUnknownWarning,
    };
  }

  async function fetchListings(context) {
    const { items, complete } = await fetchSearchPages({
      firstCursors: searches.map(buildSearchUrl),
      fetchPage: (url) => fetchPage(url, context),
      budget: context.budget,
    });
    const listings = items.map((item) => normalizeItem(item, siteCountry));
    return { listings: removeDuplicateListings(listings), complete };
  }

  async function fetchDetail(externalId, context) {
    const url = apiClient.buildUrl(`${BROWSE_PATH}/item/${encodeURIComponent(externalId)}`);
    let item;
    try {
      item = await apiClient.getJson(url, context);
    } catch (error) {
      if (isNotFoundError(error) || error.apiCode === ITEM_NOT_FOUND_API_CODE) {
        return { externalId, state: 'ended' };
      }
      throw error;
    }
    if (!item.itemId) {
      throw createInvalidResponseError(`eBay response for item ${externalId} has no itemId`);
    }
    return { ...normalizeItem(item, siteCountry), externalId, state: readState(item, Date.now()) };
  }

  return {
    name: 'ebay',
    label: 'eBay',
    attribution:
      'Listings from eBay are checked about every 15 minutes, so prices and bids may have changed. Scanline Scout is not endorsed by eBay.',
    dailyQuota: 5000,
    fetchListings,
    fetchDetail,
    ...(webhook && { handleWebhook: createWebhookHandler(webhook, apiClient) }),
  };
}

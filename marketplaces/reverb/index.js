import { readNonNegativeInteger } from '../core/fields.js';
import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { sweepSearches } from '../core/sweepSearches.js';
import { normalizeListing, readState } from './normalize.js';
import { readSettings } from './settings.js';

const PAGE_SIZE = 50;
// Paging stops at page 50, however large `total` is.
const MAX_RESULT_COUNT = 2500;
const MIN_REQUEST_INTERVAL_MS = 250;

function readApiError(body) {
  const hasPayload = 'listings' in body || 'id' in body;
  return body.message && !hasPayload ? { message: body.message } : null;
}

export function createAdapter(environment, httpOptions = {}) {
  const { baseUrl, token, displayCurrency, queries } = readSettings(environment);
  const httpClient = createHttpClient({
    baseUrl,
    readApiError,
    minIntervalMs: MIN_REQUEST_INTERVAL_MS,
    ...httpOptions,
  });

  function requestInCurrency(url, currency, context) {
    const headers = {
      accept: 'application/hal+json',
      'accept-version': '3.0',
      'x-display-currency': currency,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    return httpClient.requestJson({ url, headers }, context);
  }

  function buildSearchUrl(query, priceBand) {
    return httpClient.buildUrl('/listings/all', {
      query,
      // The default order, by relevance, can change between two pages.
      sort: 'published_at|desc',
      ...(priceBand && { currency: displayCurrency, price_min: priceBand.min }),
      ...(priceBand?.max && { price_max: priceBand.max }),
      per_page: PAGE_SIZE,
      page: 1,
    });
  }

  function fetchListings(context) {
    async function fetchPage({ key: query }, { priceBand, cursor }) {
      const url = httpClient.resolveLink(cursor) ?? buildSearchUrl(query, priceBand);
      const body = await requestInCurrency(url, displayCurrency, context);
      const pagingValues = [body.total, body.current_page, body.per_page];
      if (
        !Array.isArray(body.listings) ||
        pagingValues.map(readNonNegativeInteger).includes(null)
      ) {
        throw createInvalidResponseError(
          'Reverb search response lacks listings, total, current_page or per_page',
        );
      }
      const nextCursor = httpClient.readLinkPath(body._links?.next?.href);
      const readCount = (body.current_page - 1) * body.per_page + body.listings.length;
      return {
        listings: body.listings.map(normalizeListing),
        matchCount: body.total,
        nextCursor,
        isTruncated: nextCursor === null && readCount < body.total,
      };
    }
    const searches = queries.map((query) => ({ key: query }));
    return sweepSearches({ searches, fetchPage, maxResultCount: MAX_RESULT_COUNT }, context);
  }

  async function fetchDetail(externalId, { sellerCurrency, ...context }) {
    // The numeric id replaces the documented slug, which is known only from a search result.
    const url = httpClient.buildUrl(`/listings/${encodeURIComponent(externalId)}`);
    let item;
    try {
      item = await requestInCurrency(url, sellerCurrency ?? displayCurrency, context);
    } catch (error) {
      if (isNotFoundError(error)) {
        return { externalId, state: 'ended' };
      }
      throw error;
    }
    const state = readState(item);
    if (state === null) {
      throw createInvalidResponseError(`Reverb listing ${externalId} has no state.slug`);
    }
    return { ...normalizeListing(item), externalId, state };
  }

  return {
    name: 'reverb',
    label: 'Reverb',
    // Reverb's API terms prescribe this wording.
    attribution:
      'This application uses the Reverb API but is not endorsed, created by or certified by Reverb.com, LLC.',
    dailyQuota: 10_000,
    fetchListings,
    fetchDetail,
  };
}

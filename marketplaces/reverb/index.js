import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { fetchSearchPages, removeDuplicateListings } from '../core/pagination.js';
import { normalizeListing, readState } from './normalize.js';
import { readSettings } from './settings.js';

const PAGE_SIZE = 50;

function readApiError(body) {
  const hasPayload = 'listings' in body || 'id' in body;
  return body.message && !hasPayload ? { message: body.message } : null;
}

export function createAdapter(environment, httpOptions = {}) {
  const { baseUrl, token, displayCurrency, queries } = readSettings(environment);
  const httpClient = createHttpClient({ baseUrl, readApiError, ...httpOptions });

  function requestInCurrency(url, currency, context) {
    const headers = {
      accept: 'application/hal+json',
      'accept-version': '3.0',
      'x-display-currency': currency,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    return httpClient.requestJson({ url, headers }, context);
  }

  async function fetchPage(url, context) {
    const body = await requestInCurrency(url, displayCurrency, context);
    if (!Array.isArray(body.listings)) {
      throw createInvalidResponseError('Reverb search response has no listings array');
    }
    const nextHref = body._links?.next?.href;
    if (nextHref) {
      const nextCursor = httpClient.resolveLink(nextHref);
      return { items: body.listings, nextCursor, isTruncated: nextCursor === null };
    }
    // Paging stops at page 50, however large `total` is.
    const isTruncated = body.total > body.current_page * body.per_page;
    return { items: body.listings, nextCursor: null, isTruncated };
  }

  async function fetchListings(context) {
    const { items, complete } = await fetchSearchPages({
      firstCursors: queries.map((query) =>
        httpClient.buildUrl('/listings/all', { query, per_page: PAGE_SIZE, page: 1 }),
      ),
      fetchPage: (url) => fetchPage(url, context),
      budget: context.budget,
    });
    return { listings: removeDuplicateListings(items.map(normalizeListing)), complete };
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

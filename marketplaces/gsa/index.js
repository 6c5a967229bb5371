import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError } from '../core/marketplaceError.js';
import { hasUnidentifiedListing, removeDuplicateListings } from '../core/pagination.js';
import { isPreviewLot, normalizeLot } from './normalize.js';
import { readSettings } from './settings.js';

function readApiError({ error }) {
  return error ? { code: error.code, message: error.message } : null;
}

export function createAdapter(environment, httpOptions = {}) {
  const { baseUrl, apiKey } = readSettings(environment);
  // The API has no search or paging: it redirects to one signed S3 file of about 4 MB.
  const httpClient = createHttpClient({
    baseUrl,
    readApiError,
    secrets: [apiKey],
    allowsCrossOriginRedirect: true,
    timeoutMs: MINUTE_MS,
    maxBodyBytes: 32 * 1024 * 1024,
    ...httpOptions,
  });

  async function fetchListings(context) {
    const url = httpClient.buildUrl('/auctions', { format: 'JSON' });
    const body = await httpClient.requestJson({ url, headers: { 'x-api-key': apiKey } }, context);
    // The file lists every lot in the country, so an empty one indicates an outage.
    if (!Array.isArray(body.Results) || body.Results.length === 0) {
      throw createInvalidResponseError('GSA response has a missing or empty Results array');
    }
    const listings = body.Results.filter((lot) => !isPreviewLot(lot)).map(normalizeLot);
    return {
      listings: removeDuplicateListings(listings),
      complete: !hasUnidentifiedListing(listings),
    };
  }

  return {
    name: 'gsa',
    label: 'GSA Auctions',
    attribution:
      'Government surplus lots come from GSA Auctions. Scanline Scout is not endorsed by the U.S. General Services Administration.',
    dailyQuota: 5000,
    fetchListings,
  };
}

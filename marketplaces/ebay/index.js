import { sweepSearches } from '../core/sweepSearches.js';
import { createApiClient } from './apiClient.js';
import { createDetailFetcher } from './itemDetail.js';
import { createPageFetcher, MAX_RESULT_COUNT } from './searchPage.js';
import { readSettings } from './settings.js';
import { createWebhookHandler } from './webhook.js';

export function createAdapter(environment, httpOptions = {}) {
  const settings = readSettings(environment);
  const { siteCountry, webhook } = settings;
  const apiClient = createApiClient(settings, httpOptions);
  const searches = settings.searches.map((search) => ({
    ...search,
    key: [search.categoryId, search.query].filter(Boolean).join('='),
  }));

  function fetchListings(context) {
    const fetchPage = createPageFetcher(apiClient, siteCountry, context);
    return sweepSearches({ searches, fetchPage, maxResultCount: MAX_RESULT_COUNT }, context);
  }

  return {
    name: 'ebay',
    label: 'eBay',
    attribution:
      'Each listing from eBay says when it was last checked, and its price or bids may have changed since. Scanline Scout is not endorsed by eBay.',
    dailyQuota: 5000,
    fetchListings,
    fetchDetail: createDetailFetcher(apiClient, siteCountry),
    ...(webhook && { handleWebhook: createWebhookHandler(webhook, apiClient) }),
  };
}

import { buildEbayItem, ebayFixture } from '../../../marketplaces/fixtures/ebay.js';
import { sendJson } from '../../../marketplaces/support/localServer.js';
import { startAdapter } from '../../../marketplaces/support/startAdapter.js';

// Far below eBay's 200, so that a few listings fill many pages.
const PAGE_SIZE = 2;

let itemCount = 0;

/** Builds eBay items that share neither an id nor a photo. `externalId` is for the scenario's readers. */
export function buildItems(count, overrides) {
  return Array.from({ length: count }, () => {
    itemCount += 1;
    return buildEbayItem({
      itemId: `v1|${itemCount}|0`,
      externalId: `v1|${itemCount}|0`,
      image: { imageUrl: `https://images.example/${itemCount}.jpg` },
      thumbnailImages: [],
      itemOriginDate: undefined,
      ...overrides,
    });
  });
}

function buildSearchPage(url, items) {
  const offset = Number(url.searchParams.get('offset'));
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('offset', offset + PAGE_SIZE);
  return {
    total: items.length,
    offset,
    limit: PAGE_SIZE,
    itemSummaries: items.slice(offset, offset + PAGE_SIZE),
    ...(offset + PAGE_SIZE < items.length && { next: nextUrl.href }),
  };
}

/**
 * Puts the real eBay adapter, with a search of the categories 1 and 2, behind `scenario`. Returns
 * the state of the local API, which a test changes between cycles.
 */
export async function connectEbay(t, scenario, itemsByCategory) {
  const api = {
    itemsByCategory,
    editPage: (page, _categoryId) => page,
    getItemResponse: (_itemId) => [{}, 500],
    lookedUpIds: [],
  };
  function handleRequest({ url }, response) {
    const categoryId = url.searchParams.get('category_ids');
    if (categoryId) {
      const page = buildSearchPage(url, api.itemsByCategory[categoryId] ?? []);
      return sendJson(response, api.editPage(page, categoryId));
    }
    const itemId = decodeURIComponent(url.pathname.split('/').at(-1));
    api.lookedUpIds.push(itemId);
    return sendJson(response, ...api.getItemResponse(itemId));
  }
  const environment = { EBAY_SEARCHES: '1=crt; 2=crt' };
  const { adapter } = await startAdapter(t, ebayFixture, handleRequest, { environment });
  scenario.adapter.fetchListings = adapter.fetchListings;
  scenario.adapter.fetchDetail = adapter.fetchDetail;
  return api;
}

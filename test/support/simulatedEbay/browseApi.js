import { DAY_MS } from '@scanline-scout/common/durations.js';
import { groupByKey } from '../../../server/src/groupByKey.js';
import { ebayFixture } from '../../marketplaces/fixtures/ebay.js';
import { matchesEbayQuery } from '../../marketplaces/support/ebayQuery.js';
import { sendJson } from '../../marketplaces/support/localServer.js';

const DAILY_QUOTA = 5000;
const MAX_RESULT_COUNT = 10_000;

const cachedSummaries = new WeakMap();

function formatTime(timeMs) {
  return new Date(timeMs).toISOString();
}

function buildSummary(item) {
  const amount = { value: (item.priceCents / 100).toFixed(2), currency: 'USD' };
  const terms = item.isAuction
    ? {
        currentBidPrice: amount,
        bidCount: item.bidCount,
        itemEndDate: formatTime(item.auctionEndsAtMs),
      }
    : { price: amount };
  return {
    itemId: item.id,
    title: item.title,
    buyingOptions: [item.isAuction ? 'AUCTION' : 'FIXED_PRICE'],
    image: { imageUrl: `https://images.example/${item.photoId}.jpg` },
    itemWebUrl: `https://ebay.example/itm/${item.id.split('|')[1]}`,
    itemLocation: { postalCode: `${item.postalCode.slice(0, 3)}**`, country: 'US' },
    itemOriginDate: formatTime(item.originAtMs),
    itemCreationDate: formatTime(item.listedAtMs),
    ...terms,
  };
}

/** Serializing every item in every cycle would take a quarter of a simulation's time. */
function getSummaryJson(item) {
  if (cachedSummaries.get(item)?.priceCents !== item.priceCents) {
    cachedSummaries.set(item, {
      priceCents: item.priceCents,
      json: JSON.stringify(buildSummary(item)),
    });
  }
  return cachedSummaries.get(item).json;
}

function filterMatches(items, { q: query = '', filter }) {
  const [, min = 0, max = Infinity] = /price:\[(\d+\.\d+)(?:\.\.(\d+\.\d+))?]/.exec(filter) ?? [];
  const [minCents, maxCents] = [min, max].map((price) => Math.round(price * 100));
  const titles = [...new Set(items.map((item) => item.title))];
  const matchingTitles = new Set(titles.filter((title) => matchesEbayQuery(title, query)));
  return items
    .filter(
      ({ title, priceCents }) =>
        priceCents >= minCents && priceCents <= maxCents && matchingTitles.has(title),
    )
    .sort((first, second) => second.originAtMs - first.originAtMs);
}

function buildDetail(item) {
  return {
    ...buildSummary(item),
    ...(item.endedAtMs && { itemEndDate: formatTime(item.endedAtMs) }),
    estimatedAvailabilities: [
      {
        estimatedAvailabilityStatus: item.isSold ? 'OUT_OF_STOCK' : 'IN_STOCK',
        estimatedSoldQuantity: item.isSold ? 1 : 0,
      },
    ],
  };
}

/** Serves `market` as eBay's Browse API does: sorted by origin date, with its cap and its quota. */
export function createBrowseApi(market) {
  const requestCountsByDay = new Map();
  let cache = null;

  function listMatches(parameters) {
    const { q, category_ids: categoryId, filter } = parameters;
    if (cache?.nowMs !== market.getNowMs()) {
      const itemsByCategory = groupByKey(market.liveItems, (item) => item.categoryId);
      cache = { nowMs: market.getNowMs(), itemsByCategory, matchesByKey: new Map() };
    }
    const key = [categoryId, q, filter].join();
    if (!cache.matchesByKey.has(key)) {
      cache.matchesByKey.set(
        key,
        filterMatches(cache.itemsByCategory.get(categoryId) ?? [], parameters),
      );
    }
    return cache.matchesByKey.get(key);
  }

  function sendSearchPage(url, response) {
    const [offset, limit] = ['offset', 'limit'].map((name) => Number(url.searchParams.get(name)));
    if (offset >= MAX_RESULT_COUNT) {
      return sendJson(response, ebayFixture.buildErrorBody('Offset is too large', 12029), 400);
    }
    const matches = listMatches(Object.fromEntries(url.searchParams));
    const items = matches.slice(offset, offset + limit);
    const nextUrl = new URL(url);
    nextUrl.searchParams.set('offset', offset + limit);
    const pageJson = JSON.stringify({
      total: matches.length,
      limit,
      offset,
      ...(offset + limit < matches.length && { next: nextUrl.href }),
      ...(items.length > 0 && { itemSummaries: [] }),
    });
    return response.end(pageJson.replace('[]', () => `[${items.map(getSummaryJson)}]`));
  }

  function handleRequest({ url }, response) {
    const dayIndex = Math.floor(market.getNowMs() / DAY_MS);
    requestCountsByDay.set(dayIndex, (requestCountsByDay.get(dayIndex) ?? 0) + 1);
    if (requestCountsByDay.get(dayIndex) > DAILY_QUOTA) {
      return sendJson(response, ebayFixture.buildErrorBody('Too many requests', 2001), 429);
    }
    if (url.pathname === ebayFixture.tokenPath) {
      return sendJson(response, ebayFixture.tokenBody);
    }
    if (url.pathname.endsWith('/search')) {
      return sendSearchPage(url, response);
    }
    const itemId = decodeURIComponent(url.pathname.split('/').at(-1));
    return sendJson(response, buildDetail(market.itemsById.get(itemId)));
  }

  return {
    handleRequest,
    getPeakDailyRequestCount: () => Math.max(...requestCountsByDay.values()),
  };
}

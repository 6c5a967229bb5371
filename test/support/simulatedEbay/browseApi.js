import { DAY_MS } from '@scanline-scout/common/durations.js';
import { ebayFixture } from '../../marketplaces/fixtures/ebay.js';
import { matchesEbayQuery } from '../../marketplaces/support/ebayQuery.js';
import { sendJson } from '../../marketplaces/support/localServer.js';

const DAILY_QUOTA = 5000;
const MAX_RESULT_COUNT = 10_000;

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
  let cache = { nowMs: null, matchesByKey: null };

  function listMatches(categoryId, query) {
    if (cache.nowMs !== market.getNowMs()) {
      cache = { nowMs: market.getNowMs(), matchesByKey: new Map() };
    }
    const key = `${categoryId}=${query}`;
    if (!cache.matchesByKey.has(key)) {
      const items = [...market.liveItems].filter((item) => item.categoryId === categoryId);
      const titles = [...new Set(items.map((item) => item.title))];
      const matchingTitles = new Set(titles.filter((title) => matchesEbayQuery(title, query)));
      const matches = items.filter((item) => matchingTitles.has(item.title));
      cache.matchesByKey.set(
        key,
        matches.sort((first, second) => second.originAtMs - first.originAtMs),
      );
    }
    return cache.matchesByKey.get(key);
  }

  function sendSearchPage(url, response) {
    const {
      q: query = '',
      category_ids: categoryId,
      filter,
    } = Object.fromEntries(url.searchParams);
    const [offset, limit] = ['offset', 'limit'].map((name) => Number(url.searchParams.get(name)));
    if (offset >= MAX_RESULT_COUNT) {
      return sendJson(response, ebayFixture.buildErrorBody('Offset is too large', 12029), 400);
    }
    const [, min = 0, max = Infinity] = /price:\[(\d+\.\d+)(?:\.\.(\d+\.\d+))?]/.exec(filter) ?? [];
    const [minCents, maxCents] = [min, max].map((price) => Math.round(price * 100));
    const matches = listMatches(categoryId, query).filter(
      ({ priceCents }) => priceCents >= minCents && priceCents <= maxCents,
    );
    const items = matches.slice(offset, offset + limit);
    const nextUrl = new URL(url);
    nextUrl.searchParams.set('offset', offset + limit);
    return sendJson(response, {
      total: matches.length,
      limit,
      offset,
      ...(offset + limit < matches.length && { next: nextUrl.href }),
      ...(items.length > 0 && { itemSummaries: items.map(buildSummary) }),
    });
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

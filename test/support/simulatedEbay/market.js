import { DAY_MS } from '@scanline-scout/common/durations.js';
import { SAMPLE_CITIES } from '../../../dev/samples/cities.js';
import { createRandom } from '../../../dev/samples/random.js';

// The real volume and turnover are unknown. These figures are assumptions.
const SET_SHARE = 0.6;
const AUCTION_SHARE = 0.15;
const AUCTION_DURATION_MS = 7 * DAY_MS;
const MAX_INITIAL_AGE_MS = 120 * DAY_MS;
const DAILY_PROBABILITIES = { sale: 0.03, relist: 0.01, priceDrop: 0.02, bid: 0.4 };
const CATEGORY_WEIGHTS = {
  11071: 36,
  73374: 24,
  80053: 16,
  21517: 10,
  13718: 5,
  162075: 4,
  175690: 2,
  48635: 1,
  4193: 1,
  3945: 1,
};
const WEIGHTED_CATEGORY_IDS = Object.entries(CATEGORY_WEIGHTS).flatMap(([categoryId, weight]) =>
  Array(weight).fill(categoryId),
);
// Two of these match both searches of the TVs category.
const BRANDS = ['Sony', 'RCA', 'Philips', 'Samsung', 'Quasar', 'Hitachi', 'Toshiba', 'Panasonic'];

/**
 * A seeded market of `matchCount` live items with sales, bids, price drops and relists.
 * An item is `{id, isSet, listedAtMs, endedAtMs, isSold, predecessor, …}`.
 */
export function createMarket({ matchCount, seed, startMs }) {
  const random = createRandom(seed);
  const itemsById = new Map();
  const liveItems = new Set();
  let nowMs = startMs;
  let changes = { listedItems: [], soldItems: [] };

  function listItem(fields, listedAtMs) {
    const item = {
      originAtMs: listedAtMs,
      ...fields,
      id: `v1|${100_000_000_000 + itemsById.size}|0`,
      listedAtMs,
      auctionEndsAtMs: fields.isAuction ? listedAtMs + AUCTION_DURATION_MS : null,
      bidCount: 0,
      endedAtMs: null,
      isSold: false,
    };
    itemsById.set(item.id, item);
    liveItems.add(item);
    changes.listedItems.push(item);
  }

  function listNewItem(maxAgeMs) {
    const isSet = random.nextBoolean(SET_SHARE);
    const isAuction = random.nextBoolean(AUCTION_SHARE);
    const name = `${random.pickItem(BRANDS)} ${random.nextInteger(9, 36)}" CRT TV`;
    const fields = {
      isSet,
      isAuction,
      title: isSet ? name : `Remote control for ${name}`,
      categoryId: random.pickItem(WEIGHTED_CATEGORY_IDS),
      postalCode: random.pickItem(SAMPLE_CITIES).postalCode,
      photoId: `photo${itemsById.size}`,
      priceCents:
        Math.round(Math.exp(random.nextFloat(1, 3.5) + random.nextFloat(1, 3.5))) * 100 - 1,
    };
    const ageLimitMs = isAuction ? Math.min(maxAgeMs, AUCTION_DURATION_MS) : maxAgeMs;
    listItem(fields, nowMs - random.nextInteger(0, ageLimitMs - 1));
  }

  function endItem(item, { endedAtMs, isSold }) {
    Object.assign(item, { endedAtMs, isSold });
    liveItems.delete(item);
    if (isSold) {
      changes.soldItems.push(item);
    } else {
      listItem({ ...item, predecessor: item }, endedAtMs);
    }
  }

  function updateItem(item, elapsedMs) {
    const roll = random.nextFloat(0, DAY_MS / elapsedMs);
    const { sale, relist, priceDrop, bid } = DAILY_PROBABILITIES;
    if (item.isAuction && item.auctionEndsAtMs <= nowMs) {
      endItem(item, { endedAtMs: item.auctionEndsAtMs, isSold: item.bidCount > 0 });
    } else if (item.isAuction && roll < bid) {
      item.bidCount += 1;
      item.priceCents += 500;
    } else if (!item.isAuction && roll < sale + relist) {
      const endedAtMs = nowMs - random.nextInteger(0, elapsedMs - 1);
      endItem(item, { endedAtMs, isSold: roll < sale });
    } else if (!item.isAuction && roll < sale + relist + priceDrop) {
      item.priceCents = Math.round(item.priceCents * 0.85);
    }
  }

  function fillMarket(maxAgeMs) {
    while (liveItems.size < matchCount) {
      listNewItem(maxAgeMs);
    }
  }

  fillMarket(MAX_INITIAL_AGE_MS);
  return {
    itemsById,
    liveItems,
    getNowMs: () => nowMs,
    /** Returns `{listedItems, soldItems}`: what happened during `elapsedMs`. */
    advanceBy(elapsedMs) {
      nowMs += elapsedMs;
      changes = { listedItems: [], soldItems: [] };
      [...liveItems].forEach((item) => updateItem(item, elapsedMs));
      fillMarket(elapsedMs);
      return changes;
    },
  };
}

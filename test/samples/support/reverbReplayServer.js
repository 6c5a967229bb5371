import { sendJson, startLocalServer } from '../../marketplaces/support/localServer.js';
import { readCrtTitles, readSample } from './marketplaceSamples.js';

// No recording is of a CRT, and the recorded details belong to other ids than the search results.
// The replay gives each result a real CRT title and pairs it with a detail's location and photos.

const SEARCH_PAGES = ['search-page-1', 'search-page-2', 'search-page-3-with-pickup-only'].map(
  readRecording,
);
const DETAILS = ['listing-live-us', 'listing-live-us-ships-and-pickup', 'listing-live-fr'].map(
  readRecording,
);
const UNITS_PER_CAD = { CAD: 1, EUR: 0.6, GBP: 0.5, USD: 0.7 };

function readRecording(fileName) {
  return readSample(`reverb/recorded/${fileName}.json`);
}

function buildReplayListings() {
  const titles = readCrtTitles();
  return SEARCH_PAGES.flatMap((page) => page.listings).map((recordedSummary, index) => {
    const summary = { ...recordedSummary, title: titles[index % titles.length] };
    const recordedDetail = DETAILS[index % DETAILS.length];
    const detail = {
      ...recordedDetail,
      ...summary,
      photos: [...summary.photos, ...recordedDetail.photos],
      local_pickup_only: summary.shipping.rates.length === 0,
    };
    return { summary, detail };
  });
}

export const REPLAY_LISTINGS = buildReplayListings();

/** Converts a recorded price, which is in CAD, at a fixed rate. */
export function convertPrice(price, currency) {
  const cents = Math.round(price.amount_cents * UNITS_PER_CAD[currency]);
  return { amount: (cents / 100).toFixed(2), amount_cents: cents, currency };
}

function buildSearchPage(url) {
  const pageNumber = Number(url.searchParams.get('page'));
  const recordedPage = SEARCH_PAGES[pageNumber - 1];
  const recordedIds = recordedPage.listings.map((item) => item.id);
  const nextUrl = new URL(url);
  nextUrl.searchParams.set('page', pageNumber + 1);
  return {
    ...recordedPage,
    total: REPLAY_LISTINGS.length,
    total_pages: SEARCH_PAGES.length,
    listings: REPLAY_LISTINGS.map(({ summary }) => summary).filter(({ id }) =>
      recordedIds.includes(id),
    ),
    _links: pageNumber < SEARCH_PAGES.length ? { next: { href: nextUrl.href } } : {},
  };
}

/**
 * Starts the replay and returns its REVERB_BASE_URL. With `convertsPrices`, it honors
 * X-Display-Currency as Reverb does. Otherwise prices stay in CAD, as recorded.
 */
export async function startReverbReplayServer(t, { convertsPrices }) {
  const { origin } = await startLocalServer(t, ({ url, headers }, response) => {
    const currency = convertsPrices ? headers['x-display-currency'] : 'CAD';
    const convertItem = (item) => ({
      ...item,
      price: convertPrice(item.price, currency),
      buyer_price: convertPrice(item.buyer_price, currency),
    });

    if (url.pathname === '/api/listings/all') {
      const page = buildSearchPage(url);
      sendJson(response, { ...page, listings: page.listings.map(convertItem) });
      return;
    }
    const listing = REPLAY_LISTINGS.find(
      ({ detail }) => url.pathname === `/api/listings/${detail.id}`,
    );
    if (listing) {
      sendJson(response, convertItem(listing.detail));
    } else {
      sendJson(response, { message: 'Not found' }, 404);
    }
  });
  return `${origin}/api`;
}

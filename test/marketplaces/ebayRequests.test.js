import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAdapter } from '../../marketplaces/ebay/index.js';
import { US_SEARCHES } from '../../marketplaces/ebay/searches.js';
import { buildEbayItem, ebayFixture } from './fixtures/ebay.js';
import { isFoundBySearches } from './support/ebayQuery.js';
import {
  createJsonHandler,
  createSequenceHandler,
  startLocalServer,
} from './support/localServer.js';
import { createContext, NO_DELAY_HTTP_OPTIONS, startAdapter } from './support/startAdapter.js';

const { buildErrorBody, buildPage } = ebayFixture;
const emptyPageHandler = createJsonHandler(buildPage([]));
const unauthorizedHandler = createJsonHandler(buildErrorBody('Invalid access token'), 401);

function createTokenHandler(accessToken, lifetimeSeconds = 7200) {
  return createJsonHandler({
    ...ebayFixture.tokenBody,
    access_token: accessToken,
    expires_in: lifetimeSeconds,
  });
}

/** Answers every request, token requests included, with `handlers` in order. */
async function startWithSequence(t, ...handlers) {
  const { origin, requests } = await startLocalServer(t, createSequenceHandler(...handlers));
  const adapter = createAdapter(ebayFixture.buildEnvironment(origin), NO_DELAY_HTTP_OPTIONS);
  return { adapter, requests };
}

async function fetchListingsFromBody(t, body) {
  const { adapter } = await startAdapter(t, ebayFixture, createJsonHandler(body));
  return adapter.fetchListings(createContext());
}

test('the token request uses client credentials', async (t) => {
  const { adapter, requests } = await startWithSequence(
    t,
    createTokenHandler('first'),
    emptyPageHandler,
  );
  await adapter.fetchListings(createContext());
  const [{ method, headers, body }] = requests;
  assert.equal(method, 'POST');
  assert.equal(headers.authorization, `Basic ${btoa('ebay-test-id:ebay-test-secret')}`);
  assert.deepEqual(Object.fromEntries(new URLSearchParams(body)), {
    grant_type: 'client_credentials',
    scope: 'https://api.ebay.com/oauth/api_scope',
  });
});

test('a token is reused as a Bearer credential', async (t) => {
  const { adapter, requests } = await startWithSequence(
    t,
    createTokenHandler('first'),
    emptyPageHandler,
  );
  await adapter.fetchListings(createContext());
  await adapter.fetchListings(createContext());
  const credentials = requests.slice(1).map(({ headers }) => headers.authorization);
  assert.deepEqual(credentials, ['Bearer first', 'Bearer first']);
});

test('a token about to expire is renewed', async (t) => {
  const { adapter, requests } = await startWithSequence(
    t,
    createTokenHandler('first', 30),
    emptyPageHandler,
    createTokenHandler('second'),
    emptyPageHandler,
  );
  await adapter.fetchListings(createContext());
  await adapter.fetchListings(createContext());
  assert.equal(requests.at(-1).headers.authorization, 'Bearer second');
});

test('a 401 renews the token and repeats the request', async (t) => {
  const { adapter, requests } = await startWithSequence(
    t,
    createTokenHandler('first'),
    unauthorizedHandler,
    createTokenHandler('second'),
    emptyPageHandler,
  );
  await adapter.fetchListings(createContext());
  assert.equal(requests.at(-1).headers.authorization, 'Bearer second');
});

test('a second 401 is not retried', async (t) => {
  const { adapter, requests } = await startAdapter(t, ebayFixture, unauthorizedHandler);
  await assert.rejects(adapter.fetchListings(createContext()), { statusCode: 401 });
  assert.equal(requests.length, 2);
});

test('invalid client credentials fail after one request', async (t) => {
  const handler = createJsonHandler({ error: 'invalid_client' }, 401);
  const { adapter, requests } = await startWithSequence(t, handler);
  await assert.rejects(adapter.fetchListings(createContext()), /HTTP 401: invalid_client/);
  assert.equal(requests.length, 1);
});

test('a 404 from the token endpoint does not end a listing', async (t) => {
  const { adapter } = await startWithSequence(t, createJsonHandler({}, 404));
  await assert.rejects(adapter.fetchDetail('v1|1|0', createContext()), /token failed: HTTP 404/);
});

test('a search asks for auctions and cities on the configured site', async (t) => {
  const environment = { EBAY_MARKETPLACE_ID: 'EBAY_DE', EBAY_SEARCHES: '11071=(crt, röhre)' };
  const { adapter, requests } = await startAdapter(t, ebayFixture, emptyPageHandler, {
    environment,
  });
  await adapter.fetchListings(createContext());
  assert.equal(requests[0].headers['x-ebay-c-marketplace-id'], 'EBAY_DE');
  assert.deepEqual(Object.fromEntries(requests[0].url.searchParams), {
    q: '(crt, röhre)',
    category_ids: '11071',
    filter: 'buyingOptions:{FIXED_PRICE|AUCTION},itemLocationCountry:DE',
    fieldgroups: 'EXTENDED',
    sort: 'newlyListed',
    limit: '200',
    offset: '0',
  });
});

for (const errorId of [12002, 12008, 12009]) {
  test(`warning ${errorId} fails the fetch`, async (t) => {
    const body = { ...buildPage([buildEbayItem()]), warnings: [{ errorId }] };
    await assert.rejects(fetchListingsFromBody(t, body), new RegExp(`warning ${errorId}`));
  });
}

for (const [description, body] of [
  ['an unknown warning', { ...buildPage([buildEbayItem()]), warnings: [{ errorId: 1 }] }],
  ['more than 10,000 matches', { ...buildPage([buildEbayItem()]), total: 10_001 }],
  ['matches but an empty first page', { ...buildPage([]), total: 40 }],
]) {
  test(`a search with ${description} is incomplete`, async (t) => {
    assert.equal((await fetchListingsFromBody(t, body)).complete, false);
  });
}

test('an overestimated total does not make a search incomplete', async (t) => {
  const body = { ...buildPage([buildEbayItem()]), total: 3 };
  assert.equal((await fetchListingsFromBody(t, body)).complete, true);
});

test('a next link past offset 9,999 is not followed', async (t) => {
  const page = buildPage([buildEbayItem()], { pageNumber: 50, pageCount: 51, linkOrigin: '' });
  const { adapter, requests } = await startAdapter(
    t,
    ebayFixture,
    createJsonHandler({ ...page, total: 9000 }),
  );
  await adapter.fetchListings(createContext());
  assert.equal(requests.length, 1);
});

test('a detail request encodes the bars of the item id', async (t) => {
  const handler = createJsonHandler(buildEbayItem());
  const { adapter, requests } = await startAdapter(t, ebayFixture, handler);
  await adapter.fetchDetail('v1|1|0', createContext());
  assert.equal(requests[0].url.pathname, '/buy/browse/v1/item/v1%7C1%7C0');
});

test('error 11001 under HTTP 400 means that the item has ended', async (t) => {
  const handler = createJsonHandler(buildErrorBody('Not found', 11001), 400);
  const { adapter } = await startAdapter(t, ebayFixture, handler);
  assert.equal((await adapter.fetchDetail('v1|1|0', createContext())).state, 'ended');
});

test('error 11004 reports the item as unavailable, not as ended', async (t) => {
  const handler = createJsonHandler(buildErrorBody('Unavailable', 11004), 400);
  const { adapter } = await startAdapter(t, ebayFixture, handler);
  await assert.rejects(adapter.fetchDetail('v1|1|0', createContext()), {
    apiCode: '11004',
    code: 'item_unavailable',
  });
});

for (const statusCode of [429, 200]) {
  test(`a spent quota under HTTP ${statusCode} stops every search after one request`, async (t) => {
    const handler = createJsonHandler(buildErrorBody('Too many requests', 2001), statusCode);
    const environment = { EBAY_SEARCHES: '11071=crt; 21517=pvm' };
    const { adapter, requests } = await startAdapter(t, ebayFixture, handler, { environment });
    await assert.rejects(adapter.fetchListings(createContext()), { apiCode: '2001' });
    assert.equal(requests.length, 1);
  });
}

test('a search of a whole category sends no query', async (t) => {
  const environment = { EBAY_SEARCHES: '73374' };
  const { adapter, requests } = await startAdapter(t, ebayFixture, emptyPageHandler, {
    environment,
  });
  await adapter.fetchListings(createContext());
  assert.equal(requests[0].url.searchParams.has('q'), false);
});

test('a search with more than 10,000 matches is split by price', async (t) => {
  const largePageHandler = createJsonHandler({ ...buildPage([buildEbayItem()]), total: 12_000 });
  const handler = createSequenceHandler(largePageHandler, emptyPageHandler);
  const { adapter, requests } = await startAdapter(t, ebayFixture, handler);
  await adapter.fetchListings(createContext());
  assert.deepEqual(
    requests.slice(1).map(({ url }) => /price:.*/.exec(url.searchParams.get('filter'))[0]),
    ['price:[0.00..99.99],priceCurrency:USD', 'price:[100.00],priceCurrency:USD'],
  );
});

test('the detail of a listing with variations is its cheapest one in stock', async (t) => {
  const buildVariation = (variationId, value, estimatedAvailabilityStatus) =>
    buildEbayItem({
      itemId: `v1|1|${variationId}`,
      price: { value, currency: 'USD' },
      estimatedAvailabilities: [{ estimatedAvailabilityStatus }],
    });
  const items = [
    buildVariation(21, '50.00', 'OUT_OF_STOCK'),
    buildVariation(22, '90.00', 'IN_STOCK'),
    buildVariation(23, '70.00', 'IN_STOCK'),
  ];
  const { adapter, requests } = await startAdapter(t, ebayFixture, createJsonHandler({ items }));
  const detail = await adapter.fetchDetail('v1|1|0', { ...createContext(), hasVariations: true });
  assert.match(requests[0].url.href, /get_items_by_item_group\?item_group_id=1$/);
  assert.deepEqual([detail.state, detail.priceCents, detail.variationId], ['live', 7000, '23']);
});

for (const [type, title] of [
  ['tv', 'Toshiba 14AF43 Tube TV'],
  ['computer', 'Sony GDM-FW900 Monitor'],
  ['broadcast', 'JVC TM-H150CG Color Video Monitor'],
  ['arcade', 'Wells Gardner K7000 Arcade Monitor'],
]) {
  test(`a default search finds "${title}"`, () => {
    assert.ok(isFoundBySearches(US_SEARCHES, { title, type }));
  });
}

import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseShopsFile } from '../../marketplaces/shops/shopsFile.js';
import {
  buildShopEntry,
  shopifyFixture,
  startShopAdapter,
  woocommerceFixture,
} from './fixtures/shops.js';
import { assertListingShape } from './support/listingSchema.js';
import { createJsonHandler, createSequenceHandler } from './support/localServer.js';
import { assertProvesNoAbsence, createContext } from './support/startAdapter.js';

async function fetchProduct(t, fixture, productOverrides, entryOverrides) {
  const handler = fixture.createHandler([fixture.buildProduct(productOverrides)]);
  const { adapter, requests } = await startShopAdapter(t, fixture, handler, entryOverrides);
  const { listings } = await adapter.fetchListings(createContext());
  return { listing: listings[0], url: requests[0].url };
}

for (const fixture of [shopifyFixture, woocommerceFixture]) {
  const products = Array.from({ length: 300 }, (_, index) =>
    fixture.buildProduct({ id: index + 1 }),
  );

  describe(fixture.platform, () => {
    test("a product has its price, and the shop's place and shipping", async (t) => {
      const { listing } = await fetchProduct(t, fixture);
      assertListingShape(listing);
      const { priceCents, currency, shippingCents, location, shipsTo } = listing;
      assert.deepEqual(
        [priceCents, currency, shippingCents, location, shipsTo],
        [45000, 'USD', 14500, { country: 'US', postalCode: '60614' }, ['US']],
      );
    });

    test('a shop with no shippingCost has unknown shipping costs', async (t) => {
      const { listing } = await fetchProduct(t, fixture, {}, { shippingCost: undefined });
      assert.equal(listing.shippingCents, null);
    });

    test('a product that is out of stock has ended', async (t) => {
      const { listing } = await fetchProduct(t, fixture, { isInStock: false });
      assert.equal(listing.state, 'ended');
    });

    test('a product with no title keeps only its id', async (t) => {
      const { listing } = await fetchProduct(t, fixture, { title: null });
      assert.deepEqual(listing, { externalId: '1' });
    });

    test('the product at position 260 is found', async (t) => {
      const { adapter } = await startShopAdapter(t, fixture, fixture.createHandler(products));
      const { listings, complete } = await adapter.fetchListings(createContext());
      assert.deepEqual([listings.length, listings[259].externalId, complete], [300, '260', true]);
    });

    for (const [description, handler] of [
      ['a 404', createJsonHandler({}, 404)],
      ['HTML', (_request, response) => response.end('<!doctype html><title>Opening soon</title>')],
      ['cut-off JSON', (_request, response) => response.end('{"products":[{"id":1')],
      ['pages that are cut short', fixture.createHandler(products, (page) => page.slice(0, 30))],
      ['an empty first page', fixture.createHandler(products, () => [])],
      [
        'products with no id',
        fixture.createHandler(products.map((product) => ({ ...product, id: undefined }))),
      ],
      [
        'a 404 for the second page',
        createSequenceHandler(fixture.createHandler(products), createJsonHandler({}, 404)),
      ],
    ]) {
      test(`${description} proves no absence`, async (t) => {
        const { adapter } = await startShopAdapter(t, fixture, handler);
        await assertProvesNoAbsence(adapter);
      });
    }
  });
}

test('Shopify is asked for the configured collection and currency', async (t) => {
  const { url } = await fetchProduct(
    t,
    shopifyFixture,
    {},
    { collection: 'crts', currency: 'GBP' },
  );
  assert.equal(
    url.pathname + url.search,
    '/collections/crts/products.json?limit=250&page=1&currency=GBP',
  );
});

test('a Shopify product has the price of its cheapest available variant', async (t) => {
  const variants = [
    { available: false, price: '100.00' },
    { available: true, price: '300.00' },
    { available: true, price: '200.00' },
  ];
  const { listing } = await fetchProduct(t, shopifyFixture, { variants });
  assert.equal(listing.priceCents, 20000);
});

test('a Shopify product whose variants state no stock does not end', async (t) => {
  const { listing } = await fetchProduct(t, shopifyFixture, { variants: [{ price: '1.00' }] });
  assert.deepEqual(listing, { externalId: '1' });
});

test('a WooCommerce total that falls between two pages proves no absence', async (t) => {
  const { buildProduct, createHandler } = woocommerceFixture;
  const products = Array.from({ length: 300 }, (_, index) => buildProduct({ id: index + 1 }));
  const handler = createSequenceHandler(createHandler(products), createHandler([]));
  const { adapter } = await startShopAdapter(t, woocommerceFixture, handler);
  await assertProvesNoAbsence(adapter);
});

test('a WooCommerce name is decoded', async (t) => {
  const { listing } = await fetchProduct(t, woocommerceFixture, { title: 'B&amp;O 20&#8243; CRT' });
  assert.equal(listing.title, 'B&O 20″ CRT');
});

for (const [price, decimalCount, expectedCents] of [
  ['450', 0, 45000],
  ['450500', 3, 45050],
  ['0', 2, null],
]) {
  test(`the WooCommerce price "${price}" with ${decimalCount} decimals is ${expectedCents}`, async (t) => {
    const prices = { price, currency_code: 'USD', currency_minor_unit: decimalCount };
    const { listing } = await fetchProduct(t, woocommerceFixture, { prices });
    assert.equal(listing.priceCents, expectedCents);
  });
}

for (const [fieldName, value] of [
  ['name', 'Tube Depot'],
  ['name', 'first-shop'],
  ['name', 'reverb'],
  ['label', undefined],
  ['platform', 'magento'],
  ['url', 'tube-depot.example'],
  ['location', { country: 'US' }],
  ['location', { country: 'UK', city: 'Leeds' }],
  ['currency', 'dollars'],
  ['shipsTo', ['Canada']],
  ['shippingCost', -1],
  ['shiping', 145],
]) {
  test(`an entry with ${fieldName}=${JSON.stringify(value)} is named`, () => {
    const entries = [
      buildShopEntry({ name: 'first-shop' }),
      buildShopEntry({ [fieldName]: value }),
    ];
    assert.throws(() => parseShopsFile(JSON.stringify(entries)), {
      message: new RegExp(`^entry 2 \\(${entries[1].name}\\): ${fieldName}`),
    });
  });
}

test('a shops file can have a byte order mark, any letter case and a trailing slash', () => {
  const entry = buildShopEntry({
    platform: 'Shopify',
    url: 'https://tube-depot.example/',
    currency: 'usd',
    shipsTo: ['us'],
  });
  assert.deepEqual(parseShopsFile(`\uFEFF${JSON.stringify([entry])}`), [buildShopEntry()]);
});

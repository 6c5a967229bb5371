import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  shopifyFixture,
  startShopAdapter,
  woocommerceFixture,
} from '../marketplaces/fixtures/shops.js';
import { assertListingShape } from '../marketplaces/support/listingSchema.js';
import { createContext } from '../marketplaces/support/startAdapter.js';
import { listSamplePaths, readSample } from './support/marketplaceSamples.js';

async function fetchProducts(t, fixture, products) {
  const { adapter } = await startShopAdapter(t, fixture, fixture.createHandler(products));
  const { listings, complete } = await adapter.fetchListings(createContext());
  assert.equal(complete, true);
  listings.forEach(assertListingShape);
  return listings;
}

for (const samplePath of listSamplePaths('../shops/shopify', /^products-/)) {
  test(`${samplePath} parses to the price, stock and photos of each product`, async (t) => {
    const { products } = readSample(samplePath);
    const listings = await fetchProducts(t, shopifyFixture, products);
    products.forEach(({ id, variants, images }, index) => {
      const { externalId, priceCents, state, photos } = listings[index];
      assert.equal(externalId, String(id));
      assert.ok(variants.some((variant) => Math.round(variant.price * 100) === priceCents));
      assert.equal(state, variants.some((variant) => variant.available) ? undefined : 'ended');
      assert.equal(photos.length, images.length);
    });
  });
}

for (const samplePath of listSamplePaths('../shops/woocommerce', /^products-/)) {
  test(`${samplePath} parses to the name and price of each product`, async (t) => {
    const products = readSample(samplePath);
    const listings = await fetchProducts(t, woocommerceFixture, products);
    assert.deepEqual(
      listings.map(({ title, priceCents, currency }) => [title, priceCents, currency]),
      products.map(({ name, prices }) => [name, Number(prices.price), prices.currency_code]),
    );
  });
}

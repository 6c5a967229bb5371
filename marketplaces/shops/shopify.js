import { readAmountCents, readArray, readText, readTimestamp } from '../core/fields.js';
import { createInvalidResponseError } from '../core/marketplaceError.js';

const PAGE_SIZE = 250;
// Shopify answers 400 past 25,000 products.
const MAX_PAGE_COUNT = 100;

/** Returns null for a product whose title, stock or price cannot be read. */
function readProduct(product, { url, currency }) {
  const title = readText(product.title);
  const handle = readText(product.handle);
  const variants = readArray(product.variants).filter(
    (variant) => typeof variant.available === 'boolean',
  );
  const isInStock = variants.some((variant) => variant.available);
  const prices = variants
    .filter((variant) => variant.available === isInStock)
    .map((variant) => readAmountCents(variant.price, currency));
  if (!title || !handle || prices.length === 0 || prices.includes(null)) {
    return null;
  }
  // A dealer's price of 0 means "ask", not "free".
  const statedPrices = prices.filter((cents) => cents > 0);
  return {
    externalUrl: `${url}/products/${handle}`,
    title,
    description: product.body_html,
    priceCents: statedPrices.length > 0 ? Math.min(...statedPrices) : null,
    currency,
    listedAt: readTimestamp(product.published_at),
    isInStock,
  };
}

async function fetchProducts({ httpClient, shop, pageNumber, followsShortPage = false }, context) {
  const collectionPath = shop.collection
    ? `/collections/${encodeURIComponent(shop.collection)}`
    : '';
  // Without `currency`, a multi-currency shop prices by the caller's country.
  const query = { limit: PAGE_SIZE, page: pageNumber, currency: shop.currency };
  const url = httpClient.buildUrl(`${collectionPath}/products.json`, query);
  const { products } = await httpClient.requestJson({ url }, context);
  if (!Array.isArray(products)) {
    throw createInvalidResponseError('Shopify response has no products array');
  }
  // There is no total, so only an empty page marks the end.
  const isEmpty = products.length === 0;
  const isAtPageCap = !isEmpty && pageNumber === MAX_PAGE_COUNT;
  const isShopEmpty = isEmpty && pageNumber === 1 && !shop.collection;
  return {
    items: products,
    nextCursor:
      isEmpty || isAtPageCap
        ? null
        : { pageNumber: pageNumber + 1, followsShortPage: products.length < PAGE_SIZE },
    isTruncated: isAtPageCap || isShopEmpty || (followsShortPage && !isEmpty),
  };
}

export const shopify = {
  readApiError: ({ errors }) => (errors ? { message: errors } : null),
  fetchProducts,
  readProduct,
};

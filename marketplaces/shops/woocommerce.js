import { convertUnitsToCents } from '@scanline-scout/common/money.js';
import { decodeHTML } from 'entities';
import { readArray, readNonNegativeInteger, readText } from '../core/fields.js';
import { createInvalidResponseError } from '../core/marketplaceError.js';

const PAGE_SIZE = 100;

function readDigits(value) {
  return /^\d{1,12}$/.test(readText(value)) ? Number(value) : null;
}

/** Returns null for a product whose title or price cannot be read. */
function readProduct(product) {
  const title = readText(decodeHTML(readText(product.name) ?? ''));
  const amount = readDigits(product.prices?.price);
  const currency = readText(product.prices?.currency_code);
  // This is a setting of the shop, and can be 0 for a currency that has cents.
  const decimalCount = readNonNegativeInteger(product.prices?.currency_minor_unit);
  if (!title || amount === null || !currency || decimalCount === null) {
    return null;
  }
  return {
    externalUrl: readText(product.permalink),
    title,
    description: product.description,
    // WooCommerce writes "0" for a product that has no price.
    priceCents: amount > 0 ? convertUnitsToCents(amount / 10 ** decimalCount, currency) : null,
    currency,
    thumbnailUrl: readText(readArray(product.images)[0]?.thumbnail),
    isInStock: product.is_in_stock !== false,
  };
}

async function fetchProducts({ httpClient, shop, pageNumber, previousMatchCount = 0 }, context) {
  const url = httpClient.buildUrl('/wp-json/wc/store/v1/products', {
    per_page: PAGE_SIZE,
    page: pageNumber,
    // Ids, unlike dates, have no ties, so pages neither overlap nor skip.
    orderby: 'id',
    order: 'desc',
    ...(shop.collection && { category: shop.collection }),
  });
  const { body: products, headers } = await httpClient.requestJsonResponse({ url }, context);
  const matchCount = readDigits(headers.get('x-wp-total'));
  if (!Array.isArray(products) || matchCount === null) {
    throw createInvalidResponseError('WooCommerce response has no array or no X-WP-Total header');
  }
  const remainingCount = matchCount - (pageNumber - 1) * PAGE_SIZE;
  const hasNextPage = remainingCount > PAGE_SIZE && products.length > 0;
  const isPageShort = products.length < Math.min(remainingCount, PAGE_SIZE);
  return {
    items: products,
    nextCursor: hasNextPage ? { pageNumber: pageNumber + 1, previousMatchCount: matchCount } : null,
    // When the total falls between two pages, products may have moved onto the one already read.
    isTruncated: isPageShort || matchCount < previousMatchCount,
  };
}

export const woocommerce = {
  readApiError: ({ code, message }) => (message ? { code, message } : null),
  fetchProducts,
  readProduct,
};

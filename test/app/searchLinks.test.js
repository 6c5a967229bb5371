import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildSearchLinks } from '../../app/utils/searchLinks.js';
import { SEARCH_LINKS } from '../../server/src/sites/searchSites.js';

function buildUrl(siteName, filters) {
  return new URL(buildSearchLinks(SEARCH_LINKS, filters).find(({ name }) => name === siteName).url);
}

for (const [country, expectedNames] of [
  ['GB', ['Facebook Marketplace', 'Gumtree', 'eBay']],
  ['DE', ['Facebook Marketplace', 'Kleinanzeigen', 'eBay']],
  ['BR', ['Facebook Marketplace']],
]) {
  test(`a search in ${country} offers only the sites that serve it`, () => {
    const names = buildSearchLinks(SEARCH_LINKS, { country }).map(({ name }) => name);

    assert.deepEqual(names, expectedNames);
  });
}

for (const [filters, expectedQuery] of [
  [{}, 'crt'],
  [{ country: 'DE' }, 'Röhrenfernseher'],
  [{ query: 'sony trinitron' }, 'sony trinitron'],
  [{ query: 'KV-27FS120' }, 'KV-27FS120'],
  [{ query: 'toshiba 27"' }, 'toshiba 27 crt'],
  [{ modelName: 'Sony PVM-20L5' }, 'Sony PVM-20L5'],
  [{ query: 'pvm -broken' }, 'pvm'],
  [{ brands: ['Bang & Olufsen'] }, 'Bang & Olufsen crt'],
  [{ brands: ['Sony'], query: 'sony pvm' }, 'sony pvm'],
]) {
  test(`${JSON.stringify(filters)} searches for "${expectedQuery}"`, () => {
    assert.equal(
      buildUrl('Facebook Marketplace', filters).searchParams.get('query'),
      expectedQuery,
    );
  });
}

for (const [siteName, filters, expectedText] of [
  ['Craigslist', { postalCode: '60601', radiusMi: 50 }, '&postal=60601&search_distance=50'],
  ['Facebook Marketplace', { priceMax: 0 }, 'descend&maxPrice=0'],
  ['Mercari', { priceMin: 20, priceMax: 200 }, '&minPrice=2000&maxPrice=20000'],
  ['Gumtree', { country: 'GB', locality: 'Leeds', radiusMi: 25 }, '_location=Leeds&distance=25'],
  ['ShopGoodwill', {}, '&lp=0&hp=999999'],
  ['Kijiji', { country: 'CA', query: 'CRT TV' }, '/crt-tv/k0l0?sort=dateDesc'],
  ['Leboncoin', { country: 'FR', priceMax: 200 }, '&price=min-200'],
  ['Kleinanzeigen', { country: 'DE', postalCode: '80331', radiusMi: 25 }, '=80331&radius=50'],
  [
    'Marktplaats',
    { country: 'NL', postalCode: '1362 JJ', radiusMi: 25 },
    '|distanceMeters:40000|postcode:1362JJ',
  ],
]) {
  test(`the link to ${siteName} ends with ${expectedText}`, () => {
    assert.equal(buildUrl(siteName, filters).href.slice(-expectedText.length), expectedText);
  });
}

test('a search at any distance sends no place', () => {
  const url = buildUrl('Craigslist', { postalCode: '60601', radiusMi: 'any' });

  assert.equal(url.searchParams.has('postal'), false);
});

test('a price bound in a foreign currency is left out', () => {
  const url = buildUrl('Craigslist', { priceMax: 30_000, currency: 'JPY' });

  assert.equal(url.searchParams.has('max_price'), false);
});

test("typed text changes neither a link's host nor its parameter names", () => {
  const describeLinks = (filters) =>
    buildSearchLinks(SEARCH_LINKS, filters)
      .map(({ url }) => new URL(url))
      .map(({ host, searchParams, hash }) => [host, [...searchParams.keys()], hash]);
  const countryArbitrary = fc.constantFrom('US', 'CA', 'GB', 'DE', 'NL', 'FR');

  const property = fc.property(countryArbitrary, fc.string(), (country, query) => {
    assert.deepEqual(describeLinks({ country, query }), describeLinks({ country }));
  });

  fc.assert(property, { seed: 15 });
});

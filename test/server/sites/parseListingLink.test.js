import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { parseListingLink } from '../../../server/src/sites/parseListingLink.js';

const PROPERTY_OPTIONS = { seed: 240, numRuns: 500 };

// The forms of one listing on each site. `ID` stands for ten digits.
const LISTINGS = [
  [
    'Facebook Marketplace',
    'www.facebook.com/marketplace/item/ID/',
    'm.facebook.com/marketplace/item/ID',
    'facebook.com/commerce/listing/ID',
  ],
  [
    'Craigslist',
    'www.craigslist.org/view/d/tulsa-tube-tv/abCDefGHijKLID',
    'www.craigslist.org/view/abCDefGHijKLID',
  ],
  [
    'Craigslist',
    'chicago.craigslist.org/nwc/ele/d/tube-tv/ID.html',
    'chicago.craigslist.org/zip/d/free-tv/ID.html',
  ],
  ['OfferUp', 'offerup.com/item/detail/ID', 'www.offerup.com/item/detail/ID/'],
  ['OfferUp', 'offerup.com/item/detail/0a1b2c3d-0a1b-3c4d-8e9f-abID'],
  ['ShopGoodwill', 'shopgoodwill.com/item/ID', 'www.shopgoodwill.com/Item/ID'],
  ['Mercari', 'www.mercari.com/us/item/mID/', 'mercari.com/us/item/mID'],
  ['Kijiji', 'www.kijiji.ca/v-tvs/ottawa/crt/ID', 'www.kijiji.ca/v-view-details.html?adId=ID'],
  ['Gumtree', 'www.gumtree.com/p/televisions/crt/ID', 'gumtree.com/p/other/renamed/ID'],
  [
    'Kleinanzeigen',
    'www.kleinanzeigen.de/s-anzeige/roehrenfernseher/ID-175-3331',
    'www.ebay-kleinanzeigen.de/s-anzeige/tv/ID-175-9',
  ],
  ['Marktplaats', 'www.marktplaats.nl/v/audio-tv/vintage/mID-beeldbuis', 'link.marktplaats.nl/mID'],
  [
    'Leboncoin',
    'www.leboncoin.fr/ad/image_son/ID',
    'www.leboncoin.fr/image_son/ID.htm',
    'www.leboncoin.fr/vi/ID.htm',
  ],
  ['GovDeals', 'www.govdeals.com/en/asset/7/ID', 'www.govdeals.com/asset/7/ID'],
  ['HiBid', 'hibid.com/lot/ID/zenith-tv', 'smith.hibid.com/lot/ID'],
  [
    'eBay',
    'www.ebay.com/itm/ID',
    'm.ebay.co.uk/itm/sony-pvm-1354/ID',
    'www.ebay.de/p/55?iid=ID',
    'www.ebay.com.au/itm/ID?var=42',
  ],
  ['Reverb', 'reverb.com/item/ID-sony-pvm', 'reverb.com/uk/item/ID'],
].map(([siteName, ...forms]) => ({ siteName, forms }));

const idArbitrary = fc.integer({ min: 1_000_000_000, max: 2_000_000_000 }).map(String);
const linkArbitrary = fc
  .tuple(fc.constantFrom(...LISTINGS), fc.nat(), idArbitrary)
  .map(([{ siteName, forms }, index, id]) => {
    const form = forms[index % forms.length];
    return { siteName, forms, form, id, url: buildUrl(form, id) };
  });

function buildUrl(form, id) {
  return `https://${form.replace('ID', id)}`;
}

function checkProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), PROPERTY_OPTIONS);
}

describe('properties', () => {
  test('every form of a listing has its site and one link key', () => {
    checkProperty(linkArbitrary, ({ siteName, forms, id, url }) => {
      const link = parseListingLink(url);

      assert.equal(link.siteName, siteName);
      assert.equal(link.linkKey, parseListingLink(buildUrl(forms[0], id)).linkKey);
    });
  });

  test('different listings have different link keys', () => {
    checkProperty(linkArbitrary, linkArbitrary, (first, second) => {
      fc.pre(first.id !== second.id);
      const { linkKey } = parseListingLink(first.url);

      assert.notEqual(parseListingLink(buildUrl(first.form, second.id)).linkKey, linkKey);
      assert.equal(
        parseListingLink(buildUrl(second.form, first.id)).linkKey === linkKey,
        first.forms === second.forms,
      );
    });
  });

  test('tracking parameters, fragments and surrounding text are dropped', () => {
    const tracking = fc.subarray(['utm_source=share', 'ref=search', 'mibextid=a1', 'mkcid=16']);
    const fragment = fc.constantFrom('', '#photos');
    const prefix = fc.constantFrom('', 'Look at this. ', 'Gefunden!\n', 'Annonce:', '(', '"');
    const suffix = fc.constantFrom('', '.', ').', '!?', '"', ' or https://example.com/1', '\nBye');

    checkProperty(linkArbitrary, fc.tuple(tracking, fragment, prefix, suffix), ({ url }, parts) => {
      const [parameters, hash, before, after] = parts;
      const query = `${url.includes('?') ? '&' : '?'}${parameters.join('&')}`;

      assert.equal(parseListingLink(`${before}${url}${query}${hash}${after}`).url, url);
    });
  });

  test('a host that only resembles a known site is refused', () => {
    const changeHost = fc.constantFrom(
      (host) => `${host}.example.com`,
      (host) => `${host}@example.com`,
      (host) => `example.com/${host}`,
      (host) => `user@${host}`,
      (host) => `${host}:8443`,
      (host) => `not${host.replaceAll(/\.(?=[^.]{4})/g, '')}`,
    );

    checkProperty(linkArbitrary, changeHost, ({ url }, change) => {
      const { host } = new URL(url);

      assert.equal(parseListingLink(url.replace(host, change(host))), null);
    });
  });

  test('any text gives null, or a link that parses to itself', () => {
    const noise = fc.string({ unit: fc.constantFrom(...'/?#&=%.)\\:@ aä1-'), maxLength: 4 });

    checkProperty(linkArbitrary, fc.nat(80), noise, ({ url }, index, insertedText) => {
      const link = parseListingLink(url.slice(0, index) + insertedText + url.slice(index));

      assert.equal(link && parseListingLink(link.url).linkKey, link && link.linkKey);
    });
  });
});

for (const [url, siteName] of [
  ['https://www.facebook.com/share/1AbCdEfGh2/', 'Facebook Marketplace'],
  ['https://offerup.co/AbC123xyZ', 'OfferUp'],
  ['https://merc.li/AbC123', 'Mercari'],
  ['https://ebay.us/m/AbC123', 'eBay'],
]) {
  test(`the short link ${url} is kept as it is, with no external id`, () => {
    const { linkKey, ...link } = parseListingLink(`${url}?mibextid=a1`);

    assert.deepEqual(link, { siteName, url, marketplace: null, externalIds: [] });
    assert.notEqual(parseListingLink(url.toLowerCase()).linkKey, linkKey);
  });
}

for (const [url, marketplace, externalIds] of [
  ['https://www.ebay.com/itm/123456789012', 'ebay', ['v1|123456789012|0']],
  ['https://www.ebay.de/itm/123?var=45', 'ebay', ['v1|123|0']],
  ['https://reverb.com/item/12345678-sony-pvm', 'reverb', ['12345678']],
]) {
  test(`${url} names the ids of its ingested listing`, () => {
    const link = parseListingLink(url);

    assert.deepEqual([link.marketplace, link.externalIds], [marketplace, externalIds]);
  });
}

for (const text of [
  'Facebook.com/marketplace/item/12',
  'HTTP://FACEBOOK.COM/marketplace/item/12',
]) {
  test(`"${text}" becomes an https link`, () => {
    assert.equal(parseListingLink(text).url, 'https://facebook.com/marketplace/item/12');
  });
}

for (const text of [
  '',
  'Free Trinitron on Elm Street',
  'https://',
  'https://www.facebook.com/some.person',
  'https://l.facebook.com/l.php?u=https://example.com',
  'https://www.ebay.com/sch/i.html?_nkw=crt',
  'https://www.ebay.com/p/55',
  'https://www.kijiji.ca/v-view-details.html?adId=none',
  'javascript://www.ebay.com/itm/1',
]) {
  test(`"${text}" is not a listing link`, () => {
    assert.equal(parseListingLink(text), null);
  });
}

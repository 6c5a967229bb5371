/**
 * The sites of "Search also on", in display order. The app builds plain links from this table, so a
 * site that changes its address needs no app release. docs/other-sites.md defines the fields.
 */
const SITES = [
  {
    name: 'Facebook Marketplace',
    countries: null,
    url: 'https://www.facebook.com/marketplace/search/?query={query}&sortBy=creation_time_descend',
    parts: ['&minPrice={priceMin}', '&maxPrice={priceMax}'],
  },
  {
    name: 'Craigslist',
    countries: ['US', 'CA'],
    url: 'https://www.craigslist.org/search/sss?query={query}&sort=date',
    parts: [
      '&min_price={priceMin}',
      '&max_price={priceMax}',
      '&postal={postalCode}&search_distance={radiusMi}',
    ],
  },
  {
    name: 'OfferUp',
    countries: ['US'],
    url: 'https://offerup.com/search?q={query}&SORT=-posted',
    parts: ['&PRICE_MIN={priceMin}', '&PRICE_MAX={priceMax}', '&DISTANCE={radiusMi}'],
  },
  {
    name: 'Kijiji',
    countries: ['CA'],
    url: 'https://www.kijiji.ca/b-canada/{querySlug}/k0l0?sort=dateDesc',
    parts: ['&price={priceMin}__{priceMax}', '&ll={lat},{lng}&radius={radiusKm}'],
    openPriceBounds: { priceMin: '', priceMax: '' },
  },
  {
    name: 'Gumtree',
    countries: ['GB'],
    url: 'https://www.gumtree.com/search?search_category=all&q={query}&sort=date',
    parts: [
      '&min_price={priceMin}',
      '&max_price={priceMax}',
      '&search_location={place}&distance={radiusMi}',
    ],
  },
  {
    name: 'Kleinanzeigen',
    countries: ['DE'],
    url: 'https://www.kleinanzeigen.de/s-suchanfrage.html?keywords={query}&sortingField=SORTING_DATE',
    parts: [
      '&minPrice={priceMin}',
      '&maxPrice={priceMax}',
      '&locationStr={place}&radius={radiusKm}',
    ],
    radiusStepsKm: [5, 10, 20, 30, 50, 100, 150, 200],
  },
  {
    name: 'Marktplaats',
    countries: ['NL'],
    url: 'https://www.marktplaats.nl/q/{query}/#sortBy:SORT_INDEX|sortOrder:DECREASING',
    parts: [
      '|PriceCentsFrom:{priceMinCents}',
      '|PriceCentsTo:{priceMaxCents}',
      '|distanceMeters:{radiusKm}000|postcode:{postalCode}',
    ],
  },
  {
    name: 'Leboncoin',
    countries: ['FR'],
    url: 'https://www.leboncoin.fr/recherche?text={query}&sort=time&order=desc',
    parts: ['&price={priceMin}-{priceMax}', '&locations={place}__{lat}_{lng}_0_{radiusKm}000'],
    openPriceBounds: { priceMin: 'min', priceMax: 'max' },
  },
  {
    name: 'ShopGoodwill',
    countries: ['US'],
    // Without both bounds, the site drops the words.
    url: 'https://shopgoodwill.com/categories/listing?st={query}&lp={priceMin}&hp={priceMax}',
    parts: [],
    openPriceBounds: { priceMin: 0, priceMax: 999999 },
  },
  {
    name: 'Mercari',
    countries: ['US'],
    url: 'https://www.mercari.com/search/?keyword={query}&sortBy=2&itemStatuses=1',
    parts: ['&minPrice={priceMinCents}', '&maxPrice={priceMaxCents}'],
  },
  {
    name: 'GovDeals',
    countries: ['US', 'CA'],
    url: 'https://www.govdeals.com/en/search?kWord={query}',
    parts: ['&zipcode={postalCode}&miles={radiusMi}'],
  },
  {
    name: 'HiBid',
    countries: ['US', 'CA'],
    url: 'https://hibid.com/lots?q={query}&status=OPEN',
    parts: ['&zip={postalCode}&miles={radiusMi}'],
  },
  ...Object.entries({
    US: 'com',
    CA: 'ca',
    GB: 'co.uk',
    IE: 'ie',
    DE: 'de',
    AT: 'at',
    CH: 'ch',
    FR: 'fr',
    NL: 'nl',
    IT: 'it',
    ES: 'es',
    AU: 'com.au',
  }).map(([country, suffix]) => ({
    name: 'eBay',
    countries: [country],
    url: `https://www.ebay.${suffix}/sch/i.html?_nkw={query}&_sop=10`,
    parts: ['&_udlo={priceMin}', '&_udhi={priceMax}'],
  })),
  {
    name: 'Reverb',
    countries: ['US'],
    url: 'https://reverb.com/marketplace?query={query}&sort=published_at%7Cdesc',
    parts: ['&price_min={priceMin}', '&price_max={priceMax}'],
  },
];

/** What sellers call a CRT, where that is not "crt". */
const KEYWORDS_BY_COUNTRY = {
  DE: 'Röhrenfernseher',
  AT: 'Röhrenfernseher',
  NL: 'beeldbuis',
  FR: 'cathodique',
  SE: 'tjock-tv',
};

export const SEARCH_LINKS = { sites: SITES, keywordsByCountry: KEYWORDS_BY_COUNTRY };

const EBAY_SUFFIXES =
  'com ca co.uk ie de at ch fr be nl it es pl com.au com.hk com.my com.sg ph'.split(' ');

/**
 * The sites whose listing links are accepted. A host also matches its subdomains.
 *
 * Each form has a `path` pattern. The listing's id is its `id` group, or the query parameter
 * `idParameter`. A form with neither is an opaque short link. A form's `hosts` replace the site's.
 */
export const LISTING_SITES = [
  {
    key: 'facebook',
    name: 'Facebook Marketplace',
    hosts: ['facebook.com'],
    forms: [
      { path: /^\/(?:marketplace\/item|commerce\/listing)\/(?<id>\d+)$/ },
      { path: /^\/share\/[\w-]{2,}$/ },
    ],
  },
  {
    key: 'craigslist',
    name: 'Craigslist',
    hosts: ['craigslist.org'],
    forms: [
      { path: /^\/view\/(?:d\/[^/]+\/)?(?<id>[A-Za-z\d]{22})$/ },
      { path: /^(?:\/[a-z]{3}){1,2}\/(?:d\/[^/]+\/)?(?<id>\d+)\.html$/ },
    ],
  },
  {
    key: 'offerup',
    name: 'OfferUp',
    hosts: ['offerup.com'],
    forms: [
      { path: /^\/item\/detail\/(?<id>[\da-f-]+)$/i },
      { hosts: ['offerup.co'], path: /^\/[\w-]+$/ },
    ],
  },
  {
    key: 'shopgoodwill',
    name: 'ShopGoodwill',
    hosts: ['shopgoodwill.com'],
    forms: [{ path: /^\/item\/(?<id>\d+)$/i }],
  },
  {
    key: 'mercari',
    name: 'Mercari',
    hosts: ['mercari.com'],
    forms: [{ path: /^\/us\/item\/(?<id>m\d+)$/ }, { hosts: ['merc.li'], path: /^\/[\w-]+$/ }],
  },
  {
    key: 'kijiji',
    name: 'Kijiji',
    hosts: ['kijiji.ca'],
    forms: [
      { path: /^\/v-[^/]+\/[^/]+\/[^/]+\/(?<id>\d+)$/ },
      { path: /^\/v-view-details\.html$/, idParameter: 'adId' },
    ],
  },
  {
    key: 'gumtree',
    name: 'Gumtree',
    hosts: ['gumtree.com'],
    forms: [{ path: /^\/p\/[^/]+\/[^/]+\/(?<id>\d+)$/ }],
  },
  {
    key: 'kleinanzeigen',
    name: 'Kleinanzeigen',
    hosts: ['kleinanzeigen.de', 'ebay-kleinanzeigen.de'],
    forms: [{ path: /^\/s-anzeige\/(?:[^/]+\/)?(?<id>\d+)(?:-\d+){0,2}$/ }],
  },
  {
    key: 'marktplaats',
    name: 'Marktplaats',
    hosts: ['marktplaats.nl'],
    forms: [
      { path: /^\/v\/[^/]+\/[^/]+\/(?<id>[am]\d+)(?:-[^/]*)?$/ },
      { hosts: ['link.marktplaats.nl'], path: /^\/(?<id>[am]\d+)$/ },
    ],
  },
  {
    key: 'leboncoin',
    name: 'Leboncoin',
    hosts: ['leboncoin.fr'],
    forms: [{ path: /^\/ad\/[^/]+\/(?<id>\d+)$/ }, { path: /^\/[^/]+\/(?<id>\d+)\.htm$/ }],
  },
  {
    key: 'govdeals',
    name: 'GovDeals',
    hosts: ['govdeals.com'],
    forms: [{ path: /^(?:\/[a-z]{2})?\/asset\/(?<id>\d+\/\d+)$/ }],
  },
  {
    key: 'hibid',
    name: 'HiBid',
    hosts: ['hibid.com'],
    forms: [{ path: /^\/lot\/(?<id>\d+)(?:\/[^/]+)?$/ }],
  },
  {
    key: 'ebay',
    name: 'eBay',
    hosts: EBAY_SUFFIXES.map((suffix) => `ebay.${suffix}`),
    forms: [
      { path: /^\/itm\/(?:[^/]+\/)?(?<id>\d+)$/ },
      { path: /^\/p\/\d+$/, idParameter: 'iid' },
      { hosts: ['ebay.us', 'ebay.io'], path: /^(?:\/m)?\/[\w-]{2,}$/ },
    ],
    variationParameter: 'var',
    marketplace: 'ebay',
    buildExternalIds: (id) => [`v1|${id}|0`],
  },
  {
    key: 'reverb',
    name: 'Reverb',
    hosts: ['reverb.com'],
    forms: [{ path: /^(?:\/[a-z]{2}(?:-[a-z]{2})?)?\/item\/(?<id>\d+)(?:-[^/]*)?$/i }],
    marketplace: 'reverb',
    buildExternalIds: (id) => [id],
  },
];

export const DEPLOYMENT_REQUESTS = {
  'GET /health': () => ({}),
  'GET /ping': () => ({}),
  'GET /terms': () => ({}),
  'GET /privacy': () => ({}),
  'GET /config': () => ({}),
  'GET /.well-known/apple-app-site-association': () => ({}),
  'GET /.well-known/assetlinks.json': () => ({}),
  'GET /webhooks/:marketplace': () => ({
    params: { marketplace: 'ebay' },
    query: { challenge_code: 'challenge' },
  }),
  // Without eBay's signature, a notification is parsed and then refused.
  'POST /webhooks/:marketplace': () => ({
    params: { marketplace: 'ebay' },
    body: { notification: {} },
    expectedStatus: 412,
  }),
};

import { ACCOUNT_REQUESTS } from './accountRequests.js';
import { COMMUNITY_REQUESTS } from './communityRequests.js';
import { MODEL_REQUESTS } from './modelRequests.js';
import { SET_REQUESTS } from './setRequests.js';

/**
 * Maps each route to one or more builders. A builder takes the scenario, creates the rows that it
 * needs, and returns a valid request: `{params?, query?, body?, token?, expectedStatus?}`.
 */
export const VALID_REQUESTS = {
  ...ACCOUNT_REQUESTS,
  ...SET_REQUESTS,
  ...MODEL_REQUESTS,
  ...COMMUNITY_REQUESTS,
  'GET /health': () => ({}),
  'GET /ping': () => ({}),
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

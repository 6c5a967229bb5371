import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';

/** Keyed by client address. They are high because a mobile carrier puts many users behind one. */
export const ADDRESS_LIMITS = {
  signUp: { name: 'sign-up-address', limit: 200, windowMs: HOUR_MS },
  signIn: { name: 'sign-in-address', limit: 300, windowMs: 15 * MINUTE_MS },
  reset: { name: 'reset-address', limit: 200, windowMs: HOUR_MS },
  passkey: { name: 'passkey-address', limit: 600, windowMs: 15 * MINUTE_MS },
};

/** Keyed by account. They also count for an unknown account, which must answer identically. */
export const ACCOUNT_LIMITS = {
  signIn: { name: 'sign-in-account', limit: 10, windowMs: 15 * MINUTE_MS },
  resetRequest: { name: 'reset-request-account', limit: 5, windowMs: HOUR_MS },
};

/** Returns the options of a public route whose requests count against `addressLimit`. */
export function createAuthRouteOptions(rateLimiter, addressLimit, schema) {
  return {
    config: { access: 'public' },
    schema,
    preHandler: async (request) => {
      await rateLimiter.countAttempt(addressLimit, request.ip);
    },
  };
}

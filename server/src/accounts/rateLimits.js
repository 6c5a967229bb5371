import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import ipaddr from 'ipaddr.js';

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
  codeRequest: { name: 'code-request-account', limit: 5, windowMs: HOUR_MS },
  emailChange: { name: 'email-change-account', limit: 10, windowMs: HOUR_MS },
};

/** An IPv6 client can use any address of its /64 network, so that network counts as one address. */
function getAddressKey(clientAddress) {
  if (!ipaddr.isValid(clientAddress)) {
    return clientAddress;
  }
  // `process` converts an IPv4-mapped address, such as ::ffff:192.0.2.1, to IPv4.
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Returns the options of a public route whose requests count against `addressLimit`. */
export function createAuthRouteOptions(rateLimiter, addressLimit, schema) {
  return {
    config: { access: 'public' },
    schema,
    preHandler: async (request) => {
      await rateLimiter.countAttempt(addressLimit, getAddressKey(request.ip));
    },
  };
}

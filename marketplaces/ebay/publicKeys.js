import { createPublicKey } from 'node:crypto';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';

// The webhook is public, so the outbound requests that its callers can cause are rate limited.
export const MAX_REQUESTS_PER_WINDOW = 10;
const WINDOW_MS = 5 * MINUTE_MS;

/** eBay sends a PEM with no line breaks, which OpenSSL rejects, so its DER content is imported. */
function parsePublicKey(pem) {
  try {
    const der = Buffer.from(pem.replace(/-----[A-Z ]+-----/g, ''), 'base64');
    return createPublicKey({ key: der, format: 'der', type: 'spki' });
  } catch {
    throw createInvalidResponseError('eBay public key response has no valid key');
  }
}

/** Fetches and caches the keys with which eBay signs notifications. */
export function createPublicKeyCache(apiClient) {
  const publicKeysById = new Map();
  let windowEndMs = 0;
  let windowBudget = null;

  function getWindowBudget() {
    if (Date.now() >= windowEndMs) {
      windowEndMs = Date.now() + WINDOW_MS;
      windowBudget = createRequestBudget(MAX_REQUESTS_PER_WINDOW);
    }
    return windowBudget;
  }

  /** Returns null when eBay has no key with the id `keyId`. */
  async function getPublicKey(keyId) {
    if (!publicKeysById.has(keyId)) {
      const url = apiClient.buildUrl(`/commerce/notification/v1/public_key/${keyId}`);
      try {
        const body = await apiClient.getJson(url, { budget: getWindowBudget() });
        publicKeysById.set(keyId, parsePublicKey(body.key));
      } catch (error) {
        if (isNotFoundError(error)) {
          return null;
        }
        throw error;
      }
    }
    return publicKeysById.get(keyId);
  }

  return { getPublicKey };
}

import { createHash, verify } from 'node:crypto';
import { BudgetExhaustedError } from '@scanline-scout/common/requestBudget.js';
import { readText } from '../core/fields.js';
import { parseJsonObject } from '../core/jsonResponse.js';
import { MarketplaceError } from '../core/marketplaceError.js';
import { createPublicKeyCache } from './publicKeys.js';

const KEY_ID_PATTERN = /^[\w-]{1,100}$/;

const MISSING_CHALLENGE_RESPONSE = {
  statusCode: 400,
  body: { error: 'invalid_challenge', message: 'The challenge_code parameter is required.' },
};
const METHOD_NOT_ALLOWED_RESPONSE = {
  statusCode: 405,
  body: { error: 'method_not_allowed', message: 'The method must be GET or POST.' },
};
const INVALID_SIGNATURE_RESPONSE = {
  statusCode: 412,
  body: { error: 'invalid_signature', message: 'The x-ebay-signature header is not valid.' },
};
const KEY_UNAVAILABLE_RESPONSE = {
  statusCode: 503,
  body: { error: 'key_unavailable', message: 'The signing key could not be fetched from eBay.' },
};

function parseSignatureHeader(header) {
  const fields = parseJsonObject(Buffer.from(readText(header) ?? '', 'base64').toString());
  const keyId = readText(fields?.kid);
  const signature = readText(fields?.signature);
  if (!keyId || !signature || !KEY_ID_PATTERN.test(keyId)) {
    return null;
  }
  return { keyId, signature: Buffer.from(signature, 'base64') };
}

/** Creates the handler of eBay's marketplace account deletion endpoint. */
export function createWebhookHandler({ verificationToken, endpointUrl }, apiClient) {
  const publicKeyCache = createPublicKeyCache(apiClient);

  function answerChallenge(challengeCode) {
    if (typeof challengeCode !== 'string' || challengeCode === '') {
      return MISSING_CHALLENGE_RESPONSE;
    }
    const challengeResponse = createHash('sha256')
      .update(challengeCode + verificationToken + endpointUrl)
      .digest('hex');
    return { statusCode: 200, body: { challengeResponse } };
  }

  async function verifyNotification(signatureHeader, rawBody) {
    const { keyId, signature } = parseSignatureHeader(signatureHeader) ?? {};
    const notification = parseJsonObject(String(rawBody));
    if (!keyId || !notification) {
      return false;
    }
    const publicKey = await publicKeyCache.getPublicKey(keyId);
    if (!publicKey) {
      return false;
    }
    // eBay's SDK verifies the compact serialization, which can differ from the bytes received.
    return [rawBody, JSON.stringify(notification)].some((payload) =>
      verify('sha1', Buffer.from(payload), publicKey, signature),
    );
  }

  async function acknowledgeNotification(signatureHeader, rawBody) {
    try {
      const isAuthentic = await verifyNotification(signatureHeader, rawBody);
      // Seller identity is dropped during normalization, so there is no account data to delete.
      return isAuthentic ? { statusCode: 204 } : INVALID_SIGNATURE_RESPONSE;
    } catch (error) {
      if (error instanceof MarketplaceError || error instanceof BudgetExhaustedError) {
        return KEY_UNAVAILABLE_RESPONSE;
      }
      throw error;
    }
  }

  return async function handleWebhook({ method, query, headers, rawBody }) {
    if (method === 'GET') {
      return answerChallenge(query.challenge_code);
    }
    if (method === 'POST') {
      return acknowledgeNotification(headers['x-ebay-signature'], rawBody);
    }
    return METHOD_NOT_ALLOWED_RESPONSE;
  };
}

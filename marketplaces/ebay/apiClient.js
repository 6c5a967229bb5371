import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { readArray, readNonNegativeInteger, readText } from '../core/fields.js';
import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError, MarketplaceError } from '../core/marketplaceError.js';

const OAUTH_SCOPE = 'https://api.ebay.com/oauth/api_scope';
const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;
const ERROR_CODES_BY_ERROR_ID = new Map([
  // The daily quota is spent, so a retry cannot succeed.
  [2001, 'rate_limited'],
  // An item or an item group is being edited, or has been taken down.
  [11004, 'item_unavailable'],
  [11008, 'item_unavailable'],
]);

function readApiError(body) {
  const [restError] = readArray(body.errors);
  if (restError) {
    const { errorId, message } = restError;
    return { code: errorId, message, errorCode: ERROR_CODES_BY_ERROR_ID.get(errorId) };
  }
  return body.error ? { code: body.error, message: body.error_description } : null;
}

/** Wraps the HTTP client with eBay's OAuth client-credentials flow. */
export function createApiClient({ baseUrl, clientId, clientSecret, marketplaceId }, httpOptions) {
  const httpClient = createHttpClient({
    baseUrl,
    readApiError,
    secrets: [clientSecret, clientId],
    ...httpOptions,
  });
  const tokenRequest = {
    url: httpClient.buildUrl('/identity/v1/oauth2/token'),
    method: 'POST',
    headers: {
      authorization: `Basic ${Buffer.from(`${clientId}:${clientSecret}`).toString('base64')}`,
      'content-type': 'application/x-www-form-urlencoded',
    },
    body: new URLSearchParams({ grant_type: 'client_credentials', scope: OAUTH_SCOPE }).toString(),
  };
  let cachedToken = null;

  async function fetchToken(context) {
    let body;
    try {
      body = await httpClient.requestJson(tokenRequest, context);
    } catch (error) {
      // `statusCode` is dropped so that callers do not read this endpoint's 404 as a missing item.
      throw error instanceof MarketplaceError
        ? new MarketplaceError(error.message, { code: error.code })
        : error;
    }
    const accessToken = readText(body.access_token);
    const lifetimeSeconds = readNonNegativeInteger(body.expires_in);
    if (!accessToken || lifetimeSeconds === null) {
      throw createInvalidResponseError('eBay token response has no access_token or expires_in');
    }
    const renewAtMs = Date.now() + lifetimeSeconds * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS;
    return { accessToken, renewAtMs };
  }

  async function requestWithToken(url, context) {
    if (cachedToken === null || cachedToken.renewAtMs <= Date.now()) {
      cachedToken = await fetchToken(context);
    }
    const headers = {
      // The scheme is Bearer although `token_type` is "Application Access Token".
      authorization: `Bearer ${cachedToken.accessToken}`,
      'x-ebay-c-marketplace-id': marketplaceId,
    };
    return httpClient.requestJson({ url, headers }, context);
  }

  /** Sends an authorized GET request. After a 401 it renews the token once. */
  async function getJson(url, context) {
    try {
      return await requestWithToken(url, context);
    } catch (error) {
      if (error.statusCode !== 401) {
        throw error;
      }
      cachedToken = null;
      return requestWithToken(url, context);
    }
  }

  const { buildUrl, resolveLink, readLinkPath } = httpClient;
  return { buildUrl, resolveLink, readLinkPath, getJson };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { isQuotaError } from '@scanline-scout/common/requestBudget.js';
import { parseJsonResponse } from './jsonResponse.js';
import { isRetryableError, MarketplaceError } from './marketplaceError.js';
import { createRateLimiter } from './rateLimiter.js';
import { sendRequest } from './transport.js';

export const MAX_ATTEMPT_COUNT = 3;
const MAX_REDIRECT_COUNT = 3;
const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];

function parseUrl(href, baseUrl) {
  return typeof href === 'string' && URL.canParse(href, baseUrl) ? new URL(href, baseUrl) : null;
}

function createRedirectError(message) {
  return new MarketplaceError(message, { code: 'redirect_refused' });
}

/**
 * Creates the JSON client of one marketplace.
 * - `readApiError(body)` returns `{code, message, errorCode?}` when `body` reports an error.
 *   `errorCode` replaces api_error as the `code` of the MarketplaceError.
 * - `secrets` are redacted from errors, as is the credential in an `authorization` header.
 * - `allowsCrossOriginRedirect` permits redirects to a download host, which gets no headers.
 */
export function createHttpClient({
  baseUrl,
  readApiError,
  secrets = [],
  allowsCrossOriginRedirect = false,
  timeoutMs = 20 * SECOND_MS,
  maxBodyBytes = 8 * 1024 * 1024,
  minIntervalMs = 0,
  retryDelayMs = SECOND_MS,
  maxRetryAfterMs = 30 * SECOND_MS,
}) {
  const { origin, protocol } = new URL(baseUrl);
  const rateLimiter = createRateLimiter({ minIntervalMs, maxRetryAfterMs });

  function buildUrl(path, query = {}) {
    const url = new URL(baseUrl + path);
    url.search = Object.entries(query)
      .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
      .join('&');
    return url;
  }

  /** Returns the URL of a link in a response, or null unless it is on the configured origin. */
  function resolveLink(href) {
    const url = parseUrl(href, baseUrl);
    return url?.origin === origin ? url : null;
  }

  /** Returns a link on the configured origin without that origin, for storage. Else returns null. */
  function readLinkPath(href) {
    const url = href && resolveLink(href);
    return url ? url.pathname + url.search : null;
  }

  function buildRedirectRequest(request, location) {
    const url = parseUrl(location, request.url);
    if (!url || request.method !== 'GET') {
      throw createRedirectError('redirect requires a GET request and a valid Location header');
    }
    if (url.origin === origin) {
      return { ...request, url };
    }
    if (allowsCrossOriginRedirect && ['https:', protocol].includes(url.protocol)) {
      return { url, method: 'GET', headers: {} };
    }
    throw createRedirectError(`redirect leaves origin=${origin}`);
  }

  async function sendFollowingRedirects(initialRequest, { signal, budget }) {
    let request = initialRequest;
    for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount += 1) {
      await rateLimiter.waitForSlot(signal);
      budget.spendRequest();
      const response = await sendRequest(request, { signal, timeoutMs, maxBodyBytes });
      if (!REDIRECT_STATUS_CODES.includes(response.statusCode)) {
        return response;
      }
      request = buildRedirectRequest(request, response.headers.get('location'));
    }
    throw createRedirectError(`more than ${MAX_REDIRECT_COUNT} redirects`);
  }

  async function attemptRequest(request, context) {
    const response = await sendFollowingRedirects(request, context);
    if (response.statusCode >= 400) {
      rateLimiter.applyRetryAfter(response.headers.get('retry-after'));
    }
    const credential = request.headers.authorization?.split(' ').at(-1);
    const body = parseJsonResponse(response, {
      readApiError,
      secrets: credential ? [credential, ...secrets] : secrets,
    });
    return { body, headers: response.headers };
  }

  /** `url` comes from `buildUrl` or `resolveLink`. `context` is `{signal, budget}`. */
  async function requestJsonResponse({ url, method = 'GET', headers = {}, body }, context) {
    const request = { url, method, headers: { accept: 'application/json', ...headers }, body };
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await attemptRequest(request, context);
      } catch (error) {
        if (!(error instanceof MarketplaceError)) {
          throw error;
        }
        // A retry with no budget left would report this failure as a BudgetExhaustedError.
        const canRetry = attemptCount < MAX_ATTEMPT_COUNT && context.budget.getRemainingCount() > 0;
        if (!canRetry || !isRetryableError(error)) {
          if (isQuotaError(error)) {
            context.budget.discardRemaining();
          }
          // The query string is omitted because it can contain an API key.
          throw new MarketplaceError(`${method} ${url.pathname} failed: ${error.message}`, error);
        }
      }
      await sleep(retryDelayMs * 2 ** (attemptCount - 1), undefined, { signal: context.signal });
    }
  }

  async function requestJson(request, context) {
    const { body } = await requestJsonResponse(request, context);
    return body;
  }

  return { buildUrl, resolveLink, readLinkPath, requestJson, requestJsonResponse };
}

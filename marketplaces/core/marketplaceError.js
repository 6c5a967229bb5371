const RETRYABLE_CODES = ['timeout', 'network_error'];
const RETRYABLE_STATUS_CODES = [408, 429, 500, 502, 503, 504];
const NOT_FOUND_STATUS_CODES = [404, 410];

/**
 * A failed marketplace request. It holds no URL, header, body or cause, so it is safe to log.
 * `code` is timeout, network_error, rate_limited, body_too_large, redirect_refused, api_error,
 * http_error (an error page that is not JSON), item_unavailable or invalid_response.
 * `apiCode` is the marketplace's own error code, as a string.
 */
export class MarketplaceError extends Error {
  constructor(message, { code, statusCode = null, apiCode = null }) {
    super(message);
    this.name = 'MarketplaceError';
    this.code = code;
    this.statusCode = statusCode;
    this.apiCode = apiCode;
  }
}

export function createInvalidResponseError(message) {
  return new MarketplaceError(message, { code: 'invalid_response' });
}

export function isRetryableError({ code, statusCode }) {
  const isTransient = RETRYABLE_CODES.includes(code) || RETRYABLE_STATUS_CODES.includes(statusCode);
  return isTransient && code !== 'rate_limited';
}

/** Only the API's own answer counts: an HTML error page comes from a proxy or a bot challenge. */
export function isNotFoundError(error, statusCodes = NOT_FOUND_STATUS_CODES) {
  return error.code === 'api_error' && statusCodes.includes(error.statusCode);
}

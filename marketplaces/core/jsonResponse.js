import { collapseWhitespace, removeUnstorableCharacters } from '@scanline-scout/common/text.js';
import { createInvalidResponseError, MarketplaceError } from './marketplaceError.js';

const MAX_API_TEXT_LENGTH = 200;

/** Returns the object or array that `text` encodes, or null for anything else. */
export function parseJsonObject(text) {
  try {
    const value = JSON.parse(text);
    return typeof value === 'object' ? value : null;
  } catch {
    return null;
  }
}

/** Makes a marketplace's error text safe to log and store. Such text can echo the request. */
function sanitizeApiText(value, secrets) {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  let text = String(value);
  for (const secret of secrets) {
    text = text.replaceAll(secret, '[redacted]');
    text = text.replaceAll(encodeURIComponent(secret), '[redacted]');
  }
  return removeUnstorableCharacters(collapseWhitespace(text).slice(0, MAX_API_TEXT_LENGTH));
}

/** Returns the JSON object of a successful response. An error body fails even under HTTP 200. */
export function parseJsonResponse({ statusCode, text }, { readApiError, secrets }) {
  const body = parseJsonObject(text);
  const apiError = body && readApiError(body);
  if (statusCode !== 200 || apiError) {
    const apiCode = sanitizeApiText(apiError?.code, secrets);
    const apiMessage = sanitizeApiText(apiError?.message, secrets);
    const message = [`HTTP ${statusCode}`, apiCode, apiMessage].filter(Boolean).join(': ');
    const isErrorPage = !body && text !== '';
    const code = apiError?.errorCode ?? (isErrorPage ? 'http_error' : 'api_error');
    throw new MarketplaceError(message, { code, statusCode, apiCode });
  }
  if (!body) {
    throw createInvalidResponseError('response body is not a JSON object');
  }
  return body;
}

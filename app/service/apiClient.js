import { SECOND_MS } from '@scanline-scout/common/durations.js';
import axios from 'axios';
import { syncServerClock } from './serverClock.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_OVERLOAD_PAUSE_MS = 30 * SECOND_MS;
const UNREACHABLE_MESSAGE = "We couldn't reach the server. Check your connection and try again.";
const UNEXPECTED_MESSAGE = 'Something went wrong. Please try again.';

/**
 * A failed request. `status` is 0 when no response arrived, and `message` is fit to show.
 * `retryAfterMs` is the reply's Retry-After, or 0 without one.
 */
export class ApiError extends Error {
  constructor({ status, code, message, fields, conflicts, retryAfterMs = 0 }) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.conflicts = conflicts;
    this.retryAfterMs = retryAfterMs;
  }
}

let getSessionToken = () => null;
let unauthorizedHandler = null;
let overloadEndsAt = 0;

function serializeParams(params) {
  return Object.entries(params)
    .filter(([, value]) => value != null && String(value) !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

// The instance has no default Content-Type, which would make axios send FormData as JSON.
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { serialize: serializeParams },
});

export function configureApiClient({ baseUrl, getToken = () => null }) {
  apiClient.defaults.baseURL = baseUrl;
  getSessionToken = getToken;
  overloadEndsAt = 0;
}

/** After a 401 outside /auth/, the request is retried once if `handler(config, body)` resolves true. */
export function setUnauthorizedHandler(handler) {
  unauthorizedHandler = handler;
}

/** Returns a message that is fit to show for any thrown `error`. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : UNEXPECTED_MESSAGE;
}

function createApiError(response) {
  if (!response?.status) {
    return new ApiError({ status: 0, code: 'unreachable', message: UNREACHABLE_MESSAGE });
  }
  // A proxy may answer with HTML or an empty body instead of the API's error shape.
  const {
    error = 'unexpected',
    message = UNEXPECTED_MESSAGE,
    fields,
    conflicts,
  } = response.data ?? {};
  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * SECOND_MS;
  return new ApiError({
    status: response.status,
    code: error,
    message,
    fields,
    conflicts,
    retryAfterMs,
  });
}

/** Holds reads back while the server sheds load. The jitter keeps phones from returning together. */
async function delayReadDuringOverload(config) {
  const remainingMs = overloadEndsAt - Date.now();
  if (config.method === 'get' && remainingMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, remainingMs * (1 + Math.random() / 2)));
  }
  return config;
}

function addAuthorization(config) {
  const token = getSessionToken();
  if (token && !config.headers.has('Authorization')) {
    config.headers.set('Authorization', `Bearer ${token}`);
  }
  return config;
}

function recordServerTime(response) {
  syncServerClock(response?.headers['x-server-time']);
  return response;
}

async function handleFailure(error) {
  if (axios.isCancel(error) || !axios.isAxiosError(error)) {
    throw error;
  }
  const { config, response } = error;
  recordServerTime(response);
  const needsSignIn =
    response?.status === 401 && !config.url.startsWith('/auth/') && !config.isRetry;
  if (needsSignIn && (await unauthorizedHandler?.(config, response.data))) {
    config.headers.delete('Authorization');
    return apiClient.request({ ...config, isRetry: true });
  }
  const apiError = createApiError(response);
  if (apiError.status === 503 && apiError.retryAfterMs > 0) {
    overloadEndsAt = Date.now() + Math.min(apiError.retryAfterMs, MAX_OVERLOAD_PAUSE_MS);
  }
  throw apiError;
}

apiClient.interceptors.request.use(addAuthorization);
apiClient.interceptors.request.use(delayReadDuringOverload);
apiClient.interceptors.response.use(recordServerTime, handleFailure);

import { ApiError } from '../apiClient.js';

const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 415];
// These come from a proxy or from a request that arrived incomplete, not from the draft's content.
const TRANSPORT_ERROR_CODES = ['unexpected', 'bad_request'];

export class PhotoRefusedError extends Error {
  name = 'PhotoRefusedError';

  constructor(photoIndex, reason) {
    super(`Photo ${photoIndex + 1}: ${reason}`);
  }
}

/** True when sending the same draft again would fail in the same way. */
export function isRefusal(error) {
  if (error instanceof ApiError) {
    return REFUSAL_STATUSES.includes(error.status) && !TRANSPORT_ERROR_CODES.includes(error.code);
  }
  return error instanceof PhotoRefusedError;
}

import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';

const FIRST_DELAY_MS = 4 * SECOND_MS;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. The jitter keeps phones from retrying together after an outage. */
export function getRetryDelayMs(failureCount) {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Tracks the backoff of each failed draft, and calls `onDue` when one may be retried. */
export function createRetrySchedule(onDue) {
  const failuresByClientId = new Map();

  return {
    getError: (clientId) => failuresByClientId.get(clientId)?.error,
    isBackingOff: (clientId) => Boolean(failuresByClientId.get(clientId)?.timeoutId),

    recordFailure(clientId, error) {
      const count = (failuresByClientId.get(clientId)?.count ?? 0) + 1;
      const failure = { count, error };
      failure.timeoutId = setTimeout(
        () => {
          failure.timeoutId = null;
          onDue();
        },
        (error.retryAfterMs ?? 0) + getRetryDelayMs(count),
      );
      failuresByClientId.set(clientId, failure);
    },

    clearFailure(clientId) {
      clearTimeout(failuresByClientId.get(clientId)?.timeoutId);
      failuresByClientId.delete(clientId);
    },

    clearAllFailures() {
      failuresByClientId.forEach((failure) => clearTimeout(failure.timeoutId));
      failuresByClientId.clear();
    },
  };
}

import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { MarketplaceError } from './marketplaceError.js';

/** Converts a Retry-After header (seconds or an HTTP date) to a delay between 0 and one day. */
export function parseRetryAfterMs(header, nowMs) {
  const delayMs = /^\d+(\.\d+)?$/.test(header)
    ? Number(header) * SECOND_MS
    : Date.parse(header) - nowMs;
  return delayMs > 0 ? Math.min(delayMs, DAY_MS) : 0;
}

/** Spaces one marketplace's requests by `minIntervalMs` and applies Retry-After to all of them. */
export function createRateLimiter({ minIntervalMs, maxRetryAfterMs }) {
  let nextSlotMs = 0;
  let blockedUntilMs = 0;

  return {
    async waitForSlot(signal) {
      const nowMs = Date.now();
      if (blockedUntilMs - nowMs > maxRetryAfterMs) {
        throw new MarketplaceError(
          `rate limited by Retry-After until ${new Date(blockedUntilMs).toISOString()}`,
          { code: 'rate_limited' },
        );
      }
      const slotMs = Math.max(nowMs, nextSlotMs, blockedUntilMs);
      nextSlotMs = slotMs + minIntervalMs;
      if (slotMs > nowMs) {
        await sleep(slotMs - nowMs, undefined, { signal });
      }
    },

    applyRetryAfter(header) {
      const nowMs = Date.now();
      blockedUntilMs = Math.max(blockedUntilMs, nowMs + parseRetryAfterMs(header, nowMs));
    },
  };
}

import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';

export const SLOT_MS = 15 * MINUTE_MS;
// Bounds the quota that a server in a crash loop can spend.
export const MAX_ATTEMPTS_PER_SLOT = 5;

/** Slots count from the Unix epoch, so time zones and daylight saving do not affect them. */
export function getSlotStart(now) {
  return new Date(Math.floor(now.getTime() / SLOT_MS) * SLOT_MS);
}

/** An interrupted run is retried in its slot. A failed one waits for the next slot. */
export function isRunDue(slotStatuses) {
  const isFinished = slotStatuses.includes('succeeded') || slotStatuses.includes('failed');
  return !isFinished && slotStatuses.length < MAX_ATTEMPTS_PER_SLOT;
}

/** Returns one slot's share of `dailyQuota`, or what `spentCount` leaves of it if that is less. */
export function getRequestLimit(dailyQuota, spentCount) {
  const slotShare = Math.floor(dailyQuota / (DAY_MS / SLOT_MS));
  return Math.max(0, Math.min(slotShare, dailyQuota - spentCount));
}

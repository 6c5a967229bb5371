import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';

export const SLOT_MS = 15 * MINUTE_MS;
// Bounds the quota that a server in a crash loop can spend.
export const MAX_ATTEMPTS_PER_SLOT = 5;

function getSlotMs(adapter) {
  return adapter?.intervalMinutes ? adapter.intervalMinutes * MINUTE_MS : SLOT_MS;
}

/** Slots count from the Unix epoch, so time zones and daylight saving do not affect them. */
export function getSlotStart(now, adapter) {
  const slotMs = getSlotMs(adapter);
  return new Date(Math.floor(now.getTime() / slotMs) * slotMs);
}

export function isOverdue(adapter, lastRunAt, now) {
  return now - lastRunAt > 2 * getSlotMs(adapter);
}

/** An interrupted run is retried in its slot. A failed one waits for the next slot. */
export function isRunDue(slotStatuses) {
  const isFinished = slotStatuses.includes('succeeded') || slotStatuses.includes('failed');
  return !isFinished && slotStatuses.length < MAX_ATTEMPTS_PER_SLOT;
}

/** Returns one slot's share of `dailyQuota`, or what `spentCount` leaves of it if that is less. */
export function getRequestLimit(dailyQuota, spentCount, adapter) {
  const slotShare = Math.floor(dailyQuota / (DAY_MS / getSlotMs(adapter)));
  return Math.max(0, Math.min(slotShare, dailyQuota - spentCount));
}

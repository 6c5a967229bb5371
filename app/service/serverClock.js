import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { readCachedJson, writeCachedJson } from '../utils/cachedJson.js';

const STORAGE_KEY = 'serverClockOffsetMs';
const TICK_INTERVAL_MS = SECOND_MS;
// Smaller differences are network latency, and would make countdowns jitter.
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

const tickListeners = new Set();
let tickIntervalId = null;
let offsetMs = 0;
let offsetStorage = null;

function notifyTickListeners() {
  tickListeners.forEach((listener) => listener());
}

/** Returns the server's time in epoch milliseconds. */
export function getServerNow() {
  return Date.now() + offsetMs;
}

/** Loads the last known offset from `storage`, and saves later offsets there. */
export async function restoreServerClock(storage) {
  offsetStorage = storage;
  offsetMs = (await readCachedJson(storage, STORAGE_KEY)) ?? 0;
}

/** Updates the offset from `serverTime`, the ISO timestamp of an X-Server-Time header. */
export function syncServerClock(serverTime) {
  const measuredOffsetMs = Date.parse(serverTime) - Date.now();
  if (
    Number.isNaN(measuredOffsetMs) ||
    Math.abs(measuredOffsetMs - offsetMs) <= OFFSET_TOLERANCE_MS
  ) {
    return;
  }
  offsetMs = measuredOffsetMs;
  notifyTickListeners();
  if (offsetStorage) {
    writeCachedJson(offsetStorage, STORAGE_KEY, offsetMs);
  }
}

/** Calls `listener` on every tick of one shared timer. Returns the unsubscribe function. */
export function subscribeToTicker(listener) {
  tickListeners.add(listener);
  tickIntervalId ??= setInterval(notifyTickListeners, TICK_INTERVAL_MS);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickIntervalId);
      tickIntervalId = null;
    }
  };
}

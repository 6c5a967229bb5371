import { useSyncExternalStore } from 'react';
import { getServerNow, subscribeToTicker } from '../service/serverClock.js';

/**
 * Evaluates `selectValue(now)` on every tick of the server clock, and re-renders the caller only
 * when the result changes. `selectValue` must return a primitive.
 */
export function useClockValue(selectValue) {
  return useSyncExternalStore(subscribeToTicker, () => selectValue(getServerNow()));
}

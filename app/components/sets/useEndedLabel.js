import { getEndedLabel } from '@scanline-scout/common/setFacts.js';
import { useClockValue } from '../../hooks/useClockValue.js';

/** Returns a label such as "Sold" or "Lapsed", or null while `set` is live. Follows the clock. */
export function useEndedLabel(set) {
  return useClockValue((now) => getEndedLabel(set, now));
}

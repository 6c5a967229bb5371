import { getCurrentStatus } from '@scanline-scout/common/lifecycle.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { getEndedLabel } from '../../utils/setStatus.js';

/** Returns "Ended", "Sold", "Gone" or "Hidden", or null while `set` is live. Follows the clock. */
export function useEndedLabel(set) {
  return useClockValue((now) => getEndedLabel(set, getCurrentStatus(set, now)));
}

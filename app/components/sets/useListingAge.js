import { isUnconfirmed } from '@scanline-scout/common/lifecycle.js';
import { useClockValue } from '../../hooks/useClockValue.js';
import { formatAge } from '../../utils/dates.js';

/** Returns `{listedAge, lastCheckedAge}`. The latter is null unless `set` is unconfirmed. */
export function useListingAge(set) {
  const listedAge = useClockValue((now) => formatAge(set.listedAt ?? set.firstSeenAt, now));
  const lastCheckedAge = useClockValue((now) =>
    isUnconfirmed(set, now) ? formatAge(set.lastSeenAt, now) : null,
  );
  return { listedAge, lastCheckedAge };
}

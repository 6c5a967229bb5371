import { useState } from 'react';
import { usePermittedPosition } from '../../hooks/usePermittedPosition.js';
import { getOverviewRegion, getRegionAround } from './regions.js';

/**
 * Decides once where the map opens: on the device if permitted, else on `origin`, else on an
 * overview. Returns `{region, isDevicePosition}`, or null until that is known.
 */
export function useInitialCenter(origin, country) {
  const [center, setCenter] = useState(null);
  const { data: position, isFetchedAfterMount } = usePermittedPosition({ enabled: !center });

  if (!center && isFetchedAfterMount) {
    if (position) {
      setCenter({ region: getRegionAround(position, origin.radiusMi), isDevicePosition: true });
    } else if (!origin.isLoading) {
      setCenter({ region: origin.region ?? getOverviewRegion(country), isDevicePosition: false });
    }
  }
  return center;
}

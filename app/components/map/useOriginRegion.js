import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { useMemo } from 'react';
import { useOriginPlace } from '../../service/places.js';
import { hasRadius } from '../../utils/filters.js';
import { getRegionAround } from './regions.js';

/** Returns the `region` that the filters' origin and radius cover, or null while it is unknown. */
export function useOriginRegion(filters) {
  const { lat, lng } = useOriginPlace(filters);
  const radiusMi = hasRadius(filters) ? filters.radiusMi : DEFAULT_RADIUS_MI;
  const region = useMemo(
    () => (lat === undefined ? null : getRegionAround({ lat, lng }, radiusMi)),
    [lat, lng, radiusMi],
  );
  return { region, radiusMi };
}

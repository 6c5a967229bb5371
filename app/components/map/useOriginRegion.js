import { DEFAULT_RADIUS_MI } from '@scanline-scout/common/limits.js';
import { useMemo } from 'react';
import { hasRadius } from '../../utils/filters.js';
import { usePlace } from '../filters/usePlace.js';
import { getRegionAround } from './regions.js';

/** Returns the `region` that the filters' postal code and radius cover, or null without them. */
export function useOriginRegion(filters) {
  const { data: place, isLoading } = usePlace(filters);
  const radiusMi = hasRadius(filters) ? filters.radiusMi : DEFAULT_RADIUS_MI;
  const region = useMemo(
    () => (place ? getRegionAround(place, radiusMi) : null),
    [place, radiusMi],
  );
  return { region, radiusMi, isLoading };
}

import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { PIN_SIZE } from '../../constants/map.js';
import { useClusters } from '../../service/map.js';
import { createPins } from './pins.js';
import { convertRegionToViewport } from './regions.js';

/** Returns `{pins, query}` for the sets in `region` that pass `filters`. */
export function usePins(filters, region) {
  const { width } = useWindowDimensions();
  const params = { ...filters, ...convertRegionToViewport(region) };
  const query = useClusters(params, useIsFocused());
  const pinWidthDegrees = (region.longitudeDelta * PIN_SIZE) / width;
  const pins = useMemo(
    () => createPins(query.data ?? [], pinWidthDegrees),
    [query.data, pinWidthDegrees],
  );

  return { pins, query };
}

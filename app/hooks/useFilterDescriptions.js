import { useConfig } from '../context/ConfigContext.js';
import { describeFilters } from '../utils/describeFilters.js';
import { useUnits } from './useUnits.js';

/** `describeFilters` in the viewer's units. */
export function useFilterDescriptions(filters) {
  return describeFilters(filters, useConfig()?.marketplaces, useUnits());
}

import { useConfig } from '../../context/ConfigContext.js';
import { describeFilters } from '../filters/describeFilters.js';

export function useFilterSummary(filters) {
  const labels = describeFilters(filters, useConfig()?.marketplaces).map(({ label }) => label);
  return labels.join(' · ') || 'All sets, anywhere';
}

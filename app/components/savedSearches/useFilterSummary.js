import { useFilterDescriptions } from '../../hooks/useFilterDescriptions.js';

export function useFilterSummary(filters) {
  const labels = useFilterDescriptions(filters).map(({ label }) => label);
  return labels.join(' · ') || 'All sets, anywhere';
}

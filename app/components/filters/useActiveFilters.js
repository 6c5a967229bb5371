import { useSelector } from 'react-redux';
import { useFilterDescriptions } from '../../hooks/useFilterDescriptions.js';
import { selectFilterParams } from '../../store/filtersSlice.js';

export function useActiveFilters() {
  return useFilterDescriptions(useSelector(selectFilterParams));
}

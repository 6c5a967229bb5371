import { useSelector } from 'react-redux';
import { useConfig } from '../../context/ConfigContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import { describeFilters } from './describeFilters.js';

export function useActiveFilters() {
  return describeFilters(useSelector(selectFilterParams), useConfig()?.marketplaces);
}

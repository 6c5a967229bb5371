import { shallowEqual, useSelector } from 'react-redux';
import { selectFilterParams } from '../../store/filtersSlice.js';
import { getOrigin } from '../../utils/filters.js';

function selectViewerOrigin(state) {
  const { locality, ...origin } = getOrigin(selectFilterParams(state));
  return origin;
}

/** Returns what distances and shipping are relative to: `{country, postalCode?, lat?, lng?}`. */
export function useViewerOrigin() {
  return useSelector(selectViewerOrigin, shallowEqual);
}

import { DEFAULT_COUNTRY } from '@scanline-scout/common/countries.js';
import { shallowEqual, useSelector } from 'react-redux';
import { selectFilterParams } from '../../store/filtersSlice.js';

function selectViewerOrigin(state) {
  const { postalCode, country = DEFAULT_COUNTRY } = selectFilterParams(state);
  return { postalCode, country };
}

/** Returns the `{postalCode, country}` that distances and shipping are relative to. */
export function useViewerOrigin() {
  return useSelector(selectViewerOrigin, shallowEqual);
}

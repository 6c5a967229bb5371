import { useSelector } from 'react-redux';
import { selectHomeCountry } from '../store/filtersSlice.js';
import { selectUnitSystem } from '../store/preferencesSlice.js';
import { getUnits } from '../utils/units.js';

/** Returns `getUnits` for the viewer: `{formatDistance(mi, isApproximate), formatWeight(kg), …}`. */
export function useUnits() {
  return useSelector((state) => getUnits(selectHomeCountry(state), selectUnitSystem(state)));
}

import { useDispatch } from 'react-redux';
import { updateFilters } from '../../store/filtersSlice.js';
import Chip from '../ui/Chip.js';
import { useActiveFilters } from './useActiveFilters.js';

/** A removable pill per active filter. The parent lays them out. */
const FilterPills = () => {
  const dispatch = useDispatch();

  return useActiveFilters().map(({ key, label, removal }) => (
    <Chip key={key} label={label} isRemovable onPress={() => dispatch(updateFilters(removal))} />
  ));
};

export default FilterPills;

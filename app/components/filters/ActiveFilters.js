import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { clearFilters } from '../../store/filtersSlice.js';
import Button from '../ui/Button.js';
import FilterPills from './FilterPills.js';
import { useActiveFilters } from './useActiveFilters.js';

const ActiveFilters = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();

  if (useActiveFilters().length === 0) {
    return null;
  }
  return (
    <View style={tw`mx-2 mt-1.5 flex-row items-start rounded-xl border border-border px-2 py-0.5`}>
      <View style={tw`flex-1 flex-row flex-wrap gap-x-1.5`}>
        <FilterPills />
      </View>
      <Button
        label="Reset"
        aria-label="Reset filters"
        variant="text"
        isCompact
        onPress={() => dispatch(clearFilters())}
        style={tw`px-2`}
      />
    </View>
  );
};

export default ActiveFilters;

import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { clearFilters, selectIsAwayFromHome, updateFilters } from '../../store/filtersSlice.js';
import Button from '../ui/Button.js';
import Chip from '../ui/Chip.js';
import { useActiveFilters } from './useActiveFilters.js';

/**
 * One scrolling row: `children`, a removable pill per active filter, and Reset. The screen shows
 * the filters named in `omittedFilters` in controls of its own.
 */
const FilterRow = ({ omittedFilters, children }) => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const isAwayFromHome = useSelector(selectIsAwayFromHome);
  const pills = useActiveFilters().filter(({ name }) => !omittedFilters.includes(name));

  return (
    <ScrollView
      horizontal
      testID="filter-row"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={tw`grow-0`}
      contentContainerStyle={tw`items-center gap-1.5 px-2`}
    >
      {children}
      {pills.map(({ key, label, shortLabel = label, removal }) => (
        <Chip
          key={key}
          label={shortLabel}
          isRemovable
          onPress={() => dispatch(updateFilters(removal))}
        />
      ))}
      {(pills.length > 0 || isAwayFromHome) && (
        <Button
          label="Reset"
          aria-label="Reset filters"
          variant="text"
          isCompact
          onPress={() => dispatch(clearFilters())}
          style={tw`px-2`}
        />
      )}
    </ScrollView>
  );
};

export default FilterRow;

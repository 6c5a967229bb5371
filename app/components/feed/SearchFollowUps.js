import { View } from 'react-native';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useActiveFilters } from '../filters/useActiveFilters.js';
import SearchAlsoOn from '../sets/SearchAlsoOn.js';
import Button from '../ui/Button.js';

/** What is left to try once the results have run out: an alert, and other sites. */
const SearchFollowUps = ({ filters }) => {
  const { tw } = useTheme();
  const { saveSearch } = useFiltersSheet();
  const isFiltered = useActiveFilters().length > 0;

  return (
    <View style={tw`column gap-3 px-3`}>
      {isFiltered && (
        <Button
          label="Save this search"
          variant="text"
          icon="notifications-outline"
          isCompact
          onPress={() => saveSearch(filters)}
          style={tw`self-center`}
        />
      )}
      <SearchAlsoOn filters={filters} />
    </View>
  );
};

export default SearchFollowUps;

import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { clearFilters, selectFilterParams, updateFilters } from '../../store/filtersSlice.js';
import { getWiderRadius, hasRadius } from '../../utils/filters.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import { useActiveFilters } from './useActiveFilters.js';
import { useFiltersSheet } from './useFiltersSheet.js';

const NoMatches = () => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const filters = useSelector(selectFilterParams);
  const { saveSearch } = useFiltersSheet();
  const units = useUnits();
  const isFiltered = useActiveFilters().length > 0;
  const widerRadius = hasRadius(filters) ? getWiderRadius(filters.radiusMi, units) : null;

  if (!isFiltered) {
    return (
      <EmptyState
        title="No sets yet"
        hint="New listings arrive every 15 minutes. Seen one yourself? Tap Log Find."
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No sets match"
      hint="Try a wider search, or save this one and we'll tell you when a set turns up."
    >
      <View style={tw`mt-3 min-w-60 gap-2`}>
        {widerRadius && (
          <Button
            label={
              widerRadius === ANY_RADIUS
                ? 'Search any distance'
                : `Widen to ${units.formatDistance(widerRadius)}`
            }
            onPress={() => dispatch(updateFilters({ radiusMi: widerRadius }))}
          />
        )}
        <Button
          label="Clear filters"
          variant={widerRadius ? 'secondary' : 'primary'}
          onPress={() => dispatch(clearFilters())}
        />
        <Button
          label="Save this search"
          variant="text"
          icon="notifications-outline"
          onPress={() => saveSearch(filters)}
        />
      </View>
    </EmptyState>
  );
};

export default NoMatches;

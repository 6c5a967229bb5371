import { ANY_RADIUS } from '@scanline-scout/common/schemas/filters.js';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { clearFilters, updateFilters } from '../../store/filtersSlice.js';
import { getWiderRadius, hasRadius } from '../../utils/filters.js';
import { useActiveFilters } from '../filters/useActiveFilters.js';
import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';
import SearchFollowUps from './SearchFollowUps.js';
import { formatResultCount } from './resultCount.js';

/** Lists the changes that can give an empty search results, the most promising first. */
function listRemedies(filters, { suggestedQuery, unknownCount }, units) {
  const radiusMi = hasRadius(filters) && getWiderRadius(filters.radiusMi, units);
  return [
    suggestedQuery && {
      label: `Did you mean ${suggestedQuery}?`,
      action: updateFilters({ query: suggestedQuery }),
    },
    unknownCount > 0 && {
      label: `${formatResultCount(unknownCount)} more might match`,
      action: updateFilters({ includeUnknown: true }),
    },
    radiusMi && {
      label:
        radiusMi === ANY_RADIUS
          ? 'Search any distance'
          : `Widen to ${units.formatDistance(radiusMi)}`,
      action: updateFilters({ radiusMi }),
    },
    { label: 'Clear filters', action: clearFilters() },
  ].filter(Boolean);
}

const NoMatches = ({ filters, firstPage }) => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const units = useUnits();
  const isFiltered = useActiveFilters().length > 0;

  return (
    <View style={tw`grow`}>
      {isFiltered ? (
        <EmptyState icon="search" title="No sets match">
          <View style={tw`-mb-6 mt-2 min-w-60 gap-2`}>
            {listRemedies(filters, firstPage, units).map(({ label, action }, index) => (
              <Button
                key={label}
                label={label}
                variant={index === 0 ? 'primary' : 'secondary'}
                isCompact
                onPress={() => dispatch(action)}
              />
            ))}
          </View>
        </EmptyState>
      ) : (
        <EmptyState title="No sets yet" hint="Seen one yourself? Tap Log Find." />
      )}
      <SearchFollowUps filters={filters} />
    </View>
  );
};

export default NoMatches;

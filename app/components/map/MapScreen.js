import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import FilterBar from '../filters/FilterBar.js';
import FilterRow from '../filters/FilterRow.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import SetMap from './SetMap.js';

const MapScreen = () => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const filters = useSelector(selectFilterParams);

  return (
    <View style={[tw`flex-1 bg-page`, { paddingTop: top }]}>
      <FilterBar>
        <View style={tw`-mt-1 border-b border-border pb-1`}>
          <FilterRow omittedFilters={['query']} />
        </View>
        <OfflineBanner message="Pins will update when you reconnect." />
        <SetMap filters={filters} />
      </FilterBar>
    </View>
  );
};

export default MapScreen;

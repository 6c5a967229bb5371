import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { selectFilterParams } from '../../store/filtersSlice.js';
import FilterBar from '../filters/FilterBar.js';
import FilterPills from '../filters/FilterPills.js';
import OfflineBanner from '../ui/OfflineBanner.js';
import Spinner from '../ui/Spinner.js';
import SetMap from './SetMap.js';
import { useInitialCenter } from './useInitialCenter.js';
import { useOriginRegion } from './useOriginRegion.js';

const MapScreen = () => {
  const { tw } = useTheme();
  const { top } = useSafeAreaInsets();
  const filters = useSelector(selectFilterParams);
  const origin = useOriginRegion(filters);
  const initialCenter = useInitialCenter(origin, filters.country);

  return (
    <View style={[tw`flex-1 bg-page`, { paddingTop: top }]}>
      <View style={tw`border-b border-border pb-1`}>
        <FilterBar />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={tw`-mt-1`}
          contentContainerStyle={tw`gap-1.5 px-2`}
        >
          <FilterPills />
        </ScrollView>
      </View>
      <OfflineBanner message="Pins will update when you reconnect." />
      {initialCenter ? (
        <SetMap filters={filters} origin={origin} initialCenter={initialCenter} />
      ) : (
        <Spinner />
      )}
    </View>
  );
};

export default MapScreen;

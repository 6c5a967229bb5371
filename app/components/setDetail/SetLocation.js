import { View } from 'react-native';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useUnits } from '../../hooks/useUnits.js';
import { formatLocality } from '../../utils/setLocation.js';
import SetFact from '../sets/SetFact.js';
import Tag from '../ui/Tag.js';

// The circle spans half of the map's height, about 1.6 km, which covers a rounded position's error.
const ROUGH_AREA_SPAN_DEGREES = 0.03;
const TOWN_SPAN_DEGREES = 0.15;

/** The town and distance of `set`. `hasMap` adds a fixed map of its rough area, or of its town. */
const SetLocation = ({ set, hasMap }) => {
  const { tw, isDark } = useTheme();
  const { MapView } = useDevice().map;
  const { formatDistance } = useUnits();
  const { lat, lng, distanceMi, isLocationApproximate, hasRoughPosition } = set;
  const spanDegrees = hasRoughPosition ? ROUGH_AREA_SPAN_DEGREES : TOWN_SPAN_DEGREES;
  const distance = formatDistance(distanceMi, isLocationApproximate);

  return (
    <>
      <SetFact
        icon="location-outline"
        title={formatLocality(set)}
        detail={
          distance ? `${distance} away` : isLocationApproximate && !hasMap && 'Approximate location'
        }
      />
      {hasMap && (
        <View
          testID="rough-area-map"
          // A map that took touches would trap the page's scroll.
          pointerEvents="none"
          style={tw`h-32 items-center justify-center overflow-hidden rounded-xl border border-border`}
        >
          <MapView
            key={`${lat},${lng},${spanDegrees}`}
            initialRegion={{
              latitude: lat,
              longitude: lng,
              latitudeDelta: spanDegrees,
              longitudeDelta: spanDegrees,
            }}
            onRegionChangeComplete={() => {}}
            pins={[]}
            isDark={isDark}
            style={tw`absolute inset-0`}
          />
          {hasRoughPosition && (
            <View style={tw`h-16 w-16 overflow-hidden rounded-full border-2 border-pink-fill`}>
              <View style={tw`flex-1 bg-pink-fill opacity-25`} />
            </View>
          )}
          <Tag
            label={hasRoughPosition ? 'Rough area' : 'Somewhere in this town'}
            tone="overlay"
            style={tw`absolute left-2 top-2`}
          />
        </View>
      )}
    </>
  );
};

export default SetLocation;

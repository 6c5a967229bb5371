import { useState } from 'react';
import NativeMapView from 'react-native-maps';
import MapMarker from './MapMarker.js';

const MapView = ({
  ref,
  initialRegion,
  onRegionChangeComplete,
  pins,
  renderPin,
  onPinPress,
  isDark,
  style,
}) => {
  const [lastRegion, setLastRegion] = useState(initialRegion);
  const colorScheme = isDark ? 'dark' : 'light';

  const handleRegionChangeComplete = (region) => {
    setLastRegion(region);
    onRegionChangeComplete(region);
  };

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only on mount, so a new theme remounts at lastRegion.
      key={colorScheme}
      ref={ref}
      userInterfaceStyle={colorScheme}
      initialRegion={lastRegion}
      onRegionChangeComplete={handleRegionChangeComplete}
      // A region describes what is visible only while north is up and the map is flat.
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      style={style}
    >
      {pins.map((pin) => (
        <MapMarker key={pin.id} pin={pin} renderPin={renderPin} onPress={onPinPress} />
      ))}
    </NativeMapView>
  );
};

export default MapView;

import { useImperativeHandle, useRef, useState } from 'react';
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
  const nativeMapRef = useRef(null);
  const pendingRegionRef = useRef(null);
  const [lastRegion, setLastRegion] = useState(initialRegion);
  const colorScheme = isDark ? 'dark' : 'light';

  const animateToRegion = (region) => {
    pendingRegionRef.current = region;
    nativeMapRef.current.animateToRegion(region);
  };
  useImperativeHandle(ref, () => ({ animateToRegion }));

  // Android recreates the map whenever its screen is shown, and drops an animation until it is ready.
  const handleMapReady = () => {
    if (pendingRegionRef.current) {
      animateToRegion(pendingRegionRef.current);
    }
  };

  const handleRegionChangeComplete = (region) => {
    pendingRegionRef.current = null;
    setLastRegion(region);
    onRegionChangeComplete(region);
  };

  return (
    <NativeMapView
      // Android reads userInterfaceStyle only on mount, so a new theme remounts at lastRegion.
      key={colorScheme}
      ref={nativeMapRef}
      userInterfaceStyle={colorScheme}
      initialRegion={lastRegion}
      onMapReady={handleMapReady}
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

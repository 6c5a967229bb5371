import { wrapLongitude } from '@scanline-scout/common/distance.js';
import L from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { MAP_COLORS, addBaseLayers, fetchOutlines } from './baseLayers.js';
import MapMarker from './MapMarker.js';

const ANIMATION_SECONDS = 0.4;
const MAP_OPTIONS = {
  attributionControl: false,
  zoomControl: false,
  minZoom: 1,
  maxZoom: 19,
  zoomSnap: 0,
  wheelPxPerZoomLevel: 20,
  trackResize: false,
  worldCopyJump: true,
};
// Only Android's bitmap markers have to be redrawn.
const PIN_CALLBACKS = { redrawMarker() {} };

function convertRegionToBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  return [
    [latitude - latitudeDelta / 2, longitude - longitudeDelta / 2],
    [latitude + latitudeDelta / 2, longitude + longitudeDelta / 2],
  ];
}

function getVisibleRegion(map) {
  const bounds = map.getBounds();
  return {
    latitude: bounds.getCenter().lat,
    longitude: wrapLongitude(bounds.getCenter().lng),
    latitudeDelta: bounds.getNorth() - bounds.getSouth(),
    longitudeDelta: Math.min(360, bounds.getEast() - bounds.getWest()),
  };
}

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
  const containerRef = useRef(null);
  const [initialBounds] = useState(() => convertRegionToBounds(initialRegion));
  const [map, setMap] = useState(null);
  const [outlines, setOutlines] = useState(null);
  const colors = MAP_COLORS[isDark ? 'dark' : 'light'];

  const reportRegion = useEffectEvent((region) => onRegionChangeComplete?.(region));

  useEffect(() => {
    const container = containerRef.current;
    const leafletMap = L.map(container, { ...MAP_OPTIONS, renderer: L.svg({ padding: 1 }) });
    leafletMap.on('moveend', () => reportRegion(getVisibleRegion(leafletMap)));

    // A hidden screen has no size, and Leaflet cannot fit bounds until it has one.
    let hasView = false;
    const resizeObserver = new ResizeObserver(() => {
      if (container.clientHeight === 0) {
        return;
      }
      if (hasView) {
        leafletMap.invalidateSize();
      } else {
        hasView = true;
        setMap(leafletMap.fitBounds(initialBounds));
      }
    });
    resizeObserver.observe(container);
    fetchOutlines().then(setOutlines, console.warn);

    return () => {
      resizeObserver.disconnect();
      leafletMap.remove();
    };
  }, [initialBounds]);

  useEffect(
    () => (map && outlines ? addBaseLayers(map, outlines, colors) : undefined),
    [map, outlines, colors],
  );

  useImperativeHandle(
    ref,
    () => ({
      animateToRegion(region) {
        map?.flyToBounds(convertRegionToBounds(region), { duration: ANIMATION_SECONDS });
      },
    }),
    [map],
  );

  const containerStyle = {
    position: 'absolute',
    inset: 0,
    zIndex: 0,
    background: colors.water,
    '--map-label': colors.label,
    '--map-land': colors.land,
  };

  return (
    <View style={style}>
      <div ref={containerRef} role="region" aria-label="Map area" style={containerStyle} />
      {map &&
        pins.map((pin) => (
          <MapMarker key={pin.id} map={map} pin={pin} onPress={onPinPress}>
            {renderPin(pin, PIN_CALLBACKS)}
          </MapMarker>
        ))}
    </View>
  );
};

export default MapView;

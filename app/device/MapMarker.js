import { useCallback, useRef } from 'react';
import { Marker } from 'react-native-maps';
import { PIN_SIZE } from '../constants/map.js';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_STYLE = { width: PIN_SIZE, height: PIN_SIZE };

const MapMarker = ({ pin, renderPin, onPress }) => {
  const markerRef = useRef(null);

  // Android draws the children into a bitmap, which a loaded photo or a new color does not update.
  // Each redraw makes a new bitmap on the main thread, so the pin asks for one when it has changed.
  const redrawMarker = useCallback(() => {
    markerRef.current?.redraw();
  }, []);

  return (
    <Marker
      ref={markerRef}
      coordinate={{ latitude: pin.lat, longitude: pin.lng }}
      anchor={CENTER_ANCHOR}
      accessible
      accessibilityRole="button"
      accessibilityLabel={pin.label}
      onPress={() => onPress(pin)}
      style={MARKER_STYLE}
    >
      {renderPin(pin, { redrawMarker })}
    </Marker>
  );
};

export default MapMarker;

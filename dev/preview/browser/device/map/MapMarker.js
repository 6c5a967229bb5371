import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';
import { PIN_SIZE } from '../../../../../app/constants/map.js';

const MapMarker = ({ map, pin, onPress, children }) => {
  const [element] = useState(() => document.createElement('div'));

  useEffect(() => {
    const icon = L.divIcon({ className: '', html: element, iconSize: [PIN_SIZE, PIN_SIZE] });
    const marker = L.marker([pin.lat, pin.lng], { icon, keyboard: false }).addTo(map);
    return () => {
      marker.remove();
    };
  }, [map, element, pin.lat, pin.lng]);

  // A drag that starts on a pin also ends with a click on it.
  const handlePress = () => {
    if (!map.dragging.moved()) {
      onPress(pin);
    }
  };

  return createPortal(
    <Pressable
      role="button"
      aria-label={pin.label}
      onPress={handlePress}
      style={{ width: PIN_SIZE, height: PIN_SIZE }}
    >
      {children}
    </Pressable>,
    element,
  );
};

export default MapMarker;

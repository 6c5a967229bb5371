import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { BOTTOM_BAR_OVERHANG } from '../../constants/layout.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import LocationPrompt from './LocationPrompt.js';
import MapControls from './MapControls.js';
import MapPin from './MapPin.js';
import MapStatus from './MapStatus.js';
import PinSheet from './PinSheet.js';
import { getClusterRegion, getRegionAround, normalizeRegion, scaleRegion } from './regions.js';
import { usePins } from './usePins.js';

const SetMap = ({ filters, origin, initialCenter }) => {
  const { tw, isDark } = useTheme();
  const { MapView } = useDevice().map;
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const mapRef = useRef(null);
  const shownOriginRef = useRef(origin.region);
  const [region, setRegion] = useState(initialCenter.region);
  const [selection, setSelection] = useState(null);
  const [isPromptAnswered, setIsPromptAnswered] = useState(initialCenter.isDevicePosition);
  const { pins, query } = usePins(filters, region);
  const selectedPin = selection?.filters === filters ? selection.pin : null;

  const locator = useLocateDevice((position) => {
    setIsPromptAnswered(true);
    mapRef.current?.animateToRegion(getRegionAround(position, origin.radiusMi));
  });
  const isPromptVisible =
    Boolean(locator.notice.message) || (!filters.postalCode && !isPromptAnswered);

  // A hidden map cannot animate, so it follows a new postal code or radius once it is shown.
  useEffect(() => {
    if (isFocused && origin.region && origin.region !== shownOriginRef.current) {
      shownOriginRef.current = origin.region;
      mapRef.current?.animateToRegion(origin.region);
    }
  }, [isFocused, origin.region]);

  const clearSelection = useCallback(() => setSelection(null), []);

  const handlePinPress = (pin) => {
    Keyboard.dismiss();
    if (pin.shouldZoom) {
      clearSelection();
      mapRef.current.animateToRegion(getClusterRegion(pin.bounds, region));
    } else {
      setSelection({ pin, filters });
    }
  };

  const handleDismissPrompt = () => {
    locator.clearNotice();
    setIsPromptAnswered(true);
  };

  const renderPin = (pin, { onImageLoad }) => (
    <MapPin pin={pin} isSelected={pin.id === selectedPin?.id} onImageLoad={onImageLoad} />
  );

  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <MapView
        ref={mapRef}
        initialRegion={initialCenter.region}
        onRegionChangeComplete={(nextRegion) => setRegion(normalizeRegion(nextRegion))}
        pins={pins}
        renderPin={renderPin}
        onPinPress={handlePinPress}
        isDark={isDark}
        // The bottom bar must not cover the map provider's logo and legal link.
        style={[tw`flex-1`, { marginBottom: bottomInset - BOTTOM_BAR_OVERHANG }]}
      />
      <MapStatus query={query} pins={pins} />
      {selectedPin ? (
        <PinSheet pin={selectedPin} filters={filters} onClose={clearSelection} />
      ) : (
        <MapControls
          locator={locator}
          onScale={(factor) => mapRef.current.animateToRegion(scaleRegion(region, factor))}
        >
          {isPromptVisible && <LocationPrompt locator={locator} onDismiss={handleDismissPrompt} />}
        </MapControls>
      )}
    </View>
  );
};

export default SetMap;

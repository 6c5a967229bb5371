import { useIsFocused } from '@react-navigation/native';
import { hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSelector } from 'react-redux';
import { BOTTOM_BAR_OVERHANG } from '../../constants/layout.js';
import { useDevice } from '../../context/DeviceContext.js';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { selectFiltersUserId } from '../../store/filtersSlice.js';
import LocationPrompt from '../filters/LocationPrompt.js';
import MapControls from './MapControls.js';
import MapPin from './MapPin.js';
import MapStatus from './MapStatus.js';
import PinSheet from './PinSheet.js';
import {
  getClusterRegion,
  getOverviewRegion,
  getRegionAround,
  normalizeRegion,
  scaleRegion,
} from './regions.js';
import { useOriginRegion } from './useOriginRegion.js';
import { usePins } from './usePins.js';

const SetMap = ({ filters }) => {
  const { tw, isDark } = useTheme();
  const { MapView } = useDevice().map;
  const isFocused = useIsFocused();
  const bottomInset = useBottomInset();
  const { openFilters } = useFiltersSheet();
  const origin = useOriginRegion(filters);
  const searchedRegion = origin.region ?? getOverviewRegion(filters.country);
  const mapRef = useRef(null);
  const shownRegionRef = useRef(searchedRegion);
  const [initialRegion] = useState(searchedRegion);
  const [region, setRegion] = useState(initialRegion);
  const [selection, setSelection] = useState(null);
  const [isPromptAnswered, setIsPromptAnswered] = useState(false);
  const { pins, query } = usePins(filters, region);
  const userId = useSelector(selectFiltersUserId);
  const selectedPin = selection?.pin;

  // A sign-in can add the home to the filters. The open pin stays, and keeps the map where it is.
  if (selection && (selection.filters !== filters || selection.userId !== userId)) {
    const hasSignedIn = !selection.userId && Boolean(userId);
    setSelection(hasSignedIn ? { ...selection, filters, userId } : null);
  }

  const locator = useLocateDevice((position) => {
    setIsPromptAnswered(true);
    mapRef.current?.animateToRegion(getRegionAround(position, origin.radiusMi));
  });
  const isPromptVisible =
    Boolean(locator.notice.message) || (!hasOrigin(filters) && !isPromptAnswered);

  // A hidden map cannot animate, so it follows a new origin or radius once it is shown.
  useEffect(() => {
    if (isFocused && searchedRegion !== shownRegionRef.current) {
      shownRegionRef.current = searchedRegion;
      if (!selectedPin) {
        mapRef.current?.animateToRegion(searchedRegion);
      }
    }
  }, [isFocused, searchedRegion, selectedPin]);

  const clearSelection = useCallback(() => setSelection(null), []);

  const handlePinPress = (pin) => {
    Keyboard.dismiss();
    if (pin.shouldZoom) {
      clearSelection();
      mapRef.current.animateToRegion(getClusterRegion(pin.bounds, region));
    } else {
      setSelection({ pin, filters, userId });
    }
  };

  const handleDismissPrompt = () => {
    locator.clearNotice();
    setIsPromptAnswered(true);
  };

  const renderPin = (pin, { redrawMarker }) => (
    <MapPin
      photo={pin.photo}
      count={pin.count}
      isSelected={pin.id === selectedPin?.id}
      onAppearanceChange={redrawMarker}
    />
  );

  return (
    <View style={tw`flex-1 overflow-hidden`}>
      <MapView
        ref={mapRef}
        initialRegion={initialRegion}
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
          {isPromptVisible && (
            <LocationPrompt
              title="See sets near you"
              locator={locator}
              onEnterPlace={() => openFilters()}
              onDismiss={handleDismissPrompt}
              style={tw`column shadow-floating`}
            />
          )}
        </MapControls>
      )}
    </View>
  );
};

export default SetMap;

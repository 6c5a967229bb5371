import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useFiltersSheet } from '../filters/useFiltersSheet.js';
import Button from '../ui/Button.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';

/** Asks where to center the map. `locator` is a result of `useLocateDevice`. */
const LocationPrompt = ({ locator, onDismiss }) => {
  const { tw } = useTheme();
  const { openFilters } = useFiltersSheet();

  const handleEnterPostalCode = () => {
    locator.clearNotice();
    openFilters();
  };

  return (
    <View style={tw`column gap-1 rounded-2xl bg-card px-3 pb-3 pt-1 shadow-floating`}>
      <View style={tw`-mr-2 flex-row items-center pl-1`}>
        <Text role="heading" variant="subheading" style={tw`flex-1`}>
          See sets near you
        </Text>
        <IconButton icon="close" label="Not now" color="secondary" onPress={onDismiss} />
      </View>
      <DeviceNotice {...locator.notice} style={tw`mb-2`} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label="Enter postal code"
          isCompact
          onPress={handleEnterPostalCode}
          style={tw`grow`}
        />
        <Button
          label="Use my location"
          variant="soft"
          isCompact
          isDisabled={locator.isLocating}
          onPress={locator.locateDevice}
          style={tw`grow`}
        />
      </View>
    </View>
  );
};

export default LocationPrompt;

import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useTheme } from '../../context/ThemeContext.js';
import { useHasPostalCodes } from '../../service/places.js';
import { selectHomeCountry } from '../../store/filtersSlice.js';
import Button from '../ui/Button.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';

/** A card that asks for a place. `locator` is a result of `useLocateDevice`. */
const LocationPrompt = ({ title, hint, locator, onEnterPlace, onDismiss, style }) => {
  const { tw } = useTheme();
  const hasPostalCodes = useHasPostalCodes(useSelector(selectHomeCountry));

  const handleEnterPlace = () => {
    locator.clearNotice();
    onEnterPlace();
  };

  return (
    <View style={[tw`gap-1 rounded-2xl bg-card px-3 pb-3 pt-1`, style]}>
      <View style={tw`-mr-2 flex-row items-start pl-1`}>
        <View style={tw`flex-1 pb-1.5 pt-2.5`}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          {hint && (
            <Text variant="small" color="secondary">
              {hint}
            </Text>
          )}
        </View>
        <IconButton icon="close" label="Dismiss" color="secondary" onPress={onDismiss} />
      </View>
      <DeviceNotice {...locator.notice} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          label={hasPostalCodes ? 'Enter postal code' : 'Enter town'}
          isCompact
          onPress={handleEnterPlace}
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

import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { MIN_FIELD_WIDTH } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { useWrappingColumnStyle } from '../../hooks/useWrappingColumnStyle.js';
import { fetchNearestPlace } from '../../service/places.js';
import CountryField from '../ui/CountryField.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import FormField from '../ui/FormField.js';
import IconButton from '../ui/IconButton.js';
import PostalCodeField from '../ui/PostalCodeField.js';

const OriginFields = () => {
  const { tw } = useTheme();
  const { control, getValues, setValue, setError, clearErrors } = useFormContext();
  const columnStyle = useWrappingColumnStyle(MIN_FIELD_WIDTH);
  const country = useWatch({ name: 'country' });

  const handleCountryChange = (nextCountry) => {
    const hasPrice = getValues(['priceMin', 'priceMax']).some(Boolean);
    if (!hasPrice) {
      setValue('currency', getCountryCurrency(nextCountry));
    }
    setValue('country', nextCountry);
    clearErrors('postalCode');
  };

  const { locateDevice, isLocating, notice } = useLocateDevice(async (position) => {
    const place = await fetchNearestPlace(position);
    handleCountryChange(place.country);
    setValue('postalCode', place.postalCode ?? '');
    if (!place.postalCode) {
      setError('postalCode', { message: `We don't have postal codes near ${place.locality} yet.` });
    }
  });

  const locateButton = (
    <IconButton
      icon="locate"
      label="Use my location"
      color="accent"
      isDisabled={isLocating}
      onPress={locateDevice}
    />
  );

  return (
    <View style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <FormField
          control={control}
          name="postalCode"
          component={PostalCodeField}
          icon="location-outline"
          country={country}
          enterKeyHint="done"
          trailing={locateButton}
          style={columnStyle}
        />
        <CountryField
          icon="earth-outline"
          value={country}
          onChange={handleCountryChange}
          style={columnStyle}
        />
      </View>
      <DeviceNotice {...notice} />
    </View>
  );
};

export default OriginFields;

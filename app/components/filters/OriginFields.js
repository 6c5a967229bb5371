import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { MAX_DISPLAY_NAME_LENGTH, hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { MIN_FIELD_WIDTH } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useLocateDevice } from '../../hooks/useLocateDevice.js';
import { useWrappingColumnStyle } from '../../hooks/useWrappingColumnStyle.js';
import {
  BUNDLED_POSTAL_COUNTRIES,
  fetchPositionOrigin,
  useHasPostalCodes,
} from '../../service/places.js';
import Button from '../ui/Button.js';
import CountryField from '../ui/CountryField.js';
import DeviceNotice from '../ui/DeviceNotice.js';
import FormField from '../ui/FormField.js';
import IconButton from '../ui/IconButton.js';
import PostalCodeField from '../ui/PostalCodeField.js';
import TownSuggestions from './TownSuggestions.js';
import { convertOriginToFormValues } from './filterFormValues.js';

/** Takes a postal code, a town or the phone's position. With a `home`, it offers to return there. */
const OriginFields = ({ home, onSubmitEditing }) => {
  const { tw } = useTheme();
  const { control, getValues, setValue, clearErrors } = useFormContext();
  const columnStyle = useWrappingColumnStyle(MIN_FIELD_WIDTH);
  const [country, postalCode, place, lat, lng] = useWatch({
    name: ['country', 'postalCode', 'place', 'lat', 'lng'],
  });
  const hasPostalCodes = useHasPostalCodes(country) || postalCode !== '';
  const [prefersTown, setPrefersTown] = useState(place !== '');
  const isTown = prefersTown || !hasPostalCodes;
  const isAwayFromHome =
    hasOrigin(home ?? {}) &&
    !shallowEqual(convertOriginToFormValues(home), { country, postalCode, place, lat, lng });

  const setOrigin = (origin, typedValues) => {
    const values = { ...convertOriginToFormValues(origin), ...typedValues };
    if (values.country !== country && !getValues(['priceMin', 'priceMax']).some(Boolean)) {
      values.currency = getCountryCurrency(values.country);
    }
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true });
    }
    setPrefersTown(typedValues?.place !== undefined || values.place !== '');
    clearErrors(['postalCode', 'place', 'root']);
  };

  const { locateDevice, isLocating, notice } = useLocateDevice(async (position) => {
    setOrigin(await fetchPositionOrigin(position));
  });

  const handleCountryChange = (nextCountry) => {
    // The code may have been typed before its country was chosen.
    const doesCodeFit =
      BUNDLED_POSTAL_COUNTRIES.includes(nextCountry) && getPostalKey(postalCode, nextCountry);
    if (nextCountry !== country) {
      setOrigin({ country: nextCountry, postalCode: doesCodeFit ? postalCode : null });
    }
  };

  const handleTownSelect = (town) => {
    setOrigin({ ...town, ...roundCoordinates(town) });
    Keyboard.dismiss();
  };

  const fieldProps = {
    control,
    icon: 'location-outline',
    enterKeyHint: 'done',
    onSubmitEditing,
    style: columnStyle,
    trailing: (
      <IconButton
        icon="locate"
        label="Use my location"
        color="accent"
        isDisabled={isLocating}
        onPress={locateDevice}
      />
    ),
  };
  const linkProps = { variant: 'text', isCompact: true, style: tw`-mb-2 px-0` };

  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        <CountryField
          icon="earth-outline"
          value={country}
          onChange={handleCountryChange}
          style={columnStyle}
        />
        {isTown ? (
          <FormField
            key="place"
            name="place"
            label="Town"
            placeholder="Town or city"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_DISPLAY_NAME_LENGTH}
            onChangeText={(text) => setOrigin({ country }, { place: text })}
            {...fieldProps}
          />
        ) : (
          <FormField
            key="postalCode"
            name="postalCode"
            component={PostalCodeField}
            country={country}
            {...fieldProps}
          />
        )}
      </View>
      <TownSuggestions
        query={lat === '' ? place : ''}
        country={country}
        onSelect={handleTownSelect}
      />
      <DeviceNotice {...notice} />
      <View style={tw`flex-row-reverse flex-wrap justify-between gap-x-4`}>
        {hasPostalCodes && (
          <Button
            label={isTown ? 'Use a postal code' : 'Use a town'}
            onPress={() => setOrigin({ country }, isTown ? {} : { place: '' })}
            {...linkProps}
          />
        )}
        {isAwayFromHome && (
          <Button
            label="Use my home"
            icon="home-outline"
            onPress={() => setOrigin(home)}
            {...linkProps}
          />
        )}
      </View>
    </View>
  );
};

export default OriginFields;

import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import CountryField from '../ui/CountryField.js';

/** Puts the country beside `children`, the field for a postal code or a town. */
const TypedPlaceRow = ({ children }) => {
  const { tw } = useTheme();
  const form = useFormContext();
  const { field } = useController({ name: 'country' });

  const handleCountryChange = (country) => {
    field.onChange(country);
    form.setValue('townCenter', null);
    form.clearErrors(['postalCode', 'town']);
  };

  return (
    <View style={tw`mt-1 flex-row gap-2`}>
      {children}
      <View style={tw`w-[45%]`}>
        <CountryField value={field.value} onChange={handleCountryChange} />
      </View>
    </View>
  );
};

export default TypedPlaceRow;

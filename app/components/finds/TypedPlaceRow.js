import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { MIN_FIELD_WIDTH } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useWrappingColumnStyle } from '../../hooks/useWrappingColumnStyle.js';
import CountryField from '../ui/CountryField.js';

/** Puts the country beside `children`, the field for a postal code or a town. */
const TypedPlaceRow = ({ children }) => {
  const { tw } = useTheme();
  const columnStyle = useWrappingColumnStyle(MIN_FIELD_WIDTH);
  const form = useFormContext();
  const { field } = useController({ name: 'country' });

  const handleCountryChange = (country) => {
    field.onChange(country);
    form.setValue('townCenter', null);
    form.clearErrors(['postalCode', 'town']);
  };

  return (
    <View style={tw`mt-1 flex-row flex-wrap gap-2`}>
      <View style={columnStyle}>{children}</View>
      <CountryField value={field.value} onChange={handleCountryChange} style={columnStyle} />
    </View>
  );
};

export default TypedPlaceRow;

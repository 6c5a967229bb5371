import {
  COUNTRY_CODES,
  findCountryByAlias,
  getCountryName,
} from '@scanline-scout/common/countries.js';
import { useState } from 'react';
import CountryPicker from 'react-native-country-picker-modal';
import { useTheme } from '../../context/ThemeContext.js';
import SearchField from './SearchField.js';
import SelectField from './SelectField.js';
import Sheet from './Sheet.js';

const CountryField = ({ value, onChange, ...fieldProps }) => {
  const { tw, colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');

  const handleOpen = () => {
    setSearchText('');
    setIsOpen(true);
  };

  const handleSelect = (country) => {
    setIsOpen(false);
    onChange(country.cca2);
  };

  const renderSearchField = (filter) => (
    <SearchField
      label="Search countries"
      value={searchText}
      onChangeText={(text) => {
        setSearchText(text);
        // The picker searches only English names.
        const country = findCountryByAlias(text);
        filter.onChangeText(country ? getCountryName(country) : text);
      }}
      style={tw`mx-4 mb-2 flex-1`}
    />
  );

  return (
    <>
      <SelectField
        label="Country"
        value={getCountryName(value)}
        onPress={handleOpen}
        {...fieldProps}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title="Choose a country" isTall>
        <CountryPicker
          // Without withEmoji, the library downloads its country list from a third-party host.
          withEmoji
          withFilter
          withFlag
          withModal={false}
          withCloseButton={false}
          countryCode={value}
          countryCodes={COUNTRY_CODES}
          onSelect={handleSelect}
          renderCountryFilter={renderSearchField}
          flatListProps={{ keyboardShouldPersistTaps: 'handled', contentContainerStyle: tw`px-3` }}
          theme={{
            ...tw`font-regular text-[16px]`,
            backgroundColor: colors.card,
            onBackgroundTextColor: colors.primary,
            primaryColorVariant: colors.border,
            itemHeight: 52,
          }}
        />
      </Sheet>
    </>
  );
};

export default CountryField;

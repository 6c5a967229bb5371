import { foldText } from '@scanline-scout/common/text.js';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Button from './Button.js';
import Icon from './Icon.js';
import RowLabel from './RowLabel.js';
import SearchField from './SearchField.js';
import Sheet from './Sheet.js';
import Spinner from './Spinner.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const MIN_SEARCHABLE_OPTION_COUNT = 8;

function filterOptions(options, searchText) {
  const searchTerm = foldText(searchText.trim());
  return options.filter(({ label, description }) =>
    foldText(`${label} ${description ?? ''}`).includes(searchTerm),
  );
}

/** A list of `options` (`{value, label, description}`) to choose from. A long list is searchable. */
const SelectionSheet = ({
  isVisible,
  onClose,
  title,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  isLoading = false,
  emptyText = 'Nothing matches that search.',
}) => {
  const { tw } = useTheme();
  const [searchText, setSearchText] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  const handleSelect = (option) => {
    onSelect(option);
    if (!isMultiple) {
      onClose();
    }
  };

  const renderOption = ({ item: option }) => {
    const isSelected = selectedValues.includes(option.value);
    return (
      <Touchable
        role={isMultiple ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        onPress={() => handleSelect(option)}
        style={tw.style(
          'min-h-12 flex-row items-center gap-3 px-5 py-2',
          isSelected && 'bg-accent-soft',
        )}
      >
        <RowLabel label={option.label} description={option.description} />
        {isSelected && <Icon name="checkmark-circle" size={22} color="accent" />}
        {isMultiple && !isSelected && <Icon name="ellipse-outline" size={22} color="secondary" />}
      </Touchable>
    );
  };

  const emptyMessage = (
    <Text color="secondary" style={tw`p-6 text-center`}>
      {emptyText}
    </Text>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={() => setSearchText('')}
      title={title}
      isTall={isSearchable}
    >
      {isSearchable && (
        <SearchField value={searchText} onChangeText={setSearchText} style={tw`mx-4 mb-2`} />
      )}
      <FlatList
        data={filterOptions(options, searchText)}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={isLoading ? <Spinner /> : emptyMessage}
      />
      {isMultiple && <Button label="Done" onPress={onClose} style={tw`mx-4 mt-2`} />}
    </Sheet>
  );
};

export default SelectionSheet;

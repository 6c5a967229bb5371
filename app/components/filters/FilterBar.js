import { Keyboard, View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import SearchField from '../ui/SearchField.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { useActiveFilters } from './useActiveFilters.js';
import { useFiltersSheet } from './useFiltersSheet.js';
import { useSearchText } from './useSearchText.js';

const FilterBar = () => {
  const { tw } = useTheme();
  const { openFilters } = useFiltersSheet();
  const { text, changeText, flushQuery } = useSearchText();
  const activeCount = useActiveFilters().filter(({ key }) => key !== 'query').length;
  const isActive = activeCount > 0;
  const color = isActive ? 'white' : 'accent';

  const handleOpenFilters = () => {
    Keyboard.dismiss();
    flushQuery();
    openFilters();
  };

  return (
    <View style={tw`flex-row gap-2 p-2`}>
      <SearchField
        label="Search sets"
        placeholder="Brand or model"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={flushQuery}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={tw`flex-1`}
      />
      <Touchable
        aria-label={isActive ? `Filters, ${activeCount} active` : 'Filters'}
        onPress={handleOpenFilters}
        style={tw.style(
          'min-h-11 flex-row items-center gap-1.5 rounded-lg px-3',
          isActive ? 'bg-accent-fill' : 'bg-accent-soft',
        )}
      >
        <Icon name="options-outline" size={18} color={color} />
        <Text
          variant="small"
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {isActive ? `Filters · ${activeCount}` : 'Filters'}
        </Text>
      </Touchable>
    </View>
  );
};

export default FilterBar;

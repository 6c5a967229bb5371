import { collapseWhitespace } from '@scanline-scout/common/text.js';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_BAR_FONT_SCALE } from '../../constants/layout.js';
import { useFiltersSheet } from '../../context/FiltersSheetContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { addRecentQuery } from '../../store/filtersSlice.js';
import Icon from '../ui/Icon.js';
import SearchField from '../ui/SearchField.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import SearchSuggestions from './SearchSuggestions.js';
import { useActiveFilters } from './useActiveFilters.js';
import { useSearchText } from './useSearchText.js';

/** The search row above `children`, which its suggestions cover while the field is focused. */
const FilterBar = ({ children }) => {
  const { tw } = useTheme();
  const dispatch = useDispatch();
  const { openFilters } = useFiltersSheet();
  const { text, changeText, flushQuery } = useSearchText();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const inputRef = useRef(null);
  const suggestionsRef = useRef(null);
  const activeCount = useActiveFilters().filter(({ key }) => key !== 'query').length;
  const isActive = activeCount > 0;
  const color = isActive ? 'white' : 'accent';

  // Android's back button hides the keyboard but leaves the input focused.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => inputRef.current?.blur());
    return () => subscription.remove();
  }, []);

  const handleBlur = (event) => {
    flushQuery();
    // With a hardware keyboard or a pointer, the focus can move on to a suggestion.
    if (event?.relatedTarget && suggestionsRef.current?.contains(event.relatedTarget)) {
      return;
    }
    setIsSuggesting(false);
    if (isSuggesting && text.trim()) {
      dispatch(addRecentQuery(collapseWhitespace(text)));
    }
  };

  const closeSuggestions = () => {
    flushQuery();
    setIsSuggesting(false);
    Keyboard.dismiss();
  };

  const handleOpenFilters = () => {
    Keyboard.dismiss();
    flushQuery();
    openFilters();
  };

  return (
    <>
      <View style={tw`flex-row gap-2 p-2`}>
        <SearchField
          ref={inputRef}
          label="Search sets"
          placeholder="Brand, model or size"
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsSuggesting(true)}
          onBlur={handleBlur}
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
      <View style={tw`flex-1`}>
        {children}
        {isSuggesting && (
          <SearchSuggestions
            ref={suggestionsRef}
            text={text}
            onSelect={closeSuggestions}
            onRemove={() => inputRef.current.focus()}
          />
        )}
      </View>
    </>
  );
};

export default FilterBar;

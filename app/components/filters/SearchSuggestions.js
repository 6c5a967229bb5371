import { ScrollView, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';
import { useSearchSuggestions } from './useSearchSuggestions.js';

/** The list under the focused search field. `onSelect` is called before a suggestion is run. */
const SearchSuggestions = ({ ref, text, onSelect, onRemove }) => {
  const { tw } = useTheme();
  const suggestions = useSearchSuggestions(text);

  const renderSuggestion = ({ key, icon, label, detail, isHighlighted, run, remove }) => (
    <View key={key} style={tw`flex-row items-center pr-1`}>
      <Touchable
        aria-label={detail ? `${label}, ${detail}` : label}
        onPress={() => {
          onSelect();
          run();
        }}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2 pl-5 pr-3`}
      >
        <Icon name={icon} size={18} color="secondary" />
        <Text numberOfLines={2} style={tw`flex-1 py-1`}>
          {label}
        </Text>
        <Text
          variant="small"
          weight={isHighlighted ? 'semibold' : undefined}
          color={isHighlighted ? 'accent' : 'secondary'}
        >
          {detail}
        </Text>
      </Touchable>
      {remove && (
        <IconButton
          icon="close"
          iconSize={18}
          label={`Forget ${label}`}
          color="secondary"
          onPress={() => {
            remove();
            onRemove();
          }}
        />
      )}
    </View>
  );

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <View
      ref={ref}
      testID="search-suggestions"
      // The keyboard covers the lower part of the screen.
      style={tw`absolute inset-x-0 top-0 max-h-2/5 border-b border-t border-border bg-card shadow-floating`}
    >
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={tw`py-1`}>
        {suggestions.map(renderSuggestion)}
      </ScrollView>
    </View>
  );
};

export default SearchSuggestions;

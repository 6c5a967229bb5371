import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Chip from '../ui/Chip.js';

/** One row of suggestions under a field. A vertical list would be hidden by the keyboard. */
const SuggestionStrip = ({ suggestions, icon, getLabel, onSelect }) => {
  const { tw } = useTheme();

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={tw`-mx-4 grow-0`}
      contentContainerStyle={tw`gap-x-2 px-4`}
    >
      {suggestions.map((suggestion, index) => (
        <Chip
          key={index}
          icon={icon}
          label={getLabel(suggestion)}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollView>
  );
};

export default SuggestionStrip;

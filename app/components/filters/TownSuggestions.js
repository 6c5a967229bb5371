import { ScrollView } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { useTownSuggestions } from '../../service/places.js';
import Chip from '../ui/Chip.js';

const TownSuggestions = ({ query, country, onSelect }) => {
  const { tw } = useTheme();
  const towns = useTownSuggestions({ query, country });

  if (towns.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`gap-2`}
    >
      {towns.map((town) => (
        <Chip
          key={`${town.lat},${town.lng}`}
          label={town.locality}
          onPress={() => onSelect(town)}
        />
      ))}
    </ScrollView>
  );
};

export default TownSuggestions;

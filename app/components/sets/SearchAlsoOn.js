import { ScrollView, View } from 'react-native';
import { useConfig } from '../../context/ConfigContext.js';
import { useTheme } from '../../context/ThemeContext.js';
import { useOpenLink } from '../../hooks/useOpenLink.js';
import { buildSearchLinks } from '../../utils/searchLinks.js';
import Chip from '../ui/Chip.js';
import Text from '../ui/Text.js';

/** Links that repeat the search `filters` on other sites. `style` sets the outer margins. */
const SearchAlsoOn = ({ filters, style }) => {
  const { tw } = useTheme();
  const searchLinks = useConfig()?.searchLinks;
  const openLink = useOpenLink();

  if (!searchLinks) {
    return null;
  }
  return (
    <View testID="search-also-on" style={[tw`self-stretch`, style]}>
      <Text role="heading" variant="overline" color="secondary">
        Search also on
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 pt-1`}
      >
        {buildSearchLinks(searchLinks, filters).map(({ name, url }) => (
          <Chip
            key={name}
            role="link"
            label={name}
            icon="open-outline"
            onPress={() => openLink(url)}
          />
        ))}
      </ScrollView>
    </View>
  );
};

export default SearchAlsoOn;

import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import Button from '../ui/Button.js';
import Text from '../ui/Text.js';

/** The heading of a short list. `onSeeAll` adds a button that opens the whole list. */
const SectionHeading = ({ title, onSeeAll }) => {
  const { tw } = useTheme();

  return (
    <View style={tw`flex-row items-center gap-2 py-1`}>
      <Text role="heading" variant="subheading" style={tw`flex-1`}>
        {title}
      </Text>
      {onSeeAll && (
        <Button
          label="See all"
          aria-label={`See all: ${title}`}
          variant="text"
          isCompact
          onPress={onSeeAll}
          style={tw`-my-2.5 -mr-3`}
        />
      )}
    </View>
  );
};

export default SectionHeading;

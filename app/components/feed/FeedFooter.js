import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import IconTile from '../ui/IconTile.js';
import Text from '../ui/Text.js';

const FeedFooter = () => {
  const { tw } = useTheme();

  return (
    <View style={tw`items-center gap-1 px-8 pb-2 pt-6`}>
      <IconTile icon="checkmark" tone="success" isRound style={tw`mb-1`} />
      <Text variant="label">You're all caught up</Text>
      <Text variant="small" color="secondary" style={tw`text-center`}>
        We check the marketplaces every 15 minutes.
      </Text>
    </View>
  );
};

export default FeedFooter;
